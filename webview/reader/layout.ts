import type { Locator } from '@formats/locator';
import type {
  LayoutSettings,
  ReaderBook,
  ReaderSlice,
  SliceRequest,
} from '@platform/rpc/readerPage';
import type { Placement, TurnDirection, ViewerLocation } from '@platform/viewer';

import type { SliceView } from './content/SliceView';

/** A layout is built for one viewport size and one set of settings, and replaced when they change. */
export interface LayoutContext {
  book: ReaderBook;
  settings: LayoutSettings;
  loadSlice(request: SliceRequest): Promise<ReaderSlice>;
}

export interface Layout {
  showLocator(locator: Locator, placement: Placement): Promise<void>;
  /** Returns false at either end of the book. */
  turnPage(direction: TurnDirection): Promise<boolean>;
  getLocation(): ViewerLocation;
  getVisibleViews(): SliceView[];
  disposeLayout(): void;
}

/** A locator offset that is past the end of any section. */
export const SECTION_END_OFFSET = 2 ** 31;

const AVERAGE_CHARACTER_WIDTH_EM = 0.5;
/** Includes the margins. Longer lines are hard to follow on a tablet. */
const MAX_COLUMN_WIDTH_EM = 39;

export function getLineHeight({ fontSize, lineSpacing }: LayoutSettings): number {
  return fontSize * lineSpacing;
}

/** Returns the blank width on each side of the text, in a column that is `columnWidth` wide. */
export function getSideMargin(settings: LayoutSettings, columnWidth: number): number {
  const excessWidth = Math.max(0, columnWidth - MAX_COLUMN_WIDTH_EM * settings.fontSize);
  return Math.max(settings.margin + Math.floor(excessWidth / 2), settings.insets.horizontal);
}

export function getContentHeight({ insets }: LayoutSettings): number {
  return innerHeight - insets.top - insets.bottom;
}

/** Estimates how many characters fill the screen. */
export function estimateScreenLength(settings: LayoutSettings): number {
  const lineLength = innerWidth / (settings.fontSize * AVERAGE_CHARACTER_WIDTH_EM);
  return Math.ceil((lineLength * getContentHeight(settings)) / getLineHeight(settings));
}

export function isMotionReduced(): boolean {
  return matchMedia('(prefers-reduced-motion: reduce)').matches;
}
