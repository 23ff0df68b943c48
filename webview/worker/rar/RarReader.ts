import { MAX_ARCHIVE_ENTRY_COUNT } from '@formats/limits';
import type { InputFileFunctions, RarListing } from '@platform/rpc/workerPage';

import { InputWindow } from './InputWindow';
import { reuseBuffer } from './reuseBuffer';
import {
  ARCHIVE_FLAGS,
  ENTRY_FLAGS,
  loadUnrar,
  STORE_METHOD,
  UNRAR_ERROR_CODES,
  type UnrarArchive,
  type UnrarModule,
  type UnrarState,
} from './unrar';

const INPUT_DESCRIPTOR = 1;
const OUTPUT_DESCRIPTOR = 2;
/** Covers the headers on both sides of an entry's packed data. */
const DATA_MARGIN_BYTES = 16 * 1024;

interface Cursor {
  archive: UnrarArchive;
  flags: number;
  nextHeaderIndex: number;
}

/**
 * Reads a RAR archive by range. UnRAR reads synchronously and the bridge is asynchronous, so each
 * step first loads the range that it should need. If UnRAR reads elsewhere, that range is loaded
 * and the archive is opened again.
 */
export class RarReader {
  /** The entry that was unpacked last. */
  output = new Uint8Array();
  private outputLength = 0;
  private readonly unrar: UnrarModule;
  private readonly input: InputWindow;
  /** RAR5 can read headers from an index, and then the file position does not locate the data. */
  private readonly dataOffsetsByHeaderIndex = new Map<number, number>();
  private cursor: Cursor | null = null;
  private listing: RarListing | null = null;

  static async openInput(host: InputFileFunctions): Promise<RarReader> {
    return new RarReader(await loadUnrar(), new InputWindow(host, await host.getInputSizeBytes()));
  }

  private constructor(unrar: UnrarModule, input: InputWindow) {
    this.unrar = unrar;
    this.input = input;
    unrar.extractor = {
      // Opening a second file, which is the next volume of a split archive, fails.
      open: () => (this.cursor ? 0 : INPUT_DESCRIPTOR),
      create: () => OUTPUT_DESCRIPTOR,
      close: () => {},
      tell: descriptor => (descriptor === INPUT_DESCRIPTOR ? input.position : this.outputLength),
      seek: (descriptor, offset, origin) => {
        if (descriptor === INPUT_DESCRIPTOR) {
          input.seekTo(offset, origin);
        }
        return true;
      },
      read: (_descriptor, address, length) => {
        const bytes = input.readBytes(length) ?? [];
        unrar.HEAPU8.set(bytes, address);
        return bytes.length;
      },
      write: (_descriptor, address, length) => {
        if (this.outputLength + length > this.output.length) {
          return false;
        }
        this.output.set(unrar.HEAPU8.subarray(address, address + length), this.outputLength);
        this.outputLength += length;
        return true;
      },
    };
  }

  async listEntries(): Promise<RarListing> {
    while (!this.listing) {
      try {
        this.listing = await this.readHeaders();
      } catch (error) {
        if (!this.input.missedRange) {
          throw error;
        }
        await this.input.loadHeader(this.input.missedRange.offset, this.input.missedRange.length);
      } finally {
        this.closeArchive();
      }
    }
    return this.listing;
  }

  /** UnRAR does not report the data's offset, so this unpacks with no data and notes the failed read. */
  async locateEntry(headerIndex: number): Promise<number | null> {
    await this.listEntries();
    await this.input.loadData(0, 0);
    const cursor = this.openArchive(false);
    try {
      while (cursor.nextHeaderIndex < headerIndex) {
        await this.processEntry(cursor, true);
      }
      cursor.archive.getFileHeader();
      cursor.archive.readFile(false);
      return this.input.missedRange?.offset ?? null;
    } finally {
      this.closeArchive();
    }
  }

  /** Unpacks an entry to `output`. Entries that are requested in order share one pass. */
  async unpackEntry(headerIndex: number): Promise<void> {
    await this.listEntries();
    const cursor =
      this.cursor && this.cursor.nextHeaderIndex <= headerIndex
        ? this.cursor
        : this.openArchive(false);
    try {
      while (cursor.nextHeaderIndex <= headerIndex) {
        await this.processEntry(cursor, cursor.nextHeaderIndex < headerIndex);
      }
    } catch (error) {
      const { missedRange } = this.input;
      this.closeArchive();
      if (!missedRange || this.dataOffsetsByHeaderIndex.has(cursor.nextHeaderIndex)) {
        throw error;
      }
      this.dataOffsetsByHeaderIndex.set(cursor.nextHeaderIndex, missedRange.offset);
      await this.unpackEntry(headerIndex);
    }
  }

  closeArchive(): void {
    this.cursor?.archive.delete();
    this.cursor = null;
  }

  private openArchive(isListOnly: boolean): Cursor {
    this.closeArchive();
    this.input.position = 0;
    this.input.missedRange = null;
    const archive = new this.unrar.RarArchive();
    const { state, flags } = archive.open('input.rar', '', isListOnly);
    this.cursor = { archive, flags, nextHeaderIndex: 0 };
    if (state.errCode === UNRAR_ERROR_CODES.missingPassword) {
      this.cursor.flags = ARCHIVE_FLAGS.encryptedHeaders;
    } else {
      this.assertSuccess(state);
    }
    return this.cursor;
  }

  private async readHeaders(): Promise<RarListing> {
    await this.input.loadHeader(0);
    const { archive, flags } = this.openArchive(true);
    const listing: RarListing = {
      entries: [],
      isSolid: (flags & ARCHIVE_FLAGS.solid) !== 0,
      hasEncryptedHeaders: (flags & ARCHIVE_FLAGS.encryptedHeaders) !== 0,
    };
    if (listing.hasEncryptedHeaders) {
      return listing;
    }
    // One entry past the limit is enough for the app to refuse the archive.
    for (let headerIndex = 0; listing.entries.length <= MAX_ARCHIVE_ENTRY_COUNT; headerIndex++) {
      await this.input.loadHeader(this.input.position);
      const header = archive.getFileHeader();
      const isAtEnd = header.state.errCode === UNRAR_ERROR_CODES.endOfArchive;
      this.assertSuccess(isAtEnd ? { errCode: 0 } : header.state);
      if (isAtEnd) {
        break;
      }
      if (!(header.flags & ENTRY_FLAGS.directory)) {
        listing.entries.push({
          name: header.name,
          sizeBytes: header.unpSize,
          isEncrypted: (header.flags & ENTRY_FLAGS.encrypted) !== 0,
          isStored: header.method === STORE_METHOD,
          crc32: header.crc,
          headerIndex,
        });
      }
      this.assertSuccess(archive.readFile(true));
    }
    return listing;
  }

  private async processEntry(cursor: Cursor, isSkipped: boolean): Promise<void> {
    const header = cursor.archive.getFileHeader();
    this.assertSuccess(header.state);
    if (!isSkipped || cursor.flags & ARCHIVE_FLAGS.solid) {
      const offset = this.dataOffsetsByHeaderIndex.get(cursor.nextHeaderIndex);
      await this.input.loadData(offset ?? this.input.position, header.packSize + DATA_MARGIN_BYTES);
    }
    this.output = reuseBuffer(this.output, isSkipped ? 0 : header.unpSize);
    this.outputLength = 0;
    this.assertSuccess(cursor.archive.readFile(isSkipped));
    cursor.nextHeaderIndex++;
  }

  /** UnRAR takes a failed read, and a truncated file, for the end of the archive. */
  private assertSuccess({ errCode }: UnrarState): void {
    if (errCode !== 0 || this.input.missedRange || this.input.isPastEnd) {
      throw new Error(`UnRAR stopped at offset ${this.input.position} with errCode ${errCode}`);
    }
  }
}
