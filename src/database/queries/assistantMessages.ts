import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';

import type { QueryContext } from '../database';
import { createEditStamp, type syncColumns } from '../syncColumns';
import { assistantMessages } from '../tables/assistantMessages';

export type AssistantMessage = typeof assistantMessages.$inferSelect;

function isInChat(bookId: string): SQL | undefined {
  return and(eq(assistantMessages.bookId, bookId), isNull(assistantMessages.deletedAt));
}

/** The oldest message is first. */
export function listAssistantMessages(
  { orm }: QueryContext,
  bookId: string,
): Promise<AssistantMessage[]> {
  return orm
    .select()
    .from(assistantMessages)
    .where(isInChat(bookId))
    .orderBy(assistantMessages.createdAt, sql`rowid`);
}

export async function insertAssistantMessage(
  { orm, deviceId }: QueryContext,
  message: Omit<AssistantMessage, 'createdAt' | keyof typeof syncColumns>,
): Promise<void> {
  const createdAt = Date.now();
  await orm
    .insert(assistantMessages)
    .values({ ...message, createdAt, updatedAt: createdAt, deviceId });
}

export async function tombstoneAssistantMessages(
  context: QueryContext,
  bookId: string,
): Promise<void> {
  await context.orm
    .update(assistantMessages)
    .set({
      content: '',
      attachment: {},
      deletedAt: Date.now(),
      ...createEditStamp(context, assistantMessages),
    })
    .where(isInChat(bookId));
}
