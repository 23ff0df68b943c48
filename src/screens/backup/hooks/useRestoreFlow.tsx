import { useState, type ReactElement } from 'react';

import { useEnvironment } from '@hooks/useServices';
import { openBackup, type Backup } from '@services/backup/openBackup';
import type { TaskContext, TaskProgress } from '@services/tasks/taskQueue';
import { describeError } from '@strings/describeError';
import { getMessage } from '@strings/messages';

import { ConfirmRestoreDialog } from '../components/ConfirmRestoreDialog';
import { MessageDialog } from '../components/MessageDialog';
import { ProgressDialog } from '../components/ProgressDialog';

type RestoreStep =
  | { name: 'idle' | 'opening' }
  | { name: 'confirming'; backup: Backup }
  | { name: 'restoring'; progress: TaskProgress | null; abortController: AbortController }
  | { name: 'failed'; error: unknown };

interface RestoreFlow {
  pickBackup(): Promise<void>;
  /** The dialog of the current step, for the caller to render. */
  dialog: ReactElement | null;
}

/** It needs no services, so that the recovery screen can use it too. */
export function useRestoreFlow(
  restoreBackup: (backup: Backup, task: TaskContext) => Promise<void>,
  isSyncEnabled = false,
): RestoreFlow {
  const environment = useEnvironment();
  const [step, setStep] = useState<RestoreStep>({ name: 'idle' });
  const resetFlow = (): void => setStep({ name: 'idle' });

  async function pickBackup(): Promise<void> {
    try {
      const [file] = await environment.documentPicker.pickFiles();
      if (file) {
        setStep({ name: 'opening' });
        setStep({ name: 'confirming', backup: await openBackup(file, environment) });
      }
    } catch (error) {
      setStep({ name: 'failed', error });
    }
  }

  function startRestore(backup: Backup): void {
    const abortController = new AbortController();
    const { signal } = abortController;
    const reportProgress = (progress: TaskProgress | null): void =>
      setStep({ name: 'restoring', progress, abortController });
    reportProgress(null);
    restoreBackup(backup, { signal, reportProgress }).catch(error =>
      setStep(signal.aborted ? { name: 'idle' } : { name: 'failed', error }),
    );
  }

  async function discardBackup({ archivePath }: Backup): Promise<void> {
    resetFlow();
    await environment.fileSystem.deleteEntry(archivePath);
  }

  function renderDialog(): ReactElement | null {
    switch (step.name) {
      case 'idle':
        return null;
      case 'opening':
        return <ProgressDialog title={getMessage('backup.openingTitle')} progress={null} />;
      case 'confirming':
        return (
          <ConfirmRestoreDialog
            manifest={step.backup.manifest}
            isSyncEnabled={isSyncEnabled}
            onConfirm={() => startRestore(step.backup)}
            onDismiss={() => discardBackup(step.backup)}
          />
        );
      case 'restoring':
        return (
          <ProgressDialog
            title={getMessage('backup.restoringTitle')}
            progress={step.progress}
            onCancel={() => step.abortController.abort()}
          />
        );
      case 'failed':
        return <MessageDialog {...describeError(step.error)} onDismiss={resetFlow} />;
    }
  }

  return { pickBackup, dialog: renderDialog() };
}
