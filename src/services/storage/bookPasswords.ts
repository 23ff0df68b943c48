import type { Book } from '@database/queries/books';

import type { Secrets } from './secrets';

type BookIdentity = Pick<Book, 'format' | 'sha256'>;

function getSecretKey({ sha256 }: BookIdentity): string {
  return `book-password.${sha256}`;
}

export async function getBookPassword(
  book: BookIdentity,
  secrets: Secrets,
): Promise<string | null> {
  return book.format === 'pdf' ? secrets.getSecret(getSecretKey(book)) : null;
}

export function setBookPassword(
  book: BookIdentity,
  password: string,
  secrets: Secrets,
): Promise<void> {
  return secrets.setSecret(getSecretKey(book), password);
}

export async function deleteBookPassword(book: BookIdentity, secrets: Secrets): Promise<void> {
  if ((await getBookPassword(book, secrets)) !== null) {
    await secrets.deleteSecret(getSecretKey(book));
  }
}
