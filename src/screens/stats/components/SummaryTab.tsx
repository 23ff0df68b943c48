import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { FigureTiles } from '@components/FigureTiles';
import { Icon, type IconName } from '@components/Icon';
import { Touchable } from '@components/Touchable';
import { usePreferenceField } from '@hooks/usePreferences';
import { GOAL_PREFERENCES } from '@services/preferences/goalPreferences';
import type { StatsOverview } from '@services/stats/loadStatsOverview';
import { getWordsPerMinute, sumTotals } from '@services/stats/readingTotals';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { RADIUS, SPACING } from '@theme/tokens';

import { formatMilestone } from './MilestonesTab';
import { MinutesChart } from './MinutesChart';
import { TodayPanel } from './TodayPanel';

interface SummaryTabProps {
  overview: StatsOverview;
  onShowMilestones(): void;
}

export function SummaryTab({ overview, onShowMilestones }: SummaryTabProps): ReactElement {
  const navigation = useNavigation();
  const seenMilestoneIds = usePreferenceField(GOAL_PREFERENCES, 'seenMilestoneIds');
  const { today, streaks, recentDays, milestones, reviewYear } = overview;
  const newMilestone = milestones.findLast(
    ({ id, isReached }) => isReached && !seenMilestoneIds.includes(id),
  );
  const totals = sumTotals(recentDays);

  return (
    <>
      <TodayPanel today={today} streaks={streaks} />
      {newMilestone && (
        <LinkBanner
          icon="trophy-outline"
          isNeutral
          title={getMessage('stats.milestones.announcement')}
          subtitle={formatMilestone(newMilestone)}
          onPress={onShowMilestones}
        />
      )}
      <MinutesChart days={recentDays} goalMinutes={today.goalMinutes} />
      <FigureTiles
        figures={[
          { label: getMessage('stats.pages'), value: totals.pagesRead },
          { label: getMessage('stats.wordsPerMinute'), value: getWordsPerMinute(totals) },
          { label: getMessage('stats.booksFinished'), value: overview.recentFinishedBookCount },
        ]}
      />
      <LinkBanner
        icon="star-four-points-outline"
        title={getMessage('stats.year.title')}
        subtitle={getMessage('stats.year.subtitle', { year: reviewYear })}
        onPress={() => navigation.navigate('YearReview', { year: reviewYear })}
      />
    </>
  );
}

interface LinkBannerProps {
  icon: IconName;
  title: string;
  subtitle: string;
  /** Uses the colours of a card in place of the accent. */
  isNeutral?: boolean;
  onPress(): void;
}

function LinkBanner({
  icon,
  title,
  subtitle,
  isNeutral = false,
  onPress,
}: LinkBannerProps): ReactElement {
  const { colors } = useAppTheme();
  const [backgroundColor, color] = isNeutral
    ? [colors.card, colors.primary]
    : [colors.primaryContainer, colors.onPrimaryContainer];
  return (
    <Touchable onPress={() => onPress()} style={[styles.banner, { backgroundColor }]}>
      <Icon name={icon} color={color} />
      <View style={styles.text}>
        <Text variant="titleMedium" style={{ color }}>
          {title}
        </Text>
        <Text variant="bodySmall" style={{ color }}>
          {subtitle}
        </Text>
      </View>
      <Icon name="chevron-right" color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1 },
});
