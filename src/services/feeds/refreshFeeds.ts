import { Semaphore } from 'async-mutex';
import { compact, orderBy } from 'lodash-es';

import { fetchFeed, type FetchedFeed } from '@api/feeds/fetchFeed';
import { pruneFeedItems, upsertFeedItems } from '@database/queries/feedItems';
import {
  deleteRemovedFeedData,
  listFeeds,
  upsertFeedFetch,
  type Feed,
} from '@database/queries/feeds';
import { extractPlainText } from '@formats/html/sanitizeMarkup';

import type { Services } from '../createServices';
import { hashText } from '../storage/hashText';

export interface FeedFailure {
  feed: Feed;
  error: unknown;
}

const MAX_ITEM_COUNT = 200;
const MAX_SUMMARY_LENGTH = 240;
/** The summary comes from this much of the markup, so that a refresh does not convert every article. */
const SUMMARY_SOURCE_LENGTH = 4000;
const MAX_CONCURRENT_REQUESTS = 4;

export async function storeFetchedFeed(
  feedId: string,
  { items, language, etag, lastModified }: FetchedFeed,
  { crypto, database, dataChanges }: Services,
): Promise<void> {
  const fetchedAt = Date.now();
  // Items without a date keep the feed's order.
  const datedItems = items.map((item, index) => ({
    ...item,
    publishedAt: Math.min(item.publishedAt ?? Infinity, fetchedAt - index),
  }));
  const rows = orderBy(datedItems, 'publishedAt', 'desc')
    .slice(0, MAX_ITEM_COUNT)
    .map(item => ({
      ...item,
      feedId,
      language,
      guid: item.guid || hashText(`${item.link} ${item.title || item.content}`, crypto),
      summary: extractPlainText(item.content.slice(0, SUMMARY_SOURCE_LENGTH))
        .replace(/[\s\ufffc]+/g, ' ')
        .trim()
        .slice(0, MAX_SUMMARY_LENGTH),
    }));

  await database.runTransaction(async transaction => {
    await upsertFeedItems(transaction, rows);
    await pruneFeedItems(transaction, feedId, MAX_ITEM_COUNT);
    await upsertFeedFetch(transaction, { feedId, fetchedAt, etag, lastModified });
  });
  dataChanges.notifyChange('feeds');
}

async function refreshFeed(feed: Feed, services: Services): Promise<FeedFailure | null> {
  const { id: feedId, etag, lastModified } = feed;
  try {
    const fetchedFeed = await fetchFeed(services.httpClient, feed.url, feed);
    if (fetchedFeed) {
      await storeFetchedFeed(feedId, fetchedFeed, services);
    } else {
      await upsertFeedFetch(services.database, {
        feedId,
        fetchedAt: Date.now(),
        etag,
        lastModified,
      });
    }
    return null;
  } catch (error) {
    return { feed, error };
  }
}

/** Refreshes each feed that was last fetched at least `minAgeMs` ago. A failure affects no other. */
export async function refreshFeeds(minAgeMs: number, services: Services): Promise<FeedFailure[]> {
  // Sync may have removed a feed.
  await deleteRemovedFeedData(services.database);
  const feeds = await listFeeds(services.database);
  const semaphore = new Semaphore(MAX_CONCURRENT_REQUESTS);
  const failures = await Promise.all(
    feeds
      .filter(feed => Math.abs(Date.now() - (feed.fetchedAt ?? 0)) >= minAgeMs)
      .map(feed => semaphore.runExclusive(() => refreshFeed(feed, services))),
  );
  services.dataChanges.notifyChange('feeds');
  return compact(failures);
}
