import { toBase64 } from '@exodus/bytes/base64.js';
import { Semaphore } from 'async-mutex';
import { parseHTML } from 'linkedom';

import type { Article } from './fetchArticle';
import type { HttpClient } from '../http/httpClient';
import { resolveWebUrl } from '../http/webUrls';

const MAX_CONCURRENT_DOWNLOADS = 4;
const MAX_TOTAL_IMAGE_SIZE_BYTES = 20 * 1024 * 1024;
const TRACKING_PIXEL_SELECTOR = 'img[width="0"], img[width="1"], img[height="0"], img[height="1"]';

/**
 * Makes an article's content self-contained: links become absolute and images become `data:` URLs.
 * An image that cannot be downloaded is removed and counted.
 */
export async function embedResources(
  httpClient: HttpClient,
  { content, baseUrl }: Article,
  signal: AbortSignal,
): Promise<{ content: string; missingImageCount: number }> {
  const { body } = parseHTML(`<html><body>${content}</body></html>`).document;
  const semaphore = new Semaphore(MAX_CONCURRENT_DOWNLOADS);
  let remainingSizeBytes = MAX_TOTAL_IMAGE_SIZE_BYTES;
  let missingImageCount = 0;

  async function downloadDataUrl(url: string): Promise<string | null> {
    const response = await httpClient.sendRequest({
      url,
      purpose: 'article',
      maxSizeBytes: remainingSizeBytes,
      signal,
    });
    const bytes = await response.readBytes();
    const mediaType = /^image\/[\w.+-]+/.exec(response.headers['content-type'] ?? '')?.[0];
    remainingSizeBytes -= bytes.length;
    return mediaType ? `data:${mediaType};base64,${toBase64(bytes)}` : null;
  }

  async function embedImage(image: Element): Promise<void> {
    const href = image.getAttribute('src') || image.getAttribute('srcset')?.trim().split(/,?\s/)[0];
    const url = resolveWebUrl(href, baseUrl);
    const dataUrl = url && (await downloadDataUrl(url).catch(() => null));
    if (dataUrl) {
      image.setAttribute('src', dataUrl);
      image.removeAttribute('srcset');
    } else {
      missingImageCount++;
      image.remove();
    }
  }

  body.querySelectorAll(`${TRACKING_PIXEL_SELECTOR}, source`).forEach(element => element.remove());
  body.querySelectorAll('a[href]:not([href^="#"])').forEach(link => {
    const href = link.getAttribute('href') ?? '';
    link.setAttribute('href', resolveWebUrl(href, baseUrl) ?? href);
  });
  const images = Array.from(body.querySelectorAll('img:not([src^="data:"])'));
  await Promise.all(images.map(image => semaphore.runExclusive(() => embedImage(image))));
  return { content: body.innerHTML, missingImageCount };
}
