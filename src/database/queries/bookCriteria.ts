import { and, eq, inArray, isNull, ne, not, or, sql, type SQL } from 'drizzle-orm';

import type { BookFormat } from '@formats/bookFormat';

import { containsText } from '../conditions';
import { books } from '../tables/books';
import { bookLabels, labels } from '../tables/labels';
import { readingStates, type BookStatus } from '../tables/readingStates';
import type { ShelfRule } from '../tables/smartShelves';

/** A book must match every field. A list matches by any of its values, or always if it is empty. */
export interface BookCriteria {
  formats?: BookFormat[];
  statuses?: BookStatus[];
  labelIds?: string[];
  /** The value of an author rule must be folded. */
  rule?: ShelfRule;
  seriesKey?: string;
  /** Each word must occur in the title, the author, the series or a tag. */
  foldedQuery?: string;
}

/** SQLite limits the depth of an expression. */
const MAX_SEARCH_WORD_COUNT = 16;

function buildRuleCondition({ field, op, value }: ShelfRule): SQL {
  switch (field) {
    case 'author': {
      const isContained = containsText(books.authorKey, value);
      return { is: eq(books.authorKey, value), contains: isContained, excludes: not(isContained) }[
        op
      ];
    }
    case 'format':
      return op === 'is' ? eq(books.format, value) : ne(books.format, value);
    case 'status':
      return op === 'is' ? eq(readingStates.status, value) : ne(readingStates.status, value);
    case 'progress': {
      // Rounded down as formatPercent does, so that a rule agrees with the figure on the shelf.
      const percent = sql`cast(${readingStates.progress} * 100 + 1e-6 as integer)`;
      return op === 'atLeast' ? sql`${percent} >= ${value}` : sql`${percent} <= ${value}`;
    }
  }
}

function buildLabelCondition(labelCondition: SQL | undefined): SQL {
  return sql`${books.id} in (
    select ${bookLabels.bookId} from ${bookLabels}
    where ${bookLabels.deletedAt} is null
      and ${bookLabels.labelId} in (select ${labels.id} from ${labels} where ${labelCondition}))`;
}

function buildSearchCondition(foldedQuery: string): SQL | undefined {
  const words = foldedQuery.trim().split(/ +/, MAX_SEARCH_WORD_COUNT);
  return and(
    ...words.map(word =>
      or(
        containsText(books.titleKey, word),
        containsText(books.authorKey, word),
        containsText(books.seriesKey, word),
        buildLabelCondition(and(eq(labels.kind, 'tag'), containsText(labels.nameKey, word))),
      ),
    ),
  );
}

/** Returns a condition on `books` joined with `readingStates`. */
export function buildBookCondition(criteria: BookCriteria): SQL | undefined {
  const { formats, statuses, labelIds, rule, seriesKey, foldedQuery } = criteria;
  return and(
    isNull(books.deletedAt),
    formats?.length ? inArray(books.format, formats) : undefined,
    statuses?.length ? inArray(readingStates.status, statuses) : undefined,
    labelIds?.length ? buildLabelCondition(inArray(labels.id, labelIds)) : undefined,
    rule && buildRuleCondition(rule),
    seriesKey ? eq(books.seriesKey, seriesKey) : undefined,
    foldedQuery ? buildSearchCondition(foldedQuery) : undefined,
  );
}
