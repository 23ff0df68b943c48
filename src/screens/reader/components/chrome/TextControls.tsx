import type { ReactElement } from 'react';

import { AidChips } from './AidChips';
import { SeekBar } from './SeekBar';
import { Toolbar } from './Toolbar';

export function TextControls(): ReactElement {
  return (
    <>
      <AidChips />
      <SeekBar />
      <Toolbar />
    </>
  );
}
