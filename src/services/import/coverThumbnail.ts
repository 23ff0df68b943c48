import { fromBase64 } from '@exodus/bytes/base64.js';

import { getFileExtension } from '@formats/resourcePath';
import type { PlatformAdapters } from '@platform/adapters';
import type { WorkerJobRunner } from '@platform/rpc/workerPage';

const THUMBNAIL_WIDTH_PX = 480;

export interface ThumbnailDependencies extends Pick<
  PlatformAdapters,
  'fileSystem' | 'imageResizer'
> {
  workerPage: WorkerJobRunner;
}

export async function writeCoverThumbnail(
  imagePath: string,
  thumbnailPath: string,
  { fileSystem, imageResizer, workerPage }: ThumbnailDependencies,
): Promise<void> {
  if (getFileExtension(imagePath) === 'svg') {
    const jpeg = await workerPage.runJob(imagePath, page => page.rasterizeSvg(THUMBNAIL_WIDTH_PX));
    await fileSystem.writeFile(thumbnailPath, fromBase64(jpeg));
  } else {
    await imageResizer.resizeImage(imagePath, thumbnailPath, THUMBNAIL_WIDTH_PX);
  }
}
