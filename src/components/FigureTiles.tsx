import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { MAX_FONT_SCALE, RADIUS, SPACING } from '@theme/tokens';

import { SecondaryText, SerifTitle } from './Typography';

export interface Figure {
  label: string;
  /** Null shows a dash. */
  value: string | number | null;
}

/** A row of equally wide cards, each with a large figure above its label. */
export function FigureTiles({ figures }: { figures: Figure[] }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={styles.row}>
      {figures.map(({ label, value }) => {
        const valueText = value?.toLocaleString() ?? getMessage('stats.noValue');
        return (
          <View
            key={label}
            accessible
            aria-label={`${label}: ${valueText}`}
            style={[styles.tile, { backgroundColor: colors.card }]}
          >
            <SerifTitle
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
            >
              {valueText}
            </SerifTitle>
            <SecondaryText
              variant="bodySmall"
              maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
              style={styles.label}
            >
              {label}
            </SecondaryText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  tile: {
    flex: 1,
    paddingVertical: SPACING.md,
    paddingRight: SPACING.xs,
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  label: { letterSpacing: 0 },
});
