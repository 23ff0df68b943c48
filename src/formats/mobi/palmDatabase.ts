import { range } from 'lodash-es';

import type { FileSystem } from '@platform/fileSystem';

import { hasSignature } from '../signature';
import { assertValid, createView } from './binary';

/** The container of every Kindle format: a name and a list of records, which are read by range. */
export interface PalmDatabase {
  nameBytes: Uint8Array;
  recordCount: number;
  readRecord(recordIndex: number): Promise<Uint8Array>;
  readRecords(startIndex: number, count: number): Promise<Uint8Array[]>;
}

const NAME_SIZE_BYTES = 32;
const TYPE_OFFSET = 60;
const RECORD_COUNT_OFFSET = 76;
const HEADER_SIZE_BYTES = 78;
const RECORD_ENTRY_SIZE_BYTES = 8;

export function isPalmBook(header: Uint8Array): boolean {
  return ['BOOKMOBI', 'TEXtREAd'].some(type => hasSignature(header, type, TYPE_OFFSET));
}

export async function openPalmDatabase(
  filePath: string,
  fileSystem: FileSystem,
): Promise<PalmDatabase> {
  const header = await fileSystem.readRange(filePath, 0, HEADER_SIZE_BYTES);
  assertValid(isPalmBook(header), 'Expected the database type BOOKMOBI or TEXtREAd');
  const recordCount = createView(header).getUint16(RECORD_COUNT_OFFSET);
  const table = createView(
    await fileSystem.readRange(filePath, HEADER_SIZE_BYTES, recordCount * RECORD_ENTRY_SIZE_BYTES),
  );
  const offsets = range(recordCount).map(index => table.getUint32(index * RECORD_ENTRY_SIZE_BYTES));
  offsets.push(await fileSystem.getSizeBytes(filePath));
  assertValid(
    offsets.every((offset, index) => index === 0 || offset >= offsets[index - 1]),
    'Record offsets are not ascending, or exceed the file size',
  );

  async function readRecords(startIndex: number, count: number): Promise<Uint8Array[]> {
    const endIndex = startIndex + count;
    assertValid(endIndex <= recordCount, `endIndex is ${endIndex}, recordCount is ${recordCount}`);
    const start = offsets[startIndex];
    const bytes = await fileSystem.readRange(filePath, start, offsets[endIndex] - start);
    return range(startIndex, endIndex).map(index =>
      bytes.subarray(offsets[index] - start, offsets[index + 1] - start),
    );
  }

  const name = header.subarray(0, NAME_SIZE_BYTES);
  return {
    nameBytes: name.includes(0) ? name.subarray(0, name.indexOf(0)) : name,
    recordCount,
    readRecords,
    readRecord: async recordIndex => (await readRecords(recordIndex, 1))[0],
  };
}
