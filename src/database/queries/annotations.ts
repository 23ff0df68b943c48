import {
  and,
  count,
  desc,
  eq,
  getTableColumns,
  gte,
  isNull,
  lt,
  ne,
  sql,
  type SQL,
} from 'drizzle-orm';

import { START_LOCATOR, type Locator } from '@formats/locator';

import type { QueryContext } from '../database';
import type { PageRange } from '../pageRange';
import { createEditStamp, type syncColumns } from '../syncColumns';
import type { Book } from './books';
import { annotations, type AnnotationType, type HighlightColor } from '../tables/annotations';
import { books } from '../tables/books';
import { readingStates } from '../tables/readingStates';

export type AnnotationValues = Omit<
  typeof annotations.$inferSelect,
  keyof typeof syncColumns | 'sortKey'
>;

export interface Annotation extends AnnotationValues {
  bookTitle: string;
  bookAuthor: string;
}

/** An omitted field matches every annotation. */
export interface AnnotationFilter {
  bookId?: string;
  color?: HighlightColor;
  /** `highlight` also matches the highlights that have a note. */
  type?: AnnotationType;
  /** A result of `foldText`, matched literally against the text and the note. */
  foldedQuery?: string;
}

export interface AnnotatedBook extends Pick<
  Book,
  'id' | 'title' | 'author' | 'coverPath' | 'sha256'
> {
  annotationCount: number;
}

const SORT_KEYS_PER_SECTION = 2 ** 30;

const ERASED_CONTENT = {
  locatorStart: { ...START_LOCATOR, quote: '' },
  locatorEnd: null,
  sortKey: 0,
  text: '',
  note: null,
  chapterTitle: '',
  progress: 0,
  searchText: '',
};

function getSortKey({ sectionIndex, offset }: Locator): number {
  return sectionIndex * SORT_KEYS_PER_SECTION + offset;
}

function buildCondition({ bookId, color, type, foldedQuery }: AnnotationFilter): SQL | undefined {
  return and(
    isNull(annotations.deletedAt),
    bookId ? eq(annotations.bookId, bookId) : undefined,
    color && eq(annotations.color, color),
    type && (type === 'highlight' ? ne(annotations.type, 'bookmark') : eq(annotations.type, type)),
    foldedQuery ? sql`instr(${annotations.searchText}, ${foldedQuery}) > 0` : undefined,
  );
}

function selectAnnotations(
  { orm }: QueryContext,
  condition: SQL | undefined,
  page?: PageRange,
): Promise<Annotation[]> {
  const query = orm
    .select({ ...getTableColumns(annotations), bookTitle: books.title, bookAuthor: books.author })
    .from(annotations)
    .innerJoin(books, eq(books.id, annotations.bookId))
    .innerJoin(readingStates, eq(readingStates.bookId, annotations.bookId))
    .where(and(condition, isNull(books.deletedAt)))
    .orderBy(
      desc(readingStates.lastReadAt),
      readingStates.bookId,
      annotations.sortKey,
      annotations.id,
    );
  return page ? query.limit(page.limit).offset(page.offset) : query;
}

/** Lists annotations in reading order, grouped by book with the most recently read one first. */
export function listAnnotations(
  context: QueryContext,
  filter: AnnotationFilter,
  page?: PageRange,
): Promise<Annotation[]> {
  return selectAnnotations(context, buildCondition(filter), page);
}

/** Lists the highlights that start in the given sections. Both indexes are inclusive. */
export function listSectionHighlights(
  context: QueryContext,
  bookId: string,
  firstSectionIndex: number,
  lastSectionIndex: number,
): Promise<Annotation[]> {
  return selectAnnotations(
    context,
    and(
      buildCondition({ bookId, type: 'highlight' }),
      gte(annotations.sortKey, getSortKey({ sectionIndex: firstSectionIndex, offset: 0 })),
      lt(annotations.sortKey, getSortKey({ sectionIndex: lastSectionIndex + 1, offset: 0 })),
    ),
  );
}

export function countAnnotations({ orm }: QueryContext, filter: AnnotationFilter): Promise<number> {
  return countRows(orm, buildCondition(filter));
}

/** `endMs` is exclusive. */
export function countHighlightsCreated(
  { orm }: QueryContext,
  startMs: number,
  endMs: number,
): Promise<number> {
  const { createdAt } = annotations;
  return countRows(
    orm,
    and(buildCondition({ type: 'highlight' }), gte(createdAt, startMs), lt(createdAt, endMs)),
  );
}

async function countRows(orm: QueryContext['orm'], condition: SQL | undefined): Promise<number> {
  const [{ rowCount }] = await orm.select({ rowCount: count() }).from(annotations).where(condition);
  return rowCount;
}

/** Lists the books that have a matching annotation, by title. */
export function listAnnotatedBooks(
  { orm }: QueryContext,
  filter: AnnotationFilter,
): Promise<AnnotatedBook[]> {
  const counts = orm
    .select({ bookId: annotations.bookId, annotationCount: count().as('annotation_count') })
    .from(annotations)
    .where(buildCondition(filter))
    .groupBy(annotations.bookId)
    .as('counts');
  const { id, title, author, coverPath, sha256 } = books;
  return orm
    .select({ id, title, author, coverPath, sha256, annotationCount: counts.annotationCount })
    .from(counts)
    .innerJoin(books, eq(id, counts.bookId))
    .where(isNull(books.deletedAt))
    .orderBy(sql`${title} collate nocase`);
}

/** Inserts `annotation`, or replaces its tombstone. */
export async function insertAnnotation(
  context: QueryContext,
  annotation: AnnotationValues,
): Promise<void> {
  const values = { ...annotation, sortKey: getSortKey(annotation.locatorStart), deletedAt: null };
  await context.orm
    .insert(annotations)
    .values({ ...values, updatedAt: Date.now(), deviceId: context.deviceId })
    .onConflictDoUpdate({
      target: annotations.id,
      set: { ...values, ...createEditStamp(context, annotations) },
    });
}

export async function updateAnnotation(
  context: QueryContext,
  annotationId: string,
  changes: Partial<Pick<Annotation, 'type' | 'note' | 'color' | 'searchText'>>,
): Promise<void> {
  await context.orm
    .update(annotations)
    .set({ ...changes, ...createEditStamp(context, annotations) })
    .where(and(eq(annotations.id, annotationId), isNull(annotations.deletedAt)));
}

async function tombstoneAnnotations(context: QueryContext, condition: SQL): Promise<void> {
  await context.orm
    .update(annotations)
    .set({ ...ERASED_CONTENT, deletedAt: Date.now(), ...createEditStamp(context, annotations) })
    .where(and(condition, isNull(annotations.deletedAt)));
}

export function tombstoneAnnotation(context: QueryContext, annotationId: string): Promise<void> {
  return tombstoneAnnotations(context, eq(annotations.id, annotationId));
}

export function tombstoneBookAnnotations(context: QueryContext, bookId: string): Promise<void> {
  return tombstoneAnnotations(context, eq(annotations.bookId, bookId));
}

export async function hasLiveAnnotation({ orm }: QueryContext, bookId: string): Promise<boolean> {
  const rows = await orm
    .select({ id: annotations.id })
    .from(annotations)
    .where(and(eq(annotations.bookId, bookId), isNull(annotations.deletedAt)))
    .limit(1);
  return rows.length > 0;
}
