import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ListRow } from '@components/ListRow';
import { useServices } from '@hooks/useServices';
import { useSyncStatus } from '@hooks/useSync';
import { getMessage } from '@strings/messages';
import { formatLastRun } from '@strings/transferLabels';

export function SyncRow(): ReactElement {
  const navigation = useNavigation();
  const status = useSyncStatus();
  const lastSyncAt = useStore(useServices().sync.store, state => state.lastSyncAt);
  return (
    <ListRow
      icon="cloud-sync-outline"
      tone="accent"
      title={getMessage('sync.title')}
      description={
        status === 'idle'
          ? formatLastRun('sync', lastSyncAt)
          : getMessage(`sync.statuses.${status}`)
      }
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
