import { containsPoint, expandBox } from '@formats/pdf/geometry';
import type { PdfHostFunctions } from '@platform/rpc/pdfPage';
import { getTapZone } from '@platform/tapZones';
import { HIGHLIGHTS_GROUP, type TurnDirection } from '@platform/viewer';

import { handlePinch } from './handlePinch';
import { followLink } from './links';
import { PAGE_GAP_PX } from './pageLayout';
import type { PageScroller } from './PageScroller';
import type { PdfNavigator } from './PdfNavigator';
import { describeExcerpt } from './trackSelection';
import type { Point } from '../reader/content/textGeometry';
import { clearTextSelection, hasTextSelection } from '../reader/input/domSelection';
import { isOnSideHighlight } from '../reader/input/isOnSideHighlight';
import { isPageTurnSwipe, recognizeGestures } from '../reader/input/recognizeGestures';

const DOUBLE_TAP_INTERVAL_MS = 250;
const DOUBLE_TAP_SCALE = 2.5;
const LINK_PADDING = 3;
const SLIDE_TIMING = { duration: 180, easing: 'ease-out' };

/** Maps gestures and keys to page turns, zooming and calls to the app. */
export function handleInput(
  scroller: PageScroller,
  navigator: PdfNavigator,
  host: PdfHostFunctions,
): void {
  let hadSelectionOnPress = false;
  let hasPinched = false;
  let singleTapTimer: ReturnType<typeof setTimeout> | null = null;
  let isSecondTap = false;

  function getDirectionForSide(side: number): TurnDirection {
    return side * scroller.forwardSide > 0 ? 1 : -1;
  }

  function handlePress(): boolean {
    hadSelectionOnPress = hasTextSelection();
    hasPinched = false;
    isSecondTap = singleTapTimer !== null;
    clearTimeout(singleTapTimer ?? undefined);
    singleTapTimer = null;
    host.reportTouch();
    return false;
  }

  function handleSingleTap(point: Point, target: Element): void {
    const zone = getTapZone(point.x / innerWidth, point.y / innerHeight);
    const view = scroller.views.find(({ element }) => element.contains(target));
    const { x, y } = view?.toPagePoint(point) ?? point;
    const link = view?.links.find(({ box }) => containsPoint(expandBox(box, LINK_PADDING), x, y));
    const isInSideZone = zone === 'left' || zone === 'right';
    const highlightRects = view?.textLayer?.listDecorationRects(HIGHLIGHTS_GROUP) ?? [];
    if (link) {
      void followLink(link, scroller.source, host);
    } else if (isInSideZone && !isOnSideHighlight(point, highlightRects)) {
      navigator.turnPage(getDirectionForSide(zone === 'right' ? 1 : -1));
    } else {
      const word = view?.textLayer?.findWordAt(x, y);
      singleTapTimer = setTimeout(() => {
        singleTapTimer = null;
        host.reportTap({
          isInCenter: zone === 'center',
          word: word ? describeExcerpt(word, scroller) : null,
        });
      }, DOUBLE_TAP_INTERVAL_MS);
    }
  }

  function handleTap(point: Point, target: Element): void {
    if (hasPinched) {
      return;
    }
    if (hadSelectionOnPress) {
      clearTextSelection();
    } else if (isSecondTap) {
      // The browser may have selected the word under the second tap.
      clearTextSelection();
      const scale = scroller.zoom.scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      scroller.zoomAround(scale, scroller.getAnchor(point), point);
    } else if (!hasTextSelection()) {
      handleSingleTap(point, target);
    }
  }

  function dragPages(distanceX: number): void {
    const canDrag = scroller.isFitted && !hasPinched;
    scroller.content.style.translate = canDrag ? `${distanceX}px` : '';
  }

  function releasePages(distanceX: number, velocityX: number): void {
    scroller.content.style.translate = '';
    if (!scroller.isFitted || hasPinched) {
      return;
    }
    const direction = getDirectionForSide(-distanceX);
    let startX = distanceX;
    if (isPageTurnSwipe(distanceX, velocityX) && navigator.canTurnPage(direction)) {
      navigator.turnPage(direction);
      startX -= Math.sign(distanceX) * (innerWidth + PAGE_GAP_PX);
    }
    scroller.content.animate({ translate: [`${startX}px`, '0px'] }, SLIDE_TIMING);
  }

  recognizeGestures({
    onPress: handlePress,
    onTap: handleTap,
    onHorizontalDrag: dragPages,
    onHorizontalRelease: releasePages,
  });
  handlePinch(scroller, () => {
    hasPinched = true;
    dragPages(0);
  });

  const directionsByKey: Record<string, TurnDirection | undefined> = {
    ArrowLeft: getDirectionForSide(-1),
    ArrowRight: getDirectionForSide(1),
    PageUp: -1,
    PageDown: 1,
  };
  document.addEventListener('keydown', event => {
    const direction = directionsByKey[event.key];
    if (direction) {
      event.preventDefault();
      navigator.turnPage(direction);
    }
  });
}
