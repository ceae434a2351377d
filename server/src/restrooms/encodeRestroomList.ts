const BODY_START = '{"restrooms":[';
const BODY_END = ']}';
const COMMA_BYTE = ','.charCodeAt(0);

/**
 * Returns the body of GET /restrooms. Joining the rows first would allocate a
 * string as large as the body, which costs a third of a large read's CPU time.
 */
export function encodeRestroomList(restroomJsons: readonly string[]): Buffer {
  const maxByteCount = restroomJsons.reduce(
    (total, json) => total + Buffer.byteLength(json) + 1,
    BODY_START.length + BODY_END.length,
  );
  const body = Buffer.allocUnsafe(maxByteCount);
  let offset = body.write(BODY_START);
  restroomJsons.forEach((json, index) => {
    if (index > 0) {
      offset = body.writeUInt8(COMMA_BYTE, offset);
    }
    offset += body.write(json, offset);
  });
  offset += body.write(BODY_END, offset);
  return body.subarray(0, offset);
}
