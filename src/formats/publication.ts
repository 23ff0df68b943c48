import type { BookStructure } from './bookParser';
import type { Locator } from './locator';
import type { Section } from './section';

/** A table of contents entry with its position in the text. */
export interface Chapter {
  title: string;
  tocIndex: number;
  start: Locator;
}

export interface PublicationIndex {
  /** The character count of each section. */
  sectionLengths: number[];
  /** In reading order. */
  chapters: Chapter[];
  isPageBased?: BookStructure['isPageBased'];
}

/** An opened book of any format. Sections are converted on first use and then cached. */
export interface Publication {
  structure: BookStructure;
  sectionCount: number;
  /** The `FileSystem` directory against which `Section.resourcePaths` resolve. */
  resourceDirectory: string;
  /** Lengths and offsets are estimates for the sections that have not been converted yet. */
  getIndex(): PublicationIndex;
  loadSection(sectionIndex: number): Promise<Section>;
  /**
   * Returns the start of a very long section that has not been converted yet, and otherwise null.
   * It equals the whole section up to its last split point.
   */
  loadSectionStart(sectionIndex: number): Promise<Section | null>;
  isSectionConverted(sectionIndex: number): boolean;
  /** Extracts the entries of `resourcePaths` that are not in the resource directory yet. */
  prepareResources(resourcePaths: string[]): Promise<void>;
  /** Converts the remaining sections in short batches, after which the index is exact. */
  convertAllSections(signal?: AbortSignal): Promise<void>;
  /** Returns the plain text of every section, by section index. */
  loadSectionTexts(signal?: AbortSignal): Promise<string[]>;
}
