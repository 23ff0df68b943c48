import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@components/Chip';
import { useAppearance } from '@hooks/useAppearance';
import { usePreferences } from '@hooks/usePreferences';
import { READER_PREFERENCES } from '@services/preferences/readerPreferences';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

export function AidChips(): ReactElement {
  const [{ isRulerEnabled, isFocusEnabled }, updatePreferences] =
    usePreferences(READER_PREFERENCES);
  const { isDark, toggleDarkMode } = useAppearance();
  return (
    <View style={styles.row}>
      <Chip
        role="checkbox"
        icon="ruler"
        label={getMessage('reader.ruler')}
        isSelected={isRulerEnabled}
        onPress={() => updatePreferences({ isRulerEnabled: !isRulerEnabled })}
      />
      <Chip
        role="checkbox"
        icon="image-filter-center-focus"
        label={getMessage('reader.focus')}
        isSelected={isFocusEnabled}
        onPress={() => updatePreferences({ isFocusEnabled: !isFocusEnabled })}
      />
      <Chip
        role="checkbox"
        icon="weather-night"
        label={getMessage('reader.nightMode')}
        isSelected={isDark}
        onPress={toggleDarkMode}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.md,
  },
});
