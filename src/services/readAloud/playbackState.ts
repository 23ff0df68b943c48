import type { StoreApi } from 'zustand/vanilla';

import type { Book } from '@database/queries/books';
import type { Locator, LocatorRange } from '@formats/locator';
import type { Publication } from '@formats/publication';
import type { PlaybackStatus, Voice } from '@platform/speech';

import type { SpokenSentence } from './spokenSentences';

export const SLEEP_TIMER_OPTIONS = ['off', 15, 30, 60, 'chapter'] as const;

export type SleepTimer =
  | { option: 'off' }
  | { option: 15 | 30 | 60; deadlineMs: number }
  /** `nextChapterStart` is null in the last chapter. */
  | { option: 'chapter'; nextChapterStart: Locator | null };

/** Why playback paused by itself. */
export type PlaybackProblem =
  'noVoice' | 'engineFailed' | 'engineSilent' | 'sectionFailed' | 'textNotExtracted';

export interface Playback {
  book: Book;
  publication: Publication;
  language: string;
  /** Null if no installed voice speaks `language` and the user has not chosen another. */
  voice: Voice | null;
  status: PlaybackStatus;
  sentence: SpokenSentence;
  /** Null until the engine reports a word of `sentence`. */
  word: LocatorRange | null;
  sleepTimer: SleepTimer;
  problem: PlaybackProblem | null;
  /** How far a PDF can be read with the screen off. Null if there is no such limit. */
  lastExtractedPageNumber: number | null;
}

/** `playback` is null while no book is being read aloud. */
export type PlaybackStore = StoreApi<{ playback: Playback | null }>;

export function updatePlayback(store: PlaybackStore, changes: Partial<Playback>): void {
  store.setState(({ playback }) => ({ playback: playback && { ...playback, ...changes } }));
}
