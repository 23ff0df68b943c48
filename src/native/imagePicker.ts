import { getDocumentAsync } from 'expo-document-picker';

import type { ImagePicker } from '@platform/imagePicker';

export const imagePicker: ImagePicker = {
  async pickImage() {
    const { assets } = await getDocumentAsync({ type: 'image/*', copyToCacheDirectory: false });
    return assets?.[0].uri ?? null;
  },
};
