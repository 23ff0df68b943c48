import { BookOpenError } from '../bookOpenError';
import { hasSignature } from '../signature';

/** All numbers in the format are big-endian, which is the default of a `DataView`. */
export function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function assertValid(condition: unknown, message: string): asserts condition {
  if (!condition) {
    throw new BookOpenError('corrupt-file', message);
  }
}

/** Returns a view of a structure that must start with `signature`. */
export function openStructure(bytes: Uint8Array, signature: string): DataView {
  assertValid(hasSignature(bytes, signature), `Expected the signature ${signature}`);
  return createView(bytes);
}
