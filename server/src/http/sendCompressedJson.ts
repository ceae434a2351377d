import {promisify} from 'node:util';
import zlib from 'node:zlib';

import type {Response} from 'express';

/** A smaller body fits in one packet as it is. */
const MIN_COMPRESSED_BYTES = 1024;

/** Each chunk of output costs a round trip to a worker thread, so one should hold all of it. */
const EXPECTED_COMPRESSION_RATIO = 4;

// Restroom JSON is so repetitive that higher levels double the CPU time for a small saving.
const GZIP_LEVEL = 3;
const BROTLI_PARAMETERS = {[zlib.constants.BROTLI_PARAM_QUALITY]: 1};

const compressGzip = promisify(zlib.gzip);
const compressBrotli = promisify(zlib.brotliCompress);

/**
 * Sends JSON text with Brotli, which is the faster, or else gzip, if the client
 * accepts either. Streaming it through the `compression` middleware is slower.
 */
export async function sendCompressedJson(
  response: Response,
  json: Buffer | string,
): Promise<void> {
  const byteCount = Buffer.byteLength(json);
  const encoding =
    byteCount >= MIN_COMPRESSED_BYTES &&
    (response.req.acceptsEncodings('br') ||
      response.req.acceptsEncodings('gzip'));
  response.type('json').vary('Accept-Encoding');
  if (!encoding) {
    response.send(json);
    return;
  }
  const chunkSize = Math.ceil(byteCount / EXPECTED_COMPRESSION_RATIO);
  const body =
    encoding === 'br'
      ? await compressBrotli(json, {chunkSize, params: BROTLI_PARAMETERS})
      : await compressGzip(json, {chunkSize, level: GZIP_LEVEL});
  response.set('Content-Encoding', encoding).send(body);
}
