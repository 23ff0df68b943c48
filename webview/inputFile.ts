import { fromBase64 } from '@exodus/bytes/base64.js';

import { MAX_CHUNK_SIZE_BYTES, type InputFileFunctions } from '@platform/rpc/workerPage';

/** Fills `bytes` from the host's input file, in chunks that the bridge can transfer. */
export async function readInputInto<Bytes extends Uint8Array>(
  host: InputFileFunctions,
  offset: number,
  bytes: Bytes,
): Promise<Bytes> {
  for (let position = 0; position < bytes.length; position += MAX_CHUNK_SIZE_BYTES) {
    const chunkLength = Math.min(MAX_CHUNK_SIZE_BYTES, bytes.length - position);
    bytes.set(fromBase64(await host.readInputChunk(offset + position, chunkLength)), position);
  }
  return bytes;
}

export function readInputRange(
  host: InputFileFunctions,
  offset: number,
  length: number,
): Promise<Uint8Array<ArrayBuffer>> {
  return readInputInto(host, offset, new Uint8Array(length));
}
