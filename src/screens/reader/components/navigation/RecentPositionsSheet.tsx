import { useQuery } from '@tanstack/react-query';
import { compact } from 'lodash-es';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { EmptyState } from '@components/EmptyState';
import { ErrorState } from '@components/ErrorState';
import { ListSkeleton } from '@components/ListSkeleton';
import { Sheet } from '@components/Sheet';
import { Touchable } from '@components/Touchable';
import { Quotation, SecondaryText, SerifTitle } from '@components/Typography';
import { listRecentPositions, type RecentPosition } from '@database/queries/recentPositions';
import { useServices } from '@hooks/useServices';
import { restoreLocator } from '@services/publication/locators';
import { summarizePosition } from '@services/publication/progress';
import { formatChapterTitle } from '@strings/bookLabels';
import { formatPercent, formatRelativeTime } from '@strings/formatting';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

import { useReader } from '../../hooks/useReader';

export function RecentPositionsSheet(): ReactElement {
  const { closePanel } = useReader();
  const title = getMessage('reader.recentPositions.title');
  return (
    <Sheet label={title} onDismiss={closePanel}>
      <SerifTitle role="heading" style={styles.row}>
        {title}
      </SerifTitle>
      <RecentPositionList />
    </Sheet>
  );
}

function RecentPositionList(): ReactNode {
  const { database } = useServices();
  const { book } = useReader();
  const positionsQuery = useQuery({
    queryKey: ['recentPositions', book.id],
    queryFn: () => listRecentPositions(database, book.id),
    gcTime: 0,
  });

  if (positionsQuery.isPending) {
    return <ListSkeleton rowCount={2} />;
  }
  if (positionsQuery.isError) {
    return <ErrorState onRetry={positionsQuery.refetch} />;
  }
  if (positionsQuery.data.length === 0) {
    return (
      <EmptyState
        icon="history"
        title={getMessage('reader.recentPositions.emptyTitle')}
        message={getMessage('reader.recentPositions.emptyMessage')}
      />
    );
  }
  return positionsQuery.data.map(position => <PositionRow key={position.id} position={position} />);
}

function PositionRow({ position }: { position: RecentPosition }): ReactElement {
  const { publication, closePanel, jumpToLocator } = useReader();
  const { chapter, progress } = summarizePosition(publication.getIndex(), position.locator);
  const quote = position.locator.quote.replaceAll('\n', ' ').trim();

  async function openPosition(): Promise<void> {
    closePanel();
    const locator = await restoreLocator(publication, position.locator);
    jumpToLocator(locator, { placement: 'top', isProvisional: false });
  }

  return (
    <Touchable onPress={openPosition} style={styles.row}>
      <Text variant="titleSmall" numberOfLines={1}>
        {compact([formatPercent(progress), formatChapterTitle(chapter)]).join(' · ')}
      </Text>
      {quote !== '' && (
        <Quotation variant="bodyMedium" numberOfLines={1}>
          {quote}…
        </Quotation>
      )}
      <SecondaryText variant="bodySmall">
        {getMessage(`reader.recentPositions.reason.${position.reason}`)} ·{' '}
        {formatRelativeTime(position.createdAt)}
      </SecondaryText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: SPACING.xl, paddingVertical: 10 },
});
