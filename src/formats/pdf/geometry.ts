/** In points, with y increasing downward. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function getWidth({ left, right }: Box): number {
  return right - left;
}

export function getHeight({ top, bottom }: Box): number {
  return bottom - top;
}

/** Returns 0 for the inverted box that `intersectBoxes` gives for disjoint boxes. */
export function getArea(box: Box): number {
  return Math.max(0, getWidth(box)) * Math.max(0, getHeight(box));
}

export function getBounds(boxes: Box[]): Box {
  return boxes.reduce((bounds, box) => ({
    left: Math.min(bounds.left, box.left),
    top: Math.min(bounds.top, box.top),
    right: Math.max(bounds.right, box.right),
    bottom: Math.max(bounds.bottom, box.bottom),
  }));
}

/** On an axis where the boxes are disjoint, the result's size is the negative of their distance. */
export function intersectBoxes(first: Box, second: Box): Box {
  return {
    left: Math.max(first.left, second.left),
    top: Math.max(first.top, second.top),
    right: Math.min(first.right, second.right),
    bottom: Math.min(first.bottom, second.bottom),
  };
}

export function expandBox({ left, top, right, bottom }: Box, margin: number): Box {
  return { left: left - margin, top: top - margin, right: right + margin, bottom: bottom + margin };
}

export function containsPoint({ left, top, right, bottom }: Box, x: number, y: number): boolean {
  return x >= left && x <= right && y >= top && y <= bottom;
}

export function containsCenter(container: Box, box: Box): boolean {
  return containsPoint(container, (box.left + box.right) / 2, (box.top + box.bottom) / 2);
}

/** Rotates `box` about the origin, counterclockwise. `degrees` is a multiple of 90. */
export function rotateBox(box: Box, degrees: number): Box {
  const { left, top, right, bottom } = box;
  return degrees % 360 === 0
    ? box
    : rotateBox({ left: top, top: -right, right: bottom, bottom: -left }, degrees - 90);
}

export function mirrorBox(box: Box): Box {
  return { ...box, left: -box.right, right: -box.left };
}
