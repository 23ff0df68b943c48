import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ListRow } from '@components/ListRow';
import { useServices } from '@hooks/useServices';
import { useBiometricKind } from '@screens/lock/hooks/useBiometricKind';
import { getMessage } from '@strings/messages';

export function AppLockRow(): ReactElement {
  const navigation = useNavigation();
  const record = useStore(useServices().appLock.store, state => state.record);
  const biometricKind = useBiometricKind();
  const credential = getMessage(record ? `lock.${record.kind}.name` : 'lock.off');
  const description =
    record?.isBiometricEnabled && biometricKind
      ? getMessage('lock.summaryWithBiometric', {
          credential,
          biometric: getMessage(`lock.${biometricKind}.name`),
        })
      : credential;
  return (
    <ListRow
      icon="lock-outline"
      tone="accent"
      title={getMessage('lock.title')}
      description={description}
      onPress={() => navigation.navigate('LockSettings')}
    />
  );
}
