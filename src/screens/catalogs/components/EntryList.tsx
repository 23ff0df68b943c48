import { StackActions, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CatalogEntry } from '@api/opds/catalogPage';
import { Button } from '@components/Button';
import { EmptyState } from '@components/EmptyState';
import { ErrorState } from '@components/ErrorState';
import { Icon } from '@components/Icon';
import { InlineError } from '@components/InlineError';
import { ListRow } from '@components/ListRow';
import { ListSkeleton } from '@components/ListSkeleton';
import type { CatalogSource } from '@database/queries/catalogs';
import { describeError } from '@strings/describeError';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

import { PublicationRow } from './PublicationRow';
import { PublicationSheet } from './PublicationSheet';
import { useCatalogPagesQuery, type CatalogLocation } from '../hooks/useCatalogPagesQuery';

interface EntryListProps extends Omit<CatalogLocation, 'sourceId'> {
  source: CatalogSource;
}

export function EntryList({ source, url, search }: EntryListProps): ReactElement {
  const navigation = useNavigation();
  const [detailEntry, setDetailEntry] = useState<CatalogEntry | null>(null);
  const sourceId = source.id;
  const {
    data,
    error,
    hasNextPage,
    isFetchingNextPage,
    isFetchNextPageError,
    fetchNextPage,
    refetch,
  } = useCatalogPagesQuery({ sourceId, url, search });
  const loadNextPage = (): void => void fetchNextPage({ cancelRefetch: false });

  function renderEntry(entry: CatalogEntry): ReactElement {
    const { title, navigationUrl } = entry;
    if (!navigationUrl) {
      return (
        <PublicationRow sourceId={sourceId} entry={entry} onPress={() => setDetailEntry(entry)} />
      );
    }
    const pushAction = StackActions.push('Catalog', {
      source,
      page: { title, url: navigationUrl },
    });
    return (
      <ListRow
        title={title}
        description={entry.author || entry.summary.split('\n')[0]}
        onPress={() => navigation.dispatch(pushAction)}
      >
        <Icon name="chevron-right" />
      </ListRow>
    );
  }

  if (!data) {
    return error ? (
      <ErrorState {...describeError(error)} onRetry={refetch}>
        <Button
          label={getMessage('catalogs.edit')}
          onPress={() => navigation.navigate('CatalogEditor', { source })}
        />
      </ErrorState>
    ) : (
      <ListSkeleton />
    );
  }
  if (data.entries.length === 0) {
    return (
      <EmptyState
        icon={search ? 'magnify' : 'bookshelf'}
        title={getMessage(search ? 'catalogs.noMatchesTitle' : 'catalogs.noEntriesTitle')}
        message={getMessage(search ? 'catalogs.noMatchesMessage' : 'catalogs.noEntriesMessage')}
      />
    );
  }
  return (
    <>
      <FlashList
        data={data.entries}
        keyExtractor={entry => entry.id}
        getItemType={entry => (entry.navigationUrl ? 'navigation' : 'publication')}
        renderItem={({ item }) => renderEntry(item)}
        onEndReached={hasNextPage && !isFetchNextPageError ? loadNextPage : undefined}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        ListFooterComponent={
          isFetchingNextPage ? (
            <ListSkeleton rowCount={2} />
          ) : (
            <View style={styles.footer}>
              {isFetchNextPageError && (
                <InlineError {...describeError(error)} onRetry={loadNextPage} />
              )}
            </View>
          )
        }
      />
      {detailEntry && (
        <PublicationSheet
          sourceId={sourceId}
          entry={detailEntry}
          onDismiss={() => setDetailEntry(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { padding: SPACING.lg },
});
