import type { ReadingDirection, TocEntry } from '@formats/bookParser';
import type { PageRegion } from '@formats/pdf/figurePath';

/** The input file stays open across the jobs that pass one `documentId`. */
export interface PdfHandle {
  documentId: string;
  password: string | null;
}

/** The strings are as the file has them, and empty where it has none. */
export interface PdfInfo {
  pageCount: number;
  readingDirection: ReadingDirection;
  title: string;
  author: string;
  subject: string;
  keywords: string;
  language: string;
}

/** The worker page's functions for an input file that is a PDF. */
export interface PdfFunctions {
  /** Returns null if the file needs a password other than the handle's. */
  readPdfInfo(handle: PdfHandle): Promise<PdfInfo | null>;
  /** Returns the text of the middle page, in no particular order. */
  readPdfSampleText(handle: PdfHandle): Promise<string>;
  readPdfOutline(handle: PdfHandle): Promise<TocEntry[]>;
  /** Returns true if any page has text. Of a large file, only a sample of pages is read. */
  detectPdfText(handle: PdfHandle): Promise<boolean>;
  /** Returns the page as HTML prose. */
  reflowPdfPage(handle: PdfHandle, pageIndex: number): Promise<string>;
  /** Returns a base64 JPEG. */
  renderPdfRegion(handle: PdfHandle, region: PageRegion): Promise<string>;
}

/** Access to pdf.js, which is a bundled asset of its own so that a page loads it only for a PDF. */
export interface PdfEngineFunctions {
  getPdfEngineScriptUri(): Promise<string>;
  /** Returns a character map, a standard font or a decoder as base64. */
  readPdfEngineFile(fileName: string): Promise<string>;
}
