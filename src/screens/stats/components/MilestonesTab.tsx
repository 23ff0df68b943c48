import { useIsFocused } from '@react-navigation/native';
import { groupBy } from 'lodash-es';
import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Icon } from '@components/Icon';
import { ProgressBar } from '@components/ProgressBar';
import { SecondaryText, SerifTitle } from '@components/Typography';
import { useUpdatePreferences } from '@hooks/usePreferences';
import { GOAL_PREFERENCES } from '@services/preferences/goalPreferences';
import type { Milestone } from '@services/stats/milestones';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { RADIUS, SPACING } from '@theme/tokens';

import { Panel } from './Panel';

export function formatMilestone({ kind, targetCount }: Milestone): string {
  return getMessage(`stats.milestones.${kind}`, { count: targetCount });
}

export function MilestonesTab({ milestones }: { milestones: Milestone[] }): ReactNode {
  const isFocused = useIsFocused();
  const updateGoalPreferences = useEffectEvent(useUpdatePreferences(GOAL_PREFERENCES));
  useEffect(() => {
    if (isFocused) {
      updateGoalPreferences({
        seenMilestoneIds: milestones.filter(({ isReached }) => isReached).map(({ id }) => id),
      });
    }
  }, [milestones, isFocused]);

  return Object.values(groupBy(milestones, 'kind')).map(group => {
    const [{ kind }] = group;
    const nextMilestone = group.find(milestone => !milestone.isReached);
    return (
      <Panel key={kind} style={styles.panel}>
        <Text role="heading" variant="titleMedium">
          {getMessage(`stats.milestones.heading.${kind}`)}
        </Text>
        {group.map(milestone => (
          <MilestoneRow
            key={milestone.id}
            milestone={milestone}
            isNext={milestone === nextMilestone}
          />
        ))}
      </Panel>
    );
  });
}

function MilestoneRow({
  milestone,
  isNext,
}: {
  milestone: Milestone;
  isNext: boolean;
}): ReactElement {
  const { colors } = useAppTheme();
  const { isReached, currentCount, targetCount } = milestone;
  const title = formatMilestone(milestone);
  const status = isReached
    ? getMessage('stats.milestones.reached')
    : getMessage('stats.milestones.progress', { current: currentCount, target: targetCount });

  return (
    <View accessible aria-label={`${title}: ${status}`} style={styles.row}>
      <View
        style={[
          styles.badge,
          { borderColor: isReached || isNext ? colors.primary : colors.outlineVariant },
          isReached && { backgroundColor: colors.primary },
        ]}
      >
        <SerifTitle
          variant="titleMedium"
          allowFontScaling={false}
          style={{ color: isReached ? colors.onPrimary : colors.onSurfaceVariant }}
        >
          {targetCount}
        </SerifTitle>
      </View>
      <View style={styles.text}>
        <Text variant="bodyLarge">{title}</Text>
        <SecondaryText variant="bodySmall">{status}</SecondaryText>
        {isNext && <ProgressBar progress={currentCount / targetCount} style={styles.progress} />}
      </View>
      {isReached && <Icon name="check-decagram" color={colors.primary} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 48,
    height: 48,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
  text: { flex: 1 },
  progress: { marginTop: 6 },
});
