import { Readability } from '@mozilla/readability';
import { parseHTML } from 'linkedom';

import type { HttpClient } from '../http/httpClient';
import { readMarkup } from '../http/readMarkup';
import { resolveWebUrl } from '../http/webUrls';

export interface Article {
  title: string;
  author: string;
  language: string | null;
  /** Unsanitized HTML, whose references are relative to `baseUrl`. */
  content: string;
  baseUrl: string;
}

/** Returns the page without its navigation and other surroundings, or null if it has no article. */
export async function fetchArticle(
  httpClient: HttpClient,
  url: string,
  signal?: AbortSignal,
): Promise<Article | null> {
  const headers = { accept: 'text/html, application/xhtml+xml' };
  const response = await httpClient.sendRequest({ url, purpose: 'article', headers, signal });
  const html = await readMarkup(response);
  if (!response.headers['content-type']?.includes('html')) {
    return null;
  }
  const { document } = parseHTML(html);
  const baseHref = document.querySelector('base')?.getAttribute('href');
  const baseUrl = resolveWebUrl(baseHref, response.url) ?? response.url;
  // Readability resolves references against these, and linkedom has no option that sets both.
  Object.defineProperties(document, {
    baseURI: { value: baseUrl },
    documentURI: { value: baseUrl },
  });
  const article = new Readability(document).parse();
  if (!article?.content) {
    return null;
  }
  return {
    title: article.title ?? '',
    author: article.byline ?? '',
    language: article.lang ?? null,
    content: article.content,
    baseUrl,
  };
}
