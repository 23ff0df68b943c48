import { Mutex } from 'async-mutex';
import { imageDimensionsFromData } from 'image-dimensions';

import type { Publication } from '@formats/publication';
import type { PlatformAdapters } from '@platform/adapters';
import type { FileSystem } from '@platform/fileSystem';

import { createCheckpoint, throwIfAborted } from '../tasks/cancellation';

export interface ComicPage {
  uri: string;
  /** Width divided by height. */
  aspectRatio: number;
}

export const DEFAULT_PAGE_ASPECT_RATIO = 2 / 3;

/** In a JPEG, a thumbnail and a colour profile can precede the dimensions. */
const IMAGE_HEADER_SIZES_BYTES = [32 * 1024, 1024 * 1024];
const THUMBNAIL_WIDTH_PX = 320;

// Requests wait here, where an aborted one is dropped, and not in the publication's write queue.
const requestMutex = new Mutex();

/** Returns the `FileSystem` path of the page's image. */
export async function extractComicPage(
  publication: Publication,
  pageIndex: number,
): Promise<string> {
  const { resourcePaths } = await publication.loadSection(pageIndex);
  await publication.prepareResources(resourcePaths);
  return `${publication.resourceDirectory}/${resourcePaths[0]}`;
}

async function readAspectRatio(path: string, fileSystem: FileSystem): Promise<number> {
  for (const sizeBytes of IMAGE_HEADER_SIZES_BYTES) {
    const size = imageDimensionsFromData(await fileSystem.readRange(path, 0, sizeBytes));
    if (size?.width && size.height) {
      return size.width / size.height;
    }
  }
  return DEFAULT_PAGE_ASPECT_RATIO;
}

export function loadComicPage(
  publication: Publication,
  pageIndex: number,
  fileSystem: FileSystem,
  signal?: AbortSignal,
): Promise<ComicPage> {
  return requestMutex.runExclusive(async () => {
    throwIfAborted(signal);
    const path = await extractComicPage(publication, pageIndex);
    return { uri: fileSystem.getUri(path), aspectRatio: await readAspectRatio(path, fileSystem) };
  });
}

/** Returns the URI of a small copy of the page, which is kept beside the extracted files. */
export function loadComicThumbnail(
  publication: Publication,
  pageIndex: number,
  { fileSystem, imageResizer }: Pick<PlatformAdapters, 'fileSystem' | 'imageResizer'>,
  signal?: AbortSignal,
): Promise<string> {
  return requestMutex.runExclusive(async () => {
    throwIfAborted(signal);
    const thumbnailPath = `${publication.resourceDirectory}-thumbnails/${pageIndex}.jpg`;
    if (!(await fileSystem.hasEntry(thumbnailPath))) {
      const pagePath = await extractComicPage(publication, pageIndex);
      await imageResizer.resizeImage(pagePath, thumbnailPath, THUMBNAIL_WIDTH_PX);
    }
    return fileSystem.getUri(thumbnailPath);
  });
}

export async function extractAllComicPages(
  publication: Publication,
  signal: AbortSignal,
): Promise<void> {
  const awaitCheckpoint = createCheckpoint(signal);
  for (let pageIndex = 0; pageIndex < publication.sectionCount; pageIndex++) {
    await requestMutex.waitForUnlock();
    await awaitCheckpoint();
    await extractComicPage(publication, pageIndex);
  }
}
