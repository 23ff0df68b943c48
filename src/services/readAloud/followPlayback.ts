import { isLocatorInRange, type Locator } from '@formats/locator';
import type { Unsubscribe } from '@platform/system';
import type { DecorationStyle } from '@platform/viewer';

import type { Playback, PlaybackStore } from './playbackState';
import type { ReaderController } from '../reading/readerController';
import type { ReaderEvents } from '../reading/readerState';

export interface SpeechStyles {
  sentence: DecorationStyle;
  word: DecorationStyle;
}

function getSpokenLocator({ word, sentence }: Playback): Locator {
  return (word ?? sentence.range).start;
}

/** Highlights the spoken text, and keeps it on screen until the user pages away from it. */
export function followPlayback(
  reader: ReaderController,
  playbackStore: PlaybackStore,
  styles: SpeechStyles,
): Unsubscribe {
  function drawPlayback(playback: Playback | null): void {
    const ranges = { sentence: playback?.sentence.range, word: playback?.word };
    for (const id of ['sentence', 'word'] as const) {
      const range = ranges[id];
      reader.setDecorations(`spoken-${id}`, range ? [{ id, range, style: styles[id] }] : []);
    }
  }

  function showPlayback(): void {
    const { playback } = playbackStore.getState();
    const { viewer, isFollowingSpeech, location, selection } = reader.store.getState();
    if (playback?.book.id !== reader.book.id) {
      return;
    }
    drawPlayback(playback);
    if (isFollowingSpeech && !selection) {
      viewer?.revealLocator(getSpokenLocator(playback));
    } else if (location && isLocatorInRange(getSpokenLocator(playback), location)) {
      reader.store.setState({ isFollowingSpeech: true });
    }
  }

  function handleLocation({ location, cause }: ReaderEvents['location']): void {
    const { playback } = playbackStore.getState();
    if (playback && cause !== 'layout') {
      const isFollowingSpeech =
        cause === 'reveal' || isLocatorInRange(getSpokenLocator(playback), location);
      reader.store.setState({ isFollowingSpeech });
    }
  }

  reader.store.setState({ isFollowingSpeech: true });
  showPlayback();
  reader.events.on('location', handleLocation);
  const unsubscribeFromPlayback = playbackStore.subscribe(showPlayback);
  const unsubscribeFromReader = reader.store.subscribe((state, previous) => {
    if (
      state.isFollowingSpeech &&
      (!previous.isFollowingSpeech || state.viewer !== previous.viewer)
    ) {
      showPlayback();
    }
  });

  return () => {
    reader.events.off('location', handleLocation);
    unsubscribeFromPlayback();
    unsubscribeFromReader();
    drawPlayback(null);
  };
}
