import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import type { Clipboard, ShareSheet, ViewCapture } from '@platform/sharing';

import { getDataUri } from './dataDirectory';
import { prepareTargetFile } from './fileSystem';

export const clipboard: Clipboard = {
  async copyText(text) {
    await setStringAsync(text);
  },
};

export const shareSheet: ShareSheet = {
  shareFile: (path, mimeType) => shareAsync(getDataUri(path), { mimeType }),
};

export const viewCapture: ViewCapture = {
  async captureView(viewRef, targetPath) {
    // The "tmpfile" result is a URI on Android but a path on iOS.
    const base64 = await captureRef(viewRef, { format: 'png', result: 'base64' });
    prepareTargetFile(targetPath).write(base64, { encoding: 'base64' });
  },
};
