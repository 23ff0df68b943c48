import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonBlock } from '@components/Skeleton';
import { SPACING } from '@theme/tokens';

export function TextSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.lines}>
      <SkeletonBlock width="100%" />
      <SkeletonBlock width="60%" />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  lines: { gap: SPACING.md, paddingVertical: SPACING.xs },
});
