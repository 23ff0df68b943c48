import { noop } from 'lodash-es';

import type { Publication } from '@formats/publication';
import type { AppLifecycle } from '@platform/system';

import { updatePlayback, type Playback, type PlaybackStore } from './playbackState';
import { createCheckpoint } from '../tasks/cancellation';

export class TextNotExtractedError extends Error {
  constructor(pageIndex: number) {
    super(`Text of pageIndex ${pageIndex} was not extracted before the app left the foreground`);
    this.name = 'TextNotExtractedError';
  }
}

/**
 * A PDF's text is extracted in a WebView, which does not run in the background. There, the returned
 * publication rejects a page that has not been extracted, where `publication` would wait.
 */
export function rejectBackgroundExtraction(
  publication: Publication,
  appLifecycle: AppLifecycle,
): Publication {
  return {
    ...publication,
    async loadSection(pageIndex) {
      if (!appLifecycle.isForeground() && !publication.isSectionConverted(pageIndex)) {
        throw new TextNotExtractedError(pageIndex);
      }
      return publication.loadSection(pageIndex);
    },
  };
}

async function extractPages(
  { publication, sentence }: Playback,
  store: PlaybackStore,
  signal: AbortSignal,
): Promise<void> {
  const awaitCheckpoint = createCheckpoint(signal);
  for (
    let pageIndex = sentence.range.start.sectionIndex;
    pageIndex < publication.sectionCount;
    pageIndex++
  ) {
    if (!publication.isSectionConverted(pageIndex)) {
      updatePlayback(store, { lastExtractedPageNumber: pageIndex });
      await publication.loadSection(pageIndex);
      await awaitCheckpoint();
    }
  }
  updatePlayback(store, { lastExtractedPageNumber: null });
}

/** While a PDF is read aloud in the foreground, extracts its text from the spoken page to the end. */
export function extractTextAhead(store: PlaybackStore, appLifecycle: AppLifecycle): void {
  let abortController = new AbortController();

  function restartExtraction(): void {
    const { playback } = store.getState();
    abortController.abort();
    abortController = new AbortController();
    if (playback?.book.format === 'pdf' && appLifecycle.isForeground()) {
      // A page that cannot be extracted is reported when the speech reaches it.
      extractPages(playback, store, abortController.signal).catch(noop);
    }
  }

  appLifecycle.addListener(restartExtraction);
  store.subscribe(({ playback }, { playback: previous }) => {
    if (playback?.publication !== previous?.publication) {
      // Deferred, so that every subscriber sees this change before the next one.
      queueMicrotask(restartExtraction);
    }
  });
}
