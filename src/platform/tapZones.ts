export type TapZone = 'left' | 'right' | 'center' | 'outer';

const SIDE_WIDTH_FRACTION = 0.2;

/** `x` and `y` are fractions of the viewer's size. `outer` is above and below the centre. */
export function getTapZone(x: number, y: number): TapZone {
  if (x < SIDE_WIDTH_FRACTION) {
    return 'left';
  }
  if (x > 1 - SIDE_WIDTH_FRACTION) {
    return 'right';
  }
  return y > 1 / 3 && y < 2 / 3 ? 'center' : 'outer';
}
