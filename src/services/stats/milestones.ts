import type { Streaks } from '@database/queries/dailyTotals';

export interface Milestone {
  id: string;
  kind: 'books' | 'streak';
  targetCount: number;
  /** The finished books, or the days of the current streak. */
  currentCount: number;
  isReached: boolean;
}

const TARGET_COUNTS = { books: [1, 10, 50, 100], streak: [7, 30, 100] };

function createMilestones(
  kind: Milestone['kind'],
  currentCount: number,
  bestCount: number,
): Milestone[] {
  return TARGET_COUNTS[kind].map(targetCount => ({
    id: `${kind}-${targetCount}`,
    kind,
    targetCount,
    currentCount,
    isReached: bestCount >= targetCount,
  }));
}

/** A streak milestone stays reached after the streak has ended. */
export function listMilestones(finishedBookCount: number, streaks: Streaks): Milestone[] {
  return [
    ...createMilestones('books', finishedBookCount, finishedBookCount),
    ...createMilestones('streak', streaks.currentDayCount, streaks.longestDayCount),
  ];
}
