import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { SuppressMenuItem } from 'react-native-webview/lib/WebViewTypes';

import type { WebViewProps } from '@platform/webView';

// The app draws its own selection menu. An empty menuItems list hides Android's but not iOS's.
const SUPPRESSED_MENU_ITEMS: SuppressMenuItem[] = [
  'cut',
  'copy',
  'paste',
  'replace',
  'bold',
  'italic',
  'underline',
  'select',
  'selectAll',
  'translate',
  'lookup',
  'share',
];

// On iOS, /var is a link to /private/var, and WebKit may report either.
function isSamePage(url: string, pageUri: string): boolean {
  const removePrivatePrefix = (uri: string): string => uri.replace('file:///private/', 'file:///');
  return removePrivatePrefix(url) === removePrivatePrefix(pageUri);
}

export function NativeWebView({
  ref,
  pageUri,
  readableDirectoryUri,
  accessibilityLabel,
  onMessage,
  onTerminate,
}: WebViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({
    postMessage: message => webViewRef.current?.postMessage(message),
  }));

  return (
    <WebView
      ref={webViewRef}
      source={{ uri: pageUri }}
      style={styles.webView}
      accessibilityLabel={accessibilityLabel}
      allowFileAccess
      allowingReadAccessToURL={readableDirectoryUri}
      // A URL outside the whitelist would open in the system browser without asking.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={request => isSamePage(request.url, pageUri)}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onRenderProcessGone={onTerminate}
      onContentProcessDidTerminate={onTerminate}
      fraudulentWebsiteWarningEnabled={false}
      menuItems={[]}
      suppressMenuItems={SUPPRESSED_MENU_ITEMS}
      textZoom={100}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      automaticallyAdjustContentInsets={false}
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
