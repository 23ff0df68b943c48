import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@components/Button';
import { SwitchRow } from '@components/SwitchRow';
import { usePreferences } from '@hooks/usePreferences';
import {
  AUTO_SCROLL_SPEED_RANGE,
  READER_PREFERENCES,
} from '@services/preferences/readerPreferences';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

import { LightSliders, SystemBrightnessButton } from './LightControls';
import { PreferenceSlider } from './PreferenceSlider';
import { ScreenSwitches } from './ScreenControls';
import { useReader } from '../../hooks/useReader';
import { TapToDefineRow } from '../language/TapToDefineRow';

export function ComfortTab(): ReactElement {
  const { startAutoScroll } = useReader();
  const [preferences, updatePreferences] = usePreferences(READER_PREFERENCES);
  return (
    <>
      <LightSliders />
      <PreferenceSlider name="autoScrollSpeed" range={AUTO_SCROLL_SPEED_RANGE} />
      <View style={styles.actions}>
        <SystemBrightnessButton />
        <Button
          icon="play"
          label={getMessage('reader.autoScroll.start')}
          onPress={startAutoScroll}
        />
      </View>
      <SwitchRow
        title={getMessage('display.bionic')}
        description={getMessage('display.bionicDescription')}
        value={preferences.isBionicEnabled}
        onChange={isBionicEnabled => updatePreferences({ isBionicEnabled })}
      />
      <ScreenSwitches />
      <TapToDefineRow />
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingRight: SPACING.xs,
  },
});
