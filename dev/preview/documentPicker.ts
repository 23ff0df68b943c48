import { isHiddenPath } from '@formats/resourcePath';
import type { DocumentPicker, ExternalFile } from '@platform/documentPicker';

import { DEV_SERVER_ORIGIN } from '../addresses';

async function uploadFile(file: File): Promise<ExternalFile> {
  // slice() drops the MIME type, which would otherwise need a CORS preflight.
  const response = await fetch(`${DEV_SERVER_ORIGIN}/uploads`, {
    method: 'POST',
    body: file.slice(),
  });
  return { uri: await response.text(), name: file.name, sizeBytes: file.size };
}

async function showFileInput(mode: 'multiple' | 'webkitdirectory'): Promise<File[] | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  input[mode] = true;
  const event = await new Promise<Event>(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  return event.type === 'cancel' ? null : Array.from(input.files ?? []);
}

export const documentPicker: Omit<DocumentPicker, 'pickOutputDirectory'> = {
  async pickFiles() {
    const files = await showFileInput('multiple');
    return Promise.all((files ?? []).map(uploadFile));
  },

  async pickDirectoryFiles() {
    const files = await showFileInput('webkitdirectory');
    const visibleFiles = files?.filter(file => !isHiddenPath(file.webkitRelativePath));
    return visibleFiles ? Promise.all(visibleFiles.map(uploadFile)) : null;
  },
};

/** In the preview, dropping files on the window stands for sharing them from another app. */
export function addFileDropListener(listener: (files: ExternalFile[]) => void): void {
  window.addEventListener('dragover', event => event.preventDefault());
  window.addEventListener('drop', async event => {
    event.preventDefault();
    listener(await Promise.all(Array.from(event.dataTransfer?.files ?? [], uploadFile)));
  });
}
