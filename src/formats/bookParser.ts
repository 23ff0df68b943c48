import type { PlatformAdapters } from '@platform/adapters';
import type { WorkerJobRunner } from '@platform/rpc/workerPage';

import type { Section } from './section';

export interface BookMetadata {
  title: string | null;
  authors: string[];
  language: string | null;
  isbn: string | null;
  description: string | null;
  series: string | null;
  seriesIndex: number | null;
  subjects: string[];
  /** Set by a format whose `language` is often missing or wrong, for detecting it. */
  sampleText?: string;
}

export interface LinkTarget {
  sectionIndex: number;
  /** The id of an element in the section, or null for the start of the section. */
  anchorId: string | null;
}

export interface TocEntry {
  title: string;
  /** 0 for a top-level entry. */
  depth: number;
  /** Null for a heading that only groups other entries. */
  target: LinkTarget | null;
}

export type ReadingDirection = 'ltr' | 'rtl';

/** Must be serializable as JSON, because it is cached. */
export interface BookStructure {
  /** The size of each section's source, from which lengths are estimated before conversion. */
  sectionSourceSizes: number[];
  /** All entries in document order. */
  tableOfContents: TocEntry[];
  readingDirection: ReadingDirection;
  /** True if each section is one page, so that progress counts pages and not characters. */
  isPageBased?: boolean;
  /** True if extracting a resource means unpacking all that precede it. */
  isSolidArchive?: boolean;
  /** True for a PDF in which no page has text. */
  isScan?: boolean;
}

/** What each format implements. Import calls only `readMetadata` and `extractCover`. */
export interface BookParser {
  readMetadata(): Promise<BookMetadata>;
  /** Returns the `FileSystem` path of the extracted cover image, or null if there is none. */
  extractCover(): Promise<string | null>;
  readStructure(): Promise<BookStructure>;
  convertSection(sectionIndex: number): Promise<Section>;
  /** Converts only the first `sourceLength` characters. For formats whose sections have no size limit. */
  convertSectionStart?(sectionIndex: number, sourceLength: number): Promise<Section>;
  /** Writes entries of `Section.resourcePaths` to the resource directory. */
  extractResources(resourcePaths: string[]): Promise<void>;
}

export interface BookFile {
  filePath: string;
  /** The only directory to which a parser writes. */
  resourceDirectory: string;
  password?: string | null;
}

export interface ParserDependencies extends Pick<PlatformAdapters, 'crypto' | 'fileSystem'> {
  zipArchive: Omit<PlatformAdapters['zipArchive'], 'createArchive'>;
  workerPage: WorkerJobRunner;
}

/** The parsed text of a format that has to be read as a whole. */
export interface BookContent extends Pick<BookParser, 'convertSection'> {
  structure: BookStructure;
}

/** Defers `parseContent` to the first use, so that an import does not run it. */
export function createLazyContent(
  parseContent: () => Promise<BookContent>,
): Pick<BookParser, 'readStructure' | 'convertSection'> {
  let content: BookContent | undefined;
  const loadContent = async (): Promise<BookContent> => (content ??= await parseContent());
  return {
    readStructure: async () => (await loadContent()).structure,
    convertSection: async sectionIndex => (await loadContent()).convertSection(sectionIndex),
  };
}
