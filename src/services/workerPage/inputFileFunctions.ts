import { toBase64 } from '@exodus/bytes/base64.js';

import type { FileSystem } from '@platform/fileSystem';
import { MAX_CHUNK_SIZE_BYTES, type InputFileFunctions } from '@platform/rpc/workerPage';

/** The page never supplies a path, so it can read only the file that `getInputPath` returns. */
export function createInputFileFunctions(
  fileSystem: FileSystem,
  getInputPath: () => string,
): InputFileFunctions {
  return {
    getInputSizeBytes: () => fileSystem.getSizeBytes(getInputPath()),
    async readInputChunk(offset, length) {
      const chunkLength = Math.min(length, MAX_CHUNK_SIZE_BYTES);
      return toBase64(await fileSystem.readRange(getInputPath(), offset, chunkLength));
    },
  };
}
