import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

export default {
  // Like the library, this takes a plain path and does not decode a URI.
  fs: {
    hash: async (path, algorithm) => createHash(algorithm).update(readFileSync(path)).digest('hex'),
  },
  ios: { excludeFromBackupKey: jest.fn() },
};
