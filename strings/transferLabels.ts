import { formatRelativeTime } from './formatting';
import { getMessage } from './messages';

export function formatLastRun(feature: 'backup' | 'sync', timeMs: number | null): string {
  return timeMs === null
    ? getMessage(`${feature}.never`)
    : getMessage(`${feature}.last`, { time: formatRelativeTime(timeMs) });
}

export function formatMissingBooks(titles: string[]): string {
  return getMessage('backup.missingBooks', { count: titles.length, titles: titles.join(', ') });
}
