import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, type View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { Chip } from '@components/Chip';
import { ChoiceSheet } from '@components/ChoiceChip';
import { EmptyState } from '@components/EmptyState';
import { ErrorState } from '@components/ErrorState';
import { IconAction } from '@components/IconAction';
import { ListSkeleton } from '@components/ListSkeleton';
import { Screen } from '@components/Screen';
import { ScreenHeader } from '@components/ScreenHeader';
import { useAppearance } from '@hooks/useAppearance';
import { useServices } from '@hooks/useServices';
import { useShareViewMutation } from '@hooks/useShareViewMutation';
import type { RootScreenProps } from '@navigators/routes';
import { loadYearReview } from '@services/stats/loadYearReview';
import { getMessage } from '@strings/messages';
import { createYearReviewTheme } from '@theme/statsTheme';

import { YearPoster } from './components/YearPoster';

export function YearReviewScreen({
  route,
  navigation,
}: RootScreenProps<'YearReview'>): ReactElement {
  const { year } = route.params;
  const { database } = useServices();
  const { theme, gradientColors } = createYearReviewTheme(useAppearance().seedColor);
  const [isChoosingYear, setIsChoosingYear] = useState(false);
  const posterRef = useRef<View>(null);
  const shareMutation = useShareViewMutation(posterRef);
  const {
    data: review,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['stats', 'year', year],
    queryFn: () => loadYearReview(database, year),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const hasReading = !!review && (review.totals.activeMs > 0 || review.finishedBookCount > 0);

  function renderContent(): ReactElement {
    if (!review) {
      return isError ? <ErrorState onRetry={refetch} /> : <ListSkeleton />;
    }
    if (!hasReading) {
      return (
        <EmptyState
          icon="star-four-points-outline"
          title={getMessage('stats.year.emptyTitle', { year })}
          message={getMessage('stats.year.emptyMessage')}
        />
      );
    }
    return (
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <YearPoster ref={posterRef} review={review} gradientColors={gradientColors} />
      </ScrollView>
    );
  }

  return (
    <>
      <StatusBar style="light" />
      <ThemeProvider theme={theme}>
        {/* The poster's gradient covers the bottom inset, as a bottom bar would. */}
        <Screen hasBottomBar>
          <ScreenHeader title={getMessage('stats.year.title')} leading="close">
            <Chip icon="menu-down" label={String(year)} onPress={() => setIsChoosingYear(true)} />
            <IconAction
              icon="share-variant-outline"
              label={getMessage('stats.year.share')}
              isDisabled={!hasReading || shareMutation.isPending}
              onPress={() => shareMutation.mutate(getMessage('stats.year.fileName', { year }))}
            />
          </ScreenHeader>
          {renderContent()}
        </Screen>
      </ThemeProvider>
      {isChoosingYear && review && (
        <ChoiceSheet
          title={getMessage('stats.year.choose')}
          choices={review.availableYears.map(value => ({ value, label: String(value) }))}
          value={year}
          onChange={value => navigation.setParams({ year: value })}
          onDismiss={() => setIsChoosingYear(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
