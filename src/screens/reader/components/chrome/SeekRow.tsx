import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SecondaryText } from '@components/Typography';
import { SPACING } from '@theme/tokens';

interface SeekRowProps {
  caption: string;
  isRightToLeft: boolean;
  /** The backward button, the slider and the forward button. */
  children: ReactNode;
}

export function SeekRow({ caption, isRightToLeft, children }: SeekRowProps): ReactElement {
  return (
    <View>
      <View style={[styles.row, isRightToLeft && styles.reversed]}>{children}</View>
      <SecondaryText variant="bodySmall" numberOfLines={1} style={styles.caption}>
        {caption}
      </SecondaryText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  reversed: { flexDirection: 'row-reverse' },
  caption: {
    marginTop: -SPACING.sm,
    paddingHorizontal: SPACING.xl,
    textAlign: 'center',
    pointerEvents: 'none',
  },
});
