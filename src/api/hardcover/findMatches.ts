import { sortBy } from 'lodash-es';

import type { OperationRunner } from './hardcoverClient';
import { OPERATIONS } from './operations';

export interface HardcoverMatch {
  hardcoverId: number;
  editionId: number | null;
  pageCount: number | null;
  title: string;
  author: string;
  year: number | null;
  isIsbnMatch: boolean;
}

const AUDIO_FORMAT_ID = 2;

/** Returns the edition with the book's ISBN, or else the best matches for its title and author. */
export async function findMatches(
  runOperation: OperationRunner,
  { isbn, title, author }: { isbn: string | null; title: string; author: string },
): Promise<HardcoverMatch[]> {
  const editions = isbn ? (await runOperation(OPERATIONS.findEditions, { isbn })).editions : [];
  const isbnEdition = editions.find(edition => edition.reading_format_id !== AUDIO_FORMAT_ID);
  const ids = isbnEdition
    ? [isbnEdition.book_id]
    : (await runOperation(OPERATIONS.searchBookIds, { text: `${title} ${author}`.trim() })).search
        .ids;
  if (!ids?.length) {
    return [];
  }

  const { books } = await runOperation(OPERATIONS.getBooks, { ids });
  return sortBy(books, book => ids.indexOf(book.id)).map(book => {
    const edition = [isbnEdition, book.default_ebook_edition, book.default_physical_edition].find(
      candidate => candidate?.pages,
    );
    return {
      hardcoverId: book.id,
      editionId: (edition ?? isbnEdition)?.id ?? null,
      pageCount: edition?.pages ?? book.pages,
      title: book.title,
      author: book.cached_contributors.at(0)?.author.name ?? '',
      year: book.release_year,
      isIsbnMatch: isbnEdition !== undefined,
    };
  });
}
