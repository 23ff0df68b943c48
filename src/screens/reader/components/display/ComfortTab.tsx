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
import { SliderRow } from './SettingRows';
import { useReader } from '../../hooks/useReader';

export function ComfortTab(): ReactElement {
  const { startAutoScroll } = useReader();
  const [preferences, updatePreferences] = usePreferences(READER_PREFERENCES);
  return (
    <>
      <LightSliders />
      <SliderRow
        label={getMessage('reader.autoScroll.title')}
        valueText={String(preferences.autoScrollSpeed)}
        range={AUTO_SCROLL_SPEED_RANGE}
        value={preferences.autoScrollSpeed}
        onChange={autoScrollSpeed => updatePreferences({ autoScrollSpeed })}
      />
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

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingRight: SPACING.xs,
  },
});
