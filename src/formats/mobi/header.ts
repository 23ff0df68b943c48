import { BookOpenError } from '../bookOpenError';
import { hasSignature } from '../signature';
import { assertValid, createView } from './binary';
import type { PalmDatabase } from './palmDatabase';

/** Offsets in the header record. See https://wiki.mobileread.com/wiki/MOBI. */
const FIELD_OFFSETS = {
  compression: 0,
  textRecordCount: 8,
  encryptionType: 12,
  signature: 16,
  headerLength: 20,
  codePage: 28,
  version: 36,
  nameOffset: 84,
  nameLength: 88,
  locale: 92,
  firstResourceIndex: 108,
  huffIndex: 112,
  huffRecordCount: 116,
  flowTableIndex: 192,
  flowCount: 196,
  trailerFlags: 240,
  ncxIndex: 244,
  fragmentIndex: 248,
  skeletonIndex: 252,
} as const;

const EXTH_TYPES = {
  author: 100,
  description: 103,
  isbn: 104,
  subject: 105,
  kf8HeaderIndex: 121,
  fixedLayout: 122,
  coverOffset: 201,
  title: 503,
  language: 524,
  pageProgression: 527,
} as const;

type FieldName = keyof typeof FIELD_OFFSETS;
export type ExthName = keyof typeof EXTH_TYPES;

const ABSENT_VALUE = 0xffffffff;
const UTF8_CODE_PAGE = 65001;
const KF8_VERSION = 8;

export interface MobiHeader {
  recordIndex: number;
  compression: number;
  textRecordCount: number;
  /** A plain PalmDOC file has only the three fields above. */
  generation: 'palmdoc' | 'mobi6' | 'kf8';
  encoding: string | undefined;
  nameBytes: Uint8Array;
  /** Returns null for a field that is unset, or that this header is too short to have. */
  getField(name: FieldName): number | null;
  /** Resolves a field that counts records from this header. */
  getRecordIndex(name: FieldName): number | null;
  getExthValues(name: ExthName): Uint8Array[];
  getExthNumber(name: ExthName): number | null;
}

function readOptionalNumber(bytes: Uint8Array | undefined, offset: number): number | null {
  const value = bytes && offset + 4 <= bytes.length ? createView(bytes).getUint32(offset) : null;
  return value === ABSENT_VALUE ? null : value;
}

function parseExthRecords(bytes: Uint8Array): { type: number; value: Uint8Array }[] {
  const view = createView(bytes);
  const recordCount = hasSignature(bytes, 'EXTH') ? view.getUint32(8) : 0;
  const records = [];
  for (let offset = 12; records.length < recordCount;) {
    const length = view.getUint32(offset + 4);
    assertValid(length >= 8, `EXTH record length is ${length}, expected at least 8`);
    const value = bytes.subarray(offset + 8, offset + length);
    records.push({ type: view.getUint32(offset), value });
    offset += length;
  }
  return records;
}

export async function readMobiHeader(
  database: PalmDatabase,
  recordIndex: number,
): Promise<MobiHeader> {
  const record = await database.readRecord(recordIndex);
  const view = createView(record);
  const isMobi = hasSignature(record, 'MOBI', FIELD_OFFSETS.signature);
  // A plain PalmDOC file stores a reading position at this offset.
  const encryptionType = isMobi ? view.getUint16(FIELD_OFFSETS.encryptionType) : 0;
  if (encryptionType !== 0) {
    throw new BookOpenError(
      'drm-protected',
      `MOBI encryptionType is ${encryptionType}, expected 0`,
    );
  }

  const end = isMobi ? FIELD_OFFSETS.signature + view.getUint32(FIELD_OFFSETS.headerLength) : 0;
  const exthRecords = parseExthRecords(record.subarray(end));
  const getField = (name: FieldName): number | null =>
    readOptionalNumber(record.subarray(0, end), FIELD_OFFSETS[name]);
  const getExthValues = (name: ExthName): Uint8Array[] =>
    exthRecords.filter(({ type }) => type === EXTH_TYPES[name]).map(({ value }) => value);
  const mobiGeneration = getField('version') === KF8_VERSION ? 'kf8' : 'mobi6';
  const mobiEncoding = getField('codePage') === UTF8_CODE_PAGE ? 'utf-8' : 'windows-1252';
  const nameOffset = getField('nameOffset');

  return {
    recordIndex,
    compression: view.getUint16(FIELD_OFFSETS.compression),
    textRecordCount: view.getUint16(FIELD_OFFSETS.textRecordCount),
    generation: isMobi ? mobiGeneration : 'palmdoc',
    encoding: isMobi ? mobiEncoding : undefined,
    nameBytes: nameOffset
      ? record.subarray(nameOffset, nameOffset + (getField('nameLength') ?? 0))
      : database.nameBytes,
    getField,
    getRecordIndex(name) {
      const relativeIndex = getField(name);
      return relativeIndex ? recordIndex + relativeIndex : null;
    },
    getExthValues,
    getExthNumber: name => readOptionalNumber(getExthValues(name).at(0), 0),
  };
}
