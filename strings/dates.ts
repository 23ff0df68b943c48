import dayjs from 'dayjs';

import { getMessage, type MessageKey } from './messages';

const MESSAGES_BY_DAY_OFFSET: Record<number, MessageKey | undefined> = {
  [-1]: 'notes.day.yesterday',
  0: 'notes.day.today',
  1: 'notes.day.tomorrow',
};

/** Formats epoch milliseconds or a `YYYY-MM-DD` date as "Today", "3 Jan" or "3 Jan 2025". */
export function formatDay(time: number | string): string {
  const day = dayjs(time).startOf('day');
  const today = dayjs().startOf('day');
  const messageKey = MESSAGES_BY_DAY_OFFSET[day.diff(today, 'day')];
  return messageKey
    ? getMessage(messageKey)
    : day.format(day.isSame(today, 'year') ? 'D MMM' : 'D MMM YYYY');
}
