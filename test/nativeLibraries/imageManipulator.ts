import sharp from 'sharp';

import { convertUriToPath, Paths } from './fileSystem';

export const SaveFormat = { JPEG: 'jpeg' };

export const ImageManipulator = {
  manipulate(sourceUri: string) {
    const image = sharp(convertUriToPath(sourceUri));
    const context = {
      resize(size: { width: number }) {
        image.resize(size);
        return context;
      },
      renderAsync: async () => context,
      async saveAsync() {
        const uri = Paths.join(Paths.document, 'manipulated.jpg');
        await image.toFile(convertUriToPath(uri));
        return { uri };
      },
      release() {},
    };
    return context;
  },
};
