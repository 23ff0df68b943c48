import { eq, inArray, isNotNull, isNull, sql } from 'drizzle-orm';

import type { QueryContext } from '../database';
import { createEditStamp } from '../syncColumns';
import { feedFetches, feedItems, feeds } from '../tables/feeds';

type FeedRow = Pick<typeof feeds.$inferSelect, 'id' | 'url' | 'title'>;
type FeedFetch = typeof feedFetches.$inferSelect;

export type Feed = FeedRow &
  Pick<FeedFetch, 'etag' | 'lastModified'> & { fetchedAt: number | null };

export function listFeeds({ orm }: QueryContext): Promise<Feed[]> {
  const { id, url, title } = feeds;
  const { fetchedAt, etag, lastModified } = feedFetches;
  return orm
    .select({ id, url, title, fetchedAt, etag, lastModified })
    .from(feeds)
    .leftJoin(feedFetches, eq(feedFetches.feedId, id))
    .where(isNull(feeds.deletedAt))
    .orderBy(sql`${title} collate nocase`);
}

/** Inserts `feed` or replaces its tombstone. A feed that exists is unchanged. */
export async function insertFeed(context: QueryContext, feed: FeedRow): Promise<void> {
  await context.orm
    .insert(feeds)
    .values({ ...feed, updatedAt: Date.now(), deviceId: context.deviceId })
    .onConflictDoUpdate({
      target: feeds.id,
      set: { ...feed, deletedAt: null, ...createEditStamp(context, feeds) },
      setWhere: isNotNull(feeds.deletedAt),
    });
}

export async function tombstoneFeed(context: QueryContext, feedId: string): Promise<void> {
  await context.orm
    .update(feeds)
    .set({ url: '', title: '', deletedAt: Date.now(), ...createEditStamp(context, feeds) })
    .where(eq(feeds.id, feedId));
}

/** Deletes the items and cache validators of every feed that is a tombstone. */
export async function deleteRemovedFeedData({ orm }: QueryContext): Promise<void> {
  const removedIds = orm.select({ id: feeds.id }).from(feeds).where(isNotNull(feeds.deletedAt));
  await orm.delete(feedFetches).where(inArray(feedFetches.feedId, removedIds));
  await orm.delete(feedItems).where(inArray(feedItems.feedId, removedIds));
}

export async function upsertFeedFetch({ orm }: QueryContext, fetch: FeedFetch): Promise<void> {
  await orm
    .insert(feedFetches)
    .values(fetch)
    .onConflictDoUpdate({ target: feedFetches.feedId, set: fetch });
}
