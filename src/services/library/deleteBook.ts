import { compact } from 'lodash-es';

import type { Database, QueryContext } from '@database/database';
import { tombstoneBookAnnotations } from '@database/queries/annotations';
import { tombstoneAssistantMessages } from '@database/queries/assistantMessages';
import { archiveBookFinish } from '@database/queries/bookFinishes';
import { tombstoneBook, type Book } from '@database/queries/books';
import { addJournalPaths } from '@database/queries/fileJournal';
import { deleteHardcoverLink } from '@database/queries/hardcoverLinks';
import { tombstoneBookLabels } from '@database/queries/labels';
import { tombstoneBookSessions } from '@database/queries/readingSessions';
import { tombstoneReadLaterEntries } from '@database/queries/readLater';
import { deleteRecentPositions } from '@database/queries/recentPositions';
import type { FileSystem } from '@platform/fileSystem';

import type { DataChanges } from '../dataChanges';
import type { PassageIndex } from '../passageSearch/passageIndex';
import type { Publications } from '../publication/publications';
import { deleteBookPassword } from '../storage/bookPasswords';
import { deleteJournaledFiles } from '../storage/fileJournal';
import { getBookCacheDirectory } from '../storage/paths';
import type { Secrets } from '../storage/secrets';

export interface DeleteBookDependencies {
  database: Database;
  dataChanges: DataChanges;
  fileSystem: FileSystem;
  passageIndex: PassageIndex;
  publications: Publications;
  secrets: Secrets;
}

/** Deletes the rows that belong to `book`. Sync also calls it, for a deletion by another device. */
export async function tombstoneBookDependents(
  transaction: QueryContext,
  book: Pick<Book, 'id'>,
): Promise<void> {
  await tombstoneBookAnnotations(transaction, book.id);
  await tombstoneAssistantMessages(transaction, book.id);
  await tombstoneBookSessions(transaction, book.id);
  await tombstoneBookLabels(transaction, [book.id]);
  await tombstoneReadLaterEntries(transaction, [book.id]);
  await deleteHardcoverLink(transaction, book.id);
  await deleteRecentPositions(transaction, book.id);
}

/** Commits the deletion first. If the app is killed, the next launch deletes the files. */
export async function deleteBook(book: Book, dependencies: DeleteBookDependencies): Promise<void> {
  const { database, dataChanges, passageIndex, publications } = dependencies;
  const paths = compact([book.filePath, book.coverPath, getBookCacheDirectory(book.sha256)]);

  await database.runTransaction(async transaction => {
    await archiveBookFinish(transaction, book.id);
    await tombstoneBook(transaction, book.id);
    await tombstoneBookDependents(transaction, book);
    await addJournalPaths(transaction, paths);
  });
  dataChanges.notifyChange('books');

  await publications.closePublication(book);
  await deleteJournaledFiles(paths, dependencies);
  await passageIndex.removeBook(book.id);
  await deleteBookPassword(book, dependencies.secrets);
}
