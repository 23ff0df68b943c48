import { useEffect, type ReactElement } from 'react';

import { Button } from '@components/Button';
import { useIsForeground } from '@hooks/useIsForeground';
import { usePlayback, useStartListening } from '@hooks/useReadAloud';
import { useServices } from '@hooks/useServices';
import { followPlayback } from '@services/readAloud/followPlayback';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { setColorAlpha } from '@theme/palette';

import { ReadAloudBar } from './ReadAloudBar';
import { useReader, useReaderState } from '../../hooks/useReader';
import { FloatingPill } from '../chrome/FloatingPill';

/** The read-aloud bar and the highlight of the spoken text, while this book is read aloud. */
export function ReadAloudDock(): ReactElement | null {
  const { book } = useReader();
  return usePlayback(playback => playback.book.id === book.id) ? <ActiveDock /> : null;
}

function ActiveDock(): ReactElement {
  const { readAloud } = useServices();
  const reader = useReader();
  const { primary } = useAppTheme().colors;
  const isForeground = useIsForeground();
  const isFollowingSpeech = useReaderState(state => state.isFollowingSpeech);
  const startListening = useStartListening(reader.book);

  // A WebView is suspended in the background, so it gets one update on return in place of a backlog.
  useEffect(() => {
    if (isForeground) {
      return followPlayback(reader, readAloud.store, {
        sentence: { backgroundColor: setColorAlpha(primary, 0.14) },
        word: { backgroundColor: setColorAlpha(primary, 0.3) },
      });
    }
  }, [isForeground, primary, readAloud, reader]);

  return (
    <>
      {!isFollowingSpeech && (
        <FloatingPill>
          <Button
            icon="headphones"
            label={getMessage('readAloud.backToSpeech')}
            onPress={() => reader.store.setState({ isFollowingSpeech: true })}
          />
          <Button
            label={getMessage('readAloud.listenFromHere')}
            onPress={() => {
              startListening(reader.store.getState().position);
            }}
          />
        </FloatingPill>
      )}
      <ReadAloudBar />
    </>
  );
}
