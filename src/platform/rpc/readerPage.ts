import type { LinkTarget, ReadingDirection } from '@formats/bookParser';
import type { Locator } from '@formats/locator';
import type { PageSize, SectionSlice, TextRange } from '@formats/section';

import type { Decoration, Placement, Viewer, ViewerListener } from '../viewer';

export const READING_MODES = ['paged', 'scroll'] as const;
export const PAGE_ANIMATIONS = ['slide', 'cover', 'fade', 'none'] as const;
export const TEXT_ALIGNMENTS = ['left', 'justified'] as const;
export const INTERLINEAR_LAYOUTS = ['sideBySide', 'stacked'] as const;

export type PageAnimation = (typeof PAGE_ANIMATIONS)[number];

export interface InterlinearSettings {
  layout: (typeof INTERLINEAR_LAYOUTS)[number];
  /** Increases when more sentences have a translation. */
  revision: number;
}

export interface InterlinearSentence extends TextRange {
  /** Null is drawn as a skeleton. */
  translation: string | null;
}

/** A change to any of these lays the text out again. */
export interface LayoutSettings {
  mode: (typeof READING_MODES)[number];
  pageAnimation: PageAnimation;
  /** A CSS font family, or null for the publisher's fonts. */
  fontFamily: string | null;
  fontSize: number;
  lineSpacing: number;
  margin: number;
  alignment: (typeof TEXT_ALIGNMENTS)[number];
  isTwoColumnEnabled: boolean;
  isBionicEnabled: boolean;
  interlinear: InterlinearSettings | null;
  /** Space at the edges of the page that the text must leave free. */
  insets: { top: number; bottom: number; horizontal: number };
}

export interface ReaderPageSettings {
  layout: LayoutSettings;
  colors: { background: string; text: string; dimmedText: string; accent: string; isDark: boolean };
  isRulerEnabled: boolean;
  isFocusEnabled: boolean;
  /** From 1 to 10, or null while auto-scroll is not running. */
  autoScrollSpeed: number | null;
}

export interface ReaderBook {
  sectionCount: number;
  readingDirection: ReadingDirection;
  language: string | null;
  resourceDirectoryUri: string;
}

export interface SliceRequest {
  /** An offset past the end of the section means its last character. */
  locator: Locator;
  /** For `within`, the slice starts at a fixed earlier offset, so that its pages are repeatable. */
  placement: Placement;
  /** The minimum number of characters after `locator`. */
  length: number;
}

export interface ReaderSlice extends SectionSlice {
  sectionIndex: number;
  sectionLength: number;
  /** The markup before this offset is hidden. It is present so that sibling selectors match. */
  visibleStartOffset: number;
  stylesheets: string[];
  fixedPageSize: PageSize | null;
  /** Present while interlinear text is on. */
  sentences?: InterlinearSentence[];
}

export interface ReaderPageFunctions extends Viewer {
  openBook(book: ReaderBook, settings: ReaderPageSettings, locator: Locator): void;
  /** Empties the page, which can then open another book. */
  closeBook(): void;
  applySettings(settings: ReaderPageSettings): void;
  /** Replaces the decorations of `group`. Groups that are first set later are drawn on top. */
  setDecorations(group: string, decorations: Decoration[]): void;
}

export const READER_PAGE_EVENT_NAMES: (keyof ReaderPageFunctions)[] = [
  'applySettings',
  'clearSelection',
  'closeBook',
  'goToLocator',
  'openBook',
  'revealLocator',
  'setDecorations',
  'turnPage',
];

export interface ReaderHostFunctions extends ViewerListener {
  loadSlice(request: SliceRequest): Promise<ReaderSlice>;
  openInternalLink(target: LinkTarget, isNoteReference: boolean): void;
  openExternalLink(url: string): void;
  /** `url` is relative to the resource directory, or a data URL. */
  openImage(url: string, description: string): void;
  /** Called when the text that the user asked for could not be shown. */
  reportError(message: string): void;
}
