import type { ReactElement, ReactNode } from 'react';

import { getMessage } from '@strings/messages';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  /** The defaults describe a failed read of local data. */
  title?: string;
  message?: string;
  onRetry(): void;
  /** Further buttons, below Retry. */
  children?: ReactNode;
}

export function ErrorState({ title, message, onRetry, children }: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={title ?? getMessage('common.loadFailedTitle')}
      message={message ?? getMessage('common.loadFailedMessage')}
    >
      <Button
        variant="filled"
        icon="refresh"
        label={getMessage('common.retry')}
        onPress={onRetry}
      />
      {children}
    </EmptyState>
  );
}
