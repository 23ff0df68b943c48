import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';

import { ListRow } from '@components/ListRow';
import { NoticeCard } from '@components/NoticeCard';
import { Screen } from '@components/Screen';
import { ScreenHeader } from '@components/ScreenHeader';
import { showSnackbar } from '@components/SnackbarHost';
import { SectionHeading } from '@components/Typography';
import { usePreferenceField } from '@hooks/usePreferences';
import { useServiceMutation } from '@hooks/useServiceMutation';
import { useServices } from '@hooks/useServices';
import { useIsSyncEnabled } from '@hooks/useSync';
import { exportBackup } from '@services/backup/exportBackup';
import { restoreBackup } from '@services/backup/restoreBackup';
import { BACKUP_PREFERENCES } from '@services/preferences/devicePreferences';
import { isTaskActive } from '@services/tasks/taskQueue';
import { describeError } from '@strings/describeError';
import { getMessage } from '@strings/messages';
import { formatLastRun, formatMissingBooks } from '@strings/transferLabels';
import { CONTENT_COLUMN_STYLE } from '@theme/tokens';

import { MessageDialog, type DialogMessage } from './components/MessageDialog';
import { ProgressDialog } from './components/ProgressDialog';
import { useRestoreFlow } from './hooks/useRestoreFlow';

export function BackupScreen(): ReactElement {
  const services = useServices();
  const lastBackupAt = usePreferenceField(BACKUP_PREFERENCES, 'lastBackupAt');
  const isSyncEnabled = useIsSyncEnabled();
  const [message, setMessage] = useState<DialogMessage | null>(null);
  const restoreFlow = useRestoreFlow(
    (backup, task) => restoreBackup(backup, task, services),
    isSyncEnabled,
  );
  const backupTask = useStore(services.taskQueue.store, ({ tasks }) =>
    tasks.find(task => task.kind === 'backup' && isTaskActive(task)),
  );
  const { mutate: startBackup } = useServiceMutation(exportBackup, {
    onSuccess(manifest) {
      if (manifest?.missingBookTitles.length) {
        const title = getMessage('backup.incompleteTitle');
        setMessage({ title, message: formatMissingBooks(manifest.missingBookTitles) });
      } else if (manifest) {
        showSnackbar(getMessage('backup.created'));
      }
    },
    onError: error => setMessage(describeError(error)),
  });

  return (
    <Screen>
      <ScreenHeader title={getMessage('backup.title')} />
      <ScrollView contentContainerStyle={CONTENT_COLUMN_STYLE}>
        <NoticeCard icon="archive-outline" text={getMessage('backup.intro')}>
          <Text variant="labelLarge">{formatLastRun('backup', lastBackupAt)}</Text>
        </NoticeCard>
        <SectionHeading>{getMessage('backup.createHeading')}</SectionHeading>
        <ListRow
          icon="folder-download-outline"
          title={getMessage('backup.save')}
          description={getMessage('backup.saveDescription')}
          onPress={() => startBackup('directory')}
        />
        <ListRow
          icon="share-variant-outline"
          title={getMessage('backup.share')}
          description={getMessage('backup.shareDescription')}
          onPress={() => startBackup('share')}
        />
        <SectionHeading>{getMessage('backup.restoreHeading')}</SectionHeading>
        <ListRow
          icon="backup-restore"
          title={getMessage('backup.restore')}
          description={getMessage('backup.restoreDescription')}
          onPress={restoreFlow.pickBackup}
        />
      </ScrollView>
      {backupTask && (
        <ProgressDialog
          title={getMessage('backup.creatingTitle')}
          progress={backupTask.progress}
          onCancel={() => services.taskQueue.cancelTask(backupTask.id)}
        />
      )}
      {message && <MessageDialog {...message} onDismiss={() => setMessage(null)} />}
      {restoreFlow.dialog}
    </Screen>
  );
}
