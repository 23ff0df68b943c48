import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { IconAction } from '@components/IconAction';
import { Screen } from '@components/Screen';
import { SearchBar } from '@components/SearchBar';
import { useBackButton } from '@hooks/useBackButton';
import { usePreferences } from '@hooks/usePreferences';
import { ImportStatus } from '@screens/import/ImportStatus';
import { isFilterActive, LIBRARY_PREFERENCES } from '@services/preferences/libraryPreferences';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';

import { LibraryMenu } from './components/LibraryMenu';
import { OptionsSheet } from './components/options/OptionsSheet';
import { LibrarySearchResults } from './components/search/LibrarySearchResults';
import { LibraryTabs } from './components/tabs/LibraryTabs';

export function LibraryScreen(): ReactElement {
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const [preferences] = usePreferences(LIBRARY_PREFERENCES);
  const [query, setQuery] = useState('');
  const [isOptionsSheetOpen, setIsOptionsSheetOpen] = useState(false);
  const isSearching = query.trim() !== '';

  function closeSearch(): void {
    setQuery('');
    Keyboard.dismiss();
  }

  function openOptionsSheet(): void {
    Keyboard.dismiss();
    navigation.navigate('Home', { screen: 'Library', params: { screen: 'All' } });
    setIsOptionsSheetOpen(true);
  }

  useBackButton(closeSearch, useIsFocused() && isSearching);

  return (
    <Screen hasBottomBar>
      <SearchBar
        placeholder={getMessage('library.search')}
        query={query}
        onChangeQuery={setQuery}
        onBack={isSearching ? closeSearch : undefined}
      >
        <IconAction
          icon="filter-variant"
          label={getMessage('library.options.title')}
          isTonal={isFilterActive(preferences)}
          onPress={openOptionsSheet}
        />
        <LibraryMenu />
      </SearchBar>
      <View style={styles.fill}>
        {/* The results cover the tabs, which keep their scroll positions. */}
        <View aria-hidden={isSearching} style={styles.fill}>
          <LibraryTabs />
        </View>
        {isSearching && (
          <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.surface }]}>
            <LibrarySearchResults query={query.trim()} />
          </View>
        )}
        <ImportStatus />
      </View>
      {isOptionsSheetOpen && <OptionsSheet onDismiss={() => setIsOptionsSheetOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
