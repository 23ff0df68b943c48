import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Command, MediaControl, PlaybackState } from 'expo-media-control';
import { once } from 'lodash-es';
import mitt from 'mitt';

import type { MediaEvent, MediaSession } from '@platform/speech';

import { createSilentLoop } from './silentLoop';

const EVENTS_BY_COMMAND = new Map<Command, MediaEvent>([
  [Command.PREVIOUS_TRACK, 'previous'],
  [Command.PLAY, 'play'],
  [Command.PAUSE, 'pause'],
  [Command.NEXT_TRACK, 'next'],
  [Command.STOP, 'stop'],
]);

/** Android finishes disabling after its promise has resolved, and would undo an earlier enable. */
const DISABLE_DURATION_MS = 500;

const emitter = mitt<{ event: MediaEvent }>();
let disabledAtMs = 0;

const getLoopControl = once(() => createSilentLoop(event => emitter.emit('event', event)));

const forwardCommands = once(() =>
  MediaControl.addListener(({ command }) => {
    const event = EVENTS_BY_COMMAND.get(command);
    if (event) {
      emitter.emit('event', event);
    }
  }),
);

export const mediaSession: MediaSession = {
  async activateSession() {
    const remainingMs = disabledAtMs + DISABLE_DURATION_MS - Date.now();
    if (remainingMs > 0) {
      await new Promise(resolve => setTimeout(resolve, remainingMs));
    }
    forwardCommands();
    await MediaControl.enableMediaControls({
      capabilities: [...EVENTS_BY_COMMAND.keys()],
      compactCapabilities: [Command.PREVIOUS_TRACK, Command.PLAY, Command.NEXT_TRACK],
    });
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMix',
    });
    await setIsAudioActiveAsync(true);
  },

  async deactivateSession() {
    getLoopControl()(false);
    await MediaControl.disableMediaControls();
    disabledAtMs = Date.now();
    await setIsAudioActiveAsync(false);
  },

  async setStatus(status) {
    if (status !== 'interrupted') {
      getLoopControl()(status === 'playing');
    }
    await MediaControl.updatePlaybackState(
      status === 'playing' ? PlaybackState.PLAYING : PlaybackState.PAUSED,
    );
  },

  setMetadata: ({ title, subtitle, artworkUri }) =>
    MediaControl.updateMetadata({
      title,
      artist: subtitle,
      ...(artworkUri && { artwork: { uri: artworkUri } }),
    }),

  addListener(listener) {
    emitter.on('event', listener);
    return () => emitter.off('event', listener);
  },
};
