import { useReader, useReaderState } from './useReader';

interface PageNavigation {
  pageIndex: number;
  pageCount: number;
  jumpToPage(pageIndex: number): void;
}

/** For a page-based book, in which each section is one page. */
export function usePageNavigation(): PageNavigation {
  const { publication, jumpToLocator } = useReader();
  const pageCount = publication.sectionCount;
  // In a continuous scroll, a short last page never reaches the top of the screen.
  const pageIndex = useReaderState(state =>
    state.summary.progress === 1 ? pageCount - 1 : state.position.sectionIndex,
  );
  return {
    pageIndex,
    pageCount,
    jumpToPage(sectionIndex) {
      if (sectionIndex !== pageIndex) {
        jumpToLocator({ sectionIndex, offset: 0 }, { placement: 'top', isProvisional: false });
      }
    },
  };
}
