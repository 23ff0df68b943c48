import { z } from 'zod';

import type { BookCriteria } from '@database/queries/bookCriteria';
import { BOOK_SORT_KEYS } from '@database/queries/bookListing';
import { BOOK_STATUSES } from '@database/tables/readingStates';
import { BOOK_FORMATS } from '@formats/bookFormat';

import { defineObjectPreference, type PreferenceValue } from './defineObjectPreference';
import type { NumberRange } from './readerPreferences';

export const DISPLAY_MODES = ['grid', 'list'] as const;

/** On an upright phone. A wider screen shows more columns of the same width. */
export const COLUMN_COUNT_RANGE: NumberRange = { min: 2, max: 5, step: 1 };

export const LIBRARY_PREFERENCES = defineObjectPreference('library', {
  formats: z.array(z.enum(BOOK_FORMATS)).catch([]),
  statuses: z.array(z.enum(BOOK_STATUSES)).catch([]),
  tagIds: z.array(z.string()).catch([]),
  sortKey: z.enum(BOOK_SORT_KEYS).catch('recent'),
  isSortReversed: z.boolean().catch(false),
  displayMode: z.enum(DISPLAY_MODES).catch('grid'),
  columnCount: z.int().min(COLUMN_COUNT_RANGE.min).max(COLUMN_COUNT_RANGE.max).catch(3),
  isGroupedBySeries: z.boolean().catch(false),
});

type LibraryFilter = Pick<
  PreferenceValue<typeof LIBRARY_PREFERENCES>,
  'formats' | 'statuses' | 'tagIds'
>;

export const EMPTY_FILTER: LibraryFilter = { formats: [], statuses: [], tagIds: [] };

export function isFilterActive({ formats, statuses, tagIds }: LibraryFilter): boolean {
  return formats.length + statuses.length + tagIds.length > 0;
}

export function getFilterCriteria({ formats, statuses, tagIds }: LibraryFilter): BookCriteria {
  return { formats, statuses, labelIds: tagIds };
}
