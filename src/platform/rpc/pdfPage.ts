import type { ReadingDirection } from '@formats/bookParser';
import type { Locator } from '@formats/locator';

import type { Decoration, Viewer, ViewerListener } from '../viewer';
import type { WorkerHostFunctions } from './workerPage';

export const MAX_PDF_ZOOM_SCALE = 6;

export interface PdfZoom {
  /** At 1, the page fits the screen. */
  scale: number;
  /** The horizontal scroll position, from 0 to 1. */
  panFraction: number;
}

export const DEFAULT_PDF_ZOOM: PdfZoom = { scale: 1, panFraction: 0 };

export interface PdfPageSettings {
  isPaged: boolean;
  isCropped: boolean;
  hasNightColors: boolean;
  backgroundColor: string;
  accentColor: string;
}

export interface PdfDocumentOptions {
  password: string | null;
  readingDirection: ReadingDirection;
  zoom: PdfZoom;
}

export interface PdfPageFunctions extends Viewer {
  openDocument(options: PdfDocumentOptions, settings: PdfPageSettings, locator: Locator): void;
  applySettings(settings: PdfPageSettings): void;
  setDecorations(group: string, decorations: Decoration[]): void;
}

export const PDF_PAGE_EVENT_NAMES: (keyof PdfPageFunctions)[] = [
  'applySettings',
  'clearSelection',
  'goToLocator',
  'openDocument',
  'revealLocator',
  'setDecorations',
  'turnPage',
];

export interface PdfHostFunctions extends ViewerListener, WorkerHostFunctions {
  reportZoom(zoom: PdfZoom): void;
  /** Reports the first word of the current page, which can belong to the previous section. */
  reportTextStart(locator: Locator): void;
  /** `pageIndex` is null if the document could not be opened. */
  reportError(message: string, pageIndex: number | null): void;
  openInternalLink(pageIndex: number): void;
  openExternalLink(url: string): void;
}
