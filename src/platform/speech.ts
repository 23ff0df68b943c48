import type { Unsubscribe } from './system';

export interface Voice {
  id: string;
  /** Null if the engine has only a technical identifier for it. */
  name: string | null;
  /** A BCP 47 tag. */
  language: string;
}

export interface Utterance {
  /** At most `MAX_UTTERANCE_LENGTH` characters. */
  text: string;
  /** One of `listVoices`. */
  voice: Voice;
  /** A multiple of the voice's normal speed. */
  speed: number;
  /** From 0 to 1. */
  volume: number;
}

/** Any of these can still be called after `stopSpeech`. None is called for an invalid utterance. */
export interface UtteranceCallbacks {
  onStart?(): void;
  /** Some engines never call it. `offset` is relative to the utterance. */
  onWord?(offset: number, length: number): void;
  onDone?(): void;
  onError?(): void;
}

export const MAX_UTTERANCE_LENGTH = 4000;

/** It has no pause, because Android's engine has none. */
export interface SpeechEngine {
  /** Leaves out the voices that are known to send text to a server. */
  listVoices(): Promise<Voice[]>;
  /** Appends to the engine's queue. */
  speakUtterance(utterance: Utterance, callbacks: UtteranceCallbacks): void;
  stopSpeech(): Promise<void>;
}

/**
 * The first five come from the lock screen, the notification or a headset. An interruption is a
 * call, another app's audio or unplugged headphones, and ends only if the system returns the audio.
 * `tick` arrives about once a second during playback, also while JS timers are suspended.
 */
export type MediaEvent =
  | 'play'
  | 'pause'
  | 'next'
  | 'previous'
  | 'stop'
  | 'interruptionBegan'
  | 'interruptionEnded'
  | 'tick';

/** While `interrupted`, the session still waits for the system to return the audio. */
export type PlaybackStatus = 'playing' | 'paused' | 'interrupted';

export interface MediaMetadata {
  title: string;
  subtitle: string;
  artworkUri: string | null;
}

/** Shows the system's media controls, holds audio focus and keeps the app running. */
export interface MediaSession {
  /** Must be called in the foreground. */
  activateSession(): Promise<void>;
  deactivateSession(): Promise<void>;
  setStatus(status: PlaybackStatus): Promise<void>;
  setMetadata(metadata: MediaMetadata): Promise<void>;
  addListener(listener: (event: MediaEvent) => void): Unsubscribe;
}
