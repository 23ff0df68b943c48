import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { detect as detectEncoding } from 'chardet';

const SAMPLE_SIZE_BYTES = 8192;
const PROLOG_SIZE_BYTES = 1024;
const DECLARED_ENCODING_PATTERN = /<(?:\?xml[^>]+encoding|meta[^>]+charset)\s*=\s*["']?([\w-]+)/i;

/** A byte-order mark takes precedence over `declaredEncoding`, and that over detection. */
export function decodeText(bytes: Uint8Array, declaredEncoding?: string): string {
  const encoding =
    normalizeEncoding(declaredEncoding ?? '') ??
    normalizeEncoding(detectEncoding(getDetectionSample(bytes)) ?? '');
  return legacyHookDecode(bytes, encoding ?? 'utf-8');
}

/** Decodes XML or XHTML in the encoding that it declares. XML's default is UTF-8. */
export function decodeMarkup(bytes: Uint8Array): string {
  const prolog = String.fromCharCode(...bytes.subarray(0, PROLOG_SIZE_BYTES));
  return decodeText(bytes, DECLARED_ENCODING_PATTERN.exec(prolog)?.[1] ?? 'utf-8');
}

function getDetectionSample(bytes: Uint8Array): Uint8Array {
  const firstNonAsciiIndex = bytes.findIndex(byte => byte > 0x7f);
  // An even index, or UTF-16 without a byte-order mark would appear to have the other byte order.
  const startIndex = Math.max(0, firstNonAsciiIndex - (firstNonAsciiIndex % 2));
  return bytes.subarray(startIndex, startIndex + SAMPLE_SIZE_BYTES);
}
