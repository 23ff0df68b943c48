import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { BookCover } from '@components/BookCover';
import { Icon } from '@components/Icon';
import { ProgressBar } from '@components/ProgressBar';
import { Touchable } from '@components/Touchable';
import { SecondaryText } from '@components/Typography';
import type { Book } from '@database/queries/books';
import { formatAuthor, formatBookFormat, formatBookLabel } from '@strings/bookLabels';
import { useAppTheme } from '@theme/appTheme';
import { RADIUS, SPACING } from '@theme/tokens';

import { GRID_CELL_PADDING } from '../hooks/useGridLayout';

export interface BookItemProps {
  book: Book;
  onOpen(): void;
  onShowActions(): void;
}

export function BookGridItem({
  book,
  coverWidth,
  onOpen,
  onShowActions,
}: BookItemProps & { coverWidth: number }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={formatBookLabel(book)}
      onPress={onOpen}
      onLongPress={onShowActions}
      style={styles.item}
    >
      <BookCover book={book} width={coverWidth}>
        <Text variant="labelSmall" allowFontScaling={false} style={styles.formatBadge}>
          {formatBookFormat(book)}
        </Text>
        {book.status === 'finished' && (
          <View style={[styles.finishedBadge, { backgroundColor: colors.primary }]}>
            <Icon name="check" size={14} color={colors.onPrimary} />
          </View>
        )}
      </BookCover>
      <ProgressBar progress={book.progress} style={styles.progress} />
      <Text variant="labelLarge" numberOfLines={1} style={styles.title}>
        {book.title}
      </Text>
      <SecondaryText variant="bodySmall" numberOfLines={1}>
        {formatAuthor(book)}
      </SecondaryText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { padding: GRID_CELL_PADDING, paddingBottom: SPACING.sm, borderRadius: RADIUS.chip },
  formatBadge: {
    position: 'absolute',
    top: 6,
    left: 6,
    overflow: 'hidden',
    paddingHorizontal: 5,
    borderRadius: SPACING.xs,
    backgroundColor: 'rgba(0, 0, 0, 0.65)',
    color: '#ffffff',
    fontSize: 10,
  },
  finishedBadge: { position: 'absolute', top: 6, right: 6, padding: 3, borderRadius: RADIUS.pill },
  progress: { height: 3, marginTop: 6, marginBottom: SPACING.xs },
  title: { fontSize: 13 },
});
