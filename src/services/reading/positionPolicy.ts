import { compareLocators, type Locator } from '@formats/locator';
import type { LocationCause, ViewerLocation } from '@platform/viewer';

/** Two, so that reading an endnote that continues on a second page does not count. */
const READ_ON_PAGE_COUNT = 2;

/** Decides which of a viewer's locations become the stored reading position. */
export interface PositionPolicy {
  /** After a provisional jump, nothing is stored until the user reads on. */
  beginJump(isProvisional: boolean): void;
  isProvisional(): boolean;
  /** Returns true if `location` must be stored. */
  acceptLocation(location: ViewerLocation, cause: LocationCause): boolean;
}

export function createPositionPolicy(): PositionPolicy {
  let remainingPageCount = 0;
  let pageEnd: Locator | null = null;

  return {
    beginJump(isProvisional) {
      remainingPageCount = isProvisional ? READ_ON_PAGE_COUNT : 0;
      pageEnd = null;
    },

    isProvisional: () => remainingPageCount > 0,

    acceptLocation(location, cause) {
      if (remainingPageCount > 0) {
        const hasAdvanced = pageEnd !== null && compareLocators(location.start, pageEnd) >= 0;
        if (cause === 'move' && hasAdvanced) {
          remainingPageCount -= 1;
        }
        if (cause !== 'move' || hasAdvanced) {
          pageEnd = location.end;
        }
      }
      return remainingPageCount === 0 && (cause === 'move' || cause === 'jump');
    },
  };
}
