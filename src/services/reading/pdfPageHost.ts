import { isEqual } from 'lodash-es';

import { EXTERNAL_URL_PATTERN } from '@formats/html/sanitizeAttributes';
import type { PdfHostFunctions, PdfPageFunctions, PdfPageSettings } from '@platform/rpc/pdfPage';
import type { Unsubscribe } from '@platform/system';
import type { TextSelection } from '@platform/viewer';

import type { ReaderController } from './readerController';
import { subscribeToDecorations } from './subscribeToDecorations';
import { getPdfView, updatePdfView } from '../preferences/pdfPreferences';
import type { Preferences } from '../preferences/preferences';
import { createInputFileFunctions } from '../workerPage/inputFileFunctions';
import {
  createPdfEngineFunctions,
  type PdfEngineDependencies,
} from '../workerPage/pdfEngineFunctions';

/** Asks before leaving the app. A link with any other scheme, such as `file:`, does nothing. */
export function openPdfUrl(url: string, reader: ReaderController): void {
  if (EXTERNAL_URL_PATTERN.test(url)) {
    reader.openPanel({ name: 'externalLink', url });
  }
}

/**
 * Creates the functions that the PDF page calls. They expose only the open book. `getOrigin`
 * returns the position of the page's top left corner on the reader screen.
 */
export function createPdfHostFunctions(
  reader: ReaderController,
  {
    getOrigin,
    onError,
  }: { getOrigin(): { x: number; y: number }; onError: PdfHostFunctions['reportError'] },
  dependencies: PdfEngineDependencies & { preferences: Preferences },
): PdfHostFunctions {
  const { book, store, viewerListener } = reader;

  function moveToScreen(selection: TextSelection | null): TextSelection | null {
    if (!selection) {
      return null;
    }
    const { x, y } = getOrigin();
    const { left, top, right, bottom } = selection.rect;
    return {
      ...selection,
      rect: { left: left + x, top: top + y, right: right + x, bottom: bottom + y },
    };
  }

  return {
    ...createInputFileFunctions(dependencies.fileSystem, () => book.filePath),
    ...createPdfEngineFunctions(dependencies),
    reportTouch: viewerListener.reportTouch,
    reportTap: tap => viewerListener.reportTap({ ...tap, word: moveToScreen(tap.word) }),
    reportSelection: selection => viewerListener.reportSelection(moveToScreen(selection)),
    reportError: onError,
    openExternalLink: url => openPdfUrl(url, reader),

    reportLocation(location, cause) {
      // The end of a section's last paragraph is printed on the next page.
      const { position } = store.getState();
      const isOnPage = position.sectionIndex === location.start.sectionIndex;
      store.setState({ pageTextStart: null, position: isOnPage ? position : location.start });
      viewerListener.reportLocation(location, cause);
    },

    reportTextStart(pageTextStart) {
      if (!isEqual(pageTextStart, store.getState().pageTextStart)) {
        store.setState({ pageTextStart });
      }
    },

    reportZoom(zoom) {
      store.setState({ isZoomed: zoom.scale > 1 });
      updatePdfView(book.id, { zoom }, dependencies.preferences);
    },

    openInternalLink(sectionIndex) {
      reader.jumpToLocator({ sectionIndex, offset: 0 }, { placement: 'top', isProvisional: true });
    },
  };
}

/** Opens the PDF in a page that has just loaded, and makes that page the reader's viewer. */
export function attachPdfPage(
  page: PdfPageFunctions,
  { book, publication, store }: ReaderController,
  { password, settings }: { password: string | null; settings: PdfPageSettings },
  preferences: Preferences,
): Unsubscribe {
  const { zoom } = getPdfView(book.id, preferences);
  const { readingDirection } = publication.structure;
  page.openDocument({ password, readingDirection, zoom }, settings, store.getState().position);
  store.setState({ viewer: page, isZoomed: zoom.scale > 1 });
  const unsubscribe = subscribeToDecorations(store, page.setDecorations);
  return () => {
    unsubscribe();
    store.setState({ viewer: null, selection: null, isZoomed: false, pageTextStart: null });
  };
}
