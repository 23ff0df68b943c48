import type { ViewerLocation } from '@platform/viewer';

/** The location of a viewer that shows the printed page `pageIndex`, whatever text it has. */
export function getPageLocation(pageIndex: number, pageCount: number): ViewerLocation {
  return {
    start: { sectionIndex: pageIndex, offset: 0 },
    end: { sectionIndex: pageIndex, offset: Number.MAX_SAFE_INTEGER },
    isAtBookEnd: pageIndex === pageCount - 1,
  };
}
