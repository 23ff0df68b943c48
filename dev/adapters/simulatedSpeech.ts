import mitt from 'mitt';

import {
  MAX_UTTERANCE_LENGTH,
  type MediaEvent,
  type MediaMetadata,
  type MediaSession,
  type PlaybackStatus,
  type SpeechEngine,
  type Utterance,
  type Voice,
} from '@platform/speech';

interface SpeechState {
  voices: Voice[];
  hasWordEvents: boolean;
  /** The next utterances fail, this many of them. */
  pendingErrorCount: number;
  /** Every utterance that has started. */
  utterances: Utterance[];
  lastWord: string | null;
  /** What the lock screen shows. */
  status: PlaybackStatus | 'inactive';
  metadata: MediaMetadata | null;
}

/** A silent speech engine with the real one's behaviour, and the system's media controls. */
export interface SimulatedSpeech {
  state: SpeechState;
  adapters: { speechEngine: SpeechEngine; mediaSession: MediaSession };
  /** Delivers the engine's next callback. Returns false if nothing is queued. */
  advanceSpeech(): boolean;
  sendMediaEvent(event: MediaEvent): void;
  updateState(changes: Partial<SpeechState>): void;
}

const VOICES: Voice[] = [
  { id: 'en-us-a', name: null, language: 'en-US' },
  { id: 'en-us-b', name: null, language: 'en-US' },
  { id: 'en-gb-a', name: null, language: 'en-GB' },
  { id: 'en-gb-b', name: null, language: 'en-GB' },
  { id: 'es-es-a', name: 'Lucía', language: 'es-ES' },
  { id: 'fr-fr-a', name: 'Margot', language: 'fr-FR' },
  { id: 'ru-ru-a', name: 'Vera', language: 'ru-RU' },
];

export function createSimulatedSpeech(): SimulatedSpeech {
  const events = mitt<{ event: MediaEvent }>();
  const state: SpeechState = {
    voices: VOICES,
    hasWordEvents: true,
    pendingErrorCount: 0,
    utterances: [],
    lastWord: null,
    status: 'inactive',
    metadata: null,
  };
  let queuedCallbacks: (() => void)[] = [];

  function updateState(changes: Partial<SpeechState>): void {
    Object.assign(state, changes);
  }

  const speechEngine: SpeechEngine = {
    listVoices: async () => state.voices,

    speakUtterance(utterance, { onStart, onWord, onDone, onError }) {
      const isKnownVoice = state.voices.some(voice => voice.id === utterance.voice.id);
      if (!isKnownVoice || utterance.text.length > MAX_UTTERANCE_LENGTH) {
        return;
      }
      if (state.pendingErrorCount > 0) {
        state.pendingErrorCount -= 1;
        queuedCallbacks.push(() => onError?.());
        return;
      }
      queuedCallbacks.push(() => {
        state.utterances.push(utterance);
        onStart?.();
      });
      for (const match of state.hasWordEvents ? utterance.text.matchAll(/[\p{L}\p{N}’]+/gu) : []) {
        queuedCallbacks.push(() => {
          state.lastWord = match[0];
          onWord?.(match.index, match[0].length);
        });
      }
      queuedCallbacks.push(() => onDone?.());
    },

    async stopSpeech() {
      // The stopped utterance still reports that it is done, late.
      queuedCallbacks = queuedCallbacks.slice(-1);
    },
  };

  const mediaSession: MediaSession = {
    activateSession: async () => updateState({ status: 'paused' }),
    deactivateSession: async () => updateState({ status: 'inactive', metadata: null }),
    setStatus: async status => updateState({ status }),
    setMetadata: async metadata => updateState({ metadata }),
    addListener(listener) {
      events.on('event', listener);
      return () => events.off('event', listener);
    },
  };

  return {
    state,
    updateState,
    adapters: { speechEngine, mediaSession },
    sendMediaEvent: event => events.emit('event', event),
    advanceSpeech() {
      const callback = queuedCallbacks.shift();
      callback?.();
      return callback !== undefined;
    },
  };
}
