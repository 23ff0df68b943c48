import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Book } from '@database/queries/books';
import { SPACING } from '@theme/tokens';

import { BookCover } from './BookCover';
import { Touchable } from './Touchable';

export const ROW_COVER_WIDTH = 40;

interface BookRowProps extends ComponentProps<typeof Touchable> {
  book: Book;
  /** Shown at the end of the row. */
  trailing?: ReactNode;
}

/** Text beside the cover of its book. */
export function BookRow({ book, children, trailing, ...props }: BookRowProps): ReactElement {
  return (
    <Touchable {...props} style={styles.row}>
      <BookCover book={book} width={ROW_COVER_WIDTH} />
      <View style={styles.text}>{children}</View>
      {trailing}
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
