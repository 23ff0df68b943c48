import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Svg, { Circle, G } from 'react-native-svg';

import { Icon } from '@components/Icon';
import { SecondaryText, SerifTitle } from '@components/Typography';
import type { DailyTotal, Streaks } from '@database/queries/dailyTotals';
import { getActiveMinutes, isGoalMet } from '@services/stats/readingTotals';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { STREAK_COLOR } from '@theme/statsTheme';
import { MAX_FONT_SCALE, SPACING } from '@theme/tokens';

import { Panel } from './Panel';

const RING_SIZE = 104;
const RING_STROKE_WIDTH = 10;
const RING_RADIUS = (RING_SIZE - RING_STROKE_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

export function TodayPanel({
  today,
  streaks,
}: {
  today: DailyTotal;
  streaks: Streaks;
}): ReactElement {
  const { currentDayCount, longestDayCount } = streaks;
  const minutes = getActiveMinutes(today);
  return (
    <Panel style={styles.panel}>
      <GoalRing minutes={minutes} goalMinutes={today.goalMinutes} />
      <View style={styles.text}>
        <Text variant="titleMedium">
          {isGoalMet(today)
            ? getMessage('stats.goalDone')
            : getMessage('stats.minutesToGo', { count: today.goalMinutes - minutes })}
        </Text>
        <View style={styles.streak}>
          <Icon name="fire" color={currentDayCount > 0 ? STREAK_COLOR : undefined} />
          <SerifTitle style={styles.text}>
            {getMessage('stats.streak', { count: currentDayCount })}
          </SerifTitle>
        </View>
        <SecondaryText variant="bodySmall">
          {longestDayCount > 0
            ? getMessage('stats.longest', {
                days: getMessage('stats.dayCount', { count: longestDayCount }),
              })
            : getMessage('stats.streakHint')}
        </SecondaryText>
      </View>
    </Panel>
  );
}

function GoalRing({
  minutes,
  goalMinutes,
}: {
  minutes: number;
  goalMinutes: number;
}): ReactElement {
  const { colors } = useAppTheme();
  const goalText = getMessage('stats.ofGoal', { minutes: goalMinutes });
  return (
    <View accessible aria-label={`${minutes} ${goalText}`}>
      <Svg width={RING_SIZE} height={RING_SIZE}>
        <G
          fill="none"
          strokeWidth={RING_STROKE_WIDTH}
          transform={`translate(${RING_SIZE / 2} ${RING_SIZE / 2}) rotate(-90)`}
        >
          <Circle r={RING_RADIUS} stroke={colors.surfaceVariant} />
          {minutes > 0 && (
            <Circle
              r={RING_RADIUS}
              stroke={colors.primary}
              strokeLinecap="round"
              strokeDasharray={[(RING_LENGTH * minutes) / goalMinutes, RING_LENGTH]}
            />
          )}
        </G>
      </Svg>
      <View style={styles.ringLabel}>
        <SerifTitle variant="headlineSmall" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
          {minutes}
        </SerifTitle>
        <SecondaryText variant="bodySmall" allowFontScaling={false}>
          {goalText}
        </SecondaryText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  text: { flex: 1 },
  streak: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginTop: SPACING.sm },
  ringLabel: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: SPACING.xs,
  },
});
