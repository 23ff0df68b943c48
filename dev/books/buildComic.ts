import { crc32 } from 'node:zlib';

import { zipSync } from 'fflate';
import { range } from 'lodash-es';

export type ArchiveEntries = Record<string, Uint8Array>;

interface CbrOptions {
  archiveFlags?: number;
  entryFlags?: number;
  isCompressed?: boolean;
}

export const RAR_FLAGS = { solid: 0x08, encryptedHeaders: 0x80, encryptedEntry: 0x04 };

const RAR_BLOCK_TYPES = { archive: 0x73, file: 0x74, end: 0x7b };
const RAR_METHODS = { store: 0x30, normal: 0x33 };
const RAR_FORMAT_VERSION = 29;
const HAS_DATA_FLAG = 0x8000;

export function buildCbz(entries: ArchiveEntries): Uint8Array {
  return zipSync(entries, { level: 0, mtime: '2020-01-01T12:00:00' });
}

function buildRarBlock(type: number, flags: number, fields: Buffer): Buffer {
  const block = Buffer.concat([Buffer.alloc(7), fields]);
  block.writeUInt8(type, 2);
  block.writeUInt16LE(flags, 3);
  block.writeUInt16LE(block.length, 5);
  block.writeUInt16LE(crc32(block.subarray(2)) & 0xffff, 0);
  return block;
}

/**
 * Packs bytes as RAR 2.9 literals. Each has the 8-bit Huffman code that equals it, so they follow
 * the code tables unchanged. The tables' bits are the block type, 20 code lengths that give the
 * codes 0, 10 and 11 to "length 8", "length 0" and "a run of zeros", and 404 lengths in those codes.
 */
function packLiterals(bytes: Uint8Array): Buffer {
  const lengthCodeLengths = range(20).map(symbol => ({ 0: '0010', 8: '0001', 19: '0010' })[symbol]);
  const runOf73Zeros = '110111110';
  const tableBits = [
    '00',
    ...lengthCodeLengths.map(bits => bits ?? '0000'),
    '0'.repeat(256),
    runOf73Zeros.repeat(2),
    '10'.repeat(2),
  ].join('');
  const tables = tableBits.match(/.{8}/g)!.map(bits => parseInt(bits, 2));
  return Buffer.concat([Buffer.from(tables), bytes]);
}

function buildRarEntry(name: string, bytes: Uint8Array, options: CbrOptions): Uint8Array[] {
  const { entryFlags = 0, isCompressed = false } = options;
  const data = isCompressed ? packLiterals(bytes) : bytes;
  const fields = Buffer.concat([Buffer.alloc(25), Buffer.from(name.replaceAll('/', '\\'))]);
  fields.writeUInt32LE(data.length, 0);
  fields.writeUInt32LE(bytes.length, 4);
  fields.writeUInt32LE(crc32(bytes), 9);
  fields.set([RAR_FORMAT_VERSION, isCompressed ? RAR_METHODS.normal : RAR_METHODS.store], 17);
  fields.writeUInt16LE(Buffer.byteLength(name), 19);
  return [buildRarBlock(RAR_BLOCK_TYPES.file, HAS_DATA_FLAG | entryFlags, fields), data];
}

/** Builds a RAR4 archive. */
export function buildCbr(entries: ArchiveEntries, options: CbrOptions = {}): Uint8Array {
  return Buffer.concat([
    Buffer.from('Rar!\x1a\x07\0'),
    buildRarBlock(RAR_BLOCK_TYPES.archive, options.archiveFlags ?? 0, Buffer.alloc(6)),
    ...Object.entries(entries).flatMap(([name, bytes]) => buildRarEntry(name, bytes, options)),
    buildRarBlock(RAR_BLOCK_TYPES.end, 0, Buffer.alloc(0)),
  ]);
}
