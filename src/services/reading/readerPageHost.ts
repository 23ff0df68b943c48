import type { FileSystem } from '@platform/fileSystem';
import type {
  ReaderHostFunctions,
  ReaderPageFunctions,
  ReaderPageSettings,
} from '@platform/rpc/readerPage';
import type { Unsubscribe } from '@platform/system';

import { loadReaderSlice } from './loadReaderSlice';
import type { ReaderController } from './readerController';
import { subscribeToDecorations } from './subscribeToDecorations';
import { getFootnoteText } from '../publication/footnoteText';
import { resolveLinkTarget } from '../publication/locators';

/** Creates the functions that the reader page calls. They expose only the open book. */
export function createReaderHostFunctions(
  reader: ReaderController,
  fileSystem: FileSystem,
  onError: (message: string) => void,
): ReaderHostFunctions {
  const { publication } = reader;
  return {
    ...reader.viewerListener,
    reportError: onError,
    openExternalLink: url => reader.openPanel({ name: 'externalLink', url }),

    async loadSlice(request) {
      const slice = await loadReaderSlice(publication, request);
      const { loadInterlinearSentences } = reader.store.getState();
      return { ...slice, sentences: await loadInterlinearSentences?.(slice.sectionIndex, slice) };
    },

    async openInternalLink(target, isNoteReference) {
      const locator = await resolveLinkTarget(publication, target);
      const section = await publication.loadSection(target.sectionIndex);
      const text = isNoteReference ? getFootnoteText(section, target.anchorId) : null;
      if (text) {
        reader.openPanel({ name: 'footnote', text, locator });
      } else {
        reader.jumpToLocator(locator, { placement: 'within', isProvisional: true });
      }
    },

    openImage(url, description) {
      const directoryUri = fileSystem.getUri(publication.resourceDirectory);
      const uri = url.startsWith('data:') ? url : `${directoryUri}/${url}`;
      reader.openPanel({ name: 'image', uri, description });
    },
  };
}

/** Opens the book in an empty page, and makes that page the reader's viewer. */
export function attachReaderPage(
  page: ReaderPageFunctions,
  { book, publication, store }: ReaderController,
  settings: ReaderPageSettings,
  fileSystem: FileSystem,
): Unsubscribe {
  const readerBook = {
    sectionCount: publication.sectionCount,
    readingDirection: publication.structure.readingDirection,
    language: book.language,
    resourceDirectoryUri: fileSystem.getUri(publication.resourceDirectory),
  };
  page.openBook(readerBook, settings, store.getState().position);
  store.setState({ viewer: page });
  const unsubscribe = subscribeToDecorations(store, page.setDecorations);
  return () => {
    unsubscribe();
    page.closeBook();
    store.setState({ viewer: null, selection: null });
  };
}
