import { difference, noop } from 'lodash-es';

import type { Database } from '@database/database';
import { listIndexedBookIds } from '@database/passageIndex/queries';
import { listBookIds } from '@database/queries/bookListing';
import { findBook, type Book } from '@database/queries/books';
import { listRemoteBookIds } from '@database/queries/syncState';
import { BOOK_FORMATS, getBookKind } from '@formats/bookFormat';
import { isLargePdf } from '@formats/limits';
import { getMessage } from '@strings/messages';

import type { PassageIndex } from './passageIndex';
import { throwIfAborted } from '../tasks/cancellation';
import type { Task, TaskContext, TaskQueue } from '../tasks/taskQueue';

interface IndexingDependencies {
  database: Database;
  passageIndex: PassageIndex;
  taskQueue: TaskQueue;
}

const INDEXED_FORMATS = BOOK_FORMATS.filter(format => getBookKind(format) !== 'comic');

/** Also removes from the index any book that has left the library, such as by a restore. */
async function listUnindexedBookIds({
  database,
  passageIndex,
}: IndexingDependencies): Promise<string[]> {
  const indexedIds = await listIndexedBookIds(await passageIndex.getDatabase());
  const bookIds = await listBookIds(database, {
    criteria: { formats: INDEXED_FORMATS },
    sortKey: 'recent',
  });
  for (const staleId of difference(indexedIds, bookIds)) {
    await passageIndex.removeBook(staleId);
  }
  return difference(bookIds, indexedIds, await listRemoteBookIds(database));
}

export async function countUnindexedBooks(dependencies: IndexingDependencies): Promise<number> {
  return (await listUnindexedBookIds(dependencies)).length;
}

/** A failure is not reported here: the search results count the book as not indexed. */
export function indexInBackground(book: Book, passageIndex: PassageIndex): void {
  if (INDEXED_FORMATS.includes(book.format) && !isLargePdf(book)) {
    passageIndex.indexBook(book).catch(noop);
  }
}

/** A book that fails does not stop the others. The task then fails with the first error. */
async function indexRemainingBooks(
  { signal, reportProgress }: TaskContext,
  dependencies: IndexingDependencies,
): Promise<void> {
  const { database, passageIndex } = dependencies;
  const bookIds = await listUnindexedBookIds(dependencies);
  const errors: unknown[] = [];
  for (const [completedCount, bookId] of bookIds.entries()) {
    const book = await findBook(database, bookId);
    if (book) {
      reportProgress({ completedCount, totalCount: bookIds.length, itemName: book.title });
      await passageIndex.indexBook(book, signal).catch(error => errors.push(error));
    }
    throwIfAborted(signal);
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}

/** Indexes the remaining books as one task. With `isRebuild`, it starts from an empty index. */
export async function indexLibrary(
  { isRebuild }: { isRebuild: boolean },
  dependencies: IndexingDependencies,
): Promise<Task> {
  if (isRebuild) {
    await dependencies.passageIndex.deleteIndex();
  }
  return dependencies.taskQueue.enqueueTask({
    kind: 'index',
    subject: getMessage('librarySearch.taskSubject'),
    runTask: context => indexRemainingBooks(context, dependencies),
  });
}
