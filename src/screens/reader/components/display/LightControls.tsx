import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@components/Button';
import { BRIGHTNESS_RANGE, WARMTH_RANGE } from '@services/preferences/readerPreferences';
import { formatPercent } from '@strings/formatting';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

import { PreferenceSlider } from './PreferenceSlider';
import { SliderRow } from './SettingRows';
import { useBrightness } from '../../hooks/useBrightness';

export function LightSliders(): ReactElement {
  const { level, isOverridden, setLevel } = useBrightness();
  return (
    <>
      <SliderRow
        label={getMessage('display.brightness')}
        valueText={isOverridden ? formatPercent(level) : getMessage('display.systemBrightness')}
        range={BRIGHTNESS_RANGE}
        value={level}
        onChange={setLevel}
      />
      <PreferenceSlider name="warmth" range={WARMTH_RANGE} />
    </>
  );
}

export function SystemBrightnessButton(): ReactElement {
  const { isOverridden, setLevel } = useBrightness();
  return (
    <Button
      icon="brightness-auto"
      label={getMessage('display.useSystemBrightness')}
      isDisabled={!isOverridden}
      onPress={() => setLevel(null)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginHorizontal: SPACING.xs },
});
