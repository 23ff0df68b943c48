import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { Icon } from '@components/Icon';
import { showSnackbar } from '@components/SnackbarHost';
import { Touchable } from '@components/Touchable';
import type { AnnotationFilter } from '@database/queries/annotations';
import { useServices } from '@hooks/useServices';
import { exportAnnotations, type ExportFormat } from '@services/annotations/exportAnnotations';
import { getMessage } from '@strings/messages';
import { MAX_FONT_SCALE, MIN_TOUCH_TARGET, RADIUS, SPACING } from '@theme/tokens';

const FORMATS: ExportFormat[] = ['markdown', 'csv'];

/** One button for each format, so that an export takes one tap. */
export function ExportActions({ filter }: { filter: AnnotationFilter }): ReactElement[] {
  const services = useServices();
  const exportMutation = useMutation({
    mutationFn: (format: ExportFormat) => exportAnnotations(filter, format, services),
    onSuccess(hasExported) {
      if (!hasExported) {
        showSnackbar(getMessage('notes.export.nothingToExport'));
      }
    },
  });

  return FORMATS.map(format => (
    <Touchable
      key={format}
      aria-label={getMessage(`notes.export.${format}`)}
      disabled={exportMutation.isPending}
      onPress={() => exportMutation.mutate(format)}
      style={styles.button}
    >
      <Icon name="export-variant" size={18} />
      <Text variant="labelMedium" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
        {getMessage(`notes.export.abbreviation.${format}`)}
      </Text>
    </Touchable>
  ));
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: MIN_TOUCH_TARGET,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.pill,
  },
});
