import { noop } from 'lodash-es';
import type { ReactElement } from 'react';

import { Button } from '@components/Button';
import { Dialog } from '@components/Dialog';
import { ProgressBar } from '@components/ProgressBar';
import { SecondaryText } from '@components/Typography';
import type { TaskProgress } from '@services/tasks/taskQueue';
import { formatPercent } from '@strings/formatting';
import { getMessage } from '@strings/messages';

interface ProgressDialogProps {
  title: string;
  progress: TaskProgress | null;
  onCancel?(): void;
}

/** Only Cancel closes it, so that the user makes no edit that a restore would then discard. */
export function ProgressDialog({ title, progress, onCancel }: ProgressDialogProps): ReactElement {
  const fraction = progress?.totalCount ? progress.completedCount / progress.totalCount : 0;
  return (
    <Dialog
      title={title}
      onDismiss={noop}
      actions={onCancel && <Button label={getMessage('common.cancel')} onPress={onCancel} />}
    >
      <SecondaryText>
        {progress
          ? `${progress.itemName} · ${formatPercent(fraction)}`
          : getMessage('backup.steps.preparing')}
      </SecondaryText>
      <ProgressBar progress={fraction} />
    </Dialog>
  );
}
