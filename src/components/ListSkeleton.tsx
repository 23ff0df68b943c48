import { range } from 'lodash-es';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@theme/tokens';

import { Skeleton, SkeletonBlock } from './Skeleton';

/** The loading state of a list of text rows. */
export function ListSkeleton({ rowCount = 6 }: { rowCount?: number }): ReactElement {
  return (
    <Skeleton>
      {range(rowCount).map(index => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width="90%" />
          <SkeletonBlock width="60%" />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, padding: SPACING.lg },
});
