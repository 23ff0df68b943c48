import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';

import { getMessage } from './messages';

dayjs.extend(relativeTime);

/** Rounds down, so that 100% means the very end. */
export function formatPercent(fraction: number): string {
  return getMessage('common.percent', { value: Math.floor(fraction * 100 + 1e-6) });
}

export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return getMessage('common.minutes', { minutes });
  }
  return getMessage(minutes === 0 ? 'common.hours' : 'common.hoursAndMinutes', { hours, minutes });
}

export function formatRelativeTime(timeMs: number): string {
  return dayjs(timeMs).fromNow();
}
