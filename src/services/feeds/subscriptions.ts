import { compact, uniqBy } from 'lodash-es';

import { discoverFeed } from '@api/feeds/fetchFeed';
import { formatOpml, parseOpml, type Subscription } from '@api/feeds/opml';
import {
  deleteRemovedFeedData,
  insertFeed,
  listFeeds,
  tombstoneFeed,
} from '@database/queries/feeds';
import { decodeMarkup } from '@formats/decodeText';
import { assertWithinLimit, MAX_DOCUMENT_SIZE_BYTES } from '@formats/limits';
import type { ExternalFile } from '@platform/documentPicker';

import { storeFetchedFeed } from './refreshFeeds';
import type { Services } from '../createServices';
import { shareNewFile } from '../sharing/shareNewFile';
import { hashText } from '../storage/hashText';
import { runInTemporaryDirectory } from '../storage/temporaryDirectory';

function createFeedRow(
  { title, url }: Subscription,
  { crypto }: Services,
): Subscription & { id: string } {
  return { id: hashText(url, crypto), url, title: title || new URL(url).host };
}

/** Returns null for a URL that is not http(s), or that contains a password. */
function normalizeSubscription({ title, url: href }: Subscription): Subscription | null {
  const webHref = href.replace(/^feed:\/\//i, 'https://');
  const url = /^https?:/i.test(webHref) && URL.canParse(webHref) ? new URL(webHref) : null;
  return url && !url.password ? { title, url: url.href } : null;
}

export async function addFeed(address: string, services: Services): Promise<void> {
  const { url, feed } = await discoverFeed(services.httpClient, address);
  const row = createFeedRow({ title: feed.title, url }, services);
  await insertFeed(services.database, row);
  await storeFetchedFeed(row.id, feed, services);
}

/** Articles that were saved from the feed stay in the library. */
export async function removeFeed(
  feedId: string,
  { database, dataChanges }: Services,
): Promise<void> {
  await tombstoneFeed(database, feedId);
  await deleteRemovedFeedData(database);
  dataChanges.notifyChange('feeds');
}

/** Sends no request. `skippedCount` counts the outlines whose URL cannot be used. */
export async function importOpml(
  file: ExternalFile,
  services: Services,
): Promise<{ addedCount: number; skippedCount: number }> {
  const { database, dataChanges, fileSystem } = services;
  const outlines = await runInTemporaryDirectory(services, async directory => {
    const path = `${directory}/feeds.opml`;
    await fileSystem.copyFromUri(file.uri, path);
    assertWithinLimit(
      'document-size-limit',
      await fileSystem.getSizeBytes(path),
      MAX_DOCUMENT_SIZE_BYTES,
    );
    return parseOpml(decodeMarkup(await fileSystem.readBytes(path)));
  });
  const subscriptions = compact(outlines.map(normalizeSubscription));
  const knownUrls = new Set((await listFeeds(database)).map(feed => feed.url));
  const newSubscriptions = uniqBy(subscriptions, 'url').filter(({ url }) => !knownUrls.has(url));

  await database.runTransaction(async transaction => {
    for (const subscription of newSubscriptions) {
      await insertFeed(transaction, createFeedRow(subscription, services));
    }
  });
  dataChanges.notifyChange('feeds');
  return {
    addedCount: newSubscriptions.length,
    skippedCount: outlines.length - subscriptions.length,
  };
}

export async function exportOpml(services: Services): Promise<void> {
  const opml = formatOpml(await listFeeds(services.database));
  await shareNewFile(
    {
      name: 'Deckle feeds.opml',
      mimeType: 'text/x-opml',
      writeContent: path => services.fileSystem.writeFile(path, opml),
    },
    services,
  );
}
