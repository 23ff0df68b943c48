import { Mutex } from 'async-mutex';

import type { Book } from '@database/queries/books';
import { BookOpenError, convertToBookOpenError } from '@formats/bookOpenError';
import type { BookParser, ParserDependencies } from '@formats/bookParser';
import { openBookParser } from '@formats/openBookParser';
import type { Publication, PublicationIndex } from '@formats/publication';
import type { Section } from '@formats/section';

import { buildIndex, createOutline, recordSection, type Outline } from './outline';
import { createSectionCache } from './sectionCache';
import { getBookPassword } from '../storage/bookPasswords';
import { readCacheFile, writeCacheFile } from '../storage/cacheFile';
import { getBookCacheDirectory, getExtractionDirectory } from '../storage/paths';
import type { Secrets } from '../storage/secrets';
import { createCheckpoint } from '../tasks/cancellation';
import { memoizeAsync } from '../tasks/memoizeAsync';

export type BookReference = Pick<Book, 'sha256' | 'format' | 'filePath'>;

export interface CachedPublication extends Publication {
  /** Resolves once nothing more will be written to the cache directory. */
  closePublication(): Promise<void>;
}

export interface PublicationDependencies extends ParserDependencies {
  secrets: Secrets;
}

const IN_MEMORY_SECTION_COUNT = 8;
/** A section with a larger source takes long enough to convert that its start is shown first. */
const LONG_SECTION_SOURCE_SIZE = 300_000;
const SECTION_START_SOURCE_LENGTH = 60_000;

/** Opens a book through its cache. The book file is parsed only for what the cache lacks. */
export async function openCachedPublication(
  { sha256, format, filePath }: BookReference,
  dependencies: PublicationDependencies,
): Promise<CachedPublication> {
  const { fileSystem } = dependencies;
  const directory = getBookCacheDirectory(sha256);
  const outlinePath = `${directory}/outline.json`;
  const textsPath = `${directory}/texts.json`;
  const resourceListPath = `${getExtractionDirectory(sha256)}/complete.json`;
  const resourceDirectory = `${getExtractionDirectory(sha256)}/files`;
  const sectionCache = createSectionCache(directory, dependencies);

  const writeMutex = new Mutex();
  let isClosed = false;
  let parser: BookParser | undefined;

  function runWrite<Result>(write: () => Promise<Result>): Promise<Result> {
    return writeMutex.runExclusive(() => {
      if (isClosed) {
        throw new BookOpenError('missing-file', `Publication ${sha256} is closed`);
      }
      return write();
    });
  }

  async function openParser(): Promise<BookParser> {
    const password = await getBookPassword({ format, sha256 }, dependencies.secrets);
    return openBookParser(format, { filePath, resourceDirectory, password }, dependencies);
  }

  function runWithParser<Result>(task: (parser: BookParser) => Promise<Result>): Promise<Result> {
    return runWrite(async () => {
      if (!parser && !(await fileSystem.hasEntry(filePath))) {
        throw new BookOpenError('missing-file', `Book file "${filePath}" does not exist`);
      }
      try {
        parser ??= await openParser();
        return await task(parser);
      } catch (error) {
        throw convertToBookOpenError(error);
      }
    });
  }

  async function parseOutline(bookParser: BookParser): Promise<Outline> {
    const newOutline = createOutline(await bookParser.readStructure());
    if (newOutline.sectionLengths.length === 0) {
      throw new BookOpenError('empty-book', `Book file "${filePath}" has no sections`);
    }
    await writeCacheFile(fileSystem, outlinePath, newOutline);
    return newOutline;
  }

  const [cachedOutline, resourceList] = await Promise.all([
    readCacheFile<Outline>(fileSystem, outlinePath),
    readCacheFile<string[]>(fileSystem, resourceListPath),
  ]);
  const outline = cachedOutline ?? (await runWithParser(parseOutline));
  const sectionCount = outline.sectionLengths.length;
  const extractedPaths = new Set(resourceList);
  let index: PublicationIndex | null = null;

  async function readOrConvertSection(sectionIndex: number): Promise<Section> {
    const section =
      (await sectionCache.readSection(sectionIndex)) ??
      (await runWithParser(async bookParser => {
        const convertedSection = await bookParser.convertSection(sectionIndex);
        await sectionCache.writeSection(sectionIndex, convertedSection);
        return convertedSection;
      }));
    if (outline.sectionLengths[sectionIndex] === null) {
      recordSection(outline, sectionIndex, section);
      index = null;
    }
    return section;
  }

  const convertSectionStart = memoizeAsync(
    (sectionIndex: number) =>
      runWithParser(async bookParser =>
        bookParser.convertSectionStart?.(sectionIndex, SECTION_START_SOURCE_LENGTH),
      ),
    1,
  );

  async function loadSectionStart(sectionIndex: number): Promise<Section | null> {
    const isLong = outline.structure.sectionSourceSizes[sectionIndex] > LONG_SECTION_SOURCE_SIZE;
    const isConverted = outline.sectionLengths[sectionIndex] !== null;
    return isLong && !isConverted ? ((await convertSectionStart(sectionIndex)) ?? null) : null;
  }

  async function collectSectionTexts(signal?: AbortSignal): Promise<string[]> {
    const awaitCheckpoint = createCheckpoint(signal);
    const texts: string[] = [];
    for (let sectionIndex = 0; sectionIndex < sectionCount; sectionIndex++) {
      await awaitCheckpoint();
      texts.push((await readOrConvertSection(sectionIndex)).text);
    }
    await runWrite(async () => {
      await writeCacheFile(fileSystem, textsPath, texts);
      await writeCacheFile(fileSystem, outlinePath, outline);
    });
    return texts;
  }

  async function prepareResources(resourcePaths: string[]): Promise<void> {
    const getMissingPaths = (): string[] => resourcePaths.filter(path => !extractedPaths.has(path));
    if (getMissingPaths().length === 0) {
      return;
    }
    await runWithParser(async bookParser => {
      // Evaluated again, because an earlier call may have extracted them during the wait.
      const missingPaths = getMissingPaths();
      await bookParser.extractResources(missingPaths);
      missingPaths.forEach(path => extractedPaths.add(path));
      await writeCacheFile(fileSystem, resourceListPath, [...extractedPaths]);
    });
  }

  return {
    structure: outline.structure,
    sectionCount,
    resourceDirectory,
    prepareResources,
    loadSectionStart,
    getIndex: () => (index ??= buildIndex(outline)),
    loadSection: memoizeAsync(readOrConvertSection, IN_MEMORY_SECTION_COUNT),
    isSectionConverted: sectionIndex => outline.sectionLengths[sectionIndex] !== null,
    async convertAllSections(signal) {
      if (!(await fileSystem.hasEntry(textsPath)) || outline.sectionLengths.includes(null)) {
        await collectSectionTexts(signal);
      }
    },
    async loadSectionTexts(signal) {
      return (await readCacheFile<string[]>(fileSystem, textsPath)) ?? collectSectionTexts(signal);
    },
    closePublication() {
      isClosed = true;
      return writeMutex.waitForUnlock();
    },
  };
}
