import { sumBy } from 'lodash-es';

import type { Database } from '@database/database';
import { listAnnotatedBooks } from '@database/queries/annotations';
import { findBook } from '@database/queries/books';
import { getMessage } from '@strings/messages';

import { deleteBook, type DeleteBookDependencies } from './deleteBook';
import { throwIfAborted } from '../tasks/cancellation';
import type { TaskQueue } from '../tasks/taskQueue';

/** Counts the annotations that deleting the books would delete. */
export async function countBookAnnotations(bookIds: string[], database: Database): Promise<number> {
  const ids = new Set(bookIds);
  const annotatedBooks = await listAnnotatedBooks(database, {});
  return sumBy(annotatedBooks, book => (ids.has(book.id) ? book.annotationCount : 0));
}

/** Deletes books as one task. It rejects if the task fails. */
export async function deleteBooks(
  bookIds: string[],
  dependencies: DeleteBookDependencies & { taskQueue: TaskQueue },
): Promise<void> {
  const task = await dependencies.taskQueue.enqueueTask({
    kind: 'delete',
    subject: getMessage('library.bookCount', { count: bookIds.length }),
    async runTask({ signal, reportProgress }) {
      for (const [completedCount, bookId] of bookIds.entries()) {
        throwIfAborted(signal);
        const book = await findBook(dependencies.database, bookId);
        if (book) {
          reportProgress({ completedCount, totalCount: bookIds.length, itemName: book.title });
          await deleteBook(book, dependencies);
        }
      }
    },
  });
  if (task.status === 'failed') {
    throw task.error;
  }
}
