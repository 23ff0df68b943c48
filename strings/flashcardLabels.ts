import { formatDay } from './dates';
import { getMessage } from './messages';

export function formatNextReview(nextDueAt: string | null | undefined): string {
  return nextDueAt ? getMessage('flashcards.nextDue', { day: formatDay(nextDueAt) }) : '';
}
