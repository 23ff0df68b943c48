import { useEffectEvent, useLayoutEffect, useState, type ReactElement } from 'react';

import { PageWebView } from '@components/PageWebView';
import { showSnackbar } from '@components/SnackbarHost';
import { useServices } from '@hooks/useServices';
import { READER_PAGE_EVENT_NAMES, type ReaderPageFunctions } from '@platform/rpc/readerPage';
import { attachReaderPage, createReaderHostFunctions } from '@services/reading/readerPageHost';
import { getMessage } from '@strings/messages';

import { PageFooter, PageHeader } from './PageMargins';
import { usePageSettings } from './usePageSettings';
import { useHasOpened } from '../../hooks/useHasOpened';
import { useReader } from '../../hooks/useReader';
import { InterlinearTranslator } from '../language/InterlinearTranslator';
import { useInterlinearToggle } from '../language/useInterlinearToggle';

/** Shows a publication's sections in the reader page. */
export function TextViewer(): ReactElement {
  const { fileSystem } = useServices();
  const reader = useReader();
  const settings = usePageSettings();
  const hasOpened = useHasOpened();
  const [isInterlinear, setIsInterlinear] = useInterlinearToggle();
  const [connection, setConnection] = useState<{ page: ReaderPageFunctions } | null>(null);

  const attachPage = useEffectEvent((page: ReaderPageFunctions) =>
    attachReaderPage(page, reader, settings, fileSystem),
  );
  useLayoutEffect(() => (connection ? attachPage(connection.page) : undefined), [connection]);
  useLayoutEffect(() => void connection?.page.applySettings(settings), [connection, settings]);

  function handleError(): void {
    reader.store.setState({ isChromeVisible: true });
    showSnackbar(getMessage('reader.sectionFailed'));
  }

  return (
    <>
      <PageWebView<ReaderPageFunctions>
        pageName="reader"
        label={getMessage('reader.page')}
        hostFunctions={createReaderHostFunctions(reader, fileSystem, handleError)}
        eventNames={READER_PAGE_EVENT_NAMES}
        onConnectionChange={page => setConnection(page && { page })}
      />
      <PageHeader />
      <PageFooter />
      {hasOpened && isInterlinear && (
        <InterlinearTranslator onFailure={() => setIsInterlinear(false)} />
      )}
    </>
  );
}
