import { fromBase64 } from '@exodus/bytes/base64.js';
import { captureRef } from 'react-native-view-shot';

import type { FileSystem } from '@platform/fileSystem';
import type { Clipboard, ShareSheet, ViewCapture } from '@platform/sharing';

import type { SimulatedDevice } from '../adapters/simulatedDevice';

interface SharingAdapters {
  clipboard: Clipboard;
  shareSheet: ShareSheet;
  viewCapture: ViewCapture;
}

/** Sharing a file downloads it. Copied text and shared files are also recorded in `device.state`. */
export function createSharingAdapters(
  fileSystem: FileSystem,
  device: SimulatedDevice,
): SharingAdapters {
  return {
    clipboard: {
      async copyText(text) {
        await device.adapters.clipboard.copyText(text);
        await navigator.clipboard.writeText(text);
      },
    },

    shareSheet: {
      async shareFile(path, mimeType) {
        await device.adapters.shareSheet.shareFile(path, mimeType);
        const bytes = Uint8Array.from(await fileSystem.readBytes(path));
        const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
        Object.assign(document.createElement('a'), {
          href,
          download: path.split('/').at(-1),
        }).click();
      },
    },

    viewCapture: {
      async captureView(viewRef, targetPath) {
        // Unlike a phone, the library's web build applies the transforms of the view's ancestors.
        const element = viewRef.current as unknown as HTMLElement;
        const clone = document.body.appendChild(element.cloneNode(true) as HTMLElement);
        Object.assign(clone.style, {
          position: 'absolute',
          top: 0,
          zIndex: -1,
          width: `${element.offsetWidth}px`,
        });
        try {
          const base64 = await captureRef({ current: clone }, { format: 'png', result: 'base64' });
          await fileSystem.writeFile(targetPath, fromBase64(base64));
        } finally {
          clone.remove();
        }
      },
    },
  };
}
