import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';

import type { WebViewProps } from '@platform/webView';

import { DEV_SERVER_ORIGIN } from '../addresses';

const TERMINATE_EVENT_NAME = 'terminate-webviews';

/** Simulates the system ending the renderer process of every WebView. */
export function terminateWebViews(): void {
  window.dispatchEvent(new Event(TERMINATE_EVENT_NAME));
}

export function IframeWebView({
  ref,
  pageUri,
  accessibilityLabel,
  onMessage,
  onTerminate,
}: WebViewProps): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(ref, () => ({
    postMessage: message =>
      iframeRef.current?.contentWindow?.postMessage(message, DEV_SERVER_ORIGIN),
  }));

  const handleMessage = useEffectEvent((event: MessageEvent<string[]>) => {
    if (event.source === iframeRef.current?.contentWindow) {
      // A DOM event, which the phone's app has none of, would retain it until a full collection.
      onMessage(event.data.pop()!);
    }
  });
  const handleTerminate = useEffectEvent(onTerminate);

  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;
    window.addEventListener('message', event => handleMessage(event), { signal });
    window.addEventListener(TERMINATE_EVENT_NAME, () => handleTerminate(), { signal });
    return () => abortController.abort();
  }, []);

  return (
    <iframe
      ref={iframeRef}
      src={pageUri}
      title={accessibilityLabel}
      style={{ width: '100%', height: '100%', border: 0 }}
    />
  );
}
