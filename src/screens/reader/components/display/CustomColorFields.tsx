import { zodResolver } from '@hookform/resolvers/zod';
import Color from 'color';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { FormField } from '@components/FormField';
import { SecondaryText } from '@components/Typography';
import { usePreferences } from '@hooks/usePreferences';
import { getReadingColors, READER_PREFERENCES } from '@services/preferences/readerPreferences';
import { getMessage } from '@strings/messages';
import { hasReadableContrast } from '@theme/readerTheme';
import { SPACING } from '@theme/tokens';

const typedColorSchema = z
  .string()
  .trim()
  .regex(/^#?([\da-f]{3}|[\da-f]{6})$/i, getMessage('display.invalidColor'))
  .transform(text => Color(text.replace(/^#?/, '#')).hex());

const formSchema = z.object({ customBackground: typedColorSchema, customText: typedColorSchema });

/** The page behind the sheet is the preview: each valid colour is applied as it is typed. */
export function CustomColorFields(): ReactElement {
  const [preferences, updatePreferences] = usePreferences(READER_PREFERENCES);
  const { customBackground, customText } = preferences;
  const { control, subscribe } = useForm({
    mode: 'onTouched',
    resolver: zodResolver(formSchema),
    defaultValues: { customBackground, customText },
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => updatePreferences(formSchema.safeParse(values).data ?? {}),
      }),
    [subscribe, updatePreferences],
  );

  const fieldProps = { control, autoCorrect: false, maxLength: 8, style: styles.field };
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <FormField
          {...fieldProps}
          name="customBackground"
          label={getMessage('display.backgroundColor')}
        />
        <FormField {...fieldProps} name="customText" label={getMessage('display.textColor')} />
      </View>
      {!hasReadableContrast(getReadingColors('custom', preferences)) && (
        <SecondaryText role="alert" variant="bodySmall">
          {getMessage('display.lowContrast')}
        </SecondaryText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.md },
  field: { flex: 1 },
});
