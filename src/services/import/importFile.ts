import { compact } from 'lodash-es';

import type { Database } from '@database/database';
import { findBook, insertBook, type NewBook } from '@database/queries/books';
import { addJournalPaths, removeJournalPaths } from '@database/queries/fileJournal';
import { removeMissingPaths } from '@database/queries/syncState';
import { getFormatForFileName } from '@formats/bookFormat';
import { getBookOpenErrorCode, type BookOpenErrorCode } from '@formats/bookOpenError';
import type { BookParser, ParserDependencies } from '@formats/bookParser';
import { detectFormat } from '@formats/detectFormat';
import { assertFileSize, assertWithinLimit } from '@formats/limits';
import { openBookParser } from '@formats/openBookParser';
import type { ExternalFile } from '@platform/documentPicker';

import { getBookIdForHash } from './bookId';
import { chooseLanguage } from './chooseLanguage';
import { writeCoverThumbnail, type ThumbnailDependencies } from './coverThumbnail';
import { createBookKeys } from '../library/bookKeys';
import { tagImportedBook } from '../library/labels';
import { getBookPassword, setBookPassword } from '../storage/bookPasswords';
import { deleteJournaledFiles } from '../storage/fileJournal';
import { getBookFilePath, getCoverPath } from '../storage/paths';
import type { Secrets } from '../storage/secrets';
import { runInTemporaryDirectory } from '../storage/temporaryDirectory';
import { throwIfAborted } from '../tasks/cancellation';

export interface ImportSource extends ExternalFile {
  password?: string;
}

export type ImportResult =
  | { status: 'imported' | 'duplicate'; fileName: string; bookId: string; title: string }
  | {
      status: 'failed';
      fileName: string;
      file: ExternalFile;
      errorCode: BookOpenErrorCode;
      error: unknown;
    }
  | { status: 'cancelled'; fileName: string };

export interface ImportDependencies extends ParserDependencies, ThumbnailDependencies {
  database: Database;
  secrets: Secrets;
}

interface StagingPaths {
  filePath: string;
  thumbnailPath: string;
  resourceDirectory: string;
}

/** For an import that is a step of another task. It throws the cause if there is no book. */
export function getImportedBookId(result: ImportResult): string {
  if ('bookId' in result) {
    return result.bookId;
  }
  throw result.status === 'failed'
    ? result.error
    : new Error('The import was aborted by its signal');
}

/** Adds one file to the library. It never rejects, and a failure leaves no file and no row. */
export async function importFile(
  file: ImportSource,
  dependencies: ImportDependencies,
  signal?: AbortSignal,
): Promise<ImportResult> {
  try {
    throwIfAborted(signal);
    return await runInTemporaryDirectory(dependencies, directory => {
      const staging = {
        filePath: `${directory}/book`,
        thumbnailPath: `${directory}/cover.jpg`,
        resourceDirectory: `${directory}/resources`,
      };
      return importThroughStaging(file, staging, dependencies, signal);
    });
  } catch (error) {
    return signal?.aborted
      ? { status: 'cancelled', fileName: file.name }
      : {
          status: 'failed',
          fileName: file.name,
          file,
          errorCode: getBookOpenErrorCode(error),
          error,
        };
  }
}

async function importThroughStaging(
  file: ImportSource,
  staging: StagingPaths,
  dependencies: ImportDependencies,
  signal: AbortSignal | undefined,
): Promise<ImportResult> {
  const { database, fileSystem } = dependencies;
  const reportedSizeBytes = file.sizeBytes ?? 0;
  const freeSpaceBytes = await fileSystem.getFreeSpaceBytes();
  assertFileSize(getFormatForFileName(file.name), reportedSizeBytes);
  assertWithinLimit('insufficient-storage', reportedSizeBytes, freeSpaceBytes);

  await fileSystem.copyFromUri(file.uri, staging.filePath);
  const sizeBytes = await fileSystem.getSizeBytes(staging.filePath);
  const format = await detectFormat(staging.filePath, file.name, dependencies);
  assertFileSize(format, sizeBytes);

  const sha256 = await fileSystem.hashFile(staging.filePath);
  throwIfAborted(signal);
  const bookId = getBookIdForHash(sha256);
  const existingBook = await findBook(database, bookId);
  if (existingBook) {
    if (!(await fileSystem.hasEntry(existingBook.filePath))) {
      await fileSystem.moveEntry(staging.filePath, existingBook.filePath);
    }
    await removeMissingPaths(database, [existingBook.filePath]);
    return { status: 'duplicate', fileName: file.name, bookId, title: existingBook.title };
  }

  // After a database recovery, the password is still in secure storage.
  const password =
    file.password ?? (await getBookPassword({ format, sha256 }, dependencies.secrets));
  const parser = await openBookParser(format, { ...staging, password }, dependencies);
  const metadata = await parser.readMetadata();
  const hasCover = await stageThumbnail(parser, staging.thumbnailPath, dependencies);
  throwIfAborted(signal);

  const book: NewBook = {
    id: bookId,
    sha256,
    format,
    sizeBytes,
    title: metadata.title ?? file.name.replace(/(?<=.)(\.fb2)?\.[^.]+$/i, ''),
    author: metadata.authors.join(', '),
    isbn: metadata.isbn,
    language: chooseLanguage(metadata),
    series: metadata.series,
    seriesIndex: metadata.seriesIndex,
    description: metadata.description,
    filePath: getBookFilePath(sha256, format),
    coverPath: hasCover ? getCoverPath(sha256) : null,
    addedAt: Date.now(),
  };
  if (password !== null) {
    await setBookPassword(book, password, dependencies.secrets);
  }
  await commitBook(book, metadata.subjects, staging, dependencies);
  return { status: 'imported', fileName: file.name, bookId, title: book.title };
}

/** Returns false if the book has no cover or its cover is not a readable image. */
async function stageThumbnail(
  parser: BookParser,
  thumbnailPath: string,
  dependencies: ImportDependencies,
): Promise<boolean> {
  try {
    const imagePath = await parser.extractCover();
    if (imagePath !== null) {
      await writeCoverThumbnail(imagePath, thumbnailPath, dependencies);
    }
    return imagePath !== null;
  } catch (error) {
    if (getBookOpenErrorCode(error) === 'insufficient-storage') {
      throw error;
    }
    return false;
  }
}

/** Moves the files first and commits the row last. In between, the journal lists the files. */
async function commitBook(
  book: NewBook,
  subjects: string[],
  staging: StagingPaths,
  dependencies: ImportDependencies,
): Promise<void> {
  const { database, fileSystem } = dependencies;
  // After a database recovery the file is already in place, and a failure must not delete it.
  const isFileStored = await fileSystem.hasEntry(book.filePath);
  const pendingPaths = compact([!isFileStored && book.filePath, getCoverPath(book.sha256)]);

  await addJournalPaths(database, pendingPaths);
  try {
    if (!isFileStored) {
      await fileSystem.moveEntry(staging.filePath, book.filePath);
    }
    if (book.coverPath) {
      await fileSystem.moveEntry(staging.thumbnailPath, book.coverPath);
    }
    await database.runTransaction(async transaction => {
      await insertBook(transaction, { ...book, ...createBookKeys(book) });
      await tagImportedBook(transaction, book.id, subjects, dependencies.crypto);
      await removeJournalPaths(transaction, [book.filePath, ...pendingPaths]);
      await removeMissingPaths(transaction, [book.filePath, ...pendingPaths]);
    });
  } catch (error) {
    await deleteJournaledFiles(pendingPaths, dependencies);
    throw error;
  }
}
