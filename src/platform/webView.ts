import type { Ref } from 'react';

export interface WebViewHandle {
  postMessage(message: string): void;
}

export interface WebViewProps {
  ref: Ref<WebViewHandle>;
  pageUri: string;
  /** The directory from which the page may load images, fonts and scripts. */
  readableDirectoryUri: string;
  accessibilityLabel: string;
  onMessage(message: string): void;
  /** Called when the system has terminated the renderer process. */
  onTerminate(): void;
}
