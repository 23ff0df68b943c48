import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@components/Button';
import { EmptyState } from '@components/EmptyState';
import { ErrorState } from '@components/ErrorState';
import { FloatingAction } from '@components/FloatingAction';
import { ListSkeleton } from '@components/ListSkeleton';
import { OfflineBanner } from '@components/OfflineBanner';
import { listCatalogSources } from '@database/queries/catalogs';
import { useServices } from '@hooks/useServices';
import { getMessage } from '@strings/messages';
import { FAB_CLEARANCE, SPACING } from '@theme/tokens';

import { SourceCard } from './SourceCard';

export function CatalogsTab(): ReactElement {
  return (
    <>
      <OfflineBanner />
      <SourceList />
    </>
  );
}

function SourceList(): ReactElement {
  const navigation = useNavigation();
  const { database } = useServices();
  const sourcesQuery = useQuery({
    queryKey: ['catalogs'],
    queryFn: () => listCatalogSources(database),
  });
  const addSource = (): void => navigation.navigate('CatalogEditor', {});

  if (sourcesQuery.isPending) {
    return <ListSkeleton rowCount={2} />;
  }
  if (sourcesQuery.isError) {
    return <ErrorState onRetry={sourcesQuery.refetch} />;
  }
  if (sourcesQuery.data.length === 0) {
    return (
      <EmptyState
        icon="compass-outline"
        title={getMessage('catalogs.emptyTitle')}
        message={getMessage('catalogs.emptyMessage')}
      >
        <Button
          variant="filled"
          icon="plus"
          label={getMessage('catalogs.add')}
          onPress={addSource}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <ScrollView contentContainerStyle={styles.list}>
        {sourcesQuery.data.map(source => (
          <SourceCard key={source.id} source={source} />
        ))}
      </ScrollView>
      <FloatingAction icon="plus" label={getMessage('catalogs.add')} onPress={addSource} />
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: FAB_CLEARANCE },
});
