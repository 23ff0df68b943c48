import { compact } from 'lodash-es';

import type { BookMetadata } from './bookParser';

export const EMPTY_METADATA: BookMetadata = {
  title: null,
  authors: [],
  language: null,
  isbn: null,
  description: null,
  series: null,
  seriesIndex: null,
  subjects: [],
};

export function parseSeries(
  name: string | undefined,
  position: string | undefined,
): Pick<BookMetadata, 'series' | 'seriesIndex'> {
  const seriesIndex = parseFloat(position ?? '');
  return {
    series: name || null,
    seriesIndex: name && Number.isFinite(seriesIndex) ? seriesIndex : null,
  };
}

/** Splits a field that holds several values, separated by commas or semicolons. */
export function splitList(text: string): string[] {
  return compact(text.split(/[,;]/).map(value => value.trim()));
}
