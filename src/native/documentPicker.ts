import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '@platform/documentPicker';

export const documentPicker: DocumentPicker = {
  async pickFiles() {
    // No MIME filter: file providers report many book formats as application/octet-stream.
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
    return (assets ?? []).map(({ uri, name, size }) => ({ uri, name, sizeBytes: size }));
  },
};
