import type { HttpClient } from '@api/http/httpClient';
import {
  downloadCover,
  findEditionsByIsbn,
  searchWorks,
  type OpenLibraryRecord,
} from '@api/openLibrary/openLibrary';
import type { Book } from '@database/queries/books';
import { parseIsbn } from '@formats/isbn';

import { stageCover, type EditBookDependencies } from './editBook';

export type MetadataQuery = Pick<Book, 'isbn' | 'title' | 'author'>;

export interface MetadataChange {
  field: 'title' | 'author' | 'isbn';
  value: string;
}

/** Reads typed text as an ISBN if it is one, and otherwise as a title. */
export function parseMetadataQuery(text: string): MetadataQuery {
  const isbn = parseIsbn(text);
  return { isbn, title: isbn ? '' : text.trim(), author: '' };
}

/** Looks up the ISBN, and then the title and author if that finds nothing. It changes no book. */
export async function findMetadataCandidates(
  query: MetadataQuery,
  httpClient: HttpClient,
  signal?: AbortSignal,
): Promise<OpenLibraryRecord[]> {
  const editions = query.isbn ? await findEditionsByIsbn(httpClient, query.isbn, signal) : [];
  const records =
    editions.length === 0 && query.title ? await searchWorks(httpClient, query, signal) : editions;
  return records.filter(record => record.title !== '');
}

/** Returns the temporary path of the downloaded cover, for `editBook`. */
export function stageCandidateCover(
  coverUrl: string,
  dependencies: EditBookDependencies & { httpClient: HttpClient },
  signal?: AbortSignal,
): Promise<string> {
  return stageCover(
    path => downloadCover(dependencies.httpClient, coverUrl, path, signal),
    dependencies,
  );
}

/** Lists the values of `candidate` that differ from the book's. A missing value erases nothing. */
export function listMetadataChanges(
  book: MetadataQuery,
  candidate: OpenLibraryRecord,
): MetadataChange[] {
  const values: MetadataChange[] = [
    { field: 'title', value: candidate.title },
    { field: 'author', value: candidate.authors.join(', ') },
    { field: 'isbn', value: candidate.isbn ?? '' },
  ];
  return values.filter(({ field, value }) => value !== '' && value !== book[field]);
}
