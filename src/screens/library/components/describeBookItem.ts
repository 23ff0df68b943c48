import type { Book } from '@database/queries/books';
import { formatAuthor, formatBookFormat, formatBookLabel } from '@strings/bookLabels';
import { getMessage } from '@strings/messages';

export interface BookItemProps {
  /** With a `groupSize` above 1, the item stands for the book's series. */
  book: Book & { groupSize?: number };
  /** Undefined outside multi-select. */
  isSelected?: boolean;
  onPress(): void;
  onLongPress?(): void;
}

interface BookItemDescription {
  isSeries: boolean;
  title: string;
  author: string;
  badge: string;
  accessibleLabel: string;
}

/** Returns the text that a grid item and a list item both show. */
export function describeBookItem(book: BookItemProps['book']): BookItemDescription {
  const { series, groupSize: count = 1 } = book;
  const author = formatAuthor(book);
  if (series && count > 1) {
    return {
      isSeries: true,
      title: series,
      author,
      badge: getMessage('library.bookCount', { count }),
      accessibleLabel: getMessage('library.seriesLabel', { series, count }),
    };
  }
  return {
    isSeries: false,
    title: book.title,
    author,
    badge: formatBookFormat(book),
    accessibleLabel: formatBookLabel(book),
  };
}
