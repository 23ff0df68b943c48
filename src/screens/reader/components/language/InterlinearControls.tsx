import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@components/Chip';
import { LabelledAction } from '@components/LabelledAction';
import { LanguagePairPicker } from '@components/LanguagePairPicker';
import { Sheet } from '@components/Sheet';
import { SwitchRow } from '@components/SwitchRow';
import { usePreferences } from '@hooks/usePreferences';
import { INTERLINEAR_LAYOUTS } from '@platform/rpc/readerPage';
import { LANGUAGE_PREFERENCES } from '@services/preferences/languagePreferences';
import { formatLanguagePair } from '@strings/languageLabels';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

import { MissingPacks } from './MissingPacks';
import { useBookLanguages } from './useBookLanguages';
import { useInterlinearToggle } from './useInterlinearToggle';
import { useReader, useReaderState } from '../../hooks/useReader';
import { SegmentedRow } from '../display/SettingRows';

export function InterlinearAction(): ReactElement {
  const { openPanel } = useReader();
  const { canTranslate } = useBookLanguages();
  const [isEnabled, setIsEnabled] = useInterlinearToggle();
  const isActive = isEnabled && canTranslate;

  function toggleInterlinear(): void {
    setIsEnabled(!isActive);
    if (!canTranslate) {
      openPanel({ name: 'interlinear' });
    }
  }

  return (
    <LabelledAction
      icon="translate"
      label={getMessage('translation.interlinear.title')}
      isActive={isActive}
      onPress={toggleInterlinear}
    />
  );
}

export function InterlinearChip(): ReactElement | null {
  const { openPanel } = useReader();
  const { pair } = useBookLanguages();
  const isActive = useReaderState(state => state.loadInterlinearSentences !== null);
  const isChromeVisible = useReaderState(state => state.isChromeVisible);
  if (!isActive || !isChromeVisible) {
    return null;
  }
  return (
    <Chip
      isSelected
      icon="translate"
      label={formatLanguagePair(pair)}
      onPress={() => openPanel({ name: 'interlinear' })}
    />
  );
}

export function InterlinearSheet(): ReactElement {
  const { closePanel } = useReader();
  const { pair, missingPacks, changePair } = useBookLanguages();
  const [isEnabled, setIsEnabled] = useInterlinearToggle();
  const [{ interlinearLayout }, updatePreferences] = usePreferences(LANGUAGE_PREFERENCES);
  return (
    <Sheet
      label={getMessage('translation.interlinear.title')}
      hasScrim={false}
      onDismiss={closePanel}
    >
      <SwitchRow
        title={getMessage('translation.interlinear.toggle')}
        description={getMessage('translation.interlinear.description')}
        value={isEnabled}
        onChange={setIsEnabled}
      />
      <SegmentedRow
        label={getMessage('translation.interlinear.layout')}
        options={INTERLINEAR_LAYOUTS}
        value={interlinearLayout}
        getOptionLabel={layout => getMessage(`translation.interlinear.layouts.${layout}`)}
        onChange={layout => updatePreferences({ interlinearLayout: layout })}
      />
      <View style={styles.languages}>
        <LanguagePairPicker pair={pair} onChange={changePair} />
        <MissingPacks packs={missingPacks} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  languages: { gap: SPACING.md, padding: SPACING.lg },
});
