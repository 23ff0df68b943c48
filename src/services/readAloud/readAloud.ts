import { noop } from 'lodash-es';
import { createStore } from 'zustand/vanilla';

import { findBook, type Book } from '@database/queries/books';
import { getBookKind } from '@formats/bookFormat';
import type { Locator } from '@formats/locator';
import type { PlatformAdapters } from '@platform/adapters';
import type { MediaEvent, Voice } from '@platform/speech';

import { chooseVoice, saveVoiceChoice } from './chooseVoice';
import { extractTextAhead, rejectBackgroundExtraction } from './extractTextAhead';
import { createListeningRecorder, type ListeningRecorderDependencies } from './listeningRecorder';
import { mirrorToMediaSession } from './mirrorToMediaSession';
import {
  updatePlayback,
  type Playback,
  type PlaybackStore,
  type SleepTimer,
} from './playbackState';
import { createSleepTimer } from './sleepTimer';
import { createSpeaker } from './speaker';
import { findSentenceFrom } from './spokenSentences';
import type { Preferences } from '../preferences/preferences';
import { READ_ALOUD_PREFERENCES } from '../preferences/readAloudPreferences';
import { restoreLocator } from '../publication/locators';
import type { Publications } from '../publication/publications';
import { resolveLanguage } from '../text/language';

/** `started`, or why the book cannot be read aloud. */
export type ListenOutcome = 'started' | 'imageBook' | 'scan' | 'noText' | 'noEngine';

export interface ReadAloud {
  store: PlaybackStore;
  /** Starts at `locator`, or else at the book's stored position. */
  startListening(book: Book, locator?: Locator): Promise<ListenOutcome>;
  resumeListening(): Promise<void>;
  pauseListening(): Promise<void>;
  stopListening(): Promise<void>;
  skipSentence(direction: 1 | -1): Promise<void>;
  setSleepTimer(option: SleepTimer['option']): void;
  /** Uses `voice` now, and for later books in the same language. */
  selectVoice(voice: Voice): void;
  /** Pauses the book and speaks `text` once, such as a voice's sample or a word. */
  speakSample(text: string, voice: Voice): Promise<void>;
}

interface ReadAloudDependencies
  extends
    ListeningRecorderDependencies,
    Pick<PlatformAdapters, 'appLifecycle' | 'fileSystem' | 'mediaSession' | 'speechEngine'> {
  preferences: Preferences;
  publications: Publications;
}

export function createReadAloud(dependencies: ReadAloudDependencies): ReadAloud {
  const {
    appLifecycle,
    database,
    dataChanges,
    mediaSession,
    preferences,
    publications,
    speechEngine,
  } = dependencies;
  const store: PlaybackStore = createStore<{ playback: Playback | null }>(() => ({
    playback: null,
  }));
  const recorder = createListeningRecorder(store, dependencies);
  const speaker = createSpeaker(store, finishBook, dependencies);
  const getPlayback = (): Playback | null => store.getState().playback;
  const pauseListening = (): Promise<void> => speaker.pauseSpeech();

  function finishBook(playback: Playback): void {
    recorder.recordBookEnd(playback);
    void stopListening();
  }

  function stopListening(): Promise<void> {
    store.setState({ playback: null });
    return speaker.pauseSpeech();
  }

  function resumeListening(): Promise<void> {
    // This clears a sleep timer that expired during the pause.
    speaker.checkDeadlines();
    return speaker.playSpeech();
  }

  async function startListening(book: Book, locator?: Locator): Promise<ListenOutcome> {
    if (getBookKind(book.format) === 'comic') {
      return 'imageBook';
    }
    const [publication, voices] = await Promise.all([
      publications.openPublication(book),
      speechEngine.listVoices(),
    ]);
    if (publication.structure.isScan) {
      return 'scan';
    }
    if (voices.length === 0) {
      return 'noEngine';
    }
    const start = locator ?? (await restoreLocator(publication, book.locator));
    const language = resolveLanguage(
      book.language,
      (await publication.loadSection(start.sectionIndex)).text,
    );
    const sentence = await findSentenceFrom(publication, start, language);
    if (!sentence) {
      return 'noText';
    }

    const previousTimer = getPlayback()?.sleepTimer;
    const playback: Playback = {
      book,
      publication:
        book.format === 'pdf' ? rejectBackgroundExtraction(publication, appLifecycle) : publication,
      language,
      voice: chooseVoice(voices, language, preferences),
      status: 'paused',
      sentence,
      word: null,
      sleepTimer:
        previousTimer && 'deadlineMs' in previousTimer ? previousTimer : { option: 'off' },
      problem: null,
      lastExtractedPageNumber: null,
    };
    recorder.recordStart(playback);
    store.setState({ playback });
    await resumeListening();
    return 'started';
  }

  const mediaEventHandlers: Record<MediaEvent, () => unknown> = {
    play: resumeListening,
    pause: pauseListening,
    stop: stopListening,
    next: () => speaker.skipSentence(1),
    previous: () => speaker.skipSentence(-1),
    tick: speaker.checkDeadlines,
    interruptionBegan: () =>
      getPlayback()?.status === 'playing' && speaker.pauseSpeech('interrupted'),
    interruptionEnded: () => getPlayback()?.status === 'interrupted' && speaker.playSpeech(),
  };
  mediaSession.addListener(event => mediaEventHandlers[event]());
  mirrorToMediaSession(store, pauseListening, dependencies);
  extractTextAhead(store, appLifecycle);

  // A new speed or voice takes effect from the current word.
  preferences.addListener(READ_ALOUD_PREFERENCES, () => {
    if (getPlayback()?.status === 'playing') {
      void speaker.playSpeech();
    }
  });

  dataChanges.addListener(topic => {
    const bookId = getPlayback()?.book.id;
    if (topic === 'books' && bookId) {
      findBook(database, bookId).then(book => (book ? undefined : stopListening()), noop);
    }
  });

  return {
    store,
    startListening,
    resumeListening,
    pauseListening,
    stopListening,
    skipSentence: speaker.skipSentence,

    setSleepTimer(option) {
      const playback = getPlayback();
      if (playback) {
        updatePlayback(store, { sleepTimer: createSleepTimer(option, playback) });
      }
    },

    selectVoice(voice) {
      updatePlayback(store, { voice, problem: null });
      saveVoiceChoice(voice, getPlayback()?.language ?? voice.language, preferences);
    },

    async speakSample(text, voice) {
      await pauseListening();
      speechEngine.speakUtterance({ text, voice, speed: 1, volume: 1 }, {});
    },
  };
}
