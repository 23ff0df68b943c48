import { countFlashcards, listFlashcards } from '@database/queries/flashcards';
import { openAnnotatableBook } from '@test/annotations';
import { startServices } from '@test/services';

import { deleteBook } from '../../library/deleteBook';
import { addDays, getLocalDate } from '../../localDates';
import { createFlashcard, createHighlightFlashcard } from '../createFlashcard';
import { answerFlashcard } from '../editFlashcard';
import { scheduleReview } from '../scheduleReview';

it.each([
  ['again', 0, 2.5, 1, 2.3],
  ['hard', 0, 2.5, 1, 2.35],
  ['good', 0, 2.5, 1, 2.5],
  ['easy', 0, 2.5, 4, 2.65],
  ['good', 1, 2.5, 3, 2.5],
  ['good', 1, 1.3, 2, 1.3],
  ['good', 25, 2.2, 55, 2.2],
  ['hard', 10, 1.4, 12, 1.3],
  ['easy', 10, 2.5, 33, 2.65],
  ['again', 40, 1.4, 1, 1.3],
])(
  'answers %s at interval %d and ease %d with interval %d and ease %d',
  (grade, intervalDays, ease, expectedDays, expectedEase) => {
    expect(scheduleReview({ intervalDays, ease, reps: 1 }, grade, '2026-03-01')).toMatchObject({
      intervalDays: expectedDays,
      ease: expectedEase,
    });
  },
);

it('counts the interval of an overdue card from the review date', () => {
  const schedule = { intervalDays: 1, ease: 2.5, reps: 1, dueAt: '2026-01-01' };
  expect(scheduleReview(schedule, 'good', '2026-02-27').dueAt).toBe('2026-03-02');
});

it("puts a highlight's note on the back of its card", async () => {
  const { services, highlightText } = await openAnnotatableBook();
  const { flashcard } = await createHighlightFlashcard(
    { ...(await highlightText('Ishmael')), note: 'Narrator' },
    services,
  );
  expect(flashcard).toMatchObject({ front: 'Ishmael', back: 'Narrator' });
});

it('keeps the schedule of a card that is saved a second time', async () => {
  const services = await startServices();
  const { flashcard } = await createFlashcard({ front: 'skerry', back: 'island' }, services);
  await answerFlashcard(flashcard, 'easy', services);
  await createFlashcard({ front: 'skerry', back: 'island' }, services);
  expect(await listFlashcards(services.database)).toMatchObject([{ intervalDays: 4 }]);
});

it('counts the due cards and finds the next due date', async () => {
  const services = await startServices();
  await createFlashcard({ front: 'a', back: 'b' }, services);
  const { flashcard } = await createFlashcard({ front: 'c', back: 'd' }, services);
  await answerFlashcard(flashcard, 'easy', services);
  expect(await countFlashcards(services.database, getLocalDate())).toMatchObject({
    dueCount: 1,
    nextDueAt: addDays(getLocalDate(), 4),
  });
});

it('keeps a card without its passage link when the book is deleted', async () => {
  const { book, services, highlightText } = await openAnnotatableBook();
  await createHighlightFlashcard(await highlightText('Ishmael'), services);
  await deleteBook(book, services);
  expect(await listFlashcards(services.database)).toMatchObject([
    { front: 'Ishmael', bookTitle: null },
  ]);
});
