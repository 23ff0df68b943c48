import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { SecondaryText } from '@components/Typography';
import { useReadingTimeFormatter } from '@hooks/useReadingTimeFormatter';
import { formatChapterTitle, formatTimeLeft } from '@strings/bookLabels';
import { formatPercent } from '@strings/formatting';
import { getMessage } from '@strings/messages';
import { MAX_FONT_SCALE, MIN_TOUCH_TARGET, SPACING } from '@theme/tokens';

import { useReader, useReaderState } from '../../hooks/useReader';
import { useStableInsets } from '../../hooks/useStableInsets';

export const PAGE_MARGIN_HEIGHT = MIN_TOUCH_TARGET;

/** The chapter's name. It is also how a screen reader, which cannot tap a zone, opens the chrome. */
export function PageHeader(): ReactElement {
  const { store } = useReader();
  const chapterTitle = useReaderState(state => formatChapterTitle(state.summary.chapter));
  const { top } = useStableInsets();
  return (
    <Pressable
      role="button"
      aria-label={getMessage('reader.showControls')}
      onPress={() => store.setState({ isChromeVisible: true })}
      style={[styles.margin, styles.header, { top }]}
    >
      <MarginText>{chapterTitle}</MarginText>
    </Pressable>
  );
}

export function PageFooter(): ReactElement {
  const { book } = useReader();
  const formatReadingTime = useReadingTimeFormatter(book.language);
  const duration = useReaderState(state => formatReadingTime(state.summary.chapterRemainingLength));
  const hasChapters = useReaderState(state => state.summary.hasChapters);
  const percent = useReaderState(state => formatPercent(state.summary.progress));
  const isAtBookEnd = useReaderState(state => state.location?.isAtBookEnd);
  const isTimeCovered = useReaderState(
    state => state.isSearchOpen || (state.hasFloatingControls && !state.isChromeVisible),
  );
  const { bottom, left, right } = useStableInsets();
  const paddingHorizontal = Math.max(SPACING.xl, left, right);

  const timeLeft = isAtBookEnd
    ? getMessage('reader.endOfBook')
    : formatTimeLeft(duration, hasChapters);

  return (
    <View style={[styles.margin, styles.footer, { bottom, paddingHorizontal }]}>
      <MarginText>{isTimeCovered ? '' : timeLeft}</MarginText>
      <MarginText>{percent}</MarginText>
    </View>
  );
}

function MarginText({ children }: { children: string }): ReactElement {
  return (
    <SecondaryText
      variant="bodySmall"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE.prominent}
    >
      {children}
    </SecondaryText>
  );
}

const styles = StyleSheet.create({
  margin: {
    position: 'absolute',
    right: 0,
    left: 0,
    flexDirection: 'row',
    alignItems: 'center',
    height: PAGE_MARGIN_HEIGHT,
  },
  header: { justifyContent: 'center', paddingHorizontal: 2 * SPACING.xl },
  footer: { justifyContent: 'space-between', pointerEvents: 'none' },
});
