import { useNavigation } from '@react-navigation/native';
import { compact } from 'lodash-es';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { BookCover } from '@components/BookCover';
import { CloudMark } from '@components/CloudMark';
import { IconAction } from '@components/IconAction';
import { ProgressBar } from '@components/ProgressBar';
import { Touchable } from '@components/Touchable';
import { SecondaryText, SerifTitle } from '@components/Typography';
import type { Book } from '@database/queries/books';
import { getBookKind } from '@formats/bookFormat';
import { usePositionSummaryQuery } from '@hooks/usePositionSummaryQuery';
import { useStartListening } from '@hooks/useReadAloud';
import { useReadingTimeFormatter } from '@hooks/useReadingTimeFormatter';
import { formatAuthor, formatChapterTitle, formatTimeLeft } from '@strings/bookLabels';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { RADIUS, SPACING } from '@theme/tokens';

import { GRID_CELL_PADDING } from '../hooks/useGridLayout';

export function ContinueReadingCard({ book }: { book: Book }): ReactElement {
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const { data: summary } = usePositionSummaryQuery(book);
  const formatReadingTime = useReadingTimeFormatter(book.language);
  const startListening = useStartListening(book);
  const details = summary
    ? [
        formatChapterTitle(summary.chapter),
        summary.page
          ? getMessage('reader.pageOfTotal', summary.page)
          : formatTimeLeft(formatReadingTime(summary.chapterRemainingLength), summary.hasChapters),
      ]
    : [formatAuthor(book)];

  return (
    <View style={[styles.card, { backgroundColor: colors.card }]}>
      <Touchable
        onPress={() => navigation.navigate('Reader', { bookId: book.id })}
        style={styles.book}
      >
        <BookCover book={book} width={56}>
          <CloudMark filePath={book.filePath} />
        </BookCover>
        <View style={styles.text}>
          <Text variant="labelMedium" style={{ color: colors.primary }}>
            {getMessage('library.continueReading')}
          </Text>
          <SerifTitle numberOfLines={1} style={styles.title}>
            {book.title}
          </SerifTitle>
          <SecondaryText variant="bodySmall" numberOfLines={2}>
            {compact(details).join(' · ')}
          </SecondaryText>
          <ProgressBar progress={book.progress} style={styles.progress} />
        </View>
      </Touchable>
      {getBookKind(book.format) !== 'comic' && (
        <View style={styles.listen}>
          <IconAction
            isTonal
            icon="headphones"
            label={getMessage('readAloud.listenTo', { title: book.title })}
            onPress={startListening}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    margin: GRID_CELL_PADDING,
    marginBottom: 10,
    borderRadius: RADIUS.card,
  },
  book: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
  },
  listen: { marginRight: SPACING.md },
  text: { flex: 1 },
  title: { fontSize: 18, lineHeight: 26 },
  progress: { marginTop: 10 },
});
