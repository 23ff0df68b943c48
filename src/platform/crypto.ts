// Stored lock hashes depend on both of these.
export const SCRYPT_COST = { N: 16_384, r: 8, p: 1 };
export const SCRYPT_KEY_SIZE_BYTES = 32;

interface IncrementalHash {
  update(data: Uint8Array): unknown;
  digest(): Uint8Array;
}

export interface Crypto {
  createHash(algorithm: 'sha1' | 'sha256'): IncrementalHash;
  createUuid(): string;
  /** Uses `SCRYPT_COST` and `SCRYPT_KEY_SIZE_BYTES`. */
  deriveScryptKey(password: string, salt: string): Promise<Uint8Array>;
}
