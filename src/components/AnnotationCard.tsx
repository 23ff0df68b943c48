import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { Annotation } from '@database/queries/annotations';
import { formatAnnotationPosition } from '@strings/annotationLabels';
import { formatDay } from '@strings/dates';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { HIGHLIGHT_COLOR_VALUES } from '@theme/highlightColors';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@theme/tokens';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Quotation, SecondaryText } from './Typography';

const MAX_LINE_COUNT = 6;

interface AnnotationCardProps {
  annotation: Annotation;
  onPress(): void;
  /** Up to two `IconAction` elements, in the bottom corner. */
  children?: ReactNode;
}

/** A highlight with its note, or a bookmark. It has no outer margin. */
export function AnnotationCard({
  annotation,
  onPress,
  children,
}: AnnotationCardProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View>
      <Touchable onPress={() => onPress()} style={[styles.card, { backgroundColor: colors.card }]}>
        <AnnotationExcerpt annotation={annotation} maxLineCount={MAX_LINE_COUNT} />
        {!!annotation.note && (
          <View style={[styles.row, styles.note]}>
            <Icon name="note-text-outline" size={18} />
            <Text variant="bodyMedium" numberOfLines={MAX_LINE_COUNT} style={styles.fill}>
              {annotation.note}
            </Text>
          </View>
        )}
        <View style={[styles.footer, !!children && styles.footerBesideActions]}>
          <SecondaryText variant="bodySmall" numberOfLines={1} style={styles.position}>
            {formatAnnotationPosition(annotation)}
          </SecondaryText>
          <SecondaryText variant="bodySmall">· {formatDay(annotation.createdAt)}</SecondaryText>
        </View>
      </Touchable>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

interface AnnotationExcerptProps {
  annotation: Pick<Annotation, 'text' | 'color'>;
  maxLineCount: number;
}

export function AnnotationExcerpt({
  annotation: { text, color },
  maxLineCount,
}: AnnotationExcerptProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={styles.row}>
      {color ? (
        <View style={[styles.colorBar, { backgroundColor: HIGHLIGHT_COLOR_VALUES[color] }]} />
      ) : (
        <Icon name="bookmark" size={22} color={colors.primary} />
      )}
      <Quotation numberOfLines={color ? maxLineCount : 2} style={styles.fill}>
        {text || getMessage('notes.type.bookmark')}
      </Quotation>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.lg, paddingHorizontal: SPACING.lg, borderRadius: RADIUS.card },
  row: { flexDirection: 'row', gap: SPACING.sm },
  fill: { flex: 1 },
  colorBar: { width: 4, marginRight: SPACING.xs, borderRadius: 2 },
  note: { marginTop: SPACING.sm },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_TARGET,
  },
  footerBesideActions: { marginRight: 2 * MIN_TOUCH_TARGET - SPACING.lg },
  position: { flexShrink: 1 },
  actions: { position: 'absolute', right: 0, bottom: 0, flexDirection: 'row' },
});
