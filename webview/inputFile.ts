import { fromBase64 } from '@exodus/bytes/base64.js';

import { MAX_CHUNK_SIZE_BYTES, type InputFileFunctions } from '@platform/rpc/workerPage';

/** Reads a range of the host's input file, in chunks that the bridge can transfer. */
export async function readInputRange(
  host: InputFileFunctions,
  offset: number,
  length: number,
): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = new Uint8Array(length);
  for (let position = 0; position < length; position += MAX_CHUNK_SIZE_BYTES) {
    const chunkLength = Math.min(MAX_CHUNK_SIZE_BYTES, length - position);
    bytes.set(fromBase64(await host.readInputChunk(offset + position, chunkLength)), position);
  }
  return bytes;
}
