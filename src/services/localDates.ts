import dayjs from 'dayjs';

const DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the date of `timeMs` in the phone's time zone. Such dates compare as strings. */
export function getLocalDate(timeMs: number = Date.now()): string {
  return dayjs(timeMs).format(DATE_FORMAT);
}

export function addDays(date: string, dayCount: number): string {
  return dayjs(date).add(dayCount, 'day').format(DATE_FORMAT);
}

export function getNextMidnightMs(timeMs: number): number {
  return dayjs(timeMs).add(1, 'day').startOf('day').valueOf();
}
