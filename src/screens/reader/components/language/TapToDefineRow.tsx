import { useState, type ReactElement } from 'react';

import { ChoiceSheet } from '@components/ChoiceChip';
import { ListRow } from '@components/ListRow';
import { usePreferences } from '@hooks/usePreferences';
import {
  LANGUAGE_PREFERENCES,
  TAP_TO_DEFINE_MODES,
} from '@services/preferences/languagePreferences';
import { getMessage } from '@strings/messages';

export function TapToDefineRow(): ReactElement {
  const [{ tapToDefine }, updatePreferences] = usePreferences(LANGUAGE_PREFERENCES);
  const [isOpen, setIsOpen] = useState(false);
  const title = getMessage('dictionary.tapToDefine');
  return (
    <>
      <ListRow
        title={title}
        description={getMessage(`dictionary.tapModes.${tapToDefine}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={title}
          choices={TAP_TO_DEFINE_MODES.map(mode => ({
            value: mode,
            label: getMessage(`dictionary.tapModes.${mode}`),
          }))}
          value={tapToDefine}
          onChange={mode => updatePreferences({ tapToDefine: mode })}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
