import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Icon, type IconName } from '@components/Icon';
import { IconAction } from '@components/IconAction';
import { ProgressBar } from '@components/ProgressBar';
import { SecondaryText } from '@components/Typography';
import { useServices } from '@hooks/useServices';
import {
  getTaskFraction,
  isTaskActive,
  isTaskRetryable,
  type Task,
  type TaskStatus,
} from '@services/tasks/taskQueue';
import { describeError } from '@strings/describeError';
import { formatPercent } from '@strings/formatting';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { RADIUS, SPACING } from '@theme/tokens';

const STATUS_ICONS: Record<TaskStatus, IconName> = {
  queued: 'timer-sand',
  running: 'progress-clock',
  done: 'check-circle-outline',
  failed: 'alert-circle-outline',
  cancelled: 'cancel',
};

export function TaskCard({ task }: { task: Task }): ReactElement {
  const { colors } = useAppTheme();
  const { taskQueue } = useServices();
  const { id, kind, status, subject, progress } = task;
  const fraction = getTaskFraction(task);
  const statusText =
    status === 'running' && fraction > 0
      ? formatPercent(fraction)
      : getMessage(`tasks.statuses.${status}`);
  const failure = status === 'failed' ? describeError(task.error) : null;

  return (
    <View role="listitem" style={[styles.card, { backgroundColor: colors.card }]}>
      <Icon name={STATUS_ICONS[status]} color={failure ? colors.error : colors.primary} />
      <View style={styles.text}>
        <Text variant="titleMedium" numberOfLines={1}>
          {subject}
        </Text>
        <SecondaryText>
          {getMessage(`tasks.kinds.${kind}`)} · {statusText}
        </SecondaryText>
        {failure && (
          <Text variant="bodySmall" style={{ color: colors.error }}>
            {failure.title}. {failure.message}
          </Text>
        )}
        {task.result?.note && <SecondaryText variant="bodySmall">{task.result.note}</SecondaryText>}
        {status === 'running' && (
          <>
            <ProgressBar progress={fraction} style={styles.progress} />
            <SecondaryText variant="bodySmall" numberOfLines={1}>
              {progress?.itemName}
            </SecondaryText>
          </>
        )}
      </View>
      {isTaskActive(task) && (
        <IconAction
          icon="close"
          label={getMessage('tasks.cancel', { subject })}
          onPress={() => taskQueue.cancelTask(id)}
        />
      )}
      {isTaskRetryable(task) && (
        <IconAction
          icon="refresh"
          label={getMessage('tasks.retry', { subject })}
          onPress={() => taskQueue.retryTask(task)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.xs,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1, marginLeft: SPACING.lg, marginRight: SPACING.sm },
  progress: { marginVertical: SPACING.sm },
});
