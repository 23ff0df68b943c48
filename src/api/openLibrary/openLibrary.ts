import { z } from 'zod';

import type { HttpClient } from '../http/httpClient';
import { readJson } from '../http/readJson';

/** An edition found by ISBN, or a work found by title. */
export interface OpenLibraryRecord {
  title: string;
  authors: string[];
  isbn: string | null;
  publishDate: string | null;
  coverUrl: string | null;
}

const API_ORIGIN = 'https://openlibrary.org';
const COVERS_ORIGIN = 'https://covers.openlibrary.org';
const MAX_RESULT_COUNT = 5;
const MAX_COVER_SIZE_BYTES = 5 * 1024 * 1024;

const EDITIONS_SCHEMA = z.record(
  z.string(),
  z
    .object({
      title: z.string(),
      authors: z.array(z.object({ name: z.string().optional() })),
      publish_date: z.string(),
      cover: z.object({ large: z.string().optional() }),
    })
    .partial(),
);

const WORK_SCHEMA = z
  .object({
    title: z.string(),
    author_name: z.array(z.string()),
    first_publish_year: z.number(),
    cover_i: z.number(),
  })
  .partial();

export async function findEditionsByIsbn(
  httpClient: HttpClient,
  isbn: string,
  signal?: AbortSignal,
): Promise<OpenLibraryRecord[]> {
  const parameters = new URLSearchParams({ bibkeys: `ISBN:${isbn}`, jscmd: 'data' });
  const url = `${API_ORIGIN}/api/books.json?${parameters}`;
  const response = await httpClient.sendRequest({ url, purpose: 'metadata', signal });
  return Object.values(await readJson(response, EDITIONS_SCHEMA)).map(edition => ({
    title: edition.title ?? '',
    authors: edition.authors?.flatMap(author => author.name ?? []) ?? [],
    isbn,
    publishDate: edition.publish_date ?? null,
    coverUrl: edition.cover?.large ?? null,
  }));
}

export async function searchWorks(
  httpClient: HttpClient,
  { title, author }: { title: string; author: string },
  signal?: AbortSignal,
): Promise<OpenLibraryRecord[]> {
  const parameters = new URLSearchParams({
    title,
    ...(author && { author }),
    limit: String(MAX_RESULT_COUNT),
    fields: ['key', ...Object.keys(WORK_SCHEMA.shape)].join(','),
  });
  const url = `${API_ORIGIN}/search.json?${parameters}`;
  const response = await httpClient.sendRequest({ url, purpose: 'metadata', signal });
  const { docs } = await readJson(response, z.object({ docs: z.array(WORK_SCHEMA) }));
  return docs.map(work => ({
    title: work.title ?? '',
    authors: work.author_name ?? [],
    isbn: null,
    publishDate: work.first_publish_year?.toString() ?? null,
    coverUrl: work.cover_i ? `${COVERS_ORIGIN}/b/id/${work.cover_i}-L.jpg` : null,
  }));
}

export async function downloadCover(
  httpClient: HttpClient,
  coverUrl: string,
  targetPath: string,
  signal?: AbortSignal,
): Promise<void> {
  const url = new URL(coverUrl);
  // Without this parameter, a missing cover is a blank image with status 200.
  url.searchParams.set('default', 'false');
  const response = await httpClient.sendRequest({
    url: url.href,
    purpose: 'metadata',
    maxSizeBytes: MAX_COVER_SIZE_BYTES,
    signal,
  });
  await response.saveToFile(targetPath);
}
