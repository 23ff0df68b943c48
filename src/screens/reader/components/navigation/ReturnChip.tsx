import type { ReactElement } from 'react';

import { Button } from '@components/Button';
import { IconAction } from '@components/IconAction';
import { getProgress } from '@services/publication/progress';
import { formatPercent } from '@strings/formatting';
import { getMessage } from '@strings/messages';

import { useReader, useReaderState } from '../../hooks/useReader';
import { FloatingPill } from '../chrome/FloatingPill';

/** Leads back to the position before the last jump. */
export function ReturnChip(): ReactElement | null {
  const { publication, store, returnFromJump } = useReader();
  const origin = useReaderState(state => state.returnStack.at(-1));

  if (!origin) {
    return null;
  }
  const progress = formatPercent(getProgress(publication.getIndex(), origin.locator));
  return (
    <FloatingPill>
      <Button
        icon="arrow-u-left-top"
        label={getMessage('reader.backToPosition', { progress })}
        onPress={returnFromJump}
      />
      <IconAction
        icon="close"
        label={getMessage('reader.stayHere')}
        onPress={() => store.setState({ returnStack: [] })}
      />
    </FloatingPill>
  );
}
