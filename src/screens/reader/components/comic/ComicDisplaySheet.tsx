import type { ReactElement } from 'react';

import { Sheet } from '@components/Sheet';
import { getMessage } from '@strings/messages';

import { useReader } from '../../hooks/useReader';
import { LightSliders, SystemBrightnessButton } from '../display/LightControls';
import { OrientationRow, ScreenSwitches } from '../display/ScreenControls';

export function ComicDisplaySheet(): ReactElement {
  const { closePanel } = useReader();
  return (
    <Sheet label={getMessage('display.title')} hasScrim={false} onDismiss={closePanel}>
      <LightSliders />
      <SystemBrightnessButton />
      <OrientationRow />
      <ScreenSwitches />
    </Sheet>
  );
}
