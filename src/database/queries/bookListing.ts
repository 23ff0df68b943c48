import { and, asc, count, desc, eq, gt, isNull, sql, type SQL } from 'drizzle-orm';

import type { BookFormat } from '@formats/bookFormat';

import type { QueryContext } from '../database';
import { buildBookCondition, type BookCriteria } from './bookCriteria';
import { BOOK_COLUMNS, type Book } from './books';
import { books } from '../tables/books';
import { readingStates, type BookStatus } from '../tables/readingStates';

export const BOOK_SORT_KEYS = ['recent', 'added', 'title', 'author', 'series', 'progress'] as const;
export type BookSortKey = (typeof BOOK_SORT_KEYS)[number];

export interface BookListing {
  criteria: BookCriteria;
  sortKey: BookSortKey;
  isSortReversed?: boolean;
  /** Lists only the first book of each series, in the order of `sortKey`. */
  isGroupedBySeries?: boolean;
}

export interface ListedBook extends Book {
  /** The number of books that the entry stands for. It is above 1 only for a grouped series. */
  groupSize: number;
}

const DESCENDING_SORT_KEYS: BookSortKey[] = ['recent', 'added', 'progress'];

const SORT_EXPRESSIONS = {
  recent: [sql`coalesce(${readingStates.lastReadAt}, ${books.addedAt})`],
  added: [books.addedAt],
  title: [books.titleSortKey],
  author: [books.authorKey, books.seriesKey, books.seriesIndex, books.titleSortKey],
  series: [books.seriesKey, books.seriesIndex, books.titleSortKey],
  progress: [readingStates.progress],
};

/** Books without the value come last in both directions. */
const MISSING_VALUE_ORDERS: Partial<Record<BookSortKey, SQL[]>> = {
  author: [eq(books.authorKey, '')],
  series: [eq(books.seriesKey, '')],
};

const HAS_READING_STATE = eq(readingStates.bookId, books.id);

function isSortDescending({ sortKey, isSortReversed = false }: BookListing): boolean {
  return DESCENDING_SORT_KEYS.includes(sortKey) !== isSortReversed;
}

function buildOrder(listing: BookListing): SQL[] {
  const applyDirection = isSortDescending(listing) ? desc : asc;
  return [
    ...(MISSING_VALUE_ORDERS[listing.sortKey] ?? []),
    ...[...SORT_EXPRESSIONS[listing.sortKey], books.id].map(applyDirection),
  ];
}

/** Selects `id` and `group_size` of one page, so that only that page's rows are read in full. */
function buildPageQuery(listing: BookListing, limit: number, offset: number): SQL {
  const order = sql.join(buildOrder(listing), sql`, `);
  const source = sql`${books} join ${readingStates} on ${HAS_READING_STATE}
    where ${buildBookCondition(listing.criteria)}`;
  const range = sql`limit ${limit} offset ${offset}`;
  if (!listing.isGroupedBySeries) {
    return sql`select ${books.id}, 1 as group_size from ${source} order by ${order} ${range}`;
  }
  // With one min() in the query, SQLite takes the bare column id from the row of that minimum.
  return sql`select id, count(*) as group_size, min(position) as first_position
    from (select ${books.id}, ${books.seriesKey}, row_number() over (order by ${order}) as position
      from ${source})
    group by iif(series_key = '', id, series_key) order by first_position ${range}`;
}

export function listBookPage(
  { orm }: QueryContext,
  listing: BookListing,
  limit: number,
  offset: number = 0,
): Promise<ListedBook[]> {
  return orm
    .select({ ...BOOK_COLUMNS, groupSize: sql<number>`page.group_size` })
    .from(books)
    .innerJoin(sql`(${buildPageQuery(listing, limit, offset)}) as page`, sql`page.id = ${books.id}`)
    .innerJoin(readingStates, HAS_READING_STATE)
    .orderBy(...buildOrder(listing));
}

export async function listBookIds({ orm }: QueryContext, listing: BookListing): Promise<string[]> {
  const rows = await orm
    .select({ id: books.id })
    .from(books)
    .innerJoin(readingStates, HAS_READING_STATE)
    .where(buildBookCondition(listing.criteria))
    .orderBy(...buildOrder(listing));
  return rows.map(row => row.id);
}

export async function countBooks({ orm }: QueryContext, criteria: BookCriteria): Promise<number> {
  const [{ bookCount }] = await orm
    .select({ bookCount: count() })
    .from(books)
    .innerJoin(readingStates, HAS_READING_STATE)
    .where(buildBookCondition(criteria));
  return bookCount;
}

export async function listLibraryFormats({ orm }: QueryContext): Promise<BookFormat[]> {
  const rows = await orm
    .selectDistinct({ format: books.format })
    .from(books)
    .where(isNull(books.deletedAt))
    .orderBy(books.format);
  return rows.map(row => row.format);
}

async function findFirstBook(
  { orm }: QueryContext,
  condition: SQL | undefined,
  order: SQL,
): Promise<Book | null> {
  const [book] = await orm
    .select(BOOK_COLUMNS)
    .from(books)
    .innerJoin(readingStates, HAS_READING_STATE)
    .where(condition)
    .orderBy(order)
    .limit(1);
  return book ?? null;
}

/** Finds the most recently read book that is still being read. */
export function findCurrentBook(context: QueryContext): Promise<Book | null> {
  const condition = and(
    buildBookCondition({ statuses: ['reading'] }),
    gt(readingStates.lastReadAt, 0),
  );
  return findFirstBook(context, condition, desc(readingStates.lastReadAt));
}

/** Finds the first later volume of the series of `book` that has one of `statuses`. */
export async function findNextInSeries(
  context: QueryContext,
  { seriesKey, seriesIndex }: Book,
  statuses: BookStatus[],
): Promise<Book | null> {
  if (!seriesKey || seriesIndex === null) {
    return null;
  }
  const condition = and(
    buildBookCondition({ seriesKey, statuses }),
    gt(books.seriesIndex, seriesIndex),
  );
  return findFirstBook(context, condition, asc(books.seriesIndex));
}
