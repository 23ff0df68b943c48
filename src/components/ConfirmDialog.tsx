import type { ReactElement } from 'react';

import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { SecondaryText } from './Typography';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm(): void;
  onDismiss(): void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  isDestructive = false,
  onConfirm,
  onDismiss,
}: ConfirmDialogProps): ReactElement {
  const { colors } = useAppTheme();
  const confirmColor = isDestructive ? colors.error : undefined;
  return (
    <Dialog
      title={title}
      onDismiss={onDismiss}
      actions={
        <>
          <Button label={getMessage('common.cancel')} onPress={onDismiss} />
          <Button label={confirmLabel} color={confirmColor} onPress={onConfirm} />
        </>
      }
    >
      <SecondaryText>{message}</SecondaryText>
    </Dialog>
  );
}
