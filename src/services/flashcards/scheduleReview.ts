import { round } from 'lodash-es';

import type { FlashcardSchedule } from '@database/queries/flashcards';

import { addDays } from '../localDates';

export const REVIEW_GRADES = ['again', 'hard', 'good', 'easy'] as const;
export type ReviewGrade = (typeof REVIEW_GRADES)[number];

const INITIAL_EASE = 2.5;
const MIN_EASE = 1.3;
const EASE_CHANGES = { again: -0.2, hard: -0.15, good: 0, easy: 0.15 };
const HARD_MULTIPLIER = 1.2;
const EASY_MULTIPLIER = 1.3;

export function createInitialSchedule(today: string): FlashcardSchedule {
  return { ease: INITIAL_EASE, intervalDays: 0, dueAt: today, reps: 0 };
}

export function getNextIntervalDays(
  { intervalDays, ease }: FlashcardSchedule,
  grade: ReviewGrade,
): number {
  const exactDays = {
    again: 1,
    hard: intervalDays * HARD_MULTIPLIER,
    good: intervalDays * ease,
    easy: Math.max(1, intervalDays) * ease * EASY_MULTIPLIER,
  }[grade];
  // Without `round`, 25 × 2.2 is 55.00000000000001 and becomes 56.
  return Math.max(1, Math.ceil(round(exactDays, 6)));
}

/** Applies one SM-2 answer that was given on the date `today`. */
export function scheduleReview(
  schedule: FlashcardSchedule,
  grade: ReviewGrade,
  today: string,
): FlashcardSchedule {
  const intervalDays = getNextIntervalDays(schedule, grade);
  return {
    intervalDays,
    ease: Math.max(MIN_EASE, round(schedule.ease + EASE_CHANGES[grade], 2)),
    dueAt: addDays(today, intervalDays),
    reps: grade === 'again' ? 0 : schedule.reps + 1,
  };
}
