import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { Book } from '@database/queries/books';
import { SPACING } from '@theme/tokens';

import { BookCover } from './BookCover';
import { Touchable } from './Touchable';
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
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.row}>
      <BookCover book={book} width={44} />
      <View style={styles.text}>
        <Text variant="titleMedium" numberOfLines={2}>
          {book.title}
        </Text>
        <SecondaryText numberOfLines={1}>{description}</SecondaryText>
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
