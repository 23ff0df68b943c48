import { eq, isNull } from 'drizzle-orm';

import type { QueryContext } from '../database';
import { createEditStamp, DEFAULT_VALUES_UPDATED_AT } from '../syncColumns';
import { smartShelves } from '../tables/smartShelves';

export type SmartShelf = Pick<typeof smartShelves.$inferSelect, 'id' | 'name' | 'rule'>;

const ERASED_CONTENT: Omit<SmartShelf, 'id'> = {
  name: '',
  rule: { field: 'author', op: 'is', value: '' },
};

export function listSmartShelves({ orm }: QueryContext): Promise<SmartShelf[]> {
  const { id, name, rule, createdAt, deletedAt } = smartShelves;
  return orm
    .select({ id, name, rule })
    .from(smartShelves)
    .where(isNull(deletedAt))
    .orderBy(createdAt);
}

/** Skips each shelf that exists, even as a tombstone. The others sort before the user's own. */
export async function insertDefaultSmartShelves(
  { orm, deviceId }: QueryContext,
  shelves: SmartShelf[],
): Promise<void> {
  const updatedAt = DEFAULT_VALUES_UPDATED_AT;
  await orm
    .insert(smartShelves)
    .values(shelves.map((shelf, index) => ({ ...shelf, createdAt: index, updatedAt, deviceId })))
    .onConflictDoNothing();
}

export async function upsertSmartShelf(context: QueryContext, shelf: SmartShelf): Promise<void> {
  const now = Date.now();
  await context.orm
    .insert(smartShelves)
    .values({ ...shelf, createdAt: now, updatedAt: now, deviceId: context.deviceId })
    .onConflictDoUpdate({
      target: smartShelves.id,
      set: { ...shelf, deletedAt: null, ...createEditStamp(context, smartShelves) },
    });
}

export async function tombstoneSmartShelf(context: QueryContext, shelfId: string): Promise<void> {
  await context.orm
    .update(smartShelves)
    .set({ ...ERASED_CONTENT, deletedAt: Date.now(), ...createEditStamp(context, smartShelves) })
    .where(eq(smartShelves.id, shelfId));
}
