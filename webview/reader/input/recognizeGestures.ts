import { hasTextSelection } from './domSelection';
import type { Point } from '../content/textGeometry';

const TOUCH_SLOP_PX = 10;
const LONG_PRESS_DURATION_MS = 450;
const VELOCITY_WINDOW_MS = 100;
const TURN_DISTANCE_FRACTION = 0.25;
const FLING_VELOCITY_PX_PER_MS = 0.25;

export interface GestureHandlers {
  /** Returns true to consume the rest of the gesture. */
  onPress(): boolean;
  onTap(point: Point, target: Element): void;
  onHorizontalDrag(distanceX: number): void;
  /** `velocityX` is in pixels per millisecond. Both values are 0 if the system took the touch. */
  onHorizontalRelease(distanceX: number, velocityX: number): void;
  onVerticalDrag?(point: Point): void;
}

interface Sample extends Point {
  timeMs: number;
}

interface Gesture {
  samples: Sample[];
  target: Element;
  axis: 'horizontal' | 'vertical' | null;
}

function createSample({ clientX, clientY, timeStamp }: PointerEvent): Sample {
  return { x: clientX, y: clientY, timeMs: timeStamp };
}

function getVelocityX(samples: Sample[], last: Sample): number {
  const first = samples.find(sample => last.timeMs - sample.timeMs <= VELOCITY_WINDOW_MS);
  return first && first.timeMs < last.timeMs
    ? (last.x - first.x) / (last.timeMs - first.timeMs)
    : 0;
}

/** Takes the values of `onHorizontalRelease`. */
export function isPageTurnSwipe(distanceX: number, velocityX: number): boolean {
  const isFling = Math.abs(velocityX) > FLING_VELOCITY_PX_PER_MS;
  return isFling
    ? Math.sign(velocityX) === Math.sign(distanceX)
    : Math.abs(distanceX) > innerWidth * TURN_DISTANCE_FRACTION;
}

/** Recognizes taps and drags. A long press is left to the browser, which selects text. */
export function recognizeGestures(handlers: GestureHandlers, signal?: AbortSignal): void {
  let gesture: Gesture | null = null;

  function handlePointerDown(event: PointerEvent): void {
    if (event.isPrimary) {
      const target = event.composedPath()[0] as Element;
      gesture = handlers.onPress() ? null : { samples: [createSample(event)], target, axis: null };
    }
  }

  function handlePointerMove(event: PointerEvent): void {
    if (!gesture || !event.isPrimary) {
      return;
    }
    const sample = createSample(event);
    const distanceX = sample.x - gesture.samples[0].x;
    const distanceY = sample.y - gesture.samples[0].y;
    gesture.samples.push(sample);
    if (!gesture.axis && Math.hypot(distanceX, distanceY) > TOUCH_SLOP_PX) {
      if (event.pointerType === 'mouse' || hasTextSelection()) {
        gesture = null;
        return;
      }
      gesture.axis = Math.abs(distanceX) > Math.abs(distanceY) ? 'horizontal' : 'vertical';
    }
    if (gesture.axis === 'horizontal') {
      handlers.onHorizontalDrag(distanceX);
    } else if (gesture.axis === 'vertical') {
      handlers.onVerticalDrag?.(sample);
    }
  }

  function handlePointerUp(event: PointerEvent): void {
    if (!gesture || !event.isPrimary) {
      return;
    }
    const { samples, target, axis } = gesture;
    const sample = createSample(event);
    gesture = null;
    if (axis === 'horizontal') {
      handlers.onHorizontalRelease(sample.x - samples[0].x, getVelocityX(samples, sample));
    } else if (!axis && sample.timeMs - samples[0].timeMs < LONG_PRESS_DURATION_MS) {
      handlers.onTap(sample, target);
    }
  }

  function handlePointerCancel(): void {
    if (gesture?.axis === 'horizontal') {
      handlers.onHorizontalRelease(0, 0);
    }
    gesture = null;
  }

  document.addEventListener('pointerdown', handlePointerDown, { signal });
  document.addEventListener('pointermove', handlePointerMove, { signal });
  document.addEventListener('pointerup', handlePointerUp, { signal });
  document.addEventListener('pointercancel', handlePointerCancel, { signal });
}
