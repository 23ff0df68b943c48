import type { ReactElement } from 'react';

import { Button } from '@components/Button';
import { Dialog } from '@components/Dialog';
import { SecondaryText } from '@components/Typography';
import { getMessage } from '@strings/messages';

export interface DialogMessage {
  title: string;
  message: string;
}

export function MessageDialog({
  title,
  message,
  onDismiss,
}: DialogMessage & { onDismiss(): void }): ReactElement {
  return (
    <Dialog
      title={title}
      onDismiss={onDismiss}
      actions={<Button label={getMessage('common.close')} onPress={onDismiss} />}
    >
      <SecondaryText>{message}</SecondaryText>
    </Dialog>
  );
}
