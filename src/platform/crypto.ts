interface IncrementalHash {
  update(data: Uint8Array): unknown;
  digest(): Uint8Array;
}

export interface Crypto {
  createHash(algorithm: 'sha1' | 'sha256'): IncrementalHash;
  createUuid(): string;
}
