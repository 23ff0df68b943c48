import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { compact } from 'lodash-es';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import type { WebDavAccount } from '@api/webdav/webDavClient';
import { Button } from '@components/Button';
import { ConfirmDialog } from '@components/ConfirmDialog';
import { EmptyState } from '@components/EmptyState';
import { ListRow } from '@components/ListRow';
import { OfflineBanner } from '@components/OfflineBanner';
import { Screen } from '@components/Screen';
import { ScreenHeader } from '@components/ScreenHeader';
import { SwitchRow } from '@components/SwitchRow';
import { SectionHeading } from '@components/Typography';
import { usePreferences } from '@hooks/usePreferences';
import { useServices } from '@hooks/useServices';
import { useNoteConflictsQuery } from '@hooks/useSync';
import { SYNC_PREFERENCES } from '@services/preferences/devicePreferences';
import { getMessage } from '@strings/messages';
import { CONTENT_COLUMN_STYLE } from '@theme/tokens';

import { ConflictCard } from './components/ConflictCard';
import { SyncStatusCard } from './components/SyncStatusCard';

export function SyncScreen(): ReactElement {
  const navigation = useNavigation();
  const account = useStore(useServices().sync.store, state => state.account);
  return (
    <Screen>
      <ScreenHeader title={getMessage('sync.title')} />
      <OfflineBanner />
      {account ? (
        <SyncDetails account={account} />
      ) : (
        <EmptyState
          icon="cloud-sync-outline"
          title={getMessage('sync.emptyTitle')}
          message={getMessage('sync.emptyMessage')}
        >
          <Button
            variant="filled"
            label={getMessage('sync.setUp')}
            onPress={() => navigation.navigate('SyncAccount')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}

function SyncDetails({ account }: { account: WebDavAccount }): ReactElement {
  const navigation = useNavigation();
  const { sync } = useServices();
  const [{ isWifiRequired }, updatePreferences] = usePreferences(SYNC_PREFERENCES);
  const [isConfirming, setIsConfirming] = useState(false);
  const { data: conflicts = [] } = useNoteConflictsQuery();
  const { mutate: disableSync } = useMutation({ mutationFn: () => sync.setAccount(null) });

  function setWifiRequired(isRequired: boolean): void {
    updatePreferences({ isWifiRequired: isRequired });
    void sync.runSync();
  }

  return (
    <ScrollView contentContainerStyle={CONTENT_COLUMN_STYLE}>
      <SyncStatusCard />
      {conflicts.length > 0 && (
        <SectionHeading>{getMessage('sync.conflicts.heading')}</SectionHeading>
      )}
      {conflicts.map(item => (
        <ConflictCard key={item.conflict.id} {...item} />
      ))}
      <SectionHeading>{getMessage('sync.settings')}</SectionHeading>
      <ListRow
        icon="server-outline"
        title={getMessage('sync.account.title')}
        description={compact([new URL(account.url).host, account.username]).join(' · ')}
        onPress={() => navigation.navigate('SyncAccount')}
      />
      <SwitchRow
        icon="wifi"
        title={getMessage('sync.wifiOnly')}
        description={getMessage('sync.wifiOnlyDescription')}
        value={isWifiRequired}
        onChange={setWifiRequired}
      />
      <ListRow
        icon="cloud-off-outline"
        tone="destructive"
        title={getMessage('sync.turnOff')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={getMessage('sync.turnOffTitle')}
          message={getMessage('sync.turnOffMessage')}
          confirmLabel={getMessage('sync.turnOffConfirm')}
          isDestructive
          onConfirm={disableSync}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </ScrollView>
  );
}
