import { truncate } from 'lodash-es';

import type { Database } from '@database/database';
import { findBook, type Book } from '@database/queries/books';
import {
  failUnfinishedConversionJobs,
  setConversionJobState,
} from '@database/queries/conversionJobs';
import { BookOpenError, getBookOpenErrorCode } from '@formats/bookOpenError';
import { getMessage } from '@strings/messages';

import { writeReflowedEpub, type ReflowedEpubDependencies } from './writeReflowedEpub';
import type { Importer } from '../import/importer';
import { getImportedBookId } from '../import/importFile';
import { runInTemporaryDirectory } from '../storage/temporaryDirectory';
import type { Task, TaskContext, TaskDefinition, TaskQueue, TaskResult } from '../tasks/taskQueue';

interface ConversionDependencies extends ReflowedEpubDependencies {
  database: Database;
  importer: Importer;
  taskQueue: TaskQueue;
}

const MAX_PAGE_LIST_LENGTH = 40;

function describeImagePages(pageIndexes: number[]): string | undefined {
  const pageList = pageIndexes.map(pageIndex => pageIndex + 1).join(', ');
  const pages = truncate(pageList, {
    length: MAX_PAGE_LIST_LENGTH,
    separator: ',',
    omission: ', …',
  });
  return pageIndexes.length > 0
    ? getMessage('pdf.conversion.imagePages', { count: pageIndexes.length, pages })
    : undefined;
}

function addConvertedBook(
  book: Book,
  context: TaskContext,
  dependencies: ConversionDependencies,
): Promise<TaskResult> {
  const { fileSystem, importer } = dependencies;
  return runInTemporaryDirectory(dependencies, async directory => {
    const outputPath = `${directory}/converted.epub`;
    const imagePageIndexes = await writeReflowedEpub(book, outputPath, context, dependencies);
    const file = { uri: fileSystem.getUri(outputPath), name: `${book.title}.epub` };
    const bookId = getImportedBookId(await importer.importSingleFile(file, context.signal));
    return { bookId, note: describeImagePages(imagePageIndexes) };
  });
}

function defineConversionTask(book: Book, dependencies: ConversionDependencies): TaskDefinition {
  const { database } = dependencies;
  return {
    kind: 'convert',
    subject: book.title,
    async runTask(context) {
      await setConversionJobState(database, book.id, 'running');
      try {
        const result = await addConvertedBook(book, context, dependencies);
        await setConversionJobState(database, book.id, 'done');
        return result;
      } catch (error) {
        const errorCode = context.signal.aborted ? 'interrupted' : getBookOpenErrorCode(error);
        await setConversionJobState(database, book.id, 'failed', errorCode);
        throw error;
      }
    },
  };
}

/** Converts a PDF and adds the EPUB as a new book. Resolves with the task in its final status. */
export async function convertToEpub(
  book: Book,
  dependencies: ConversionDependencies,
): Promise<Task> {
  const { database, taskQueue } = dependencies;
  await setConversionJobState(database, book.id, 'queued');
  const task = await taskQueue.enqueueTask(defineConversionTask(book, dependencies));
  // A task that is cancelled while it waits never runs.
  if (task.status === 'cancelled') {
    await setConversionJobState(database, book.id, 'failed', 'interrupted');
  }
  return task;
}

/** Runs at launch. A job that the last process did not finish is listed as a task to retry. */
export async function restoreInterruptedConversions(
  dependencies: ConversionDependencies,
): Promise<void> {
  const { database, taskQueue } = dependencies;
  for (const bookId of await failUnfinishedConversionJobs(database)) {
    const book = await findBook(database, bookId);
    if (book) {
      const error = new BookOpenError(
        'interrupted',
        `Process ended while converting book ${bookId}`,
      );
      taskQueue.addFailedTask(defineConversionTask(book, dependencies), error);
    }
  }
}
