import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@components/Button';
import { ProgressBar } from '@components/ProgressBar';
import { showSnackbar } from '@components/SnackbarHost';
import { SecondaryText } from '@components/Typography';
import { useServiceMutation } from '@hooks/useServiceMutation';
import { useServices } from '@hooks/useServices';
import { indexLibrary } from '@services/passageSearch/indexLibrary';
import { isTaskActive, type Task } from '@services/tasks/taskQueue';
import { describeError } from '@strings/describeError';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { RADIUS, SPACING } from '@theme/tokens';

import { useUnindexedCountQuery } from '../../hooks/usePassageSearch';

function reportFailure({ status, error }: Task): void {
  if (status === 'failed') {
    showSnackbar(getMessage('librarySearch.indexFailed', { reason: describeError(error).message }));
  }
}

/** Says how many books the passage search leaves out, and offers to index them. */
export function IndexNotice({
  hasSearchFailed,
}: {
  hasSearchFailed: boolean;
}): ReactElement | null {
  const { taskQueue } = useServices();
  const { data: count, isError } = useUnindexedCountQuery();
  const indexing = useServiceMutation(indexLibrary, { onSuccess: reportFailure });
  const task = useStore(taskQueue.store, ({ tasks }) =>
    tasks.find(candidate => candidate.kind === 'index' && isTaskActive(candidate)),
  );

  if (task) {
    const { completedCount = 0, totalCount = count || 1 } = task.progress ?? {};
    return (
      <Notice
        message={getMessage('librarySearch.indexing', {
          number: completedCount + 1,
          total: totalCount,
        })}
        actionLabel={getMessage('common.cancel')}
        onPress={() => taskQueue.cancelTask(task.id)}
      >
        <ProgressBar progress={completedCount / totalCount} />
      </Notice>
    );
  }
  if (isError || hasSearchFailed) {
    return (
      <Notice
        message={getMessage('librarySearch.indexDamaged')}
        actionLabel={getMessage('librarySearch.rebuildIndex')}
        onPress={() => indexing.mutate({ isRebuild: true })}
      />
    );
  }
  return count ? (
    <Notice
      message={getMessage('librarySearch.unindexedCount', { count })}
      actionLabel={getMessage('librarySearch.indexNow')}
      onPress={() => indexing.mutate({ isRebuild: false })}
    />
  ) : null;
}

interface NoticeProps {
  message: string;
  actionLabel: string;
  onPress(): void;
  children?: ReactNode;
}

function Notice({ message, actionLabel, onPress, children }: NoticeProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.notice, { backgroundColor: colors.card }]}>
      <View aria-live="polite" style={styles.text}>
        <SecondaryText>{message}</SecondaryText>
        {children}
      </View>
      <Button label={actionLabel} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.sm,
    padding: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
