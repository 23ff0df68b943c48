import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export interface ShareSheet {
  /**
   * Offers the file at `path`, a `FileSystem` path, to other apps. It resolves when the sheet closes,
   * also if the user cancelled. The receiving app may read the file after that.
   */
  shareFile(path: string, mimeType: string): Promise<void>;
}

export interface ViewCapture {
  /** Writes a PNG of the view, which must have `collapsable={false}`, at the screen's density. */
  captureView(viewRef: RefObject<View | null>, targetPath: string): Promise<void>;
}
