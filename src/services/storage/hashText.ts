import { toHex } from '@exodus/bytes/hex.js';

import type { Crypto } from '@platform/crypto';

/** Returns the SHA-256 of the UTF-8 bytes of `text` in hexadecimal. */
export function hashText(text: string, crypto: Crypto): string {
  const hash = crypto.createHash('sha256');
  hash.update(new TextEncoder().encode(text));
  return toHex(hash.digest());
}
