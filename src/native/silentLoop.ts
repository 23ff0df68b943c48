import { createAudioPlayer, createAudioPlaylist } from 'expo-audio';
import { Platform } from 'react-native';

import type { MediaEvent } from '@platform/speech';

import silenceAssetId from '../../assets/silence.wav';

const UPDATE_INTERVAL_MS = 1000;

interface LoopStatus {
  playing: boolean;
  isBuffering: boolean;
}

interface LoopPlayer {
  play(): void;
  pause(): void;
}

// On Android a player would create a second media session, which takes the headset's buttons. On
// iOS a playlist pauses at the end of each loop, which would look like an interruption.
function createLoopPlayer(onStatus: (status: LoopStatus) => void): LoopPlayer {
  if (Platform.OS === 'android') {
    const playlist = createAudioPlaylist({
      sources: [silenceAssetId],
      loop: 'single',
      updateInterval: UPDATE_INTERVAL_MS,
    });
    playlist.addListener('playlistStatusUpdate', onStatus);
    return playlist;
  }

  const player = createAudioPlayer(silenceAssetId, {
    updateInterval: UPDATE_INTERVAL_MS,
    keepAudioSessionActive: true,
  });
  player.loop = true;
  player.addListener('playbackStatusUpdate', onStatus);
  // iOS sends no event of its own for an interruption, but its JS timers run in the background.
  let pollTimer: ReturnType<typeof setInterval> | undefined;
  return {
    play() {
      pollTimer ??= setInterval(() => onStatus(player), UPDATE_INTERVAL_MS / 4);
      player.play();
    },
    pause() {
      clearInterval(pollTimer);
      pollTimer = undefined;
      player.pause();
    },
  };
}

/**
 * The speech engine holds no audio focus or wake lock and reports no interruption. Playing silence
 * beside it provides all three. Returns the function that starts and stops the loop.
 */
export function createSilentLoop(
  emitEvent: (event: MediaEvent) => void,
): (shouldPlay: boolean) => void {
  let phase: 'stopped' | 'starting' | 'playing' | 'interrupted' = 'stopped';

  const player = createLoopPlayer(({ playing, isBuffering }) => {
    if (playing && phase === 'stopped') {
      // The system restarts the loop after a call, even if the user paused during the call.
      player.pause();
    } else if (playing) {
      const event = phase === 'interrupted' ? 'interruptionEnded' : 'tick';
      phase = 'playing';
      emitEvent(event);
    } else if (phase === 'playing' && !isBuffering) {
      phase = 'interrupted';
      emitEvent('interruptionBegan');
    }
  });

  return shouldPlay => {
    if (!shouldPlay) {
      phase = 'stopped';
      player.pause();
    } else if (phase !== 'playing') {
      phase = 'starting';
      player.play();
    }
  };
}
