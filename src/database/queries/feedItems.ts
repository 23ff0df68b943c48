import { and, desc, eq, getTableColumns, isNull, notInArray, sql } from 'drizzle-orm';
import { omit } from 'lodash-es';

import type { QueryContext } from '../database';
import type { PageRange } from '../pageRange';
import { books } from '../tables/books';
import { feedItems, feeds } from '../tables/feeds';

export type FeedItem = typeof feedItems.$inferSelect & { feedTitle: string };
export type ListedFeedItem = Omit<FeedItem, 'content'>;

const ITEM_COLUMNS = {
  ...getTableColumns(feedItems),
  feedTitle: sql<string>`${feeds.title}`.as('feed_title'),
  // Null again once the saved book is deleted.
  savedBookId: sql<string | null>`(select ${books.id} from ${books}
    where ${books.id} = ${feedItems.savedBookId} and ${books.deletedAt} is null)`.as(
    'live_book_id',
  ),
};
const IS_ITEM_OF_LIVE_FEED = and(eq(feeds.id, feedItems.feedId), isNull(feeds.deletedAt));

/** Lists the newest first. A null `feedId` stands for all feeds. */
export function listFeedItems(
  { orm }: QueryContext,
  feedId: string | null,
  { offset, limit }: PageRange,
): Promise<ListedFeedItem[]> {
  return orm
    .select(omit(ITEM_COLUMNS, 'content'))
    .from(feedItems)
    .innerJoin(feeds, IS_ITEM_OF_LIVE_FEED)
    .where(feedId ? eq(feedItems.feedId, feedId) : undefined)
    .orderBy(desc(feedItems.publishedAt), desc(feedItems.id))
    .limit(limit)
    .offset(offset);
}

export async function findFeedItem(
  { orm }: QueryContext,
  itemId: number,
): Promise<FeedItem | null> {
  const rows = await orm
    .select(ITEM_COLUMNS)
    .from(feedItems)
    .innerJoin(feeds, IS_ITEM_OF_LIVE_FEED)
    .where(eq(feedItems.id, itemId));
  return rows.at(0) ?? null;
}

/** A known item takes the new text, and keeps its date, its read mark and its saved book. */
export async function upsertFeedItems(
  { orm }: QueryContext,
  items: (typeof feedItems.$inferInsert)[],
): Promise<void> {
  if (items.length > 0) {
    await orm
      .insert(feedItems)
      .values(items)
      .onConflictDoUpdate({
        target: [feedItems.feedId, feedItems.guid],
        set: {
          title: sql`excluded.title`,
          summary: sql`excluded.summary`,
          content: sql`excluded.content`,
        },
      });
  }
}

export async function pruneFeedItems(
  { orm }: QueryContext,
  feedId: string,
  maxCount: number,
): Promise<void> {
  const isOfFeed = eq(feedItems.feedId, feedId);
  const newestIds = orm
    .select({ id: feedItems.id })
    .from(feedItems)
    .where(isOfFeed)
    .orderBy(desc(feedItems.publishedAt))
    .limit(maxCount);
  await orm.delete(feedItems).where(and(isOfFeed, notInArray(feedItems.id, newestIds)));
}

export async function updateFeedItem(
  { orm }: QueryContext,
  itemId: number,
  changes: Partial<Pick<FeedItem, 'isRead' | 'savedBookId'>>,
): Promise<void> {
  await orm.update(feedItems).set(changes).where(eq(feedItems.id, itemId));
}

export async function updateAllAsRead({ orm }: QueryContext, feedId: string | null): Promise<void> {
  await orm
    .update(feedItems)
    .set({ isRead: true })
    .where(and(eq(feedItems.isRead, false), feedId ? eq(feedItems.feedId, feedId) : undefined));
}
