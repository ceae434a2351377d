import {ImportError} from '../ImportError.js';

/** Decodes a byte stream, dropping a byte order mark. */
export async function* decodeUtf8(
  chunks: AsyncIterable<Buffer>,
  filePath: string,
): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', {fatal: true});
  const decodeChunk = (chunk?: Buffer) => {
    try {
      return decoder.decode(chunk, {stream: chunk !== undefined});
    } catch {
      throw new ImportError(
        chunk === undefined
          ? `${filePath} is truncated: it ends inside a UTF-8 character`
          : `${filePath} is not UTF-8 text; in a spreadsheet, save it as "CSV UTF-8"`,
      );
    }
  };
  for await (const chunk of chunks) {
    yield decodeChunk(chunk);
  }
  decodeChunk();
}
