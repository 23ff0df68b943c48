import { isLargePdf } from '@formats/limits';

import { useReader } from '../../hooks/useReader';

/** Returns why the system's renderer shows the pages, or null if pdf.js does. */
export function useNativeViewReason(): 'scan' | 'largeFile' | null {
  const { book, publication } = useReader();
  if (publication.structure.isScan) {
    return 'scan';
  }
  return isLargePdf(book) ? 'largeFile' : null;
}
