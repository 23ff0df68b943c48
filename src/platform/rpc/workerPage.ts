export const MAX_CHUNK_SIZE_BYTES = 1024 * 1024;

/** Functions of the hidden page, for work that needs a browser engine. */
export interface WorkerPageFunctions {
  /** Renders the job's input file, an SVG image, and returns a base64 JPEG. */
  rasterizeSvg(widthPx: number): Promise<string>;
}

/** Read access to the one file that a page is working on. */
export interface InputFileFunctions {
  getInputSizeBytes(): Promise<number>;
  /** Returns at most `MAX_CHUNK_SIZE_BYTES` bytes as base64. */
  readInputChunk(offset: number, length: number): Promise<string>;
}

export interface WorkerJobRunner {
  /** Runs one job at a time. While it runs, the page can read `inputPath` and no other file. */
  runJob<Result>(
    inputPath: string,
    job: (page: WorkerPageFunctions) => Promise<Result>,
  ): Promise<Result>;
}
