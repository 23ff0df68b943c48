import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconAction } from '@components/IconAction';
import { Screen } from '@components/Screen';
import { SearchBar } from '@components/SearchBar';
import { usePreferences } from '@hooks/usePreferences';
import { ImportStatus } from '@screens/import/ImportStatus';
import { LIBRARY_PREFERENCES } from '@services/preferences/libraryPreferences';
import { getMessage } from '@strings/messages';

import { AllBooks } from './components/AllBooks';
import { LibraryMenu } from './components/LibraryMenu';

export function LibraryScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const [{ displayMode }, updatePreferences] = usePreferences(LIBRARY_PREFERENCES);
  const isGrid = displayMode === 'grid';

  return (
    <Screen hasBottomBar>
      <SearchBar placeholder={getMessage('library.search')} query={query} onChangeQuery={setQuery}>
        <IconAction
          icon={isGrid ? 'view-list-outline' : 'view-grid-outline'}
          label={getMessage(isGrid ? 'library.showAsList' : 'library.showAsGrid')}
          onPress={() => updatePreferences({ displayMode: isGrid ? 'list' : 'grid' })}
        />
        <LibraryMenu />
      </SearchBar>
      <View style={styles.content}>
        <AllBooks query={query.trim()} />
        <ImportStatus />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
