import type { ReactElement } from 'react';

import { LabelledAction } from '@components/LabelledAction';
import { getBookKind } from '@formats/bookFormat';
import { useStartListening } from '@hooks/useReadAloud';
import { getTextPosition } from '@services/reading/readerState';
import { getMessage } from '@strings/messages';

import { useReader } from '../../hooks/useReader';

/** Starts read-aloud at the selection, or else at the top of the visible page. */
export function ListenAction(): ReactElement {
  const { book, store } = useReader();
  const startListening = useStartListening(book);

  function listenFromHere(): void {
    const { selection, viewer } = store.getState();
    startListening(selection?.range.start ?? getTextPosition(store.getState()));
    viewer?.clearSelection();
    store.setState({ selection: null, isChromeVisible: false, autoScroll: 'off' });
  }

  return (
    <LabelledAction
      icon={getBookKind(book.format) === 'comic' ? 'headphones-off' : 'headphones'}
      label={getMessage('readAloud.listen')}
      onPress={listenFromHere}
    />
  );
}
