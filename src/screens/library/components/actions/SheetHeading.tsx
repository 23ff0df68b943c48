import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SerifTitle } from '@components/Typography';
import { MIN_TOUCH_TARGET, SPACING } from '@theme/tokens';

export function SheetHeading({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View style={styles.heading}>
      <SerifTitle role="heading" style={styles.title}>
        {title}
      </SerifTitle>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_TARGET,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  title: { flex: 1 },
});
