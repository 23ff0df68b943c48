import type { ReactElement } from 'react';
import { Divider } from 'react-native-paper';

import { ChoiceRow } from '@components/ChoiceRow';
import { SwitchRow } from '@components/SwitchRow';
import { BOOK_SORT_KEYS } from '@database/queries/bookListing';
import { usePreferences } from '@hooks/usePreferences';
import { LIBRARY_PREFERENCES } from '@services/preferences/libraryPreferences';
import { getMessage } from '@strings/messages';

export function SortOptions(): ReactElement {
  const [preferences, updatePreferences] = usePreferences(LIBRARY_PREFERENCES);
  return (
    <>
      {BOOK_SORT_KEYS.map(sortKey => (
        <ChoiceRow
          key={sortKey}
          role="radio"
          title={getMessage(`library.options.sortKeys.${sortKey}`)}
          checked={sortKey === preferences.sortKey}
          onPress={() => updatePreferences({ sortKey })}
        />
      ))}
      <Divider />
      <SwitchRow
        icon="swap-vertical"
        title={getMessage('library.options.reverse')}
        value={preferences.isSortReversed}
        onChange={isSortReversed => updatePreferences({ isSortReversed })}
      />
    </>
  );
}
