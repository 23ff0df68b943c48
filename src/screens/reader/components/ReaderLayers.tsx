import type { ReactElement } from 'react';

import { getBookKind } from '@formats/bookFormat';

import { useReader, useReaderState } from '../hooks/useReader';
import { useReaderLifecycle } from '../hooks/useReaderLifecycle';
import { useReadingSession } from '../hooks/useReadingSession';
import { AnnotationLayer } from './annotations/AnnotationLayer';
import { BottomDock } from './chrome/BottomDock';
import { TopBar } from './chrome/TopBar';
import { BrightnessSwipe } from './comfort/BrightnessSwipe';
import { useTapToDefine } from './language/useTapToDefine';
import { READER_PARTS } from './readerParts';
import { BookSearch } from './search/BookSearch';

/** The features over the page, from back to front. */
export function ReaderLayers(): ReactElement {
  const { book, publication } = useReader();
  const { Controls, hasText, canAutoScroll } = READER_PARTS[getBookKind(book.format)];
  const isSearchOpen = useReaderState(state => state.isSearchOpen);
  useReaderLifecycle();
  useReadingSession();
  useTapToDefine();

  return (
    <>
      <BrightnessSwipe />
      <TopBar hasText={hasText && !publication.structure.isScan} canAutoScroll={canAutoScroll} />
      <BottomDock>
        <Controls />
      </BottomDock>
      <AnnotationLayer />
      {isSearchOpen && <BookSearch />}
    </>
  );
}
