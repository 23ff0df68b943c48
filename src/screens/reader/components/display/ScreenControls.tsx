import type { ReactElement } from 'react';

import { SwitchRow } from '@components/SwitchRow';
import { usePreferences } from '@hooks/usePreferences';
import { ORIENTATION_LOCKS, READER_PREFERENCES } from '@services/preferences/readerPreferences';
import { getMessage } from '@strings/messages';

import { SegmentedRow } from './SettingRows';

export function OrientationRow(): ReactElement {
  const [preferences, updatePreferences] = usePreferences(READER_PREFERENCES);
  return (
    <SegmentedRow
      label={getMessage('display.orientation.title')}
      options={ORIENTATION_LOCKS}
      value={preferences.orientationLock}
      getOptionLabel={option => getMessage(`display.orientation.${option}`)}
      onChange={orientationLock => updatePreferences({ orientationLock })}
    />
  );
}

export function ScreenSwitches(): ReactElement {
  const [preferences, updatePreferences] = usePreferences(READER_PREFERENCES);
  return (
    <>
      <SwitchRow
        title={getMessage('display.immersive')}
        description={getMessage('display.immersiveDescription')}
        value={preferences.isImmersive}
        onChange={isImmersive => updatePreferences({ isImmersive })}
      />
      <SwitchRow
        title={getMessage('display.keepAwake')}
        value={preferences.isKeepAwakeEnabled}
        onChange={isKeepAwakeEnabled => updatePreferences({ isKeepAwakeEnabled })}
      />
    </>
  );
}
