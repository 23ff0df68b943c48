import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Drawer } from 'react-native-drawer-layout';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { BookCover } from '@components/BookCover';
import { SecondaryText, SerifTitle } from '@components/Typography';
import { useBackButton } from '@hooks/useBackButton';
import { useIsRendered } from '@hooks/useIsRendered';
import { formatAuthor } from '@strings/bookLabels';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { RADIUS, SPACING } from '@theme/tokens';

import { ContentsList } from './ContentsList';
import { ReaderContext, useOptionalReaderState, useReader } from '../../hooks/useReader';
import { DrawerTabs } from '../annotations/DrawerTabs';

const MAX_WIDTH = 380;
const WIDTH_FRACTION = 0.86;

export function ContentsDrawer({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useAppTheme();
  const reader = use(ReaderContext);
  const isOpen = useOptionalReaderState(state => state.panel?.name) === 'contents';
  const closePanel = (): void => reader?.closePanel();
  const isRendered = useIsRendered(isOpen);
  const width = Math.min(MAX_WIDTH, useSafeAreaFrame().width * WIDTH_FRACTION);
  useBackButton(closePanel, isOpen);

  return (
    <Drawer
      open={isOpen}
      // Only the toolbar opens the drawer, because an edge swipe belongs to the page.
      onOpen={() => {}}
      onClose={() => isOpen && closePanel()}
      swipeEnabled={isOpen}
      drawerType="front"
      drawerStyle={[styles.drawer, { width, backgroundColor: colors.card }]}
      overlayStyle={{ backgroundColor: colors.backdrop }}
      overlayAccessibilityLabel={getMessage('common.close')}
      renderDrawerContent={() => reader && isRendered && <DrawerContent />}
    >
      {children}
    </Drawer>
  );
}

function DrawerContent(): ReactElement {
  const { book } = useReader();
  const { top, bottom, left } = useSafeAreaInsets();
  return (
    <View
      role="dialog"
      aria-label={getMessage('reader.contents')}
      style={[styles.fill, { paddingTop: top, paddingBottom: bottom, paddingLeft: left }]}
    >
      <View style={styles.header}>
        <BookCover book={book} width={44} />
        <View style={styles.fill}>
          <SerifTitle variant="titleMedium" numberOfLines={2}>
            {book.title}
          </SerifTitle>
          <SecondaryText numberOfLines={1}>{formatAuthor(book)}</SecondaryText>
        </View>
      </View>
      <DrawerTabs>
        <ContentsList />
      </DrawerTabs>
    </View>
  );
}

const styles = StyleSheet.create({
  drawer: {
    overflow: 'hidden',
    borderTopRightRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, padding: SPACING.lg },
});
