import { and, eq, inArray, isNull, or } from 'drizzle-orm';

import type { BookKeys } from './books';
import type { QueryContext } from '../database';
import { books } from '../tables/books';
import { catalogDownloads, catalogSources } from '../tables/catalogs';

export type CatalogSource = Omit<typeof catalogSources.$inferSelect, 'createdAt'>;

export function listCatalogSources({ orm }: QueryContext): Promise<CatalogSource[]> {
  return orm.select().from(catalogSources).orderBy(catalogSources.createdAt);
}

export async function upsertCatalogSource(
  { orm }: QueryContext,
  source: CatalogSource,
): Promise<void> {
  await orm
    .insert(catalogSources)
    .values({ ...source, createdAt: Date.now() })
    .onConflictDoUpdate({ target: catalogSources.id, set: source });
}

export async function deleteCatalogSource({ orm }: QueryContext, sourceId: string): Promise<void> {
  await orm.delete(catalogSources).where(eq(catalogSources.id, sourceId));
}

export async function upsertCatalogDownload(
  { orm }: QueryContext,
  entryKey: string,
  bookId: string,
): Promise<void> {
  await orm
    .insert(catalogDownloads)
    .values({ entryKey, bookId })
    .onConflictDoUpdate({ target: catalogDownloads.entryKey, set: { bookId } });
}

/** Finds the book that was downloaded from an entry, or one with the same title and author. */
export async function findEntryBookId(
  { orm }: QueryContext,
  entryKey: string,
  { titleKey, authorKey }: BookKeys,
): Promise<string | null> {
  const downloadedIds = orm
    .select({ bookId: catalogDownloads.bookId })
    .from(catalogDownloads)
    .where(eq(catalogDownloads.entryKey, entryKey));
  const hasSameKeys = authorKey
    ? and(eq(books.titleKey, titleKey), eq(books.authorKey, authorKey))
    : undefined;
  const rows = await orm
    .select({ id: books.id })
    .from(books)
    .where(and(isNull(books.deletedAt), or(inArray(books.id, downloadedIds), hasSameKeys)))
    .limit(1);
  return rows.at(0)?.id ?? null;
}
