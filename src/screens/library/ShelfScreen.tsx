import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '@components/Button';
import { EmptyState } from '@components/EmptyState';
import { FloatingAction } from '@components/FloatingAction';
import { Screen } from '@components/Screen';
import { ScreenHeader } from '@components/ScreenHeader';
import type { BookCriteria } from '@database/queries/bookCriteria';
import type { BookListing } from '@database/queries/bookListing';
import { usePreferences } from '@hooks/usePreferences';
import { useServiceMutation } from '@hooks/useServiceMutation';
import { useSmartShelvesQuery } from '@hooks/useShelves';
import type { RootScreenProps } from '@navigators/routes';
import { deleteSmartShelf, getRuleCriteria } from '@services/library/smartShelves';
import { LIBRARY_PREFERENCES } from '@services/preferences/libraryPreferences';
import { foldText } from '@services/search/foldText';
import { getMessage } from '@strings/messages';

import { BookList } from './components/BookList';
import { LabelMenu } from './components/labels/LabelMenu';
import { ShelfMenu } from './components/ShelfMenu';

/** All books of a collection, a tag, a smart shelf, a series or a search. */
export function ShelfScreen({
  route: { params },
  navigation,
}: RootScreenProps<'Shelf'>): ReactElement {
  function renderShelf(): ReactElement {
    switch (params.type) {
      case 'label':
        return (
          <Shelf
            title={params.label.name}
            criteria={{ labelIds: [params.label.id] }}
            onAddBooks={() => navigation.navigate('AddBooks', { labelId: params.label.id })}
          >
            <LabelMenu
              label={params.label}
              onRenamed={label => navigation.setParams({ label })}
              onDeleted={() => navigation.goBack()}
            />
          </Shelf>
        );
      case 'smart':
        return <SmartShelf shelfId={params.shelfId} />;
      case 'series':
        return <Shelf title={params.series} criteria={{ seriesKey: foldText(params.series) }} />;
      case 'search':
        return (
          <Shelf
            title={getMessage('librarySearch.resultsFor', { query: params.query })}
            criteria={{ foldedQuery: foldText(params.query) }}
          />
        );
    }
  }

  return <Screen>{renderShelf()}</Screen>;
}

function SmartShelf({ shelfId }: { shelfId: string }): ReactElement {
  const navigation = useNavigation();
  const shelf = useSmartShelvesQuery().data?.find(({ id }) => id === shelfId);
  const deletion = useServiceMutation(deleteSmartShelf, { onSuccess: () => navigation.goBack() });

  if (!shelf) {
    return <ScreenHeader title="" />;
  }
  return (
    <Shelf title={shelf.name} criteria={getRuleCriteria(shelf.rule)}>
      <ShelfMenu
        name={shelf.name}
        editLabel={getMessage('shelves.smart.edit')}
        onEdit={() => navigation.navigate('SmartShelfEditor', { shelf })}
        onDelete={() => deletion.mutate(shelfId)}
      />
    </Shelf>
  );
}

interface ShelfProps {
  title: string;
  criteria: BookCriteria;
  /** Given if the user chooses the shelf's books. */
  onAddBooks?(): void;
  /** The menu in the header. */
  children?: ReactNode;
}

function Shelf({ title, criteria, onAddBooks, children }: ShelfProps): ReactElement {
  const [{ sortKey, isSortReversed, isGroupedBySeries }] = usePreferences(LIBRARY_PREFERENCES);
  const listing: BookListing = criteria.seriesKey
    ? { criteria, sortKey: 'series' }
    : { criteria, sortKey, isSortReversed, isGroupedBySeries };
  const addLabel = getMessage('shelves.addBooks');

  return (
    <>
      <ScreenHeader title={title}>{children}</ScreenHeader>
      <BookList
        listing={listing}
        floatingAction={
          onAddBooks && <FloatingAction icon="plus" label={addLabel} onPress={onAddBooks} />
        }
        emptyState={
          <EmptyState
            icon="bookshelf"
            title={getMessage('shelves.emptyTitle')}
            message={getMessage(
              onAddBooks ? 'shelves.emptyLabelMessage' : 'shelves.emptyRuleMessage',
            )}
          >
            {onAddBooks && (
              <Button variant="filled" icon="plus" label={addLabel} onPress={onAddBooks} />
            )}
          </EmptyState>
        }
      />
    </>
  );
}
