import { compact } from 'lodash-es';

import type { Database } from '@database/database';
import { tombstoneBook, type Book } from '@database/queries/books';
import { addJournalPaths } from '@database/queries/fileJournal';
import { deleteRecentPositions } from '@database/queries/recentPositions';
import type { FileSystem } from '@platform/fileSystem';

import type { DataChanges } from '../dataChanges';
import type { Publications } from '../publication/publications';
import { deleteJournaledFiles } from '../storage/fileJournal';
import { getBookCacheDirectory } from '../storage/paths';

interface DeleteBookDependencies {
  database: Database;
  dataChanges: DataChanges;
  fileSystem: FileSystem;
  publications: Publications;
}

/** Commits the deletion first. If the app is killed, the next launch deletes the files. */
export async function deleteBook(book: Book, dependencies: DeleteBookDependencies): Promise<void> {
  const { database, dataChanges, publications } = dependencies;
  const paths = compact([book.filePath, book.coverPath, getBookCacheDirectory(book.sha256)]);

  await database.runTransaction(async transaction => {
    await tombstoneBook(transaction, book.id);
    await deleteRecentPositions(transaction, book.id);
    await addJournalPaths(transaction, paths);
  });
  dataChanges.notifyChange('books');

  await publications.closePublication(book);
  await deleteJournaledFiles(paths, dependencies);
}
