import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';

import { Button } from '@components/Button';
import { Dialog } from '@components/Dialog';
import type { LockRecord } from '@services/lock/appLock';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';

import { CredentialForm } from './CredentialForm';
import { useCredentialCheck } from '../hooks/useCredentialCheck';

interface VerifyDialogProps {
  record: LockRecord;
  onVerified(): void;
  onDismiss(): void;
}

export function VerifyDialog({ record, onVerified, onDismiss }: VerifyDialogProps): ReactElement {
  const { colors } = useAppTheme();
  const { checkCredential, isDisabled, errorText } = useCredentialCheck(record, onVerified);
  return (
    <Dialog
      title={getMessage(`lock.${record.kind}.prompt`)}
      onDismiss={onDismiss}
      actions={<Button label={getMessage('common.cancel')} onPress={onDismiss} />}
    >
      {errorText !== '' && (
        <Text role="alert" variant="bodyMedium" style={{ color: colors.error }}>
          {errorText}
        </Text>
      )}
      <CredentialForm kind={record.kind} isDisabled={isDisabled} onSubmit={checkCredential} />
    </Dialog>
  );
}
