import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { BookCover } from '@components/BookCover';
import { CloudMark } from '@components/CloudMark';
import { ProgressBar } from '@components/ProgressBar';
import { SecondaryText } from '@components/Typography';
import { formatPercent } from '@strings/formatting';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { RADIUS, SPACING } from '@theme/tokens';

import { BookItemButton } from './BookItemButton';
import { describeBookItem, type BookItemProps } from './describeBookItem';
import { SelectionMark } from './SelectionMark';
import { GRID_CELL_PADDING } from '../hooks/useGridLayout';

interface BookListItemProps extends BookItemProps {
  /** A control at the end of the row. */
  children?: ReactNode;
}

export function BookListItem({ children, ...props }: BookListItemProps): ReactElement {
  const { colors } = useAppTheme();
  const { book, isSelected } = props;
  const { isSeries, title, author, badge } = describeBookItem(book);
  const hasEnded = book.status === 'finished' || book.status === 'abandoned';
  return (
    <View style={styles.row}>
      <BookItemButton {...props} style={[styles.row, styles.book]}>
        <BookCover book={book} width={56}>
          {!isSeries && <CloudMark filePath={book.filePath} />}
          {isSelected && <SelectionMark />}
        </BookCover>
        <View style={styles.fill}>
          <Text variant="titleMedium" numberOfLines={2}>
            {title}
          </Text>
          <SecondaryText numberOfLines={1}>{author}</SecondaryText>
          <View style={[styles.row, styles.status]}>
            <Text variant="labelMedium" style={{ color: colors.primary }}>
              {badge}
            </Text>
            {!isSeries && (
              <>
                <ProgressBar progress={book.progress} style={styles.fill} />
                <SecondaryText variant="bodySmall" style={styles.percent}>
                  {hasEnded
                    ? getMessage(`library.statuses.${book.status}`)
                    : formatPercent(book.progress)}
                </SecondaryText>
              </>
            )}
          </View>
        </View>
      </BookItemButton>
      {children}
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
