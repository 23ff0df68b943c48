import { useState, type ReactElement } from 'react';

import { IconAction } from '@components/IconAction';
import { Slider } from '@components/Slider';
import { getMessage } from '@strings/messages';

import { SeekRow } from './SeekRow';
import { usePageNavigation } from '../../hooks/usePageNavigation';
import { useReaderState } from '../../hooks/useReader';

interface PageSeekBarProps {
  /** Renders above the slider, for the current page or the one being dragged to. */
  renderPreview?(pageIndex: number): ReactElement;
}

/** The seek bar of a page-based book. */
export function PageSeekBar({ renderPreview }: PageSeekBarProps): ReactElement {
  const { pageIndex, pageCount, jumpToPage } = usePageNavigation();
  const viewer = useReaderState(state => state.viewer);
  const isRightToLeft = useReaderState(state => state.readingDirection === 'rtl');
  const [draggedIndex, setDraggedIndex] = useState<number | null>(null);
  const shownIndex = draggedIndex ?? pageIndex;
  const caption = getMessage('reader.pageOfTotal', { number: shownIndex + 1, total: pageCount });

  // A step keeps the chrome open, unlike a page turn, and leaves no Back chip, unlike a jump.
  function renderStepButton(isNext: boolean): ReactElement {
    const sectionIndex = pageIndex + (isNext ? 1 : -1);
    return (
      <IconAction
        icon={isNext === isRightToLeft ? 'chevron-left' : 'chevron-right'}
        label={getMessage(isNext ? 'reader.nextPage' : 'reader.previousPage')}
        isDisabled={sectionIndex < 0 || sectionIndex >= pageCount}
        onPress={() => viewer?.goToLocator({ sectionIndex, offset: 0 }, 'top')}
      />
    );
  }

  return (
    <>
      {renderPreview?.(shownIndex)}
      <SeekRow caption={caption} isRightToLeft={isRightToLeft}>
        {renderStepButton(false)}
        <Slider
          label={getMessage('reader.position')}
          valueText={caption}
          range={{ min: 0, max: pageCount - 1, step: 1 }}
          value={shownIndex}
          isReversed={isRightToLeft}
          onChange={setDraggedIndex}
          onComplete={selectedIndex => {
            jumpToPage(selectedIndex);
            setDraggedIndex(null);
          }}
        />
        {renderStepButton(true)}
      </SeekRow>
    </>
  );
}
