import type { Locator, LocatorRange } from '@formats/locator';

/** 1 is forward in reading order. */
export type TurnDirection = 1 | -1;

/** `top` starts the page at the locator. `within` shows the page that contains it. */
export type Placement = 'top' | 'within';

/**
 * Why the visible text changed. `layout` is opening, rotation and restyling; `move` is a page turn
 * or scrolling; `jump` follows `goToLocator`; `reveal` follows `revealLocator`.
 */
export type LocationCause = 'layout' | 'move' | 'jump' | 'reveal';

/** The visible text. */
export interface ViewerLocation extends LocatorRange {
  isAtBookEnd: boolean;
}

/** In density-independent pixels from the top left corner of the viewer. */
export interface ViewerRect {
  top: number;
  bottom: number;
  left: number;
  right: number;
}

export interface TextSelection {
  range: LocatorRange;
  text: string;
  /** Encloses the visible part of the text. */
  rect: ViewerRect;
}

export interface DecorationStyle {
  backgroundColor?: string;
  textColor?: string;
  underlineColor?: string;
}

/** A style drawn over a range of text without changing its layout. */
export interface Decoration {
  id: string;
  range: LocatorRange;
  style: DecorationStyle;
}

/** The decoration group of the user's highlights, which can be tapped. */
export const HIGHLIGHTS_GROUP = 'highlights';

/** A tap that did not turn the page, follow a link or open an image. */
export interface ViewerTap {
  isInCenter: boolean;
  /** The word under the finger, or null on blank space. */
  word: TextSelection | null;
}

/** What the view of each kind of book implements for the reader screen. */
export interface Viewer {
  goToLocator(locator: Locator, placement: Placement): void;
  /** Moves the page only if `locator` is not visible, and moves the ruler and the focus to it. */
  revealLocator(locator: Locator): void;
  turnPage(direction: TurnDirection): void;
  clearSelection(): void;
}

/** What a viewer reports to the reader screen. */
export interface ViewerListener {
  reportLocation(location: ViewerLocation, cause: LocationCause): void;
  reportTap(tap: ViewerTap): void;
  reportSelection(selection: TextSelection | null): void;
  /** Called when a finger first touches the page. */
  reportTouch(): void;
}
