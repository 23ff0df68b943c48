import type { PlaybackStatus, SpeechEngine } from '@platform/speech';

import { TextNotExtractedError } from './extractTextAhead';
import {
  updatePlayback,
  type Playback,
  type PlaybackProblem,
  type PlaybackStore,
} from './playbackState';
import { getFadeVolume, hasSleepTimerExpired } from './sleepTimer';
import { findSentenceBefore, findSentenceFrom } from './spokenSentences';
import type { Preferences } from '../preferences/preferences';
import { READ_ALOUD_PREFERENCES } from '../preferences/readAloudPreferences';

/** Speaks the store's playback one sentence after another. It uses no JS timer and no WebView. */
export interface Speaker {
  /** Speaks from the current word, with the current voice and speed. */
  playSpeech(): Promise<void>;
  pauseSpeech(status?: PlaybackStatus): Promise<void>;
  skipSentence(direction: 1 | -1): Promise<void>;
  /** Pauses if the sleep timer has expired or the engine has not started an utterance in time. */
  checkDeadlines(): void;
}

interface SpeakerDependencies {
  preferences: Preferences;
  speechEngine: SpeechEngine;
}

const START_TIMEOUT_MS = 10_000;
const MAX_ATTEMPT_COUNT = 3;

export function createSpeaker(
  store: PlaybackStore,
  onBookEnd: (playback: Playback) => void,
  { preferences, speechEngine }: SpeakerDependencies,
): Speaker {
  /** Increased by every command. A callback or a load from an earlier generation is ignored. */
  let generation = 0;
  let startDeadlineMs = Infinity;

  function cancelUtterance(): Promise<void> {
    generation += 1;
    startDeadlineMs = Infinity;
    return speechEngine.stopSpeech();
  }

  function pauseSpeech(status: PlaybackStatus = 'paused'): Promise<void> {
    updatePlayback(store, { status });
    return cancelUtterance();
  }

  function pauseForProblem(problem: PlaybackProblem): void {
    void pauseSpeech();
    updatePlayback(store, { problem });
  }

  function checkDeadlines(): void {
    const { playback } = store.getState();
    if (playback && hasSleepTimerExpired(playback)) {
      updatePlayback(store, { sleepTimer: { option: 'off' } });
      void pauseSpeech();
    } else if (Date.now() >= startDeadlineMs) {
      pauseForProblem('engineSilent');
    }
  }

  function speakCurrentSentence(attemptNumber: number = 1): void {
    checkDeadlines();
    const { playback } = store.getState();
    if (playback?.status !== 'playing') {
      return;
    }
    const { sentence, word, voice, sleepTimer } = playback;
    if (!voice) {
      pauseForProblem('noVoice');
      return;
    }

    const { sectionIndex } = sentence.range.start;
    const resumeIndex = word ? Math.max(0, sentence.sourceOffsets.indexOf(word.start.offset)) : 0;
    const sourceOffsets = sentence.sourceOffsets.slice(resumeIndex);
    const { speed } = preferences.getPreference(READ_ALOUD_PREFERENCES);
    const utteranceGeneration = ++generation;
    const ignoreIfStale =
      <Parameters extends unknown[]>(callback: (...parameters: Parameters) => unknown) =>
      (...parameters: Parameters) =>
        utteranceGeneration === generation && callback(...parameters);

    startDeadlineMs = Date.now() + START_TIMEOUT_MS;
    speechEngine.speakUtterance(
      { text: sentence.text.slice(resumeIndex), voice, speed, volume: getFadeVolume(sleepTimer) },
      {
        onStart: ignoreIfStale(() => (startDeadlineMs = Infinity)),
        onWord: ignoreIfStale((offset, length) => {
          const wordOffsets = sourceOffsets.slice(offset, offset + length);
          if (wordOffsets.length > 0) {
            const start = { sectionIndex, offset: wordOffsets[0] };
            const end = { sectionIndex, offset: wordOffsets[wordOffsets.length - 1] + 1 };
            updatePlayback(store, { word: { start, end } });
          }
          checkDeadlines();
        }),
        onDone: ignoreIfStale(() => moveToSentence(1)),
        onError: ignoreIfStale(() =>
          attemptNumber < MAX_ATTEMPT_COUNT
            ? speakCurrentSentence(attemptNumber + 1)
            : pauseForProblem('engineFailed'),
        ),
      },
    );
  }

  async function moveToSentence(direction: 1 | -1): Promise<void> {
    const { playback } = store.getState();
    if (!playback) {
      return;
    }
    const { publication, language } = playback;
    const { start, end } = playback.sentence.range;
    const loadGeneration = ++generation;
    const [result] = await Promise.allSettled([
      direction === 1
        ? findSentenceFrom(publication, end, language)
        : findSentenceBefore(publication, start, language),
    ]);
    if (loadGeneration !== generation) {
      return;
    }

    if (result.status === 'rejected') {
      pauseForProblem(
        result.reason instanceof TextNotExtractedError ? 'textNotExtracted' : 'sectionFailed',
      );
    } else if (!result.value && direction === 1) {
      onBookEnd(playback);
    } else {
      updatePlayback(store, { sentence: result.value ?? playback.sentence, word: null });
      speakCurrentSentence();
    }
  }

  return {
    pauseSpeech,
    checkDeadlines,

    async playSpeech() {
      updatePlayback(store, { status: 'playing', problem: null });
      const stopping = cancelUtterance();
      const commandGeneration = generation;
      await stopping;
      if (commandGeneration === generation) {
        speakCurrentSentence();
      }
    },

    async skipSentence(direction) {
      await cancelUtterance();
      await moveToSentence(direction);
    },
  };
}
