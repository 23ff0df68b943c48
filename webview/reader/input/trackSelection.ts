import { debounce, isEqual } from 'lodash-es';

import type { TextSelection, TurnDirection } from '@platform/viewer';

import type { Navigator } from '../Navigator';
import { readTextSelection } from './domSelection';
import { PagedLayout } from '../paged/PagedLayout';

const REPORT_DELAY_MS = 120;
const EDGE_HOLD_DURATION_MS = 700;
/** The page's range includes the space or line feed after its last word. */
const EDGE_TOLERANCE = 2;

/** Reports the selection, and turns the page while one of its handles is held at a page edge. */
export function trackSelection(
  navigator: Navigator,
  onChange: (selection: TextSelection | null) => void,
): void {
  const { signal } = navigator;
  let previousSelection: TextSelection | null = null;
  let reportedSelection: TextSelection | null = null;

  const reportSelection = debounce(() => {
    const selection = readTextSelection();
    if (!isEqual(selection, reportedSelection)) {
      reportedSelection = selection;
      onChange(selection);
    }
  }, REPORT_DELAY_MS);

  const turnAfterHold = debounce(
    (direction: TurnDirection) => navigator.turnPage(direction),
    EDGE_HOLD_DURATION_MS,
  );

  function handleSelectionChange(): void {
    const selection = readTextSelection();
    if (isEqual(selection?.range, previousSelection?.range)) {
      return;
    }
    const direction =
      selection && previousSelection && getHeldEdge(navigator, selection, previousSelection);
    previousSelection = selection;
    turnAfterHold.cancel();
    if (direction) {
      turnAfterHold(direction);
    }
    reportSelection();
  }

  document.addEventListener('selectionchange', handleSelectionChange, { signal });
  // Android sends no touch events during a handle drag, and contextmenu when the handle is released.
  for (const eventName of ['contextmenu', 'pointerup', 'touchend']) {
    document.addEventListener(eventName, () => turnAfterHold.cancel(), { signal });
  }
  navigator.events.on('location', () => reportSelection());
}

/** Returns the direction of the page edge to which the user has just dragged one handle. */
function getHeldEdge(
  { layout }: Navigator,
  { range }: TextSelection,
  { range: previousRange }: TextSelection,
): TurnDirection | null {
  if (!(layout instanceof PagedLayout)) {
    return null;
  }
  const page = layout.getLocation();
  const isAtPageEnd = range.end.offset >= page.end.offset - EDGE_TOLERANCE;
  if (isEqual(range.start, previousRange.start) && isAtPageEnd && layout.canTurnWithinView(1)) {
    return 1;
  }
  const isAtPageStart = range.start.offset <= page.start.offset;
  const isStartDragged = isEqual(range.end, previousRange.end);
  return isStartDragged && isAtPageStart && layout.canTurnWithinView(-1) ? -1 : null;
}
