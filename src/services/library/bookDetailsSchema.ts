import { z } from 'zod';

import type { BookDetails } from '@database/queries/books';
import { parseIsbn } from '@formats/isbn';
import { getMessage } from '@strings/messages';

const SERIES_INDEX_PATTERN = /^(-?\d{1,6}([.,]\d+)?)?$/;
const LANGUAGE_TAG_PATTERN = /^([a-z]{2,3}([-_][a-z\d]{1,8})*)?$/i;

const TEXT_SCHEMA = z.string().trim();

/** Converts the text of the details form to `BookDetails`. An empty optional field becomes null. */
export const BOOK_DETAILS_SCHEMA = z
  .object({
    title: TEXT_SCHEMA.min(1, getMessage('book.edit.titleRequired')),
    author: TEXT_SCHEMA,
    series: TEXT_SCHEMA,
    seriesIndex: TEXT_SCHEMA.regex(SERIES_INDEX_PATTERN, getMessage('book.edit.invalidNumber')),
    isbn: TEXT_SCHEMA.refine(
      isbn => isbn === '' || parseIsbn(isbn),
      getMessage('book.edit.invalidIsbn'),
    ),
    language: TEXT_SCHEMA.regex(LANGUAGE_TAG_PATTERN, getMessage('book.edit.languageHint')),
    description: TEXT_SCHEMA,
  })
  .refine(({ series, seriesIndex }) => series !== '' || seriesIndex === '', {
    path: ['series'],
    error: getMessage('book.edit.seriesRequired'),
  })
  .transform(
    ({ title, author, series, seriesIndex, isbn, language, description }): BookDetails => ({
      title,
      author,
      series: series || null,
      seriesIndex: seriesIndex ? Number(seriesIndex.replace(',', '.')) : null,
      isbn: parseIsbn(isbn),
      language: language.replaceAll('_', '-') || null,
      description: description || null,
    }),
  );

export function formatBookDetails(details: BookDetails): z.input<typeof BOOK_DETAILS_SCHEMA> {
  return {
    title: details.title,
    author: details.author,
    series: details.series ?? '',
    seriesIndex: details.seriesIndex?.toString() ?? '',
    isbn: details.isbn ?? '',
    language: details.language ?? '',
    description: details.description ?? '',
  };
}
