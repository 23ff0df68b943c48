import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { BookCover } from '@components/BookCover';
import { IconAction } from '@components/IconAction';
import { ProgressBar } from '@components/ProgressBar';
import { Touchable } from '@components/Touchable';
import { SecondaryText } from '@components/Typography';
import { formatAuthor, formatBookFormat, formatBookLabel } from '@strings/bookLabels';
import { formatPercent } from '@strings/formatting';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { RADIUS, SPACING } from '@theme/tokens';

import type { BookItemProps } from './BookGridItem';
import { GRID_CELL_PADDING } from '../hooks/useGridLayout';

export function BookListItem({ book, onOpen, onShowActions }: BookItemProps): ReactElement {
  const { colors } = useAppTheme();
  const isFinished = book.status === 'finished';
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={formatBookLabel(book)}
        onPress={onOpen}
        onLongPress={onShowActions}
        style={[styles.row, styles.book]}
      >
        <BookCover book={book} width={56} />
        <View style={styles.fill}>
          <Text variant="titleMedium" numberOfLines={2}>
            {book.title}
          </Text>
          <SecondaryText numberOfLines={1}>{formatAuthor(book)}</SecondaryText>
          <View style={[styles.row, styles.status]}>
            <Text variant="labelMedium" style={{ color: colors.primary }}>
              {formatBookFormat(book)}
            </Text>
            <ProgressBar progress={book.progress} style={styles.fill} />
            <SecondaryText variant="bodySmall" style={styles.percent}>
              {isFinished ? getMessage('library.finished') : formatPercent(book.progress)}
            </SecondaryText>
          </View>
        </View>
      </Touchable>
      <IconAction
        icon="dots-vertical"
        color={colors.onSurfaceVariant}
        label={getMessage('library.bookOptions', { title: book.title })}
        onPress={onShowActions}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  book: { flex: 1, gap: SPACING.lg, padding: GRID_CELL_PADDING, borderRadius: RADIUS.chip },
  fill: { flex: 1 },
  status: { gap: SPACING.md, marginTop: SPACING.sm },
  percent: { minWidth: 28 },
});
