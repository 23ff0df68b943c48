import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from 'react-native-paper';

import { BookCover } from '@components/BookCover';
import { Touchable } from '@components/Touchable';
import { SecondaryText, SerifTitle } from '@components/Typography';
import type { Book } from '@database/queries/books';
import { useNextBookQuery } from '@hooks/useBooks';
import { formatAuthor } from '@strings/bookLabels';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { RADIUS, SPACING } from '@theme/tokens';

interface NextBookCardProps {
  finishedBook: Book;
  onOpen(bookId: string): void;
  style: ViewProps['style'];
  /** A control at the end of the card. */
  children?: ReactNode;
}

/** Offers the next book of the series or of Read-Later. It renders nothing if there is none. */
export function NextBookCard({
  finishedBook,
  onOpen,
  style,
  children,
}: NextBookCardProps): ReactElement | null {
  const { colors } = useAppTheme();
  const { data: nextBook } = useNextBookQuery(finishedBook);

  if (!nextBook) {
    return null;
  }
  const { book, source } = nextBook;
  return (
    <View style={[styles.row, { backgroundColor: colors.bar }, style]}>
      <Touchable onPress={() => onOpen(book.id)} style={[styles.row, styles.book]}>
        <BookCover book={book} width={44} />
        <View style={styles.text}>
          <Text variant="labelMedium" style={{ color: colors.primary }}>
            {getMessage(`book.next.${source}`)}
          </Text>
          <SerifTitle variant="titleMedium" numberOfLines={1}>
            {book.title}
          </SerifTitle>
          <SecondaryText variant="bodySmall" numberOfLines={1}>
            {formatAuthor(book)}
          </SecondaryText>
        </View>
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.card },
  book: { flex: 1, gap: SPACING.md, padding: SPACING.md },
  text: { flex: 1 },
});
