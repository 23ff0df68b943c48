import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { IconAction } from '@components/IconAction';
import { OfflineBanner } from '@components/OfflineBanner';
import { Screen } from '@components/Screen';
import { ScreenHeader } from '@components/ScreenHeader';
import { SearchBar } from '@components/SearchBar';
import { useBackButton } from '@hooks/useBackButton';
import type { RootScreenProps } from '@navigators/routes';
import { getMessage } from '@strings/messages';

import { EntryList } from './components/EntryList';
import { isSectionIndex, SectionBrowser } from './components/SectionBrowser';
import { useCatalogPagesQuery } from './hooks/useCatalogPagesQuery';

export function CatalogScreen({ route }: RootScreenProps<'Catalog'>): ReactElement {
  const { source, page } = route.params;
  const { data: rootPage } = useCatalogPagesQuery({ sourceId: source.id });
  const [typedQuery, setTypedQuery] = useState<string | null>(null);
  const [query, setQuery] = useState('');
  const searchLink = rootPage?.searchLink;

  function closeSearch(): void {
    setTypedQuery(null);
    setQuery('');
  }

  function renderEntries(): ReactElement {
    if (searchLink && query) {
      return <EntryList key={query} source={source} search={{ link: searchLink, query }} />;
    }
    if (!page && rootPage && isSectionIndex(rootPage)) {
      return <SectionBrowser source={source} sections={rootPage.entries} />;
    }
    return <EntryList source={source} url={page?.url} />;
  }

  useBackButton(closeSearch, useIsFocused() && typedQuery !== null);

  return (
    <Screen>
      {typedQuery === null ? (
        <ScreenHeader title={page?.title ?? source.name}>
          {searchLink && (
            <IconAction
              icon="magnify"
              label={getMessage('catalogs.search')}
              onPress={() => setTypedQuery('')}
            />
          )}
        </ScreenHeader>
      ) : (
        <SearchBar
          autoFocus
          placeholder={getMessage('catalogs.search')}
          query={typedQuery}
          onChangeQuery={setTypedQuery}
          onSubmitEditing={() => setQuery(typedQuery.trim())}
          onBack={closeSearch}
        />
      )}
      <OfflineBanner />
      {renderEntries()}
    </Screen>
  );
}
