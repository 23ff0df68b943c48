import { isEqual } from 'lodash-es';

import type { Locator } from '@formats/locator';
import type { ReaderHostFunctions, ReaderSlice, SliceRequest } from '@platform/rpc/readerPage';

import type { LayoutContext } from './layout';

/** More than a phone's screen holds at the default font size. */
const FIRST_SLICE_LENGTH = 1300;

/** Requests the text at `locator` at once, because a preloaded page may have no size to lay it out in yet. */
export function createSliceLoader(
  host: ReaderHostFunctions,
  locator: Locator,
): LayoutContext['loadSlice'] {
  const firstRequest: SliceRequest = { locator, placement: 'top', length: FIRST_SLICE_LENGTH };
  let firstSlice: Promise<ReaderSlice | null> | null = host
    .loadSlice(firstRequest)
    .catch(() => null);

  return async request => {
    const isCovered =
      request.placement === 'top' &&
      request.length <= FIRST_SLICE_LENGTH &&
      isEqual(request.locator, locator);
    const slice = isCovered ? firstSlice : null;
    // It is used once, because a later layout may have interlinear text.
    firstSlice = null;
    return (await slice) ?? host.loadSlice(request);
  };
}
