import { Mutex } from 'async-mutex';
import { isEqual } from 'lodash-es';

import type { FileSystem } from '@platform/fileSystem';
import type { MediaMetadata, MediaSession } from '@platform/speech';
import { formatAuthor, formatChapterTitle } from '@strings/bookLabels';
import { getMessage } from '@strings/messages';

import type { Playback, PlaybackStore } from './playbackState';
import { findChapterAt } from '../publication/progress';

/** Returns why playback has paused by itself, or else the chapter or the author. */
export function getPlaybackSubtitle({ book, publication, sentence, problem }: Playback): string {
  if (problem) {
    return getMessage(`readAloud.problem.${problem}.title`);
  }
  const chapter = findChapterAt(publication.getIndex(), sentence.range.start);
  return formatChapterTitle(chapter) || formatAuthor(book);
}

/** Keeps the lock screen and the notification in step with the playback. */
export function mirrorToMediaSession(
  store: PlaybackStore,
  onFailure: () => void,
  { fileSystem, mediaSession }: { fileSystem: FileSystem; mediaSession: MediaSession },
): void {
  const mutex = new Mutex();
  let shownMetadata: MediaMetadata | null = null;

  function enqueueCall(callSession: () => Promise<void>): void {
    mutex.runExclusive(callSession).catch(onFailure);
  }

  function showMetadata(playback: Playback): void {
    const { title, coverPath } = playback.book;
    const artworkUri = coverPath && fileSystem.getUri(coverPath);
    const metadata = { title, subtitle: getPlaybackSubtitle(playback), artworkUri };
    if (!isEqual(metadata, shownMetadata)) {
      shownMetadata = metadata;
      enqueueCall(() => mediaSession.setMetadata(metadata));
    }
  }

  store.subscribe(({ playback }, { playback: previous }) => {
    if (!playback) {
      shownMetadata = null;
      if (previous) {
        enqueueCall(mediaSession.deactivateSession);
      }
      return;
    }
    if (!previous) {
      enqueueCall(mediaSession.activateSession);
    }
    if (playback.sentence !== previous?.sentence || playback.problem !== previous.problem) {
      showMetadata(playback);
    }
    if (playback.status !== previous?.status) {
      enqueueCall(() => mediaSession.setStatus(playback.status));
    }
  });
}
