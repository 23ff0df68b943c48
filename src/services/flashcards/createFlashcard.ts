import { compact } from 'lodash-es';

import type { Database } from '@database/database';
import type { Annotation } from '@database/queries/annotations';
import {
  findFlashcard,
  insertFlashcard,
  type FlashcardText,
  type FlashcardValues,
} from '@database/queries/flashcards';
import type { Crypto } from '@platform/crypto';

import type { DataChanges } from '../dataChanges';
import { getLocalDate } from '../localDates';
import { createInitialSchedule } from './scheduleReview';
import { hashText } from '../storage/hashText';

/** A card with `bookId` and `locator` links to its passage. */
type NewFlashcard = FlashcardText &
  Partial<
    Pick<FlashcardValues, 'context' | 'sourceAnnotationId' | 'bookId' | 'locator' | 'chapterTitle'>
  >;

interface CreatedFlashcard {
  flashcard: FlashcardValues;
  /** False if the card existed already. Its text and schedule are then unchanged. */
  isNew: boolean;
}

interface CreateFlashcardDependencies {
  crypto: Crypto;
  database: Database;
  dataChanges: DataChanges;
}

/** The id derives from the annotation or else the text, so saving a card twice stores it once. */
export async function createFlashcard(
  content: NewFlashcard,
  { crypto, database, dataChanges }: CreateFlashcardDependencies,
): Promise<CreatedFlashcard> {
  const id =
    content.sourceAnnotationId ?? hashText(JSON.stringify([content.front, content.back]), crypto);
  const existing = await findFlashcard(database, id);
  if (existing) {
    return { flashcard: existing, isNew: false };
  }
  const flashcard = {
    id,
    context: null,
    sourceAnnotationId: null,
    bookId: null,
    locator: null,
    chapterTitle: null,
    createdAt: Date.now(),
    ...createInitialSchedule(getLocalDate()),
    ...content,
  };
  await insertFlashcard(database, flashcard);
  dataChanges.notifyChange('flashcards');
  return { flashcard, isNew: true };
}

/** The front is the passage. The back is its note, or else its source. */
export function createHighlightFlashcard(
  highlight: Annotation,
  dependencies: CreateFlashcardDependencies,
): Promise<CreatedFlashcard> {
  return createFlashcard(
    {
      front: highlight.text,
      back: highlight.note ?? compact([highlight.bookAuthor, highlight.bookTitle]).join(', '),
      sourceAnnotationId: highlight.id,
      bookId: highlight.bookId,
      locator: highlight.locatorStart,
      chapterTitle: highlight.chapterTitle,
    },
    dependencies,
  );
}
