import { noop } from 'lodash-es';

import type { Playback, PlaybackStore } from './playbackState';
import { getProgress } from '../publication/progress';
import {
  createPositionWriter,
  type PositionWriter,
  type PositionWriterDependencies,
} from '../reading/positionWriter';
import type { SessionTracker } from '../stats/sessionTracker';

export interface ListeningRecorderDependencies extends PositionWriterDependencies {
  sessionTracker: SessionTracker;
}

interface ListeningRecorder {
  recordStart(playback: Playback): void;
  recordBookEnd(playback: Playback): void;
}

/** Stores the position and the listening time. A failed write does not interrupt the speech. */
export function createListeningRecorder(
  store: PlaybackStore,
  dependencies: ListeningRecorderDependencies,
): ListeningRecorder {
  const { sessionTracker } = dependencies;
  let writer: PositionWriter | undefined;

  store.subscribe(({ playback }, { playback: previous }) => {
    const wasPlaying = previous?.status === 'playing';
    if (playback?.status !== 'playing') {
      if (wasPlaying) {
        void sessionTracker.stopListening();
        void writer?.publishChanges();
      }
    } else if (!wasPlaying || playback.sentence !== previous.sentence) {
      const { start } = playback.sentence.range;
      writer?.writePosition(start, getProgress(playback.publication.getIndex(), start)).catch(noop);
      void sessionTracker.recordListening(playback.book.id);
    }
  });

  return {
    recordStart({ book, publication, sentence }) {
      void writer?.publishChanges();
      writer = createPositionWriter(book.id, publication, dependencies);
      writer.writeRecentPosition(sentence.range.start, 'listening').catch(noop);
    },
    recordBookEnd({ sentence }) {
      writer?.writePosition(sentence.range.start, 1).catch(noop);
    },
  };
}
