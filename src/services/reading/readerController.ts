import mitt, { type Emitter } from 'mitt';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Book } from '@database/queries/books';
import type { Locator } from '@formats/locator';
import type { Publication } from '@formats/publication';
import type { Unsubscribe } from '@platform/system';
import type { Decoration, Placement, ViewerListener, ViewerTap } from '@platform/viewer';

import { createPositionPolicy } from './positionPolicy';
import { createPositionWriter, type PositionWriterDependencies } from './positionWriter';
import type { ReaderEvents, ReaderPanel, ReaderState } from './readerState';
import { summarizePosition, type PositionSummary } from '../publication/progress';

interface JumpOptions {
  placement: Placement;
  /** True for a look at another part of the book, such as a link or a search result. */
  isProvisional: boolean;
}

/** Returns true if it consumed the tap. */
type TapHandler = (tap: ViewerTap) => boolean;

/** The state and rules of one open reader screen, for every kind of viewer. */
export interface ReaderController {
  book: Book;
  publication: Publication;
  store: StoreApi<ReaderState>;
  events: Emitter<ReaderEvents>;
  viewerListener: ViewerListener;
  jumpToLocator(locator: Locator, options: JumpOptions): void;
  returnFromJump(): void;
  /** True while the visible page is not the reading position. */
  isPositionProvisional(): boolean;
  setDecorations(group: string, decorations: Decoration[]): void;
  /** A tap that no handler consumes shows the chrome. */
  addTapHandler(handler: TapHandler): Unsubscribe;
  openPanel(panel: ReaderPanel): void;
  closePanel(): void;
  startAutoScroll(): void;
  /** Recomputes the progress, after conversion has replaced estimated lengths. */
  refreshSummary(): void;
  /** Updates the screens that show this book's progress. */
  publishPosition(): Promise<void>;
}

export interface ReaderStart {
  book: Book;
  publication: Publication;
  /** The stored reading position. */
  position: Locator;
  /** A passage to show provisionally in place of `position`. */
  target: Locator | null;
}

/** The Back chip disappears after this many page turns. */
const RETURN_EXPIRY_MOVE_COUNT = 5;

export function createReaderController(
  { book, publication, position, target }: ReaderStart,
  dependencies: PositionWriterDependencies,
): ReaderController {
  const policy = createPositionPolicy();
  const writer = createPositionWriter(book.id, publication, dependencies);
  const events = mitt<ReaderEvents>();
  const tapHandlers = new Set<TapHandler>();
  let moveCountSinceJump = 0;

  const store = createStore<ReaderState>(() => ({
    viewer: null,
    position: target ?? position,
    summary: getSummary(target ?? position, false),
    location: null,
    pageTextStart: null,
    readingDirection: publication.structure.readingDirection,
    isZoomed: false,
    returnStack: target ? [{ locator: position, isProvisional: false }] : [],
    selection: null,
    decorationsByGroup: {},
    isChromeVisible: false,
    isSearchOpen: false,
    panel: null,
    autoScroll: 'off',
    isFollowingSpeech: true,
    bottomObstruction: 0,
    hasFloatingControls: false,
    hasSaveFailed: false,
    loadInterlinearSentences: null,
    interlinearRevision: 0,
  }));
  policy.beginJump(target !== null);

  function getSummary(locator: Locator, isAtBookEnd: boolean): PositionSummary {
    const summary = summarizePosition(publication.getIndex(), locator);
    return isAtBookEnd ? { ...summary, progress: 1 } : summary;
  }

  function trackWrite(write: Promise<void>): void {
    write.then(
      () => store.setState({ hasSaveFailed: false }),
      () => store.setState({ hasSaveFailed: true }),
    );
  }

  function showLocator(locator: Locator, { placement, isProvisional }: JumpOptions): void {
    policy.beginJump(isProvisional);
    moveCountSinceJump = 0;
    store.setState({ position: locator, summary: getSummary(locator, false) });
    store.getState().viewer?.goToLocator(locator, placement);
  }

  const viewerListener: ViewerListener = {
    reportLocation(location, cause) {
      const newPosition = cause === 'layout' ? store.getState().position : location.start;
      const summary = getSummary(newPosition, location.isAtBookEnd);
      store.setState({ location, position: newPosition, summary });
      if (cause === 'move') {
        store.setState({ isChromeVisible: false });
      }
      if (location.isAtBookEnd) {
        store.setState({ autoScroll: 'off' });
      }
      if (policy.acceptLocation(location, cause)) {
        trackWrite(writer.writePosition(newPosition, summary.progress));
        if (cause === 'move' && ++moveCountSinceJump === RETURN_EXPIRY_MOVE_COUNT) {
          store.setState({ returnStack: [] });
        }
      }
      events.emit('location', { location, cause });
    },

    reportTap(tap) {
      if (store.getState().panel) {
        store.setState({ panel: null });
      } else if (store.getState().isChromeVisible) {
        store.setState({ isChromeVisible: false });
      } else if (![...tapHandlers].some(handleTap => handleTap(tap))) {
        store.setState({ isChromeVisible: true, isSearchOpen: false });
      }
    },

    reportSelection: selection => store.setState({ selection }),

    reportTouch() {
      if (store.getState().autoScroll === 'running') {
        store.setState({ autoScroll: 'paused' });
      }
      events.emit('touch');
    },
  };

  return {
    book,
    publication,
    store,
    events,
    viewerListener,
    isPositionProvisional: policy.isProvisional,

    jumpToLocator(locator, options) {
      const { position: origin, returnStack, isSearchOpen } = store.getState();
      const isProvisional = policy.isProvisional();
      // Stepping through search results leaves one position to return to, not one per result.
      if (!(isSearchOpen && isProvisional)) {
        trackWrite(writer.writeRecentPosition(origin, 'jump'));
        store.setState({ returnStack: [...returnStack, { locator: origin, isProvisional }] });
      }
      showLocator(locator, options);
    },

    returnFromJump() {
      const { returnStack } = store.getState();
      const origin = returnStack.at(-1);
      if (origin) {
        store.setState({ returnStack: returnStack.slice(0, -1) });
        showLocator(origin.locator, { placement: 'top', isProvisional: origin.isProvisional });
      }
    },

    setDecorations(group, decorations) {
      store.setState(({ decorationsByGroup }) => ({
        decorationsByGroup: { ...decorationsByGroup, [group]: decorations },
      }));
    },

    addTapHandler(handler) {
      tapHandlers.add(handler);
      return () => tapHandlers.delete(handler);
    },

    openPanel: panel => store.setState({ panel, isChromeVisible: false }),

    closePanel: () => store.setState({ panel: null }),

    startAutoScroll() {
      trackWrite(writer.writeRecentPosition(store.getState().position, 'autoScroll'));
      store.setState({ autoScroll: 'running', panel: null, isChromeVisible: false });
    },

    refreshSummary() {
      const state = store.getState();
      store.setState({ summary: getSummary(state.position, state.location?.isAtBookEnd ?? false) });
    },

    publishPosition: writer.publishChanges,
  };
}
