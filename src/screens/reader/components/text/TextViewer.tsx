import { use, useEffectEvent, useLayoutEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PageWebView } from '@components/PageWebView';
import { showSnackbar } from '@components/SnackbarHost';
import { useServices } from '@hooks/useServices';
import type { RemoteFunctions } from '@platform/rpc/channel';
import { READER_PAGE_EVENT_NAMES, type ReaderPageFunctions } from '@platform/rpc/readerPage';
import { attachReaderPage, createReaderHostFunctions } from '@services/reading/readerPageHost';
import { getMessage } from '@strings/messages';

import { PageFooter, PageHeader } from './PageMargins';
import { usePageSettings } from './usePageSettings';
import { useHasOpened } from '../../hooks/useHasOpened';
import { ReaderContext, useReader } from '../../hooks/useReader';
import { InterlinearTranslator } from '../language/InterlinearTranslator';
import { useInterlinearToggle } from '../language/useInterlinearToggle';

interface Connection {
  page: RemoteFunctions<ReaderPageFunctions>;
}

/** Shows a publication's sections in the reader page, which stays loaded from book to book. */
export function TextViewer(): ReactElement {
  const hasBook = use(ReaderContext) !== null;
  const [connection, setConnection] = useState<Connection | null>(null);
  return (
    <>
      <View style={hasBook ? styles.page : styles.collapsed}>
        <PageWebView<ReaderPageFunctions>
          pageName="reader"
          label={getMessage('reader.page')}
          eventNames={READER_PAGE_EVENT_NAMES}
          onConnectionChange={page => setConnection(page && { page })}
        />
      </View>
      {hasBook && (
        <>
          {connection && <BookAttachment connection={connection} />}
          <PageHeader />
          <PageFooter />
          <InterlinearText />
        </>
      )}
    </>
  );
}

/** Keeps the book open in the page, with the current settings. */
function BookAttachment({ connection }: { connection: Connection }): null {
  const { fileSystem } = useServices();
  const reader = useReader();
  const settings = usePageSettings();

  function handleError(): void {
    reader.store.setState({ isChromeVisible: true });
    showSnackbar(getMessage('reader.sectionFailed'));
  }

  const attachPage = useEffectEvent(({ page }: Connection) => {
    Object.assign(page.$functions, createReaderHostFunctions(reader, fileSystem, handleError));
    return attachReaderPage(page, reader, settings, fileSystem);
  });
  useLayoutEffect(() => attachPage(connection), [connection, reader]);
  useLayoutEffect(() => void connection.page.applySettings(settings), [connection, settings]);
  return null;
}

function InterlinearText(): ReactElement | null {
  const hasOpened = useHasOpened();
  const [isInterlinear, setIsInterlinear] = useInterlinearToggle();
  return hasOpened && isInterlinear ? (
    <InterlinearTranslator onFailure={() => setIsInterlinear(false)} />
  ) : null;
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  // The page would otherwise show the previous book until it receives `closeBook`.
  collapsed: { height: 0, overflow: 'hidden' },
});
