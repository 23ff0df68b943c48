import { chunk, range } from 'lodash-es';

import { assertValid, openStructure } from './binary';
import type { PalmDatabase } from './palmDatabase';

export interface IndexEntry {
  key: string;
  valuesByTag: Partial<Record<number, number[]>>;
}

export interface IndexTable {
  entries: IndexEntry[];
  /** Returns the bytes of the string that a tag value points to. */
  getString(stringOffset: number): Uint8Array;
}

interface TagTable {
  controlByteCount: number;
  /** Each is a tag, its value count per occurrence, its bit mask, and an end-of-byte flag. */
  definitions: number[][];
}

interface Cursor {
  bytes: Uint8Array;
  offset: number;
}

const STRING_RECORD_SIZE_BYTES = 0x10000;

/** Reads a number in 7-bit digits, of which the last has the high bit set. */
function readVarint(cursor: Cursor): number {
  let value = 0;
  let byte = 0;
  while (byte < 0x80) {
    assertValid(cursor.offset < cursor.bytes.length, 'Index value exceeds its record');
    byte = cursor.bytes[cursor.offset++];
    value = value * 0x80 + (byte & 0x7f);
  }
  return value;
}

function readEntry(bytes: Uint8Array, offset: number, tagTable: TagTable): IndexEntry {
  const keyEnd = offset + 1 + bytes[offset];
  const cursor = { bytes, offset: keyEnd + tagTable.controlByteCount };
  const fields: { tag: number; valueCount: number; sizeBytes: number }[] = [];
  let controlOffset = keyEnd;
  for (const [tag, valuesPerOccurrence, mask, endFlag] of tagTable.definitions) {
    const bits = bytes[controlOffset] & mask;
    const lowestBit = mask & -mask;
    if (endFlag) {
      controlOffset++;
    } else if (bits === mask && mask !== lowestBit) {
      // A full mask of several bits means that the size of the values follows, in bytes.
      fields.push({ tag, valueCount: 0, sizeBytes: readVarint(cursor) });
    } else if (bits !== 0) {
      fields.push({ tag, valueCount: (bits / lowestBit) * valuesPerOccurrence, sizeBytes: 0 });
    }
  }

  const valuesByTag: IndexEntry['valuesByTag'] = {};
  for (const { tag, valueCount, sizeBytes } of fields) {
    const values: number[] = [];
    const end = cursor.offset + sizeBytes;
    while (values.length < valueCount || cursor.offset < end) {
      values.push(readVarint(cursor));
    }
    valuesByTag[tag] = values;
  }
  return { key: String.fromCharCode(...bytes.subarray(offset + 1, keyEnd)), valuesByTag };
}

function readEntries(record: Uint8Array, tagTable: TagTable): IndexEntry[] {
  const view = openStructure(record, 'INDX');
  const offsets = openStructure(record.subarray(view.getUint32(20)), 'IDXT');
  const entryCount = view.getUint32(24);
  assertValid(2 * entryCount < offsets.byteLength, `INDX entryCount ${entryCount} exceeds IDXT`);
  return range(entryCount).map(index =>
    readEntry(record, offsets.getUint16(4 + 2 * index), tagTable),
  );
}

/** Reads an INDX table: a header record, then its entry records, then its string records. */
export async function readIndexTable(
  database: PalmDatabase,
  recordIndex: number | null,
): Promise<IndexTable> {
  assertValid(recordIndex !== null, 'Header has no record index for a required INDX table');
  const headerRecord = await database.readRecord(recordIndex);
  const header = openStructure(headerRecord, 'INDX');
  const tagBytes = headerRecord.subarray(header.getUint32(4));
  const tagHeader = openStructure(tagBytes, 'TAGX');
  const tagTable = {
    controlByteCount: tagHeader.getUint32(8),
    definitions: chunk(tagBytes.subarray(12, tagHeader.getUint32(4)), 4),
  };
  const entryRecordCount = header.getUint32(24);
  const stringRecordCount = header.getUint32(52);
  const records = await database.readRecords(recordIndex + 1, entryRecordCount + stringRecordCount);

  return {
    entries: records.slice(0, entryRecordCount).flatMap(record => readEntries(record, tagTable)),
    getString(stringOffset) {
      const bytes = records[entryRecordCount + Math.floor(stringOffset / STRING_RECORD_SIZE_BYTES)];
      const cursor = { bytes, offset: stringOffset % STRING_RECORD_SIZE_BYTES };
      const length = readVarint(cursor);
      return bytes.subarray(cursor.offset, cursor.offset + length);
    },
  };
}
