import { pick } from 'lodash-es';

import type { Database } from '@database/database';
import {
  insertFlashcard,
  tombstoneFlashcard,
  updateFlashcard,
  type FlashcardText,
  type FlashcardValues,
} from '@database/queries/flashcards';

import type { DataChanges } from '../dataChanges';
import { getLocalDate } from '../localDates';
import { scheduleReview, type ReviewGrade } from './scheduleReview';

interface EditFlashcardDependencies {
  database: Database;
  dataChanges: DataChanges;
}

export async function setFlashcardText(
  flashcardId: string,
  text: FlashcardText,
  { database, dataChanges }: EditFlashcardDependencies,
): Promise<void> {
  await updateFlashcard(database, flashcardId, text);
  dataChanges.notifyChange('flashcards');
}

export async function answerFlashcard(
  flashcard: FlashcardValues,
  grade: ReviewGrade,
  { database, dataChanges }: EditFlashcardDependencies,
): Promise<void> {
  await updateFlashcard(database, flashcard.id, scheduleReview(flashcard, grade, getLocalDate()));
  dataChanges.notifyChange('flashcards');
}

/** `flashcard` holds the schedule from before the answer. */
export async function undoAnswer(
  flashcard: FlashcardValues,
  { database, dataChanges }: EditFlashcardDependencies,
): Promise<void> {
  await updateFlashcard(
    database,
    flashcard.id,
    pick(flashcard, 'ease', 'intervalDays', 'dueAt', 'reps'),
  );
  dataChanges.notifyChange('flashcards');
}

export async function deleteFlashcard(
  flashcard: FlashcardValues,
  { database, dataChanges }: EditFlashcardDependencies,
): Promise<void> {
  await tombstoneFlashcard(database, flashcard.id);
  dataChanges.notifyChange('flashcards');
}

export async function restoreFlashcard(
  flashcard: FlashcardValues,
  { database, dataChanges }: EditFlashcardDependencies,
): Promise<void> {
  await insertFlashcard(database, flashcard);
  dataChanges.notifyChange('flashcards');
}
