import type { ReactElement } from 'react';

import { ConfirmDialog } from '@components/ConfirmDialog';
import { showSnackbar } from '@components/SnackbarHost';
import { useServices } from '@hooks/useServices';
import { getMessage } from '@strings/messages';

import { useReader } from '../../hooks/useReader';

export function ExternalLinkDialog({ url }: { url: string }): ReactElement {
  const { urlOpener } = useServices();
  const { closePanel } = useReader();

  function openLink(): void {
    closePanel();
    urlOpener.openUrl(url).catch(() => showSnackbar(getMessage('reader.externalLinkFailed')));
  }

  return (
    <ConfirmDialog
      title={getMessage('reader.externalLinkTitle')}
      message={getMessage('reader.externalLinkMessage', { url })}
      confirmLabel={getMessage('common.open')}
      onConfirm={openLink}
      onDismiss={closePanel}
    />
  );
}
