import type { Anchor, PageScroller } from './PageScroller';
import type { Point } from '../reader/content/textGeometry';

/** A pinch that ends below this scale returns to the fitted page. */
const MIN_ZOOMED_SCALE = 1.08;

function measureTouches({ touches }: TouchEvent): { center: Point; distance: number } {
  const [first, second] = Array.from(touches);
  return {
    center: { x: (first.clientX + second.clientX) / 2, y: (first.clientY + second.clientY) / 2 },
    distance: Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY),
  };
}

/** Zooms with two fingers. `onStart` is called when the second one touches. */
export function handlePinch(scroller: PageScroller, onStart: () => void): void {
  let pinch: { anchor: Anchor; center: Point; scalePerDistance: number } | null = null;

  function startPinch(event: TouchEvent): void {
    if (event.touches.length === 2) {
      const { center, distance } = measureTouches(event);
      pinch = {
        anchor: scroller.getAnchor(center),
        center,
        scalePerDistance: scroller.zoom.scale / distance,
      };
      onStart();
    }
  }

  function movePinch(event: TouchEvent): void {
    if (pinch && event.touches.length === 2) {
      const { center, distance } = measureTouches(event);
      event.preventDefault();
      pinch.center = center;
      scroller.zoomAround(pinch.scalePerDistance * distance, pinch.anchor, center);
    }
  }

  function endPinch(): void {
    if (pinch && scroller.zoom.scale < MIN_ZOOMED_SCALE) {
      scroller.zoomAround(1, pinch.anchor, pinch.center);
    }
    pinch = null;
  }

  document.addEventListener('touchstart', startPinch);
  document.addEventListener('touchmove', movePinch, { passive: false });
  document.addEventListener('touchend', endPinch);
  document.addEventListener('touchcancel', endPinch);
}
