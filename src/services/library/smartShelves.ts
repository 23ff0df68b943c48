import { z } from 'zod';

import type { Database } from '@database/database';
import type { BookCriteria } from '@database/queries/bookCriteria';
import {
  insertDefaultSmartShelves,
  listSmartShelves,
  tombstoneSmartShelf,
  upsertSmartShelf,
  type SmartShelf,
} from '@database/queries/smartShelves';
import { BOOK_STATUSES } from '@database/tables/readingStates';
import type { ShelfRule } from '@database/tables/smartShelves';
import { BOOK_FORMATS } from '@formats/bookFormat';
import type { Crypto } from '@platform/crypto';
import { getMessage } from '@strings/messages';

import { commitLibraryChange, type LibraryDependencies } from './commitLibraryChange';
import { SHELF_NAME_SCHEMA } from './labels';
import { foldText } from '../search/foldText';

const EQUALITY_SCHEMA = z.enum(['is', 'isNot']);

export const SMART_SHELF_SCHEMA = z.object({
  name: SHELF_NAME_SCHEMA,
  rule: z.discriminatedUnion('field', [
    z.object({
      field: z.literal('author'),
      op: z.enum(['contains', 'is', 'excludes']),
      value: z.string().trim().min(1, getMessage('shelves.smart.authorRequired')),
    }),
    z.object({ field: z.literal('format'), op: EQUALITY_SCHEMA, value: z.enum(BOOK_FORMATS) }),
    z.object({ field: z.literal('progress'), op: z.enum(['atLeast', 'atMost']), value: z.int() }),
    z.object({ field: z.literal('status'), op: EQUALITY_SCHEMA, value: z.enum(BOOK_STATUSES) }),
  ]),
});

const DEFAULT_SHELVES = (['reading', 'unread', 'finished'] as const).map((status): SmartShelf => ({
  id: `default-${status}`,
  name: getMessage(`shelves.defaults.${status}`),
  rule: { field: 'status', op: 'is', value: status },
}));

export function getRuleCriteria(rule: ShelfRule): BookCriteria {
  return { rule: rule.field === 'author' ? { ...rule, value: foldText(rule.value.trim()) } : rule };
}

/** The first call creates the default shelves, which the user can then edit and delete. */
export async function loadSmartShelves(database: Database): Promise<SmartShelf[]> {
  await insertDefaultSmartShelves(database, DEFAULT_SHELVES);
  return listSmartShelves(database);
}

/** Creates a shelf if `id` is omitted. */
export function saveSmartShelf(
  { id, name, rule }: { id?: string; name: string; rule: ShelfRule },
  dependencies: LibraryDependencies & { crypto: Crypto },
): Promise<void> {
  const shelf = { id: id ?? dependencies.crypto.createUuid(), name, rule };
  return commitLibraryChange(dependencies, transaction => upsertSmartShelf(transaction, shelf));
}

export function deleteSmartShelf(
  shelfId: string,
  dependencies: LibraryDependencies,
): Promise<void> {
  return commitLibraryChange(dependencies, transaction =>
    tombstoneSmartShelf(transaction, shelfId),
  );
}
