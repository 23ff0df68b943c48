import { createHash, randomUUID } from 'react-native-quick-crypto';

import type { Crypto } from '@platform/crypto';

export const crypto: Crypto = {
  createHash: algorithm => createHash(algorithm),
  createUuid: () => randomUUID(),
};
