import dayjs from 'dayjs';
import { LinearGradient } from 'expo-linear-gradient';
import { chunk } from 'lodash-es';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BookCover } from '@components/BookCover';
import { FigureTiles, type Figure } from '@components/FigureTiles';
import { Quotation, SecondaryText, SerifTitle } from '@components/Typography';
import type { Book } from '@database/queries/books';
import type { YearReview } from '@services/stats/loadYearReview';
import { getActiveMinutes } from '@services/stats/readingTotals';
import { formatDuration } from '@strings/formatting';
import { getMessage } from '@strings/messages';
import { MAX_CONTENT_WIDTH, SPACING } from '@theme/tokens';

const COVER_WIDTH = 104;
/** The distance of each cover from the middle of the fan, by rank. */
const COVER_OFFSETS = [0, -1, 1, -2, 2];
/** From ten hours, the minutes are left out. */
const WHOLE_HOURS_THRESHOLD_MINUTES = 600;

function listFigures({
  totals,
  longestStreakDayCount,
  bestMonth,
  dayPeriod,
  highlightCount,
}: YearReview): Figure[] {
  const minutes = getActiveMinutes(totals);
  const shownMinutes = minutes < WHOLE_HOURS_THRESHOLD_MINUTES ? minutes : minutes - (minutes % 60);
  return [
    { label: getMessage('stats.year.time'), value: formatDuration(shownMinutes) },
    { label: getMessage('stats.pages'), value: totals.pagesRead },
    {
      label: getMessage('stats.year.longestStreak'),
      value: getMessage('stats.dayCount', { count: longestStreakDayCount }),
    },
    {
      label: getMessage('stats.year.bestMonth'),
      value: bestMonth && dayjs(bestMonth).format('MMMM'),
    },
    {
      label: getMessage('stats.year.dayPeriod'),
      value: dayPeriod && getMessage(`stats.year.dayPeriods.${dayPeriod}`),
    },
    { label: getMessage('stats.year.highlights'), value: highlightCount },
  ];
}

interface YearPosterProps {
  ref: Ref<View>;
  review: YearReview;
  gradientColors: [string, string];
}

/** The part of Year in Review that is shared as an image. */
export function YearPoster({ ref, review, gradientColors }: YearPosterProps): ReactElement {
  const { year, finishedBookCount, topBooks } = review;
  const paddingBottom = useSafeAreaInsets().bottom;
  return (
    <View ref={ref} collapsable={false} style={[styles.poster, { paddingBottom }]}>
      <LinearGradient colors={gradientColors} style={StyleSheet.absoluteFill} />
      <View style={styles.column}>
        <View style={styles.headline}>
          <SecondaryText variant="labelLarge" style={styles.heading}>
            {getMessage('stats.year.heading', { year })}
          </SecondaryText>
          <SerifTitle allowFontScaling={false} style={styles.count}>
            {finishedBookCount}
          </SerifTitle>
          <Quotation variant="titleLarge">
            {getMessage('stats.year.booksFinished', { count: finishedBookCount })}
          </Quotation>
        </View>
        {topBooks.length > 0 && <CoverFan books={topBooks} />}
        {chunk(listFigures(review), 2).map(figures => (
          <FigureTiles key={figures[0].label} figures={figures} />
        ))}
        <SerifTitle variant="titleSmall" style={styles.wordmark}>
          {getMessage('common.appName')}
        </SerifTitle>
      </View>
    </View>
  );
}

function CoverFan({ books }: { books: Book[] }): ReactElement {
  const covers = books.map((book, index) => {
    const offset = COVER_OFFSETS[index];
    const transform = [
      { translateX: offset * 48 },
      { translateY: offset ** 2 * 7 },
      { rotate: `${offset * 8}deg` },
    ];
    return (
      <View key={book.id} style={[styles.cover, { transform }]}>
        <BookCover book={book} width={COVER_WIDTH} />
      </View>
    );
  });
  // The first book is drawn last, on top.
  return <View style={styles.fan}>{covers.reverse()}</View>;
}

const styles = StyleSheet.create({
  poster: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  column: {
    gap: SPACING.md,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  headline: { alignItems: 'center', marginBottom: SPACING.md },
  heading: { letterSpacing: 1.5, textTransform: 'uppercase' },
  count: { fontSize: 80, lineHeight: 96 },
  fan: { alignItems: 'center', height: 208 },
  cover: { position: 'absolute' },
  wordmark: { marginTop: SPACING.xs, textAlign: 'center' },
});
