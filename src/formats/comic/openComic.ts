import { once } from 'lodash-es';

import { openBookArchive } from '../bookArchive';
import { BookOpenError } from '../bookOpenError';
import type { BookFile, BookParser, ParserDependencies } from '../bookParser';
import { EMPTY_SECTION } from '../section';
import { readComicInfo } from './comicInfo';
import { listPageNames } from './pageOrder';
import { createRarArchive } from './rarArchive';

/** Each page is a section that has no text, and whose only resource is its image. */
export async function openCbz(
  file: BookFile,
  dependencies: ParserDependencies,
): Promise<BookParser> {
  const archive = await openBookArchive(file, dependencies);
  const pageNames = listPageNames(archive.entries.map(entry => entry.name));
  if (pageNames.length === 0) {
    throw new BookOpenError('empty-book', `None of ${archive.entries.length} entries is an image`);
  }
  const loadComicInfo = once(() => readComicInfo(archive));

  return {
    readMetadata: async () => (await loadComicInfo()).metadata,
    extractResources: archive.extractEntries,

    async extractCover() {
      const pageName = pageNames[(await loadComicInfo()).coverPageIndex] ?? pageNames[0];
      await archive.extractEntries([pageName]);
      return `${file.resourceDirectory}/${pageName}`;
    },

    readStructure: async () => ({
      sectionSourceSizes: pageNames.map(() => 0),
      tableOfContents: [],
      readingDirection: (await loadComicInfo()).readingDirection,
      isPageBased: true,
    }),

    convertSection: async pageIndex => ({
      ...EMPTY_SECTION,
      resourcePaths: [pageNames[pageIndex]],
    }),
  };
}

export async function openCbr(
  file: BookFile,
  dependencies: ParserDependencies,
): Promise<BookParser> {
  const rarArchive = createRarArchive(dependencies);
  const parser = await openCbz(file, { ...dependencies, zipArchive: rarArchive });
  const { isSolid } = await rarArchive.loadListing(file.filePath);
  return {
    ...parser,
    readStructure: async () => ({ ...(await parser.readStructure()), isSolidArchive: isSolid }),
  };
}
