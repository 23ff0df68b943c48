import { Mutex } from 'async-mutex';

import type { Locator } from '@formats/locator';
import type { TextRange } from '@formats/section';
import type { FileSystem } from '@platform/fileSystem';
import type { InterlinearSentence } from '@platform/rpc/readerPage';
import type { Unsubscribe } from '@platform/system';

import { getPackId, type LanguagePair } from './languages';
import type { Translator } from './translator';
import type { ReaderController } from '../reading/readerController';
import { readCacheFile, writeCacheFile } from '../storage/cacheFile';
import { getBookCacheDirectory } from '../storage/paths';
import { memoizeAsync } from '../tasks/memoizeAsync';
import { listSentenceRanges } from '../text/sentenceRanges';

/** Translations by the start offset of their sentence. */
type SectionTranslations = Record<number, string | undefined>;

/** Once fewer characters than this are translated past the page, the next batch starts. */
const MIN_LOOKAHEAD_LENGTH = 1000;
const LOOKAHEAD_BATCH_LENGTH = 3000;

/**
 * Supplies the reader's slices with sentences and their translations, until it is unsubscribed.
 * The visible text is translated first, and then the following pages.
 */
export function attachInterlinear(
  { book, publication, store, events }: ReaderController,
  pair: LanguagePair,
  onError: (error: unknown) => void,
  { fileSystem, translator }: { fileSystem: FileSystem; translator: Translator },
): Unsubscribe {
  const mutex = new Mutex();
  let isAttached = true;
  let hasUnshownTranslations = false;

  const getCachePath = (sectionIndex: number): string =>
    `${getBookCacheDirectory(book.sha256)}/translations/${getPackId(pair)}/${sectionIndex}.json`;
  const loadTranslations = memoizeAsync(
    async (sectionIndex: number) =>
      (await readCacheFile<SectionTranslations>(fileSystem, getCachePath(sectionIndex))) ?? {},
  );

  async function loadSentences(
    sectionIndex: number,
    range: TextRange,
  ): Promise<InterlinearSentence[]> {
    const { text } = await publication.loadSection(sectionIndex);
    const translations = await loadTranslations(sectionIndex);
    return listSentenceRanges(text, range, pair.source)
      .filter(({ startOffset, endOffset }) => /\p{L}/u.test(text.slice(startOffset, endOffset)))
      .map(sentence => ({ ...sentence, translation: translations[sentence.startOffset] ?? null }));
  }

  async function listUntranslated(
    { sectionIndex, offset }: Locator,
    length: number,
  ): Promise<TextRange[]> {
    const sentences = await loadSentences(sectionIndex, {
      startOffset: offset,
      endOffset: offset + length,
    });
    return sentences.filter(sentence => sentence.translation === null);
  }

  /** A new layout would clear the user's selection, so it waits until there is none. */
  function showTranslations(): void {
    const { selection, interlinearRevision } = store.getState();
    if (isAttached && hasUnshownTranslations && !selection) {
      hasUnshownTranslations = false;
      store.setState({ interlinearRevision: interlinearRevision + 1 });
    }
  }

  async function translateFrom(start: Locator, length: number): Promise<void> {
    const ranges = await listUntranslated(start, length);
    if (ranges.length === 0 || !isAttached) {
      return;
    }
    const { text } = await publication.loadSection(start.sectionIndex);
    const sentences = ranges.map(range => text.slice(range.startOffset, range.endOffset));
    const results = await translator.translateSentences(sentences, pair);
    const translations = await loadTranslations(start.sectionIndex);
    ranges.forEach((range, index) => (translations[range.startOffset] = results[index]));
    await writeCacheFile(fileSystem, getCachePath(start.sectionIndex), translations);
    hasUnshownTranslations = true;
    showTranslations();
  }

  async function translateAhead(start: Locator): Promise<void> {
    if ((await listUntranslated(start, MIN_LOOKAHEAD_LENGTH)).length > 0) {
      await translateFrom(start, LOOKAHEAD_BATCH_LENGTH);
    }
  }

  async function translateAtLocation(): Promise<void> {
    const { location } = store.getState();
    if (!location || !isAttached) {
      return;
    }
    const { start, end } = location;
    await translateFrom(start, end.offset - start.offset);
    await translateAhead(end);
    const { text } = await publication.loadSection(end.sectionIndex);
    const nextSectionIndex = end.sectionIndex + 1;
    if (
      text.length - end.offset < MIN_LOOKAHEAD_LENGTH &&
      nextSectionIndex < publication.sectionCount
    ) {
      await translateAhead({ sectionIndex: nextSectionIndex, offset: 0 });
    }
  }

  function handleLocation(): void {
    mutex.runExclusive(translateAtLocation).catch(error => isAttached && onError(error));
  }

  store.setState(({ interlinearRevision }) => ({
    loadInterlinearSentences: loadSentences,
    interlinearRevision: interlinearRevision + 1,
  }));
  const unsubscribe = store.subscribe(showTranslations);
  events.on('location', handleLocation);
  return () => {
    isAttached = false;
    unsubscribe();
    events.off('location', handleLocation);
    store.setState({ loadInterlinearSentences: null });
  };
}
