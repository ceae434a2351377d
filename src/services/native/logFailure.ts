/** A rejection handler for a native call whose failure the user cannot act on. */
export function logFailure(operationName: string): (error: unknown) => void {
  return error => console.warn(`${operationName} failed`, error);
}
