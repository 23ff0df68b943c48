import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LabelledAction } from '@components/LabelledAction';
import { useAppearance } from '@hooks/useAppearance';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

import { useReader } from '../../hooks/useReader';

export function Toolbar(): ReactElement {
  const { openPanel } = useReader();
  const { isDark, toggleDarkMode } = useAppearance();
  return (
    <View role="toolbar" style={styles.row}>
      <LabelledAction
        icon="format-list-bulleted"
        label={getMessage('reader.contents')}
        onPress={() => openPanel({ name: 'contents' })}
      />
      <LabelledAction
        icon="format-size"
        label={getMessage('reader.display')}
        onPress={() => openPanel({ name: 'display' })}
      />
      <LabelledAction
        icon={isDark ? 'white-balance-sunny' : 'weather-night'}
        label={getMessage(isDark ? 'reader.dayMode' : 'reader.nightMode')}
        onPress={toggleDarkMode}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
