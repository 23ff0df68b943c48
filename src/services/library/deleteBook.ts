import { compact } from 'lodash-es';

import type { Database } from '@database/database';
import { tombstoneBookAnnotations } from '@database/queries/annotations';
import { archiveBookFinish } from '@database/queries/bookFinishes';
import { tombstoneBook, type Book } from '@database/queries/books';
import { addJournalPaths } from '@database/queries/fileJournal';
import { tombstoneBookLabels } from '@database/queries/labels';
import { tombstoneBookSessions } from '@database/queries/readingSessions';
import { tombstoneReadLaterEntries } from '@database/queries/readLater';
import { deleteRecentPositions } from '@database/queries/recentPositions';
import type { FileSystem } from '@platform/fileSystem';

import type { DataChanges } from '../dataChanges';
import type { PassageIndex } from '../passageSearch/passageIndex';
import type { Publications } from '../publication/publications';
import { deleteJournaledFiles } from '../storage/fileJournal';
import { getBookCacheDirectory } from '../storage/paths';

export interface DeleteBookDependencies {
  database: Database;
  dataChanges: DataChanges;
  fileSystem: FileSystem;
  passageIndex: PassageIndex;
  publications: Publications;
}

/** Commits the deletion first. If the app is killed, the next launch deletes the files. */
export async function deleteBook(book: Book, dependencies: DeleteBookDependencies): Promise<void> {
  const { database, dataChanges, passageIndex, publications } = dependencies;
  const paths = compact([book.filePath, book.coverPath, getBookCacheDirectory(book.sha256)]);

  await database.runTransaction(async transaction => {
    await archiveBookFinish(transaction, book.id);
    await tombstoneBook(transaction, book.id);
    await tombstoneBookAnnotations(transaction, book.id);
    await tombstoneBookSessions(transaction, book.id);
    await tombstoneBookLabels(transaction, [book.id]);
    await tombstoneReadLaterEntries(transaction, [book.id]);
    await deleteRecentPositions(transaction, book.id);
    await addJournalPaths(transaction, paths);
  });
  dataChanges.notifyChange('books');

  await publications.closePublication(book);
  await deleteJournaledFiles(paths, dependencies);
  await passageIndex.removeBook(book.id);
}
