import type { ZipEntry } from '../zipArchive';
import type { PdfEngineFunctions, PdfFunctions } from './pdfFunctions';

/** Larger messages raise the peak memory of a long transfer, and smaller ones slow it down. */
export const MAX_CHUNK_SIZE_BYTES = 128 * 1024;

export interface RarEntry extends ZipEntry {
  /** Counts directories too. */
  headerIndex: number;
  /** True if the entry is not compressed. */
  isStored: boolean;
  crc32: number;
}

export interface RarListing {
  /** The files in archive order. */
  entries: RarEntry[];
  isSolid: boolean;
  hasEncryptedHeaders: boolean;
}

/** The input file is a RAR archive. It stays open across the jobs that pass one `archiveId`. */
export interface RarFunctions {
  listRarEntries(archiveId: string): Promise<RarListing>;
  /** Returns the offset of an entry's data, or null if it is too short to be told from a header. */
  locateRarEntry(archiveId: string, headerIndex: number): Promise<number | null>;
  /** Unpacks one entry in the page's memory, and returns its size in bytes. */
  unpackRarEntry(archiveId: string, headerIndex: number): Promise<number>;
  /** Returns at most `MAX_CHUNK_SIZE_BYTES` bytes of that entry as base64. */
  readRarOutputChunk(offset: number): Promise<string>;
}

/** Functions of the hidden page, for work that needs a browser engine. */
export interface WorkerPageFunctions extends PdfFunctions, RarFunctions {
  /** Renders the job's input file, an SVG image, and returns a base64 JPEG. */
  rasterizeSvg(widthPx: number): Promise<string>;
}

/** Read access to the one file that a page is working on. */
export interface InputFileFunctions {
  getInputSizeBytes(): Promise<number>;
  /** Returns at most `MAX_CHUNK_SIZE_BYTES` bytes as base64. */
  readInputChunk(offset: number, length: number): Promise<string>;
}

export interface WorkerHostFunctions extends InputFileFunctions, PdfEngineFunctions {}

export interface WorkerJobRunner<PageFunctions = WorkerPageFunctions> {
  /** Runs one job at a time. While it runs, the page can read `inputPath` and no other file. */
  runJob<Result>(inputPath: string, job: (page: PageFunctions) => Promise<Result>): Promise<Result>;
}
