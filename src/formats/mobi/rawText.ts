import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';

import { decodeText } from '../decodeText';
import { assertWithinLimit, MAX_DOCUMENT_SIZE_BYTES } from '../limits';
import { assertValid } from './binary';
import type { MobiHeader } from './header';
import { createHuffDecompressor } from './huffCompression';
import type { PalmDatabase } from './palmDatabase';
import { decompressPalmDoc } from './palmDocCompression';

const COMPRESSION = { none: 1, palmDoc: 2, huff: 17480 };
const RECORDS_PER_READ = 256;

async function loadDecompressor(
  database: PalmDatabase,
  header: MobiHeader,
): Promise<(input: Uint8Array) => Uint8Array> {
  if (header.compression === COMPRESSION.none) {
    return input => input;
  }
  if (header.compression === COMPRESSION.palmDoc) {
    return decompressPalmDoc;
  }
  const huffIndex = header.getRecordIndex('huffIndex');
  assertValid(
    header.compression === COMPRESSION.huff && huffIndex !== null,
    `MOBI compression is ${header.compression}, huffIndex is ${huffIndex}`,
  );
  const recordCount = header.getField('huffRecordCount') ?? 0;
  return createHuffDecompressor(await database.readRecords(huffIndex, recordCount));
}

/** A trailer ends with its size, in 7-bit digits of which the first has the high bit set. */
function readTrailerSize(record: Uint8Array, end: number): number {
  return record
    .subarray(Math.max(0, end - 4), end)
    .reduce((size, byte) => (byte & 0x80 ? 0 : size << 7) | (byte & 0x7f), 0);
}

function removeTrailers(record: Uint8Array, trailerFlags: number): Uint8Array {
  let end = record.length;
  for (let flags = (trailerFlags & 0xffff) >> 1; flags > 0; flags >>= 1) {
    end -= flags & 1 ? readTrailerSize(record, end) : 0;
  }
  // The lowest flag stands for a copy of the bytes that complete the record's last character.
  end -= trailerFlags & 1 ? (record[end - 1] & 3) + 1 : 0;
  assertValid(end >= 0, `Trailers exceed the record size of ${record.length} bytes`);
  return record.subarray(0, end);
}

/**
 * Returns the decompressed text with one character per byte. Links and indexes count bytes, and a
 * character can span two records, so it is decoded only after it has been cut into documents.
 */
export async function readRawText(
  database: PalmDatabase,
  header: MobiHeader,
  recordCount: number = header.textRecordCount,
): Promise<string> {
  const decompressRecord = await loadDecompressor(database, header);
  const trailerFlags = header.getField('trailerFlags') ?? 0;
  const parts: string[] = [];
  let sizeBytes = 0;
  while (parts.length < recordCount) {
    const count = Math.min(RECORDS_PER_READ, recordCount - parts.length);
    for (const record of await database.readRecords(header.recordIndex + 1 + parts.length, count)) {
      const bytes = decompressRecord(removeTrailers(record, trailerFlags));
      sizeBytes += bytes.length;
      assertWithinLimit('document-size-limit', sizeBytes, MAX_DOCUMENT_SIZE_BYTES);
      parts.push(latin1toString(bytes));
    }
  }
  return parts.join('');
}

export function decodeRawText(rawText: string, { encoding }: MobiHeader): string {
  return decodeText(latin1fromString(rawText), encoding);
}
