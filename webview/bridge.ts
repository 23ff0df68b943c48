import { createRpcChannel, type RemoteFunctions } from '@platform/rpc/channel';
import { PAGE_READY_MESSAGE } from '@platform/rpc/pageMessages';

declare global {
  interface Window {
    /** Injected by react-native-webview. */
    ReactNativeWebView: { postMessage(message: string): void };
  }
}

/** Makes `pageFunctions` callable by the app, and returns the app's functions. */
export function connectToHost<HostFunctions extends object>(
  pageFunctions: object,
): RemoteFunctions<HostFunctions> {
  const postMessage = (message: string): void => window.ReactNativeWebView.postMessage(message);
  const channel = createRpcChannel<HostFunctions>(pageFunctions, postMessage);
  // Android dispatches on document and iOS on window. A capturing listener receives both.
  window.addEventListener('message', event => channel.receiveMessage(event.data), true);
  postMessage(PAGE_READY_MESSAGE);
  return channel.remote;
}
