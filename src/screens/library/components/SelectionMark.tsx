import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@components/Icon';
import { useAppTheme } from '@theme/appTheme';
import { RADIUS, SPACING } from '@theme/tokens';

/** Drawn over the cover of a selected book. */
export function SelectionMark(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.overlay, { backgroundColor: colors.backdrop }]}>
      <View style={[styles.mark, { backgroundColor: colors.primary }]}>
        <Icon name="check" color={colors.onPrimary} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  mark: { padding: SPACING.xs, borderRadius: RADIUS.pill },
});
