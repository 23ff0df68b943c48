import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@components/Button';
import { usePreferences } from '@hooks/usePreferences';
import {
  BRIGHTNESS_RANGE,
  READER_PREFERENCES,
  WARMTH_RANGE,
} from '@services/preferences/readerPreferences';
import { formatPercent } from '@strings/formatting';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

import { SliderRow } from './SettingRows';
import { useBrightness } from '../../hooks/useBrightness';

export function LightSliders(): ReactElement {
  const [{ warmth }, updatePreferences] = usePreferences(READER_PREFERENCES);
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
      <SliderRow
        label={getMessage('display.warmth')}
        valueText={String(warmth)}
        range={WARMTH_RANGE}
        value={warmth}
        onChange={newWarmth => updatePreferences({ warmth: newWarmth })}
      />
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
