import type { ReactElement, ReactNode } from 'react';
import { Text } from 'react-native-paper';

import type { Book } from '@database/queries/books';

import { BookRow } from './BookRow';
import { SecondaryText } from './Typography';

interface BookSummaryRowProps {
  book: Book;
  description: string;
  /** Replaces the row's text for screen readers. */
  label?: string;
  onPress(): void;
  /** Shown at the end of the row. */
  children?: ReactNode;
}

export function BookSummaryRow({
  book,
  description,
  label,
  onPress,
  children,
}: BookSummaryRowProps): ReactElement {
  return (
    <BookRow book={book} aria-label={label} onPress={() => onPress()} trailing={children}>
      <Text variant="titleMedium" numberOfLines={2}>
        {book.title}
      </Text>
      <SecondaryText numberOfLines={1}>{description}</SecondaryText>
    </BookRow>
  );
}
