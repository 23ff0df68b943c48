import { findBook, updateBook, type BookDetails } from '@database/queries/books';
import { addJournalPaths, removeJournalPaths } from '@database/queries/fileJournal';
import type { Crypto } from '@platform/crypto';

import { createBookKeys } from './bookKeys';
import type { LibraryDependencies } from './commitLibraryChange';
import { writeCoverThumbnail, type ThumbnailDependencies } from '../import/coverThumbnail';
import { deleteJournaledFiles } from '../storage/fileJournal';
import { hashText } from '../storage/hashText';
import { getCoverPath, TEMPORARY_DIRECTORY } from '../storage/paths';
import { runInTemporaryDirectory } from '../storage/temporaryDirectory';

export interface EditBookDependencies extends LibraryDependencies, ThumbnailDependencies {
  crypto: Crypto;
}

export interface BookEdit {
  bookId: string;
  details: Partial<BookDetails>;
  /** A result of `stageCover`. Null removes the cover, and undefined keeps it. */
  stagedCoverPath?: string | null;
}

/**
 * Makes a thumbnail of the image that `writeImage` stores, and returns its temporary path. It
 * rejects if that file is not an image.
 */
export function stageCover(
  writeImage: (path: string) => Promise<void>,
  dependencies: EditBookDependencies,
): Promise<string> {
  return runInTemporaryDirectory(dependencies, async directory => {
    const imagePath = `${directory}/image`;
    const stagedPath = `${TEMPORARY_DIRECTORY}/${dependencies.crypto.createUuid()}.jpg`;
    await writeImage(imagePath);
    await writeCoverThumbnail(imagePath, stagedPath, dependencies);
    return stagedPath;
  });
}

/** Copies a staged cover to its final path, which the journal lists until the row is committed. */
async function storeCover(
  bookId: string,
  stagedPath: string,
  dependencies: EditBookDependencies,
): Promise<string> {
  const { crypto, database, fileSystem } = dependencies;
  // The book's id is part of the hash, so that two books never share one cover file.
  const coverPath = getCoverPath(
    hashText(bookId + (await fileSystem.hashFile(stagedPath)), crypto),
  );
  if (!(await fileSystem.hasEntry(coverPath))) {
    await addJournalPaths(database, [coverPath]);
    await fileSystem.copyFromUri(fileSystem.getUri(stagedPath), coverPath);
  }
  return coverPath;
}

/** Changes a book's record. The book's file is never modified. */
export async function editBook(
  { bookId, details, stagedCoverPath }: BookEdit,
  dependencies: EditBookDependencies,
): Promise<void> {
  const { database, dataChanges } = dependencies;
  const newCoverPath = stagedCoverPath && (await storeCover(bookId, stagedCoverPath, dependencies));

  const obsoletePaths = await database.runTransaction(async transaction => {
    const book = await findBook(transaction, bookId);
    if (!book) {
      throw new Error(`No book has id ${bookId}`);
    }
    const coverPath = newCoverPath === undefined ? book.coverPath : newCoverPath;
    await updateBook(transaction, bookId, {
      ...details,
      ...createBookKeys({ ...book, ...details }),
      coverPath,
    });
    if (coverPath) {
      await removeJournalPaths(transaction, [coverPath]);
    }
    if (!book.coverPath || book.coverPath === coverPath) {
      return [];
    }
    await addJournalPaths(transaction, [book.coverPath]);
    return [book.coverPath];
  });
  dataChanges.notifyChange('books');
  await deleteJournaledFiles(obsoletePaths, dependencies);
}
