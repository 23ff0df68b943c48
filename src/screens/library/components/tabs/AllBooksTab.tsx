import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@components/Button';
import { EmptyState } from '@components/EmptyState';
import { FloatingAction } from '@components/FloatingAction';
import { useCurrentBookQuery } from '@hooks/useBooks';
import { usePreferences } from '@hooks/usePreferences';
import { usePickBooksMutation } from '@screens/import/usePickBooksMutation';
import {
  EMPTY_FILTER,
  getFilterCriteria,
  isFilterActive,
  LIBRARY_PREFERENCES,
} from '@services/preferences/libraryPreferences';
import { getMessage } from '@strings/messages';

import { BookList } from '../BookList';
import { ContinueReadingCard } from '../ContinueReadingCard';
import { ActiveFilters } from '../options/ActiveFilters';

export function AllBooksTab(): ReactElement {
  const navigation = useNavigation();
  const [preferences, updatePreferences] = usePreferences(LIBRARY_PREFERENCES);
  const { data: currentBook } = useCurrentBookQuery();
  const { mutate: pickBooks } = usePickBooksMutation();
  const { sortKey, isSortReversed, isGroupedBySeries } = preferences;
  const isFiltered = isFilterActive(preferences);

  const emptyState = isFiltered ? (
    <EmptyState
      icon="filter-variant-remove"
      title={getMessage('library.options.noMatchesTitle')}
      message={getMessage('library.options.noMatchesMessage')}
    >
      <Button
        variant="tonal"
        label={getMessage('library.options.clearFilters')}
        onPress={() => updatePreferences(EMPTY_FILTER)}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon="book-open-page-variant-outline"
      title={getMessage('library.emptyTitle')}
      message={getMessage('library.emptyMessage')}
    >
      <Button
        variant="filled"
        icon="plus"
        label={getMessage('importing.action')}
        onPress={pickBooks}
      />
      <Button
        label={getMessage('catalogs.browse')}
        onPress={() =>
          navigation.navigate('Home', { screen: 'Discover', params: { tab: 'Catalogs' } })
        }
      />
    </EmptyState>
  );

  return (
    <>
      {isFiltered && <ActiveFilters />}
      <BookList
        listing={{
          criteria: getFilterCriteria(preferences),
          sortKey,
          isSortReversed,
          isGroupedBySeries,
        }}
        header={currentBook && !isFiltered ? <ContinueReadingCard book={currentBook} /> : undefined}
        emptyState={emptyState}
        floatingAction={
          <FloatingAction
            icon="plus"
            label={getMessage('importing.importBooks')}
            onPress={pickBooks}
          />
        }
      />
    </>
  );
}
