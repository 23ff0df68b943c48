import { range, sumBy } from 'lodash-es';

interface KindleOptions {
  title?: string;
  /** Metadata by EXTH record type. */
  exth?: [type: number, value: string | number][];
  images?: Uint8Array[];
  encryptionType?: number;
}

interface Kf8Chapter {
  title: string;
  body: string;
}

const TEXT_RECORD_SIZE_BYTES = 4096;
const HEADER_SIZE_BYTES = 280;
const INDEX_HEADER_SIZE_BYTES = 192;
const ABSENT = 0xffffffff;
const SKELETON_START =
  '<html><head><link rel="stylesheet" href="kindle:flow:0001?mime=text/css"/></head><body>';
const SKELETON = `${SKELETON_START}</body></html>`;

function concatBytes(...parts: (string | Uint8Array | number[])[]): Buffer {
  return Buffer.concat(parts.map(part => Buffer.from(part)));
}

function encodeUint32(...values: number[]): Buffer {
  return Buffer.from(Uint32Array.from(values).buffer).swap32();
}

function encodeVarint(value: number): number[] {
  return [value >> 21, (value >> 14) & 0x7f, (value >> 7) & 0x7f, (value & 0x7f) | 0x80];
}

/** Writes each number as a uint32 and each string as it is. */
function buildStructure(
  sizeBytes: number,
  valuesByOffset: Record<number, number | string>,
): Buffer {
  const bytes = Buffer.alloc(sizeBytes);
  for (const [offset, value] of Object.entries(valuesByOffset)) {
    bytes.set(typeof value === 'number' ? encodeUint32(value) : Buffer.from(value), Number(offset));
  }
  return bytes;
}

function getOffset(parts: Uint8Array[], index: number): number {
  return sumBy(parts.slice(0, index), 'length');
}

function buildDatabase(type: string, name: string, records: Uint8Array[]): Buffer {
  const header = buildStructure(78, { 0: name, 60: type, 74: records.length });
  const start = header.length + 8 * records.length;
  const table = records.flatMap((_, index) => [start + getOffset(records, index), 0]);
  return concatBytes(header, encodeUint32(...table), ...records);
}

function splitBytes(bytes: Buffer, sizeBytes: number): Buffer[] {
  return range(0, bytes.length, sizeBytes).map(start => bytes.subarray(start, start + sizeBytes));
}

/** Encodes the text as PalmDOC literal runs. */
function buildTextRecords(text: Buffer): Buffer[] {
  return splitBytes(text, TEXT_RECORD_SIZE_BYTES).map(record =>
    Buffer.from(splitBytes(record, 8).flatMap(run => [run.length, ...run])),
  );
}

/** Every entry has every tag of `valueCountsByTag`, in order. Returns three records. */
function buildIndex(
  valueCountsByTag: Record<number, number>,
  entries: { key: string; values: number[] }[],
  strings: Buffer[] = [],
): Buffer[] {
  const tags = Object.entries(valueCountsByTag).map(([tag, count], index) => [
    Number(tag),
    count,
    1 << index,
    0,
  ]);
  const rows = entries.map(({ key, values }) =>
    concatBytes([key.length], key, [(1 << tags.length) - 1], values.flatMap(encodeVarint)),
  );
  const getRowOffset = (index: number): number => INDEX_HEADER_SIZE_BYTES + getOffset(rows, index);
  const buildHeader = (fields: Record<number, number>): Buffer =>
    buildStructure(INDEX_HEADER_SIZE_BYTES, { 0: 'INDX', 4: INDEX_HEADER_SIZE_BYTES, ...fields });
  return [
    concatBytes(
      buildHeader({ 24: 1, 52: 1 }),
      'TAGX',
      encodeUint32(12 + 4 * tags.length, 1),
      ...tags,
    ),
    concatBytes(
      buildHeader({ 20: getRowOffset(rows.length), 24: rows.length }),
      ...rows,
      'IDXT',
      ...rows.map((_, index) => encodeUint32(getRowOffset(index)).subarray(2)),
    ),
    Buffer.concat(strings),
  ];
}

/** `getFields` receives the record index of the first of `extraRecords`. */
function buildMobiFile(
  text: Buffer,
  { title = 'Test Book', exth = [], images = [], encryptionType = 0 }: KindleOptions,
  extraRecords: Buffer[],
  getFields: (firstExtraIndex: number) => Record<number, number>,
): Buffer {
  const textRecords = buildTextRecords(text);
  const exthRecords = [...exth, [503, title] as const].map(([type, value]) => {
    const bytes = typeof value === 'number' ? encodeUint32(value) : Buffer.from(value);
    return concatBytes(encodeUint32(type, 8 + bytes.length), bytes);
  });
  const header = buildStructure(HEADER_SIZE_BYTES, {
    0: 2 << 16,
    4: text.length,
    8: (textRecords.length << 16) | TEXT_RECORD_SIZE_BYTES,
    12: encryptionType << 16,
    16: 'MOBI',
    20: HEADER_SIZE_BYTES - 16,
    28: 65001,
    108: 1 + textRecords.length + extraRecords.length,
    ...getFields(1 + textRecords.length),
  });
  const exthHeader = encodeUint32(12 + sumBy(exthRecords, 'length'), exthRecords.length);
  const firstRecord = concatBytes(header, 'EXTH', exthHeader, ...exthRecords);
  return buildDatabase('BOOKMOBI', '', [firstRecord, ...textRecords, ...extraRecords, ...images]);
}

export function buildPalmDoc(
  name: string,
  text: string,
  { images = [] }: KindleOptions = {},
): Buffer {
  const records = buildTextRecords(Buffer.from(text));
  const header = buildStructure(16, { 0: 2 << 16, 8: records.length << 16 });
  return buildDatabase('TEXtREAd', name, [header, ...records, ...images]);
}

export function buildMobi6(html: string, options: KindleOptions = {}): Buffer {
  return buildMobiFile(Buffer.from(html), options, [], () => ({ 36: 6, 244: ABSENT }));
}

/** Chapter `n` is fragment `n`, to which `kindle:pos:fid:n:off:0` links. */
export function buildKf8(
  chapters: Kf8Chapter[],
  { css = '', ...options }: KindleOptions & { css?: string } = {},
): Buffer {
  const documents = chapters.map(({ body }) => concatBytes(SKELETON, body));
  const titles = chapters.map(({ title }) =>
    concatBytes(encodeVarint(Buffer.byteLength(title)), title),
  );
  const markupLength = sumBy(documents, 'length');
  const text = concatBytes(...documents, css);
  const skeletons = documents.map((_, index) => ({
    key: `SKEL${index}`,
    values: [1, getOffset(documents, index), SKELETON.length],
  }));
  const fragments = documents.map((document, index) => ({
    key: String(getOffset(documents, index) + SKELETON_START.length),
    values: [0, document.length - SKELETON.length],
  }));
  const navigationPoints = titles.map((_, index) => ({
    key: String(index),
    values: [getOffset(titles, index), index, 0],
  }));
  const records = [
    ...buildIndex({ 1: 1, 6: 2 }, skeletons),
    ...buildIndex({ 6: 2 }, fragments),
    ...buildIndex({ 3: 1, 6: 2 }, navigationPoints, titles),
    concatBytes('FDST', encodeUint32(12, 2, 0, markupLength, markupLength, text.length)),
  ];
  return buildMobiFile(text, options, records, index => ({
    36: 8,
    192: index + 9,
    196: 2,
    244: index + 6,
    248: index + 3,
    252: index,
  }));
}
