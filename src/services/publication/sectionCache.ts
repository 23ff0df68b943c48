import { memoize } from 'lodash-es';

import type { Section } from '@formats/section';
import type { PlatformAdapters } from '@platform/adapters';

import { readCacheFile, writeCacheFile } from '../storage/cacheFile';
import { hashText } from '../storage/hashText';

interface SectionCache {
  readSection(sectionIndex: number): Promise<Section | null>;
  writeSection(sectionIndex: number, section: Section): Promise<void>;
}

/** Most sections of a book share their stylesheets, so each is stored once, under its hash. */
type CachedSection = Omit<Section, 'stylesheets'> & { stylesheetHashes: string[] };

export function createSectionCache(
  directory: string,
  { crypto, fileSystem }: Pick<PlatformAdapters, 'crypto' | 'fileSystem'>,
): SectionCache {
  const getSectionPath = (index: number): string => `${directory}/sections/${index}.json`;
  const getStylesheetPath = (hash: string): string => `${directory}/stylesheets/${hash}.json`;

  const readStylesheet = memoize((hash: string) =>
    readCacheFile<string>(fileSystem, getStylesheetPath(hash)),
  );

  const writeStylesheet = memoize(async (css: string) => {
    const hash = hashText(css, crypto);
    await writeCacheFile(fileSystem, getStylesheetPath(hash), css);
    return hash;
  });

  return {
    async readSection(sectionIndex) {
      const cached = await readCacheFile<CachedSection>(fileSystem, getSectionPath(sectionIndex));
      if (!cached) {
        return null;
      }
      const { stylesheetHashes, ...content } = cached;
      const stylesheets = await Promise.all(stylesheetHashes.map(hash => readStylesheet(hash)));
      return stylesheets.every(css => css !== null) ? { ...content, stylesheets } : null;
    },

    async writeSection(sectionIndex, { stylesheets, ...content }) {
      const stylesheetHashes = await Promise.all(stylesheets.map(css => writeStylesheet(css)));
      const cached: CachedSection = { ...content, stylesheetHashes };
      await writeCacheFile(fileSystem, getSectionPath(sectionIndex), cached);
    },
  };
}
