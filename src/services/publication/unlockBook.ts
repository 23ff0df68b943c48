import type { Database } from '@database/database';
import { findBook } from '@database/queries/books';
import { BookOpenError, getBookOpenErrorCode } from '@formats/bookOpenError';

import type { Publications } from './publications';
import { deleteBookPassword, setBookPassword } from '../storage/bookPasswords';
import type { Secrets } from '../storage/secrets';

/**
 * Stores the password of a book that arrived without it, such as from a backup. Returns false if
 * the password is wrong.
 */
export async function unlockBook(
  bookId: string,
  password: string,
  {
    database,
    publications,
    secrets,
  }: { database: Database; publications: Publications; secrets: Secrets },
): Promise<boolean> {
  const book = await findBook(database, bookId);
  if (!book) {
    throw new BookOpenError('missing-file', `No book has id ${bookId}`);
  }
  await setBookPassword(book, password, secrets);
  try {
    await publications.openPublication(book);
    return true;
  } catch (error) {
    if (getBookOpenErrorCode(error) !== 'password-required') {
      throw error;
    }
    await deleteBookPassword(book, secrets);
    return false;
  }
}
