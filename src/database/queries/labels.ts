import { and, count, eq, isNotNull, isNull, type SQL } from 'drizzle-orm';
import { chunk } from 'lodash-es';

import { isInIdList } from '../conditions';
import type { QueryContext } from '../database';
import { createEditStamp, DEFAULT_VALUES_UPDATED_AT } from '../syncColumns';
import { bookLabels, labels, type LabelKind } from '../tables/labels';

export type Label = Pick<typeof labels.$inferSelect, 'id' | 'kind' | 'name' | 'nameKey'>;

export interface CountedLabel extends Label {
  bookCount: number;
}

/** Keeps a statement below SQLite's limit on parameters. */
const ROWS_PER_INSERT = 500;

const LABEL_COLUMNS = {
  id: labels.id,
  kind: labels.kind,
  name: labels.name,
  nameKey: labels.nameKey,
};

/** Lists labels by name. With `bookIds`, `bookCount` counts only those books. */
export function listLabels(
  { orm }: QueryContext,
  kind: LabelKind,
  bookIds?: string[],
): Promise<CountedLabel[]> {
  const isCounted = and(
    eq(bookLabels.labelId, labels.id),
    isNull(bookLabels.deletedAt),
    bookIds && isInIdList(bookLabels.bookId, bookIds),
  );
  return orm
    .select({ ...LABEL_COLUMNS, bookCount: count(bookLabels.bookId) })
    .from(labels)
    .leftJoin(bookLabels, isCounted)
    .where(and(eq(labels.kind, kind), isNull(labels.deletedAt)))
    .groupBy(labels.id)
    .orderBy(labels.nameKey);
}

export async function findLabel({ orm }: QueryContext, labelId: string): Promise<Label | null> {
  const [label] = await orm
    .select(LABEL_COLUMNS)
    .from(labels)
    .where(and(eq(labels.id, labelId), isNull(labels.deletedAt)));
  return label ?? null;
}

/** Inserts `label`, or replaces its row or its tombstone. */
export async function upsertLabel(context: QueryContext, label: Label): Promise<void> {
  const values = { ...label, deletedAt: null };
  await context.orm
    .insert(labels)
    .values({ ...values, updatedAt: Date.now(), deviceId: context.deviceId })
    .onConflictDoUpdate({
      target: labels.id,
      set: { ...values, ...createEditStamp(context, labels) },
    });
}

function createBookLabelRow(
  { deviceId }: QueryContext,
  labelId: string,
  bookId: string,
  updatedAt: number,
): typeof bookLabels.$inferInsert {
  return { id: `${labelId}:${bookId}`, labelId, bookId, updatedAt, deviceId };
}

async function upsertBookLabels(
  context: QueryContext,
  rows: (typeof bookLabels.$inferInsert)[],
): Promise<void> {
  for (const values of chunk(rows, ROWS_PER_INSERT)) {
    await context.orm
      .insert(bookLabels)
      .values(values)
      .onConflictDoUpdate({
        target: bookLabels.id,
        set: { deletedAt: null, ...createEditStamp(context, bookLabels) },
        setWhere: isNotNull(bookLabels.deletedAt),
      });
  }
}

export function insertBookLabels(
  context: QueryContext,
  labelId: string,
  bookIds: string[],
): Promise<void> {
  return upsertBookLabels(
    context,
    bookIds.map(bookId => createBookLabelRow(context, labelId, bookId, Date.now())),
  );
}

/** Assigns a label that the app chose. It does not bring back a label that the user deleted. */
export async function insertDefaultBookLabel(
  context: QueryContext,
  label: Label,
  bookId: string,
): Promise<void> {
  const updatedAt = DEFAULT_VALUES_UPDATED_AT;
  await context.orm
    .insert(labels)
    .values({ ...label, updatedAt, deviceId: context.deviceId })
    .onConflictDoNothing();
  if (await findLabel(context, label.id)) {
    await upsertBookLabels(context, [createBookLabelRow(context, label.id, bookId, updatedAt)]);
  }
}

async function tombstoneMatchingBookLabels(
  context: QueryContext,
  condition: SQL | undefined,
): Promise<void> {
  await context.orm
    .update(bookLabels)
    .set({ deletedAt: Date.now(), ...createEditStamp(context, bookLabels) })
    .where(and(condition, isNull(bookLabels.deletedAt)));
}

/** Removes one label from the books, or every label if `labelId` is omitted. */
export function tombstoneBookLabels(
  context: QueryContext,
  bookIds: string[],
  labelId?: string,
): Promise<void> {
  return tombstoneMatchingBookLabels(
    context,
    and(
      isInIdList(bookLabels.bookId, bookIds),
      labelId ? eq(bookLabels.labelId, labelId) : undefined,
    ),
  );
}

/** Call it inside a transaction. */
export async function tombstoneLabel(transaction: QueryContext, labelId: string): Promise<void> {
  await transaction.orm
    .update(labels)
    .set({ name: '', nameKey: '', deletedAt: Date.now(), ...createEditStamp(transaction, labels) })
    .where(eq(labels.id, labelId));
  await tombstoneMatchingBookLabels(transaction, eq(bookLabels.labelId, labelId));
}
