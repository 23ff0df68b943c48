import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '@theme/appTheme';
import { RADIUS, SHADOW, SPACING } from '@theme/tokens';

/** A row of controls that floats over the page. */
export function FloatingPill({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useAppTheme();
  return <View style={[styles.pill, { backgroundColor: colors.bar }]}>{children}</View>;
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.sheet,
    boxShadow: SHADOW.floating,
  },
});
