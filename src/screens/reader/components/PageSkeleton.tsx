import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonBlock } from '@components/Skeleton';
import { SPACING } from '@theme/tokens';

const LINE_WIDTH_PERCENTS = [100, 96, 100, 62, 100, 98, 94, 100, 40];

export function PageSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.page}>
      {LINE_WIDTH_PERCENTS.map((percent, index) => (
        <SkeletonBlock key={index} width={`${percent}%`} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  page: {
    position: 'absolute',
    inset: 0,
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    paddingTop: 96,
    pointerEvents: 'none',
  },
});
