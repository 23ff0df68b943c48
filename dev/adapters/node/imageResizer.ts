import sharp from 'sharp';

import type { ImageResizer } from '@platform/imageResizer';

import { createParentDirectory, type PathResolver } from './fileSystem';

export function createNodeImageResizer(resolvePath: PathResolver): ImageResizer {
  return {
    async resizeImage(sourcePath, targetPath, widthPx) {
      await sharp(resolvePath(sourcePath))
        .resize({ width: widthPx })
        .jpeg({ quality: 85 })
        .toFile(await createParentDirectory(resolvePath(targetPath)));
    },
  };
}
