import { useReaderState } from '../../hooks/useReader';
import { useStableInsets } from '../../hooks/useStableInsets';

interface PageFrame {
  position: 'absolute';
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** Returns the style that keeps the pages clear of the system's bars and the read-aloud bar. */
export function usePageFrame(): PageFrame {
  const { top, right, bottom, left } = useStableInsets();
  const bottomObstruction = useReaderState(state => state.bottomObstruction);
  return { position: 'absolute', top, right, bottom: bottom + bottomObstruction, left };
}
