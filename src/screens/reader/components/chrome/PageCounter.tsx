import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { SecondaryText } from '@components/Typography';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { MAX_FONT_SCALE, MIN_TOUCH_TARGET, RADIUS, SPACING } from '@theme/tokens';

import { usePageNavigation } from '../../hooks/usePageNavigation';
import { useReader } from '../../hooks/useReader';
import { useStableInsets } from '../../hooks/useStableInsets';

/** It is also how a screen reader, which cannot tap a zone, opens the chrome. */
export function PageCounter(): ReactElement {
  const { colors } = useAppTheme();
  const { store } = useReader();
  const { pageIndex, pageCount } = usePageNavigation();
  const { bottom, right } = useStableInsets();
  return (
    <Pressable
      role="button"
      aria-label={getMessage('reader.showControls')}
      onPress={() => store.setState({ isChromeVisible: true })}
      style={[styles.counter, { bottom, right }]}
    >
      <SecondaryText
        variant="bodySmall"
        maxFontSizeMultiplier={MAX_FONT_SCALE.prominent}
        style={[styles.counterText, { backgroundColor: colors.surface }]}
      >
        {getMessage('reader.pageFraction', { number: pageIndex + 1, total: pageCount })}
      </SecondaryText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // In the corner, because the Back chip covers the middle after a jump.
  counter: {
    position: 'absolute',
    marginRight: SPACING.sm,
    justifyContent: 'center',
    height: MIN_TOUCH_TARGET,
  },
  counterText: {
    overflow: 'hidden',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.chip,
  },
});
