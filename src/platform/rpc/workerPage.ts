import type { ZipEntry } from '../zipArchive';
import type { PdfEngineFunctions, PdfFunctions } from './pdfFunctions';

export const MAX_CHUNK_SIZE_BYTES = 1024 * 1024;

/** Small messages are garbage-collected at once, where large ones pile up during an extraction. */
export const RAR_CHUNK_SIZE_BYTES = 64 * 1024;

export interface RarListing {
  /** The files in archive order. `headerIndex` counts directories too. */
  entries: (ZipEntry & { headerIndex: number })[];
  isSolid: boolean;
  hasEncryptedHeaders: boolean;
}

/** The input file is a RAR archive. It stays open across the jobs that pass one `archiveId`. */
export interface RarFunctions {
  listRarEntries(archiveId: string): Promise<RarListing>;
  /** Unpacks one entry in the page's memory, and returns its size in bytes. */
  unpackRarEntry(archiveId: string, headerIndex: number): Promise<number>;
  /** Returns at most `RAR_CHUNK_SIZE_BYTES` bytes of that entry as base64. */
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
