import prettyBytes from 'pretty-bytes';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useServices } from '@hooks/useServices';
import type { Task, TaskProgress } from '@services/tasks/taskQueue';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

import { IconAction } from './IconAction';
import { ProgressBar } from './ProgressBar';
import { SecondaryText } from './Typography';

function describeProgress({ completedCount, totalCount }: TaskProgress): string {
  return completedCount >= totalCount
    ? getMessage('translation.verifying')
    : getMessage('translation.downloaded', {
        completed: prettyBytes(completedCount),
        total: prettyBytes(totalCount),
      });
}

/** The running download of a language pack. */
export function PackProgress({ task: { id, subject, progress } }: { task: Task }): ReactElement {
  const { taskQueue } = useServices();
  return (
    <View style={styles.row}>
      <View style={styles.details}>
        <Text variant="bodyLarge">{subject}</Text>
        <ProgressBar
          progress={progress?.totalCount ? progress.completedCount / progress.totalCount : 0}
        />
        <SecondaryText variant="bodySmall">
          {progress ? describeProgress(progress) : getMessage('translation.connecting')}
        </SecondaryText>
      </View>
      <IconAction
        icon="close"
        label={getMessage('tasks.cancel', { subject })}
        onPress={() => taskQueue.cancelTask(id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  details: { flex: 1, gap: SPACING.xs },
});
