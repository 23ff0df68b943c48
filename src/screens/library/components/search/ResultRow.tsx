import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BookCover } from '@components/BookCover';
import { Touchable } from '@components/Touchable';
import type { Book } from '@database/queries/books';
import { SPACING } from '@theme/tokens';

export const RESULT_COVER_WIDTH = 40;

/** A search result: text beside the cover of its book. */
export function ResultRow({
  book,
  children,
  ...props
}: ComponentProps<typeof Touchable> & { book: Book }): ReactElement {
  return (
    <Touchable {...props} style={styles.row}>
      <BookCover book={book} width={RESULT_COVER_WIDTH} />
      <View style={styles.text}>{children}</View>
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
  text: { flex: 1, gap: 2 },
});
