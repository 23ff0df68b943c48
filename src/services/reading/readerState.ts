import type { Annotation } from '@database/queries/annotations';
import type { ReadingDirection } from '@formats/bookParser';
import type { Locator } from '@formats/locator';
import type { TextRange } from '@formats/section';
import type { InterlinearSentence } from '@platform/rpc/readerPage';
import type {
  Decoration,
  LocationCause,
  TextSelection,
  Viewer,
  ViewerLocation,
  ViewerRect,
} from '@platform/viewer';

import type { PositionSummary } from '../publication/progress';

/** The sheet, drawer or dialog over the page. At most one is open. */
export type ReaderPanel =
  | { name: 'contents' }
  | { name: 'display' }
  | { name: 'comicDisplay' }
  | { name: 'comicMode' }
  | { name: 'comicPages' }
  | { name: 'pdfDisplay' }
  | { name: 'goToPage' }
  | { name: 'recentPositions' }
  | { name: 'sleepTimer' }
  | { name: 'voice' }
  | { name: 'interlinear' }
  | { name: 'lookup'; tab: 'define' | 'translate'; selection: TextSelection }
  | { name: 'assistant'; selectedText?: string; shouldExplain?: boolean }
  | { name: 'highlight'; highlight: Annotation; anchor: ViewerRect }
  | { name: 'note'; highlight: Annotation }
  | { name: 'footnote'; text: string; locator: Locator }
  | { name: 'externalLink'; url: string }
  | { name: 'image'; uri: string; description: string };

export interface ReaderState {
  /** Null while the view is loading or being restarted. */
  viewer: Viewer | null;
  /** Where a viewer opens. Unlike `location`, it is unchanged by rotation and restyling. */
  position: Locator;
  summary: PositionSummary;
  /** Null until the first page is shown. */
  location: ViewerLocation | null;
  /** The first word of a printed PDF page. It is before `position` if it is in mid-paragraph. */
  pageTextStart: Locator | null;
  readingDirection: ReadingDirection;
  /** While a page is zoomed, a swipe along the left edge pans it. */
  isZoomed: boolean;
  /** The positions that the Back chip returns to, the most recent last. */
  returnStack: { locator: Locator; isProvisional: boolean }[];
  selection: TextSelection | null;
  decorationsByGroup: Record<string, Decoration[]>;
  isChromeVisible: boolean;
  isSearchOpen: boolean;
  panel: ReaderPanel | null;
  autoScroll: 'off' | 'running' | 'paused';
  /** False once the user has paged away from the text that is read aloud. */
  isFollowingSpeech: boolean;
  /** The height above the safe area that a bar covers, which the viewer keeps free of text. */
  bottomObstruction: number;
  /** True while a chip or a bar floats over the page. */
  hasFloatingControls: boolean;
  hasSaveFailed: boolean;
  /** Null while interlinear text is off. */
  loadInterlinearSentences:
    ((sectionIndex: number, range: TextRange) => Promise<InterlinearSentence[]>) | null;
  interlinearRevision: number;
}

/** Returns where reading on starts: `position`, or at the top of a PDF page its first word. */
export function getTextPosition({ position, pageTextStart }: ReaderState): Locator {
  return position.offset === 0 && pageTextStart ? pageTextStart : position;
}

export type ReaderEvents = {
  location: { location: ViewerLocation; cause: LocationCause };
  touch: undefined;
};
