import { createHash, randomUUID, scrypt } from 'react-native-quick-crypto';

import { SCRYPT_COST, SCRYPT_KEY_SIZE_BYTES, type Crypto } from '@platform/crypto';

export const crypto: Crypto = {
  createHash: algorithm => createHash(algorithm),
  createUuid: () => randomUUID(),
  deriveScryptKey: (password, salt) =>
    new Promise((resolve, reject) =>
      scrypt(password, salt, SCRYPT_KEY_SIZE_BYTES, SCRYPT_COST, (error, key) =>
        key ? resolve(key) : reject(error),
      ),
    ),
};
