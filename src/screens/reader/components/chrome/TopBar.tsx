import { useNavigation } from '@react-navigation/native';
import { compact } from 'lodash-es';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { IconAction } from '@components/IconAction';
import { OverflowMenu } from '@components/OverflowMenu';
import { SecondaryText } from '@components/Typography';
import { formatAuthor, formatChapterTitle } from '@strings/bookLabels';
import { getMessage } from '@strings/messages';
import { MAX_FONT_SCALE, SPACING } from '@theme/tokens';

import { SlidingBar } from './SlidingBar';
import { useReader, useReaderState } from '../../hooks/useReader';
import { BookmarkAction } from '../annotations/BookmarkAction';

export interface ViewerCapabilities {
  hasText: boolean;
  canAutoScroll: boolean;
}

export function TopBar(capabilities: ViewerCapabilities): ReactElement {
  const isVisible = useReaderState(state => state.isChromeVisible);
  return (
    <SlidingBar edge="top" isVisible={isVisible}>
      <TopBarContent {...capabilities} />
    </SlidingBar>
  );
}

function TopBarContent({ hasText, canAutoScroll }: ViewerCapabilities): ReactElement {
  const navigation = useNavigation();
  const { book, publication, store, openPanel, startAutoScroll } = useReader();
  const chapterTitle = useReaderState(state => formatChapterTitle(state.summary.chapter));

  return (
    <View style={styles.row}>
      <IconAction
        icon="arrow-left"
        label={getMessage('common.back')}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="titleMedium"
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
          numberOfLines={1}
        >
          {book.title}
        </Text>
        <SecondaryText
          variant="bodySmall"
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
          numberOfLines={1}
        >
          {chapterTitle || formatAuthor(book)}
        </SecondaryText>
      </View>
      {hasText && (
        <IconAction
          icon="magnify"
          label={getMessage('reader.search.title')}
          onPress={() => store.setState({ isSearchOpen: true, isChromeVisible: false })}
        />
      )}
      <BookmarkAction />
      <OverflowMenu
        items={compact([
          publication.structure.isPageBased && {
            icon: 'numeric',
            title: getMessage('reader.goToPage.title'),
            onPress: () => openPanel({ name: 'goToPage' }),
          },
          {
            icon: 'history',
            title: getMessage('reader.recentPositions.title'),
            onPress: () => openPanel({ name: 'recentPositions' }),
          },
          canAutoScroll && {
            icon: 'chevron-double-down',
            title: getMessage('reader.autoScroll.start'),
            onPress: startAutoScroll,
          },
        ])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 64, paddingHorizontal: SPACING.xs },
  titles: { flex: 1, marginLeft: SPACING.sm },
});
