import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@theme/tokens';

/** The row of `LabelledAction` elements at the bottom of the chrome. */
export function ToolRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View role="toolbar" style={styles.row}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
