import { toHex } from '@exodus/bytes/hex.js';

import type { PlatformAdapters } from '@platform/adapters';
import type { Crypto } from '@platform/crypto';

import { throwIfAborted, yieldToEventLoop } from '../tasks/cancellation';

const READ_SIZE_BYTES = 1024 * 1024;

/** Returns the SHA-256 of a file in hexadecimal, without holding the file in memory. */
export async function hashFile(
  path: string,
  { crypto, fileSystem }: Pick<PlatformAdapters, 'crypto' | 'fileSystem'>,
  signal?: AbortSignal,
): Promise<string> {
  const hash = crypto.createHash('sha256');
  for (let offset = 0; ; offset += READ_SIZE_BYTES) {
    const chunk = await fileSystem.readRange(path, offset, READ_SIZE_BYTES);
    hash.update(chunk);
    if (chunk.length < READ_SIZE_BYTES) {
      return toHex(hash.digest());
    }
    await yieldToEventLoop();
    throwIfAborted(signal);
  }
}

/** Returns the SHA-256 of the UTF-8 bytes of `text` in hexadecimal. */
export function hashText(text: string, crypto: Crypto): string {
  const hash = crypto.createHash('sha256');
  hash.update(new TextEncoder().encode(text));
  return toHex(hash.digest());
}
