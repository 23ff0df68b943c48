import type { CardDraft } from '@database/tables/assistantMessages';

import { createFlashcard } from './createFlashcard';
import { storeLocator } from '../publication/locators';
import { findChapterAt } from '../publication/progress';
import type { ReaderController } from '../reading/readerController';

/** Saves cards of the open book. A draft with a locator links to its passage. */
export async function saveCardDrafts(
  { book, publication }: Pick<ReaderController, 'book' | 'publication'>,
  drafts: CardDraft[],
  dependencies: Parameters<typeof createFlashcard>[1],
): Promise<void> {
  for (const { locator, ...text } of drafts) {
    const passage = locator && {
      locator: await storeLocator(publication, locator),
      chapterTitle: findChapterAt(publication.getIndex(), locator)?.title ?? null,
    };
    await createFlashcard({ ...text, ...passage, bookId: book.id }, dependencies);
  }
}
