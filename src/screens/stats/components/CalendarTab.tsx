import { keepPreviousData, useQuery } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { ErrorState } from '@components/ErrorState';
import { FigureTiles } from '@components/FigureTiles';
import { Icon } from '@components/Icon';
import { IconAction } from '@components/IconAction';
import { SecondaryText, SerifTitle } from '@components/Typography';
import { listDailyTotals } from '@database/queries/dailyTotals';
import { useServices } from '@hooks/useServices';
import { getLocalDate } from '@services/localDates';
import {
  EMPTY_TOTALS,
  getActiveMinutes,
  getWordsPerMinute,
  isGoalMet,
  sumTotals,
} from '@services/stats/readingTotals';
import { formatDay } from '@strings/dates';
import { formatDuration } from '@strings/formatting';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { SPACING } from '@theme/tokens';

import { Panel } from './Panel';
import { StreakCalendar } from './StreakCalendar';

export function CalendarTab({ today }: { today: string }): ReactElement {
  const { colors } = useAppTheme();
  const { database } = useServices();
  const [selectedDate, setSelectedDate] = useState(today);
  const selectedDay = dayjs(selectedDate);
  const firstDate = getLocalDate(selectedDay.startOf('month').valueOf());
  const lastDate = getLocalDate(selectedDay.endOf('month').valueOf());
  const {
    data: days = [],
    isError,
    refetch,
  } = useQuery({
    queryKey: ['stats', 'days', firstDate, lastDate],
    queryFn: () => listDailyTotals(database, firstDate, lastDate),
    placeholderData: keepPreviousData,
  });

  function addMonths(monthCount: number): void {
    const date = getLocalDate(selectedDay.add(monthCount, 'month').valueOf());
    setSelectedDate(date < today ? date : today);
  }

  if (isError) {
    return <ErrorState onRetry={refetch} />;
  }
  const selectedTotals = days.find(day => day.date === selectedDate) ?? EMPTY_TOTALS;
  return (
    <>
      <Panel style={styles.panel}>
        <View style={styles.row}>
          <IconAction
            icon="chevron-left"
            label={getMessage('stats.calendar.previousMonth')}
            onPress={() => addMonths(-1)}
          />
          <View style={styles.month}>
            <SerifTitle role="heading">{selectedDay.format('MMMM YYYY')}</SerifTitle>
            <SecondaryText variant="bodySmall">
              {getMessage('stats.calendar.monthSummary', {
                duration: formatDuration(getActiveMinutes(sumTotals(days))),
                days: getMessage('stats.dayCount', { count: days.filter(isGoalMet).length }),
              })}
            </SecondaryText>
          </View>
          <IconAction
            icon="chevron-right"
            label={getMessage('stats.calendar.nextMonth')}
            isDisabled={lastDate >= today}
            onPress={() => addMonths(1)}
          />
        </View>
        <StreakCalendar
          days={days}
          today={today}
          selectedDate={selectedDate}
          onSelectDate={setSelectedDate}
        />
        <View style={[styles.row, styles.legend]}>
          <Icon name="circle" size={12} color={colors.primary} />
          <SecondaryText variant="bodySmall" style={styles.legendLabel}>
            {getMessage('stats.calendar.goalMet')}
          </SecondaryText>
          <Icon name="circle" size={12} color={colors.secondaryContainer} />
          <SecondaryText variant="bodySmall">
            {getMessage('stats.calendar.someReading')}
          </SecondaryText>
        </View>
      </Panel>
      <Text role="heading" variant="titleMedium" style={styles.dayHeading}>
        {formatDay(selectedDate)}
      </Text>
      <FigureTiles
        figures={[
          { label: getMessage('stats.minutes'), value: getActiveMinutes(selectedTotals) },
          { label: getMessage('stats.pages'), value: selectedTotals.pagesRead },
          { label: getMessage('stats.wordsPerMinute'), value: getWordsPerMinute(selectedTotals) },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1, alignItems: 'center' },
  legend: { flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.xs },
  legendLabel: { marginRight: SPACING.md },
  dayHeading: { marginTop: SPACING.xs, marginLeft: SPACING.xs },
});
