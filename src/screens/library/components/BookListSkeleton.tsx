import { range } from 'lodash-es';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@components/Skeleton';
import { COVER_ASPECT_RATIO, SPACING } from '@theme/tokens';

import { GRID_CELL_PADDING, GRID_EDGE_PADDING, useGridLayout } from '../hooks/useGridLayout';

const ROW_COUNT = 2;

export function BookListSkeleton(): ReactElement {
  const { columnCount, coverWidth } = useGridLayout();
  return (
    <Skeleton style={styles.grid}>
      {range(ROW_COUNT * columnCount).map(index => (
        <View key={index} style={styles.cell}>
          <SkeletonBlock width={Math.floor(coverWidth)} height={coverWidth / COVER_ASPECT_RATIO} />
          <SkeletonBlock width="85%" />
          <SkeletonBlock width="55%" />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: GRID_EDGE_PADDING },
  cell: { gap: SPACING.sm, padding: GRID_CELL_PADDING },
});
