export const ZIP_SIGNATURE = 'PK\x03\x04';

/** Compares magic bytes. Each character of `signature` stands for one byte. */
export function hasSignature(bytes: Uint8Array, signature: string, offset: number = 0): boolean {
  return String.fromCharCode(...bytes.subarray(offset, offset + signature.length)) === signature;
}
