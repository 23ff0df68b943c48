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

export const documentPicker: DocumentPicker = {
  async pickFiles() {
    const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true });
    await new Promise(resolve => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    return Promise.all(Array.from(input.files ?? [], uploadFile));
  },
};
