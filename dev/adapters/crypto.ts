import { sha1 } from '@noble/hashes/legacy.js';
import { scrypt } from '@noble/hashes/scrypt.js';
import { sha256 } from '@noble/hashes/sha2.js';

import { SCRYPT_COST, SCRYPT_KEY_SIZE_BYTES, type Crypto } from '@platform/crypto';

const HASH_FUNCTIONS = { sha1, sha256 };

/** Runs in Node and in the browser. The interface is synchronous, so it cannot be used over RPC. */
export const portableCrypto: Crypto = {
  createHash: algorithm => HASH_FUNCTIONS[algorithm].create(),
  createUuid: () => globalThis.crypto.randomUUID(),
  deriveScryptKey: async (password, salt) =>
    scrypt(password, salt, { ...SCRYPT_COST, dkLen: SCRYPT_KEY_SIZE_BYTES }),
};
