import { useNavigation } from '@react-navigation/native';
import { compact } from 'lodash-es';
import prettyBytes from 'pretty-bytes';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { BookCover } from '@components/BookCover';
import { ProgressBar } from '@components/ProgressBar';
import { Touchable } from '@components/Touchable';
import { SecondaryText, SerifTitle } from '@components/Typography';
import type { Book } from '@database/queries/books';
import { usePositionSummaryQuery } from '@hooks/usePositionSummaryQuery';
import { useReadingTimeFormatter } from '@hooks/useReadingTimeFormatter';
import { formatAuthor, formatBookFormat, formatLanguage } from '@strings/bookLabels';
import { formatPercent } from '@strings/formatting';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { SPACING } from '@theme/tokens';

const LONG_TITLE_LENGTH = 50;

export function BookSummary({ book }: { book: Book }): ReactElement {
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const { title, series, seriesIndex, language, sizeBytes, progress, status } = book;
  const facts = [
    formatBookFormat(book),
    prettyBytes(sizeBytes),
    language && formatLanguage(language),
  ];

  return (
    <View style={styles.summary}>
      <BookCover book={book} width={112} />
      <View style={styles.text}>
        <SerifTitle
          role="heading"
          variant={title.length > LONG_TITLE_LENGTH ? 'titleMedium' : 'headlineSmall'}
        >
          {title}
        </SerifTitle>
        <Text variant="bodyLarge" numberOfLines={3}>
          {formatAuthor(book)}
        </Text>
        {series && (
          <Touchable
            role="link"
            hitSlop={SPACING.lg}
            onPress={() => navigation.navigate('Shelf', { type: 'series', series })}
          >
            <Text variant="labelLarge" style={{ color: colors.primary }}>
              {seriesIndex === null
                ? series
                : getMessage('book.seriesPosition', { series, number: seriesIndex })}
            </Text>
          </Touchable>
        )}
        <SecondaryText variant="bodySmall">{compact(facts).join(' · ')}</SecondaryText>
        <ProgressBar progress={progress} style={styles.progress} />
        <SecondaryText variant="bodySmall">
          {formatPercent(progress)}
          {status === 'reading' && <TimeLeft book={book} />}
        </SecondaryText>
      </View>
    </View>
  );
}

function TimeLeft({ book }: { book: Book }): string | null {
  const { data: summary } = usePositionSummaryQuery(book);
  const formatReadingTime = useReadingTimeFormatter(book.language);
  if (!summary || summary.page) {
    return null;
  }
  return ` · ${getMessage('book.timeLeft', { duration: formatReadingTime(summary.bookRemainingLength) })}`;
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
  },
  text: { flex: 1, gap: SPACING.xs },
  progress: { marginTop: SPACING.sm },
});
