import { useMutation } from '@tanstack/react-query';
import { compact } from 'lodash-es';
import { useState, type ReactElement } from 'react';

import { IconAction } from '@components/IconAction';
import { Slider } from '@components/Slider';
import { showSnackbar } from '@components/SnackbarHost';
import { useReadingTimeFormatter } from '@hooks/useReadingTimeFormatter';
import { loadLocatorAtProgress } from '@services/publication/locators';
import {
  findChapterAfter,
  findChapterAt,
  findChapterBefore,
  getLocatorAtProgress,
} from '@services/publication/progress';
import { formatChapterTitle } from '@strings/bookLabels';
import { formatPercent } from '@strings/formatting';
import { getMessage } from '@strings/messages';

import { SeekRow } from './SeekRow';
import { useReader, useReaderState } from '../../hooks/useReader';

const PROGRESS_RANGE = { min: 0, max: 1, step: 0.001 };

export function SeekBar(): ReactElement {
  const { book, publication, jumpToLocator } = useReader();
  const summary = useReaderState(state => state.summary);
  const formatReadingTime = useReadingTimeFormatter(book.language);
  const [draggedProgress, setDraggedProgress] = useState<number | null>(null);
  const isRightToLeft = publication.structure.readingDirection === 'rtl';
  const progress = draggedProgress ?? summary.progress;

  function getCaptionDetail(): string {
    if (draggedProgress === null) {
      const duration = formatReadingTime(summary.bookRemainingLength);
      return getMessage(progress === 1 ? 'reader.endOfBook' : 'reader.timeLeftInBook', {
        duration,
      });
    }
    const index = publication.getIndex();
    return formatChapterTitle(findChapterAt(index, getLocatorAtProgress(index, draggedProgress)));
  }

  const { mutate: seekToProgress } = useMutation({
    mutationFn: (targetProgress: number) => loadLocatorAtProgress(publication, targetProgress),
    onSuccess: locator => jumpToLocator(locator, { placement: 'within', isProvisional: false }),
    onError: () => showSnackbar(getMessage('reader.sectionFailed')),
    onSettled: () => setDraggedProgress(null),
  });

  return (
    <SeekRow
      caption={compact([formatPercent(progress), getCaptionDetail()]).join(' · ')}
      isRightToLeft={isRightToLeft}
    >
      <ChapterButton isNext={false} isRightToLeft={isRightToLeft} />
      <Slider
        label={getMessage('reader.position')}
        valueText={formatPercent(progress)}
        range={PROGRESS_RANGE}
        value={progress}
        isReversed={isRightToLeft}
        onChange={setDraggedProgress}
        onComplete={seekToProgress}
      />
      <ChapterButton isNext isRightToLeft={isRightToLeft} />
    </SeekRow>
  );
}

interface ChapterButtonProps {
  isNext: boolean;
  isRightToLeft: boolean;
}

function ChapterButton({ isNext, isRightToLeft }: ChapterButtonProps): ReactElement {
  const { publication, jumpToLocator } = useReader();
  const findChapter = isNext ? findChapterAfter : findChapterBefore;
  const chapter = useReaderState(state => findChapter(publication.getIndex(), state.position));
  return (
    <IconAction
      icon={isNext === isRightToLeft ? 'chevron-left' : 'chevron-right'}
      label={getMessage(isNext ? 'reader.nextChapter' : 'reader.previousChapter')}
      isDisabled={!chapter}
      onPress={() =>
        chapter && jumpToLocator(chapter.start, { placement: 'top', isProvisional: false })
      }
    />
  );
}
