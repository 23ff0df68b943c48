import { chunk } from 'lodash-es';

import { openDatabase, type Database } from '@database/database';
import {
  deleteIndexedBook,
  insertIndexedBook,
  insertPassages,
  isBookIndexed,
} from '@database/passageIndex/queries';
import { PASSAGE_INDEX_SCHEMA } from '@database/passageIndex/schema';
import { findBook, type Book } from '@database/queries/books';
import type { PlatformAdapters } from '@platform/adapters';

import type { DataChanges } from '../dataChanges';
import { loadPassages } from './loadPassages';
import { splitTerms } from './terms';
import type { Publications } from '../publication/publications';
import { deleteOtherVersions } from '../storage/deleteOtherVersions';
import { CACHE_VERSION, PASSAGE_INDEX_DIRECTORY, PASSAGE_INDEX_PATH } from '../storage/paths';
import { createCheckpoint } from '../tasks/cancellation';

/** The full-text index of the books: a cache in a database file of its own. */
export interface PassageIndex {
  /** Opens the file on first use, so that the index costs nothing at launch. */
  getDatabase(): Promise<Database>;
  /** Indexes all of `book` or nothing of it. An indexed book is skipped. */
  indexBook(book: Book, signal?: AbortSignal): Promise<void>;
  /** If the index is damaged, it is deleted as a whole. */
  removeBook(bookId: string): Promise<void>;
  /** Closes and deletes the file. The next use starts an empty index. */
  deleteIndex(): Promise<void>;
}

interface PassageIndexDependencies extends Pick<PlatformAdapters, 'fileSystem' | 'sqlDriver'> {
  database: Database;
  dataChanges: DataChanges;
  publications: Publications;
}

const PASSAGES_PER_INSERT = 50;

export function createPassageIndex(dependencies: PassageIndexDependencies): PassageIndex {
  const { database, dataChanges, fileSystem, publications, sqlDriver } = dependencies;
  let indexDatabase: Promise<Database> | null = null;

  async function openIndexDatabase(): Promise<Database> {
    await deleteOtherVersions(fileSystem, PASSAGE_INDEX_DIRECTORY, CACHE_VERSION);
    const connection = await sqlDriver.openConnection(PASSAGE_INDEX_PATH);
    return openDatabase(connection, [PASSAGE_INDEX_SCHEMA], database.deviceId);
  }

  const getDatabase = (): Promise<Database> => (indexDatabase ??= openIndexDatabase());

  async function indexBook(book: Book, signal?: AbortSignal): Promise<void> {
    const index = await getDatabase();
    if (await isBookIndexed(index, book.id)) {
      return;
    }
    const passages = await loadPassages(await publications.openPublication(book), signal);
    const awaitCheckpoint = createCheckpoint(signal);

    await index.runTransaction(async transaction => {
      // During the conversion, another caller may have indexed or deleted the book.
      if ((await isBookIndexed(transaction, book.id)) || !(await findBook(database, book.id))) {
        return;
      }
      let nextId = await insertIndexedBook(transaction, book.id);
      for (const batch of chunk(passages, PASSAGES_PER_INSERT)) {
        await awaitCheckpoint();
        const entries = batch.map(passage => ({ passage, terms: splitTerms(passage.text) }));
        await insertPassages(transaction, nextId, entries);
        nextId += batch.length;
      }
    });
    dataChanges.notifyChange('passages');
  }

  async function deleteIndex(): Promise<void> {
    const index = await indexDatabase?.catch(() => null);
    await index?.closeDatabase();
    await fileSystem.deleteEntry(PASSAGE_INDEX_DIRECTORY);
    indexDatabase = null;
    dataChanges.notifyChange('passages');
  }

  async function removeBook(bookId: string): Promise<void> {
    try {
      const index = await getDatabase();
      await index.runTransaction(transaction => deleteIndexedBook(transaction, bookId));
      dataChanges.notifyChange('passages');
    } catch {
      await deleteIndex();
    }
  }

  return { getDatabase, indexBook, removeBook, deleteIndex };
}
