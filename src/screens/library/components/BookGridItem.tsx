import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { BookCover } from '@components/BookCover';
import { CloudMark } from '@components/CloudMark';
import { Icon } from '@components/Icon';
import { ProgressBar } from '@components/ProgressBar';
import { SecondaryText } from '@components/Typography';
import { useAppTheme } from '@theme/appTheme';
import { MAX_FONT_SCALE, RADIUS, SPACING } from '@theme/tokens';

import { BookItemButton } from './BookItemButton';
import { describeBookItem, type BookItemProps } from './describeBookItem';
import { SelectionMark } from './SelectionMark';
import { GRID_CELL_PADDING } from '../hooks/useGridLayout';

export function BookGridItem({
  coverWidth,
  ...props
}: BookItemProps & { coverWidth: number }): ReactElement {
  const { colors } = useAppTheme();
  const { book, isSelected } = props;
  const { isSeries, title, author, badge } = describeBookItem(book);
  return (
    <BookItemButton {...props} style={styles.item}>
      <BookCover book={book} width={coverWidth}>
        <Text
          variant="labelSmall"
          allowFontScaling={false}
          style={[
            styles.badge,
            isSeries && { backgroundColor: colors.primary, color: colors.onPrimary },
          ]}
        >
          {badge}
        </Text>
        {book.status === 'finished' && !isSeries && (
          <View style={[styles.finishedBadge, { backgroundColor: colors.primary }]}>
            <Icon name="check" size={14} color={colors.onPrimary} />
          </View>
        )}
        {!isSeries && <CloudMark filePath={book.filePath} />}
        {isSelected && <SelectionMark />}
      </BookCover>
      <ProgressBar progress={book.progress} style={[styles.progress, isSeries && styles.hidden]} />
      <Text
        variant="labelLarge"
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </Text>
      <SecondaryText
        variant="bodySmall"
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        numberOfLines={1}
      >
        {author}
      </SecondaryText>
    </BookItemButton>
  );
}

const styles = StyleSheet.create({
  item: { padding: GRID_CELL_PADDING, paddingBottom: SPACING.sm, borderRadius: RADIUS.chip },
  badge: {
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
  finishedBadge: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    padding: 3,
    borderRadius: RADIUS.pill,
  },
  progress: { height: 3, marginTop: 6, marginBottom: SPACING.xs },
  hidden: { opacity: 0 },
  title: { fontSize: 13 },
});
