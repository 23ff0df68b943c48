import { useDeferredValue, useState, type ReactElement } from 'react';

import { Screen } from '@components/Screen';
import { SearchBar } from '@components/SearchBar';
import { TabBar } from '@components/TabBar';
import type { AnnotationFilter } from '@database/queries/annotations';
import { useFlashcardCountsQuery } from '@hooks/useFlashcards';
import { foldText } from '@services/search/foldText';
import { getMessage } from '@strings/messages';

import { AnnotationFilters } from './components/AnnotationFilters';
import { AnnotationList } from './components/AnnotationList';
import { ExportActions } from './components/ExportActions';
import { FlashcardList } from './components/FlashcardList';

const TABS = ['highlights', 'flashcards'] as const;
type Tab = (typeof TABS)[number];

export function NotesScreen(): ReactElement {
  const [selectedTab, setSelectedTab] = useState<Tab>('highlights');
  const [query, setQuery] = useState('');
  const [chipFilter, setChipFilter] = useState<AnnotationFilter>({});
  const foldedQuery = foldText(useDeferredValue(query)).trim();
  const filter = { ...chipFilter, foldedQuery };
  const dueCount = useFlashcardCountsQuery().data?.dueCount;

  function getTabLabel(tab: Tab): string {
    const title = getMessage(`notes.tab.${tab}`);
    return tab === 'flashcards' && dueCount
      ? getMessage('notes.tabWithCount', { title, count: dueCount })
      : title;
  }

  function clearFilter(): void {
    setQuery('');
    setChipFilter({});
  }

  return (
    <Screen hasBottomBar>
      <SearchBar
        placeholder={getMessage(`notes.search.${selectedTab}`)}
        query={query}
        onChangeQuery={setQuery}
      >
        {selectedTab === 'highlights' && <ExportActions filter={filter} />}
      </SearchBar>
      <TabBar<Tab>
        tabs={TABS}
        selectedTab={selectedTab}
        getTabLabel={getTabLabel}
        onSelect={setSelectedTab}
      />
      {selectedTab === 'highlights' ? (
        <>
          <AnnotationFilters filter={chipFilter} onChange={setChipFilter} />
          <AnnotationList filter={filter} onClearFilter={clearFilter} />
        </>
      ) : (
        <FlashcardList
          foldedQuery={foldedQuery}
          onShowHighlights={() => setSelectedTab('highlights')}
        />
      )}
    </Screen>
  );
}
