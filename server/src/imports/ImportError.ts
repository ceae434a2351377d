/** A fault in the operator's input or set-up. Its message names the cause. */
export class ImportError extends Error {
  override name = 'ImportError';
}
