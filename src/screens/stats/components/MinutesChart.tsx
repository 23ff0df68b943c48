import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Svg, { Line } from 'react-native-svg';

import { SecondaryText } from '@components/Typography';
import type { DailyTotal } from '@database/queries/dailyTotals';
import { getActiveMinutes, isGoalMet, sumTotals } from '@services/stats/readingTotals';
import { formatDuration } from '@strings/formatting';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { SPACING } from '@theme/tokens';

import { Panel } from './Panel';

const CHART_HEIGHT = 112;
const MIN_BAR_HEIGHT = 2;
/** Leaves room above the goal line while no day has exceeded it. */
const MIN_SCALE_TO_GOAL_RATIO = 1.25;

export function MinutesChart({
  days,
  goalMinutes,
}: {
  days: DailyTotal[];
  goalMinutes: number;
}): ReactElement {
  const { colors } = useAppTheme();
  const maxMinutes = Math.max(goalMinutes * MIN_SCALE_TO_GOAL_RATIO, ...days.map(getActiveMinutes));
  const getHeight = (minutes: number): number => (CHART_HEIGHT * minutes) / maxMinutes;
  const goalY = CHART_HEIGHT - getHeight(goalMinutes);
  const metDays = getMessage('stats.dayCount', { count: days.filter(isGoalMet).length });

  return (
    <Panel>
      <View style={styles.labels}>
        <Text role="heading" variant="titleMedium">
          {getMessage('stats.lastDays')}
        </Text>
        <SecondaryText>{formatDuration(getActiveMinutes(sumTotals(days)))}</SecondaryText>
      </View>
      <View
        accessible
        role="img"
        aria-label={getMessage('stats.chartLabel', { days: metDays })}
        style={styles.bars}
      >
        {days.map(day => (
          <View
            key={day.date}
            style={[
              styles.bar,
              {
                height: Math.max(MIN_BAR_HEIGHT, getHeight(getActiveMinutes(day))),
                backgroundColor: isGoalMet(day) ? colors.primary : colors.outlineVariant,
              },
            ]}
          />
        ))}
        <View style={StyleSheet.absoluteFill}>
          <Svg width="100%" height={CHART_HEIGHT}>
            <Line
              x1={0}
              x2="100%"
              y1={goalY}
              y2={goalY}
              stroke={colors.outline}
              strokeDasharray={[3, 3]}
            />
          </Svg>
        </View>
      </View>
      <View style={styles.labels}>
        <SecondaryText variant="bodySmall">{dayjs(days[0].date).format('D MMM')}</SecondaryText>
        <SecondaryText variant="bodySmall">
          {getMessage('stats.goalLine', { duration: formatDuration(goalMinutes) })}
        </SecondaryText>
        <SecondaryText variant="bodySmall">{getMessage('notes.day.today')}</SecondaryText>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.xs,
    height: CHART_HEIGHT,
    marginTop: SPACING.xs,
  },
  bar: { flex: 1, borderRadius: 3 },
});
