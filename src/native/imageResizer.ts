import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { ImageResizer } from '@platform/imageResizer';

import { getDataUri } from './dataDirectory';
import { prepareTargetFile } from './fileSystem';

const JPEG_QUALITY = 0.85;

export const imageResizer: ImageResizer = {
  async resizeImage(sourcePath, targetPath, widthPx) {
    const context = ImageManipulator.manipulate(getDataUri(sourcePath));
    try {
      const image = await context.resize({ width: widthPx }).renderAsync();
      const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
      image.release();
      await new File(uri).move(prepareTargetFile(targetPath));
    } finally {
      context.release();
    }
  },
};
