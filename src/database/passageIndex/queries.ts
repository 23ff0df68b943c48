import { eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { QueryContext } from '../database';
import { indexedBooks, passages, passageTerms } from './schema';

/** Some whole paragraphs of one section. */
export type Passage = Omit<typeof passages.$inferSelect, 'id'>;

/** Consecutive terms. A term has only letters, digits and marks, so it is never FTS5 syntax. */
export interface Phrase {
  terms: string[];
  isLastTermPrefix: boolean;
}

export interface BookMatchCount {
  bookId: string;
  passageCount: number;
}

/** A passage's id is its book's number times this, plus its index in reading order. */
const PASSAGE_IDS_PER_BOOK = 2 ** 24;

function isPassageOfBook(idColumn: SQLiteColumn, bookId: string): SQL {
  const idsPerBook = sql.raw(String(PASSAGE_IDS_PER_BOOK));
  const firstId = sql`(select number * ${idsPerBook} from ${indexedBooks} where book_id = ${bookId})`;
  return sql`${idColumn} >= ${firstId} and ${idColumn} < ${firstId} + ${idsPerBook}`;
}

function matchesPhrase({ terms, isLastTermPrefix }: Phrase): SQL {
  return sql`${passageTerms} match ${`"${terms.join(' ')}"${isLastTermPrefix ? '*' : ''}`}`;
}

export async function listIndexedBookIds({ orm }: QueryContext): Promise<string[]> {
  const rows = await orm.select({ bookId: indexedBooks.bookId }).from(indexedBooks);
  return rows.map(row => row.bookId);
}

export async function isBookIndexed({ orm }: QueryContext, bookId: string): Promise<boolean> {
  const rows = await orm.select().from(indexedBooks).where(eq(indexedBooks.bookId, bookId));
  return rows.length > 0;
}

/** Returns the id for the book's first passage. */
export async function insertIndexedBook({ orm }: QueryContext, bookId: string): Promise<number> {
  const [{ number }] = await orm.insert(indexedBooks).values({ bookId }).returning();
  return number * PASSAGE_IDS_PER_BOOK;
}

export async function insertPassages(
  { orm }: QueryContext,
  firstId: number,
  entries: { passage: Passage; terms: string[] }[],
): Promise<void> {
  await orm
    .insert(passages)
    .values(entries.map(({ passage }, index) => ({ ...passage, id: firstId + index })));
  await orm.insert(passageTerms).values(
    entries.map(({ terms }, index) => ({
      // A driver may bind a number as a real, which FTS5 refuses as a rowid.
      rowid: sql`cast(${firstId + index} as integer)`,
      terms: terms.join(' '),
    })),
  );
}

/** Call it inside a transaction. */
export async function deleteIndexedBook({ orm }: QueryContext, bookId: string): Promise<void> {
  await orm.delete(passageTerms).where(isPassageOfBook(passageTerms.rowid, bookId));
  await orm.delete(passages).where(isPassageOfBook(passages.id, bookId));
  await orm.delete(indexedBooks).where(eq(indexedBooks.bookId, bookId));
}

/** Lists the books that contain `phrase`, the one with the most passages first. */
export async function countMatchesByBook(
  { orm }: QueryContext,
  phrase: Phrase,
): Promise<BookMatchCount[]> {
  const rows = await orm.values<[string, number]>(sql`
    select book_id, passage_count
    from (select rowid / ${sql.raw(String(PASSAGE_IDS_PER_BOOK))} as number, count(*) as passage_count
      from ${passageTerms} where ${matchesPhrase(phrase)} group by number)
    join ${indexedBooks} using (number)
    order by passage_count desc, number desc`);
  return rows.map(([bookId, passageCount]) => ({ bookId, passageCount }));
}

/** Lists the first passages of a book that contain `phrase`, in reading order. */
export function listMatchingPassages(
  { orm }: QueryContext,
  phrase: Phrase,
  bookId: string,
  limit: number,
): Promise<Passage[]> {
  const matchingIds = orm
    .select({ id: passageTerms.rowid })
    .from(passageTerms)
    .where(sql`${matchesPhrase(phrase)} and ${isPassageOfBook(passageTerms.rowid, bookId)}`)
    .orderBy(passageTerms.rowid)
    .limit(limit);
  return orm.select().from(passages).where(inArray(passages.id, matchingIds)).orderBy(passages.id);
}
