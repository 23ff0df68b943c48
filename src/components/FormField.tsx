import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps, type ViewProps } from 'react-native';
import { Text } from 'react-native-paper';

import { useAppTheme } from '@theme/appTheme';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@theme/tokens';

import { IsInSheetContext } from './Sheet';
import { SecondaryText } from './Typography';

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<TextInputProps, 'style'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  /** Shown below the field while it has no error. */
  hint?: string;
  style?: ViewProps['style'];
}

/** A labelled text field of a react-hook-form form, with its validation error below it. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  style,
  ...inputProps
}: FormFieldProps<Values, Output>): ReactElement {
  const { colors, fonts } = useAppTheme();
  const {
    field: { value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const Input = use(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  const themedStyle = {
    color: colors.onSurface,
    borderColor: error ? colors.error : colors.outline,
    fontFamily: fonts.bodyLarge.fontFamily,
  };

  return (
    <View style={[styles.field, style]}>
      <SecondaryText variant="labelMedium">{label}</SecondaryText>
      <Input
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        placeholderTextColor={colors.outline}
        selectionColor={colors.primary}
        style={[styles.input, inputProps.multiline && styles.multiline, themedStyle]}
        {...inputProps}
      />
      {error && (
        <Text role="alert" variant="bodySmall" style={{ color: colors.error }}>
          {error.message}
        </Text>
      )}
      {!error && !!hint && <SecondaryText variant="bodySmall">{hint}</SecondaryText>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  input: {
    minHeight: MIN_TOUCH_TARGET,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.chip,
    fontSize: 16,
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
});
