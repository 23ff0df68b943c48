import type { ComponentType } from 'react';

import type { BookKind } from '@formats/bookFormat';

import { TextControls } from './chrome/TextControls';
import type { ViewerCapabilities } from './chrome/TopBar';
import { ComicControls } from './comic/ComicControls';
import { ComicViewer } from './comic/ComicViewer';
import { PdfControls } from './pdf/PdfControls';
import { PdfViewer } from './pdf/PdfViewer';
import { TextViewer } from './text/TextViewer';

interface ReaderParts extends ViewerCapabilities {
  /** Sets `ReaderState.viewer`, and reports to the controller's `viewerListener`. */
  Viewer: ComponentType;
  /** The content of the bottom bar. */
  Controls: ComponentType;
}

/** What differs between the kinds of book. The rest of the reader is shared. */
export const READER_PARTS: Record<BookKind, ReaderParts> = {
  text: { Viewer: TextViewer, Controls: TextControls, hasText: true, canAutoScroll: true },
  pdf: { Viewer: PdfViewer, Controls: PdfControls, hasText: true, canAutoScroll: false },
  comic: { Viewer: ComicViewer, Controls: ComicControls, hasText: false, canAutoScroll: false },
};
