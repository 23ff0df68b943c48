import prettyBytes from 'pretty-bytes';
import type { ReactElement, ReactNode } from 'react';

import { BookSummaryRow } from '@components/BookSummaryRow';
import type { Book } from '@database/queries/books';
import { formatBookFormat } from '@strings/bookLabels';

interface BookFileRowProps {
  book: Book;
  onPress(): void;
  children?: ReactNode;
}

export function BookFileRow({ book, ...rowProps }: BookFileRowProps): ReactElement {
  const description = `${formatBookFormat(book)} · ${prettyBytes(book.sizeBytes)}`;
  return <BookSummaryRow book={book} description={description} {...rowProps} />;
}
