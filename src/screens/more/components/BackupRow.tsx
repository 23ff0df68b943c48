import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '@components/ListRow';
import { usePreferenceField } from '@hooks/usePreferences';
import { BACKUP_PREFERENCES } from '@services/preferences/devicePreferences';
import { getMessage } from '@strings/messages';
import { formatLastRun } from '@strings/transferLabels';

export function BackupRow(): ReactElement {
  const navigation = useNavigation();
  const lastBackupAt = usePreferenceField(BACKUP_PREFERENCES, 'lastBackupAt');
  return (
    <ListRow
      icon="archive-outline"
      tone="accent"
      title={getMessage('backup.title')}
      description={formatLastRun('backup', lastBackupAt)}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
