import { useState, type ReactElement } from 'react';

import { Button } from '@components/Button';
import { ConfirmDialog } from '@components/ConfirmDialog';
import { EmptyState } from '@components/EmptyState';
import { ErrorState } from '@components/ErrorState';
import { ScreenSurface } from '@components/Screen';
import { DatabaseVersionError } from '@database/applyMigrations';
import { useEnvironment } from '@hooks/useServices';
import { useRestoreFlow } from '@screens/backup/hooks/useRestoreFlow';
import { recoverFromBackup } from '@services/backup/restoreBackup';
import { getMessage } from '@strings/messages';

interface RecoveryScreenProps {
  error: unknown;
  onRetry(): void;
  onRebuild(): void;
}

/** Shown in place of the app when the database does not open. */
export function RecoveryScreen({ error, onRetry, onRebuild }: RecoveryScreenProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const environment = useEnvironment();
  const restoreFlow = useRestoreFlow((backup, task) =>
    recoverFromBackup(backup, task, environment),
  );

  if (error instanceof DatabaseVersionError) {
    return (
      <ScreenSurface>
        <EmptyState
          icon="update"
          title={getMessage('recovery.newerVersionTitle')}
          message={getMessage('recovery.newerVersionMessage')}
        />
      </ScreenSurface>
    );
  }
  return (
    <ScreenSurface>
      <ErrorState
        title={getMessage('recovery.damagedTitle')}
        message={getMessage('recovery.damagedMessage')}
        onRetry={onRetry}
      >
        <Button label={getMessage('backup.restore')} onPress={restoreFlow.pickBackup} />
        <Button label={getMessage('recovery.rebuild')} onPress={() => setIsConfirming(true)} />
      </ErrorState>
      {restoreFlow.dialog}
      {isConfirming && (
        <ConfirmDialog
          title={getMessage('recovery.rebuildTitle')}
          message={getMessage('recovery.rebuildMessage')}
          confirmLabel={getMessage('recovery.rebuildConfirm')}
          onConfirm={onRebuild}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </ScreenSurface>
  );
}
