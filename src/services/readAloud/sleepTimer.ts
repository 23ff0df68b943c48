import { clamp } from 'lodash-es';

import { compareLocators } from '@formats/locator';

import type { Playback, SleepTimer } from './playbackState';
import { findChapterAfter } from '../publication/progress';

const FADE_DURATION_MS = 30_000;
const MIN_VOLUME = 0.15;

export function createSleepTimer(
  option: SleepTimer['option'],
  { publication, sentence }: Playback,
): SleepTimer {
  if (option === 'chapter') {
    const nextChapter = findChapterAfter(publication.getIndex(), sentence.range.start);
    return { option, nextChapterStart: nextChapter?.start ?? null };
  }
  return option === 'off' ? { option } : { option, deadlineMs: Date.now() + option * 60_000 };
}

// Android suspends JS timers in the background, so this is checked on each speech event.
export function hasSleepTimerExpired({ sleepTimer, sentence }: Playback): boolean {
  if (sleepTimer.option === 'chapter') {
    const { nextChapterStart } = sleepTimer;
    return (
      nextChapterStart !== null && compareLocators(sentence.range.start, nextChapterStart) >= 0
    );
  }
  return sleepTimer.option !== 'off' && Date.now() >= sleepTimer.deadlineMs;
}

/** An utterance's volume is fixed when it is queued, so the fade has one step per sentence. */
export function getFadeVolume(sleepTimer: SleepTimer): number {
  if (!('deadlineMs' in sleepTimer)) {
    return 1;
  }
  return clamp((sleepTimer.deadlineMs - Date.now()) / FADE_DURATION_MS, MIN_VOLUME, 1);
}
