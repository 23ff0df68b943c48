import { FlashList } from '@shopify/flash-list';
import { range } from 'lodash-es';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconAction } from '@components/IconAction';
import { ScreenSurface } from '@components/Screen';
import { SecondaryText } from '@components/Typography';
import { useBackButton } from '@hooks/useBackButton';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

import { PageThumbnail } from './PageThumbnail';
import { usePageNavigation } from '../../hooks/usePageNavigation';
import { useReader } from '../../hooks/useReader';

const MIN_CELL_WIDTH = 98;

export function PageGrid(): ReactElement {
  const { closePanel } = useReader();
  const { pageIndex, pageCount, jumpToPage } = usePageNavigation();
  const { left, right } = useSafeAreaInsets();
  const gridWidth = useSafeAreaFrame().width - left - right - 2 * SPACING.sm;
  const columnCount = Math.floor(gridWidth / MIN_CELL_WIDTH);
  useBackButton(closePanel);

  function openPage(selectedIndex: number): void {
    jumpToPage(selectedIndex);
    closePanel();
  }

  return (
    <View role="dialog" aria-modal aria-label={getMessage('comic.pages')} style={styles.overlay}>
      <ScreenSurface>
        <View style={styles.header}>
          <IconAction icon="close" label={getMessage('common.close')} onPress={closePanel} />
          <Text role="heading" variant="titleLarge">
            {getMessage('comic.pages')}
          </Text>
        </View>
        <FlashList
          key={columnCount}
          data={range(pageCount)}
          numColumns={columnCount}
          initialScrollIndex={pageIndex}
          contentContainerStyle={styles.grid}
          renderItem={({ item }) => (
            <View style={styles.cell}>
              <PageThumbnail
                pageIndex={item}
                width={gridWidth / columnCount - SPACING.xs}
                isCurrent={item === pageIndex}
                onPress={openPage}
              />
              <SecondaryText aria-hidden variant="labelMedium">
                {item + 1}
              </SecondaryText>
            </View>
          )}
        />
      </ScreenSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 64,
    paddingHorizontal: SPACING.xs,
  },
  grid: { paddingHorizontal: SPACING.sm },
  cell: { alignItems: 'center', gap: SPACING.xs, paddingBottom: SPACING.md },
});
