import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useAppTheme } from '@theme/appTheme';
import { RADIUS, SPACING } from '@theme/tokens';

export function Panel({ style, ...props }: ViewProps): ReactElement {
  const { colors } = useAppTheme();
  return <View style={[styles.panel, { backgroundColor: colors.card }, style]} {...props} />;
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADIUS.card },
});
