import { Mutex } from 'async-mutex';
import { LRUCache } from 'lru-cache';

import type { Publication } from '@formats/publication';

import {
  openCachedPublication,
  type BookReference,
  type CachedPublication,
  type PublicationDependencies,
} from './openCachedPublication';
import { recordExtractionUse } from '../storage/extractionCache';

export interface Publications {
  /** Callers that open the same book share one instance. */
  openPublication(book: BookReference): Promise<Publication>;
  /** Stops the book's conversion, so that its files can be deleted. */
  closePublication(book: BookReference): Promise<void>;
}

const IN_MEMORY_PUBLICATION_COUNT = 4;

export function createPublications(dependencies: PublicationDependencies): Publications {
  const publicationsByHash = new LRUCache<string, Promise<CachedPublication>>({
    max: IN_MEMORY_PUBLICATION_COUNT,
  });
  const usageMutex = new Mutex();

  async function loadPublication(book: BookReference): Promise<CachedPublication> {
    try {
      const [publication] = await Promise.all([
        openCachedPublication(book, dependencies),
        usageMutex.runExclusive(() => recordExtractionUse(dependencies.fileSystem, book.sha256)),
      ]);
      return publication;
    } catch (error) {
      publicationsByHash.delete(book.sha256);
      throw error;
    }
  }

  return {
    openPublication(book) {
      const publication = publicationsByHash.get(book.sha256) ?? loadPublication(book);
      publicationsByHash.set(book.sha256, publication);
      return publication;
    },

    async closePublication({ sha256 }) {
      const publication = await publicationsByHash.get(sha256)?.catch(() => undefined);
      publicationsByHash.delete(sha256);
      await publication?.closePublication();
    },
  };
}
