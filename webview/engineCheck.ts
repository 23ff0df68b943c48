import { PAGE_UNSUPPORTED_MESSAGE } from '@platform/rpc/pageMessages';

// A script of its own, because an old engine may fail to parse the page's main script.
// toSorted arrived in Chromium 110, and CSS.highlights in Safari 17.2.
if (!('toSorted' in Array.prototype && 'highlights' in CSS)) {
  window.ReactNativeWebView.postMessage(PAGE_UNSUPPORTED_MESSAGE);
}
