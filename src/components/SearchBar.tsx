import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@theme/tokens';

import { Icon } from './Icon';
import { IconAction } from './IconAction';

interface SearchBarProps extends Pick<TextInputProps, 'autoFocus' | 'onFocus' | 'onSubmitEditing'> {
  placeholder: string;
  query: string;
  onChangeQuery(query: string): void;
  /** Replaces the magnifier with a Back button. */
  onBack?(): void;
  /** `IconAction` elements, shown while the query is empty. */
  children?: ReactNode;
}

/** The pill that heads a list screen. */
export function SearchBar({
  placeholder,
  query,
  onChangeQuery,
  onBack,
  children,
  ...inputProps
}: SearchBarProps): ReactElement {
  const { colors, fonts } = useAppTheme();
  return (
    <View style={[styles.bar, { backgroundColor: colors.bar }]}>
      {onBack ? (
        <IconAction icon="arrow-left" label={getMessage('common.back')} onPress={onBack} />
      ) : (
        <View style={styles.icon}>
          <Icon name="magnify" />
        </View>
      )}
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.onSurfaceVariant}
        selectionColor={colors.primary}
        value={query}
        onChangeText={onChangeQuery}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: colors.onSurface, fontFamily: fonts.bodyLarge.fontFamily }]}
        {...inputProps}
      />
      {query === '' ? (
        children
      ) : (
        <IconAction
          icon="close"
          label={getMessage('common.clearSearch')}
          onPress={() => onChangeQuery('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.sm,
    marginBottom: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  icon: { alignItems: 'center', width: MIN_TOUCH_TARGET },
  input: { flex: 1, minWidth: 0, minHeight: 56, paddingHorizontal: SPACING.xs, fontSize: 16 },
});
