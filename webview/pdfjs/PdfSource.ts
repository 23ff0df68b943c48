import { LRUCache } from 'lru-cache';
import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';

import type { WorkerHostFunctions } from '@platform/rpc/workerPage';

import { extractGraphics } from './extractGraphics';
import { extractText } from './extractText';
import { openDocument, type OpenDocument } from './openDocument';
import { createPageReflower, type PageReflower } from './pageReflower';

/** pdf.js never frees a range that it has read, so the document is reopened after this many bytes. */
const MAX_RETAINED_SIZE_BYTES = 32 * 1024 * 1024;

/** The host's input file, opened with pdf.js in a bounded amount of memory. */
export class PdfSource {
  pageCount = 0;
  /** The total size of the ranges that have been read. */
  readSizeBytes = 0;
  private readSizeBytesAtOpen = 0;
  private runningTaskCount = 0;
  private current: Promise<OpenDocument>;
  private reflower?: PageReflower;
  private readonly parsedPages: LRUCache<number, PDFPageProxy>;

  private constructor(
    private readonly host: WorkerHostFunctions,
    private readonly password: string | null,
    parsedPageCount: number,
  ) {
    this.parsedPages = new LRUCache({ max: parsedPageCount, dispose: page => page.cleanup() });
    this.current = this.loadDocument();
  }

  /** `parsedPageCount` pages keep their decoded images and drawing operators in memory. */
  static async openInput(
    host: WorkerHostFunctions,
    password: string | null,
    parsedPageCount: number,
  ): Promise<PdfSource> {
    const source = new PdfSource(host, password, parsedPageCount);
    await source.current;
    return source;
  }

  async runWithDocument<Result>(
    task: (document: PDFDocumentProxy) => Promise<Result>,
  ): Promise<Result> {
    const retainedSizeBytes = this.readSizeBytes - this.readSizeBytesAtOpen;
    if (this.runningTaskCount === 0 && retainedSizeBytes > MAX_RETAINED_SIZE_BYTES) {
      this.current = this.closeDocument().then(() => this.loadDocument());
    }
    this.runningTaskCount += 1;
    try {
      const { document, runTask } = await this.current;
      return await runTask(() => task(document));
    } finally {
      this.runningTaskCount -= 1;
    }
  }

  runWithPage<Result>(
    pageIndex: number,
    task: (page: PDFPageProxy) => Result | Promise<Result>,
  ): Promise<Result> {
    return this.runWithDocument(async document => {
      const page = await document.getPage(pageIndex + 1);
      try {
        return await task(page);
      } finally {
        this.parsedPages.set(pageIndex, page);
      }
    });
  }

  readonly reflowPage: PageReflower = pageIndex => {
    this.reflower ??= createPageReflower({
      pageCount: this.pageCount,
      loadText: index => this.runWithPage(index, extractText),
      loadGraphics: index => this.runWithPage(index, extractGraphics),
    });
    return this.reflower(pageIndex);
  };

  async closeDocument(): Promise<void> {
    const { document } = await this.current;
    this.parsedPages.clear();
    await document.destroy();
  }

  private async loadDocument(): Promise<OpenDocument> {
    const opened = await openDocument(this.host, this.password, sizeBytes => {
      this.readSizeBytes += sizeBytes;
    });
    this.pageCount = opened.document.numPages;
    this.readSizeBytesAtOpen = this.readSizeBytes;
    return opened;
  }
}
