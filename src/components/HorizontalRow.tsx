import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { SPACING } from '@theme/tokens';

interface HorizontalRowProps {
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

/** A row of chips or swatches that scrolls sideways, also inside a sheet. */
export function HorizontalRow({ children, ref }: HorizontalRowProps): ReactElement {
  return (
    <ScrollView
      ref={ref}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
