import { crc32 } from 'node:zlib';

import { zipSync } from 'fflate';

export type ArchiveEntries = Record<string, Uint8Array>;

export const RAR_FLAGS = { solid: 0x08, encryptedHeaders: 0x80, encryptedEntry: 0x04 };

const RAR_BLOCK_TYPES = { archive: 0x73, file: 0x74, end: 0x7b };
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

function buildRarFileHeader(name: string, bytes: Uint8Array, flags: number): Buffer {
  const fields = Buffer.concat([Buffer.alloc(25), Buffer.from(name.replaceAll('/', '\\'))]);
  fields.writeUInt32LE(bytes.length, 0);
  fields.writeUInt32LE(bytes.length, 4);
  fields.writeUInt32LE(crc32(bytes), 9);
  // Format version 2.0, and the method "store".
  fields.set([20, 0x30], 17);
  fields.writeUInt16LE(Buffer.byteLength(name), 19);
  return buildRarBlock(RAR_BLOCK_TYPES.file, HAS_DATA_FLAG | flags, fields);
}

/** Builds an uncompressed RAR4 archive. */
export function buildCbr(
  entries: ArchiveEntries,
  { archiveFlags = 0, entryFlags = 0 }: { archiveFlags?: number; entryFlags?: number } = {},
): Uint8Array {
  return Buffer.concat([
    Buffer.from('Rar!\x1a\x07\0'),
    buildRarBlock(RAR_BLOCK_TYPES.archive, archiveFlags, Buffer.alloc(6)),
    ...Object.entries(entries).flatMap(([name, bytes]) => [
      buildRarFileHeader(name, bytes, entryFlags),
      bytes,
    ]),
    buildRarBlock(RAR_BLOCK_TYPES.end, 0, Buffer.alloc(0)),
  ]);
}
