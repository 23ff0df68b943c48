import { Mutex } from 'async-mutex';
import { imageDimensionsFromData } from 'image-dimensions';

import type { Publication } from '@formats/publication';
import type { FileSystem } from '@platform/fileSystem';

import { createCheckpoint, throwIfAborted } from '../tasks/cancellation';

export interface ComicPage {
  uri: string;
  /** Width divided by height. */
  aspectRatio: number;
}

export const DEFAULT_PAGE_ASPECT_RATIO = 2 / 3;

/** In a JPEG, a thumbnail and a colour profile can precede the dimensions. */
const IMAGE_HEADER_SIZE_BYTES = 1024 * 1024;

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

export function loadComicPage(
  publication: Publication,
  pageIndex: number,
  fileSystem: FileSystem,
  signal?: AbortSignal,
): Promise<ComicPage> {
  return requestMutex.runExclusive(async () => {
    throwIfAborted(signal);
    const path = await extractComicPage(publication, pageIndex);
    const header = await fileSystem.readRange(path, 0, IMAGE_HEADER_SIZE_BYTES);
    const { width, height } = imageDimensionsFromData(header) ?? {};
    const aspectRatio = width && height ? width / height : DEFAULT_PAGE_ASPECT_RATIO;
    return { uri: fileSystem.getUri(path), aspectRatio };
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
