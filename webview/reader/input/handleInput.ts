import type { ReaderHostFunctions } from '@platform/rpc/readerPage';
import { getTapZone } from '@platform/tapZones';
import { HIGHLIGHTS_GROUP, type TextSelection } from '@platform/viewer';

import { clearTextSelection, hasTextSelection } from './domSelection';
import { isOnSideHighlight } from './isOnSideHighlight';
import { openImageAt, openLinkAt } from './links';
import { isPageTurnSwipe, recognizeGestures, type GestureHandlers } from './recognizeGestures';
import type { AutoScroller } from '../aids/AutoScroller';
import type { FocusMode } from '../aids/FocusMode';
import type { Ruler } from '../aids/Ruler';
import { findOffsetAtPoint, type Point } from '../content/textGeometry';
import { findWordAt } from '../content/textUnits';
import { listDecorationRects } from '../decorations';
import type { Navigator } from '../Navigator';
import { PagedLayout } from '../paged/PagedLayout';

const WORD_TAP_TOLERANCE_PX = 3;

export interface ReaderParts {
  navigator: Navigator;
  ruler: Ruler;
  focusMode: FocusMode;
  autoScroller: AutoScroller;
}

/** Maps gestures and keys to page turns, the reading aids and calls to the app. */
export function handleInput(
  { navigator, ruler, focusMode, autoScroller }: ReaderParts,
  host: ReaderHostFunctions,
): void {
  const { signal } = navigator;
  let hadSelectionOnPress = false;
  let hasTapTurnedPage = false;

  function stepTowardSide(side: 1 | -1): void {
    const direction = navigator.getDirectionForSide(side);
    if (!focusMode.stepParagraph(direction)) {
      navigator.turnPage(direction);
    }
  }

  function findWordAtPoint(point: Point): TextSelection | null {
    for (const view of navigator.layout?.getVisibleViews() ?? []) {
      const offset = findOffsetAtPoint(view, point, WORD_TAP_TOLERANCE_PX);
      if (offset !== null) {
        return findWordAt(view, offset);
      }
    }
    return null;
  }

  /** Returns true if the ruler or the focus was elsewhere and has moved to the tap. */
  function moveAids(point: Point, word: TextSelection | null): boolean {
    const hasRulerMoved = ruler.isEnabled && !ruler.containsPoint(point);
    ruler.moveToPoint(point);
    const hasFocusMoved = word !== null && focusMode.focusLocator(word.range.start);
    return hasRulerMoved || hasFocusMoved;
  }

  function handleTap(point: Point, target: Element): void {
    const zone = getTapZone(point.x / innerWidth, point.y / innerHeight);
    const isInSideZone = zone === 'left' || zone === 'right';
    if (hadSelectionOnPress) {
      clearTextSelection();
    } else if (hasTextSelection() || openLinkAt(target, host)) {
      return;
    } else if (
      isInSideZone &&
      !isOnSideHighlight(point, listDecorationRects(HIGHLIGHTS_GROUP, target))
    ) {
      hasTapTurnedPage = true;
      stepTowardSide(zone === 'right' ? 1 : -1);
    } else {
      const word = findWordAtPoint(point);
      const isConsumed = zone === 'outer' && (openImageAt(target, host) || moveAids(point, word));
      if (!isConsumed) {
        host.reportTap({ isInCenter: zone === 'center', word });
      }
    }
  }

  function handleRelease(distanceX: number, velocityX: number): void {
    if (isPageTurnSwipe(distanceX, velocityX)) {
      navigator.turnPage(navigator.getDirectionForSide(distanceX < 0 ? 1 : -1));
    } else if (navigator.layout instanceof PagedLayout) {
      navigator.layout.cancelDrag();
    }
  }

  // The browser would go on to emulate a click and move the caret, during the first frame of the turn.
  function preventEmulatedClick(event: TouchEvent): void {
    if (hasTapTurnedPage && event.cancelable) {
      event.preventDefault();
    }
  }

  const gestureHandlers: GestureHandlers = {
    onPress() {
      hasTapTurnedPage = false;
      hadSelectionOnPress = hasTextSelection();
      host.reportTouch();
      // The touch that pauses auto-scroll does nothing else.
      return autoScroller.isRunning;
    },
    onTap: handleTap,
    onHorizontalDrag(distanceX) {
      if (navigator.layout instanceof PagedLayout) {
        const direction = navigator.getDirectionForSide(distanceX < 0 ? 1 : -1);
        navigator.layout.dragPage(direction, Math.abs(distanceX) / innerWidth);
      }
    },
    onHorizontalRelease: handleRelease,
    onVerticalDrag: point => ruler.moveToPoint(point),
  };

  const keyActions: Record<string, (() => void) | undefined> = {
    ArrowLeft: () => stepTowardSide(-1),
    ArrowRight: () => stepTowardSide(1),
    PageUp: () => navigator.turnPage(-1),
    PageDown: () => navigator.turnPage(1),
  };

  recognizeGestures(gestureHandlers, signal);
  document.addEventListener('touchend', preventEmulatedClick, { signal });
  document.addEventListener('keydown', event => keyActions[event.key]?.(), { signal });
}
