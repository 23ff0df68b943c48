import { sortBy } from 'lodash-es';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TRANSLATION_LANGUAGES, type LanguagePair } from '@services/translation/languages';
import { formatTranslationLanguage } from '@strings/languageLabels';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

import { ChoiceChip } from './ChoiceChip';
import { Icon } from './Icon';

interface LanguagePairPickerProps {
  pair: LanguagePair;
  onChange(changes: Partial<LanguagePair>): void;
}

export function LanguagePairPicker({ pair, onChange }: LanguagePairPickerProps): ReactElement {
  const choices = sortBy(TRANSLATION_LANGUAGES, formatTranslationLanguage).map(language => ({
    value: language,
    label: formatTranslationLanguage(language),
  }));
  return (
    <View style={styles.row}>
      <ChoiceChip
        title={getMessage('translation.source')}
        choices={choices}
        value={pair.source}
        onChange={source => onChange({ source })}
      />
      <Icon name="arrow-right" size={18} />
      <ChoiceChip
        title={getMessage('translation.target')}
        choices={choices.filter(choice => choice.value !== pair.source)}
        value={pair.target}
        onChange={target => onChange({ target })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
