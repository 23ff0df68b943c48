import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { useAppTheme } from '@theme/appTheme';
import { MAX_FONT_SCALE, SERIF_FONT, SPACING } from '@theme/tokens';

type TextProps = ComponentProps<typeof Text>;

/** A book title, a heading or a large figure. */
export function SerifTitle({ style, ...props }: TextProps): ReactElement {
  return (
    <Text
      variant="titleLarge"
      maxFontSizeMultiplier={MAX_FONT_SCALE.prominent}
      style={[styles.serifTitle, style]}
      {...props}
    />
  );
}

/** Text from a book. */
export function Quotation({ style, ...props }: TextProps): ReactElement {
  return <Text variant="bodyLarge" style={[styles.quotation, style]} {...props} />;
}

export function SecondaryText({ style, ...props }: TextProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Text variant="bodyMedium" style={[{ color: colors.onSurfaceVariant }, style]} {...props} />
  );
}

export function SectionHeading({ style, ...props }: TextProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Text
      role="heading"
      variant="labelLarge"
      style={[styles.sectionHeading, { color: colors.primary }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  serifTitle: { fontFamily: SERIF_FONT.semiBold, fontWeight: 'normal', letterSpacing: 0 },
  quotation: { fontFamily: SERIF_FONT.regular, letterSpacing: 0 },
  sectionHeading: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
});
