import { compact, truncate } from 'lodash-es';

import { embedResources } from '@api/feeds/embedResources';
import { fetchArticle, type Article } from '@api/feeds/fetchArticle';
import {
  findFeedItem,
  updateFeedItem,
  type FeedItem,
  type ListedFeedItem,
} from '@database/queries/feedItems';
import { BookOpenError } from '@formats/bookOpenError';
import { extractPlainText } from '@formats/html/sanitizeMarkup';
import { escapeXml } from '@formats/xml';
import { getMessage } from '@strings/messages';

import type { Services } from '../createServices';
import { getImportedBookId } from '../import/importFile';
import { addToReadLater } from '../library/readLater';
import { runInTemporaryDirectory } from '../storage/temporaryDirectory';
import type { Task, TaskResult } from '../tasks/taskQueue';

const MAX_DERIVED_TITLE_LENGTH = 80;

export const getArticleTaskKey = (item: ListedFeedItem): string => `article-${item.id}`;

/** A post without a title is known by its first words. */
export function getItemTitle({ title, summary, feedTitle }: ListedFeedItem): string {
  return (
    title ||
    truncate(summary, { length: MAX_DERIVED_TITLE_LENGTH, separator: ' ', omission: '…' }) ||
    feedTitle
  );
}

/** Returns null if the feed has more text than the page, as it does behind a paywall. */
async function loadPageArticle(
  item: FeedItem,
  { httpClient }: Services,
  signal: AbortSignal,
): Promise<Article | null> {
  const feedTextLength = extractPlainText(item.content).length;
  try {
    const article = item.link ? await fetchArticle(httpClient, item.link, signal) : null;
    if (!article && item.content === '') {
      throw new BookOpenError('empty-book', 'Neither the page nor the feed item has content');
    }
    return article && extractPlainText(article.content).length >= feedTextLength ? article : null;
  } catch (error) {
    if (item.content === '') {
      throw error;
    }
    return null;
  }
}

function formatDocument(item: FeedItem, { author, language, content }: Article): string {
  const title = escapeXml(getItemTitle(item));
  const byline = item.author || author;
  const sourceLink = `<a href="${escapeXml(item.link ?? '')}">${escapeXml(item.feedTitle)}</a>`;
  return `<!doctype html>
<html lang="${escapeXml(language ?? '')}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:">
<meta name="author" content="${escapeXml(byline || item.feedTitle)}">
<title>${title}</title>
</head>
<body>
<h1>${title}</h1>
<p><small>${compact([escapeXml(byline), sourceLink]).join(' · ')}</small></p>
${content}
</body>
</html>
`;
}

async function importArticle(
  itemId: number,
  services: Services,
  signal: AbortSignal,
): Promise<TaskResult> {
  const { database, fileSystem, httpClient, importer } = services;
  const item = await findFeedItem(database, itemId);
  if (!item) {
    throw new BookOpenError('missing-file', `Feed item ${itemId} does not exist`);
  }
  const pageArticle = await loadPageArticle(item, services, signal);
  const article = pageArticle ?? item;
  const { content, missingImageCount } = await embedResources(httpClient, article, signal);

  const bookId = await runInTemporaryDirectory(services, async directory => {
    const path = `${directory}/article.html`;
    await fileSystem.writeFile(path, formatDocument(item, { ...article, content }));
    const file = { uri: fileSystem.getUri(path), name: 'article.html' };
    return getImportedBookId(await importer.importSingleFile(file, signal));
  });
  await updateFeedItem(database, itemId, { savedBookId: bookId });
  await addToReadLater([bookId], services);

  const notes = [
    !pageArticle && getMessage('feeds.savedFromFeed'),
    missingImageCount > 0 && getMessage('feeds.missingImages', { count: missingImageCount }),
  ];
  return { bookId, note: compact(notes).join(' ') || undefined };
}

/** Stores the item's page, or else the feed's own content, as a book in Read-Later. */
export function saveArticle(item: ListedFeedItem, services: Services): Promise<Task> {
  return services.taskQueue.enqueueTask({
    kind: 'article',
    key: getArticleTaskKey(item),
    subject: getItemTitle(item),
    runTask: ({ signal }) => importArticle(item.id, services, signal),
  });
}
