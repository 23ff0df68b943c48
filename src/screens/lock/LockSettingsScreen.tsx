import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { ChoiceRow } from '@components/ChoiceRow';
import { ListRow } from '@components/ListRow';
import { NoticeCard } from '@components/NoticeCard';
import { Screen } from '@components/Screen';
import { ScreenHeader } from '@components/ScreenHeader';
import { SwitchRow } from '@components/SwitchRow';
import { SectionHeading } from '@components/Typography';
import { useServices } from '@hooks/useServices';
import type { CredentialKind } from '@services/lock/credentialRules';
import { getMessage } from '@strings/messages';
import { CONTENT_COLUMN_STYLE } from '@theme/tokens';

import { SetCredentialDialog } from './components/SetCredentialDialog';
import { VerifyDialog } from './components/VerifyDialog';
import { useBiometricKind } from './hooks/useBiometricKind';

type LockChange = CredentialKind | 'remove' | 'toggleBiometric';

export function LockSettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { appLock } = useServices();
  const record = useStore(appLock.store, state => state.record);
  const biometricKind = useBiometricKind();
  const [unverifiedChange, setUnverifiedChange] = useState<LockChange | null>(null);
  const [newKind, setNewKind] = useState<CredentialKind | null>(null);

  const { mutate: applyChange } = useMutation({
    async mutationFn(change: LockChange) {
      setUnverifiedChange(null);
      if (change === 'remove') {
        await appLock.removeLock();
      } else if (change === 'toggleBiometric') {
        await appLock.setBiometricEnabled(!record?.isBiometricEnabled);
      } else {
        setNewKind(change);
      }
    },
  });
  const requestChange = (change: LockChange): void =>
    record ? setUnverifiedChange(change) : applyChange(change);

  function openBackupScreen(): void {
    setNewKind(null);
    navigation.navigate('Backup');
  }

  return (
    <Screen>
      <ScreenHeader title={getMessage('lock.title')} />
      <ScrollView contentContainerStyle={CONTENT_COLUMN_STYLE}>
        <NoticeCard
          icon="lock-outline"
          text={`${getMessage('lock.intro')} ${getMessage('lock.warning')}`}
        />
        <SectionHeading>{getMessage('lock.method')}</SectionHeading>
        <ChoiceRow
          role="radio"
          title={getMessage('lock.off')}
          checked={!record}
          onPress={() => requestChange('remove')}
        />
        {(['pin', 'password'] as const).map(kind => (
          <ChoiceRow
            key={kind}
            role="radio"
            title={getMessage(`lock.${kind}.name`)}
            description={getMessage(`lock.${kind}.rule`)}
            checked={record?.kind === kind}
            onPress={() => requestChange(kind)}
          />
        ))}
        {record && biometricKind && (
          <SwitchRow
            icon={biometricKind === 'face' ? 'face-recognition' : 'fingerprint'}
            title={getMessage(`lock.${biometricKind}.setting`)}
            value={record.isBiometricEnabled}
            onChange={() => requestChange('toggleBiometric')}
          />
        )}
        {record && (
          <ListRow
            icon="lock-reset"
            title={getMessage(`lock.${record.kind}.change`)}
            onPress={() => requestChange(record.kind)}
          />
        )}
      </ScrollView>
      {record && unverifiedChange && (
        <VerifyDialog
          record={record}
          onVerified={() => applyChange(unverifiedChange)}
          onDismiss={() => setUnverifiedChange(null)}
        />
      )}
      {newKind && (
        <SetCredentialDialog
          kind={newKind}
          onBackUp={openBackupScreen}
          onDismiss={() => setNewKind(null)}
        />
      )}
    </Screen>
  );
}
