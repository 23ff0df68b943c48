import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';

import { useServices } from '@hooks/useServices';
import { createRpcChannel, type RemoteFunctions, type RpcChannel } from '@platform/rpc/channel';
import { PAGE_READY_MESSAGE, PAGE_UNSUPPORTED_MESSAGE } from '@platform/rpc/pageMessages';
import type { WebViewHandle } from '@platform/webView';
import { CONTENT_DIRECTORY } from '@services/storage/paths';
import { getMessage } from '@strings/messages';

import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';

interface PageWebViewProps<PageFunctions extends object> {
  /** The page's directory under `webview/`. */
  pageName: string;
  label: string;
  /** Read when the page connects. Later ones are assigned to the connection's `$functions`. */
  hostFunctions?: object;
  /** Page functions whose result is not awaited. A call to one never rejects. */
  eventNames?: (keyof PageFunctions)[];
  /** Called with the page's functions each time it has loaded, and with null when it is gone. */
  onConnectionChange(page: RemoteFunctions<PageFunctions> | null): void;
}

/** Shows a bundled page and connects to it. A page whose process has died is loaded again. */
export function PageWebView<PageFunctions extends object>({
  pageName,
  label,
  hostFunctions,
  eventNames,
  onConnectionChange,
}: PageWebViewProps<PageFunctions>): ReactElement | null {
  const { assetInstaller, fileSystem, WebView } = useServices();
  const webViewRef = useRef<WebViewHandle>(null);
  const channelRef = useRef<RpcChannel<PageFunctions>>(null);
  const [restartCount, setRestartCount] = useState(0);
  const [isUnsupported, setIsUnsupported] = useState(false);
  const directoryQuery = useQuery({
    queryKey: ['assets', 'pages'],
    queryFn: () => assetInstaller.installAsset('pages'),
    gcTime: Infinity,
  });

  function disconnectPage(): void {
    if (channelRef.current) {
      channelRef.current.remote.$rejectPendingCalls();
      channelRef.current = null;
      onConnectionChange(null);
    }
  }

  function handleMessage(message: string): void {
    if (message === PAGE_UNSUPPORTED_MESSAGE) {
      setIsUnsupported(true);
    } else if (message === PAGE_READY_MESSAGE) {
      const postMessage = (data: string): void => webViewRef.current?.postMessage(data);
      disconnectPage();
      channelRef.current = createRpcChannel({ ...hostFunctions }, postMessage, eventNames);
      onConnectionChange(channelRef.current.remote);
    } else {
      channelRef.current?.receiveMessage(message);
    }
  }

  const handleUnmount = useEffectEvent(disconnectPage);
  useEffect(() => () => handleUnmount(), []);

  if (isUnsupported) {
    return (
      <EmptyState
        icon="update"
        title={getMessage('common.oldWebViewTitle')}
        message={getMessage('common.oldWebViewMessage')}
      />
    );
  }
  if (directoryQuery.isError) {
    return <ErrorState onRetry={directoryQuery.refetch} />;
  }
  if (directoryQuery.isPending) {
    return null;
  }
  return (
    <WebView
      key={restartCount}
      ref={webViewRef}
      pageUri={fileSystem.getUri(`${directoryQuery.data}/${pageName}/index.html`)}
      readableDirectoryUri={fileSystem.getUri(CONTENT_DIRECTORY)}
      accessibilityLabel={label}
      onMessage={handleMessage}
      onTerminate={() => {
        disconnectPage();
        setRestartCount(restartCount + 1);
      }}
    />
  );
}
