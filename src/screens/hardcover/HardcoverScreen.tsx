import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@components/Button';
import { ConfirmDialog } from '@components/ConfirmDialog';
import { EmptyState } from '@components/EmptyState';
import { ErrorState } from '@components/ErrorState';
import { ListRow } from '@components/ListRow';
import { ListSkeleton } from '@components/ListSkeleton';
import { NoticeCard } from '@components/NoticeCard';
import { OfflineBanner } from '@components/OfflineBanner';
import { Screen } from '@components/Screen';
import { ScreenHeader } from '@components/ScreenHeader';
import { SectionHeading } from '@components/Typography';
import { useServices } from '@hooks/useServices';
import { describeError } from '@strings/describeError';
import { getMessage } from '@strings/messages';
import { CONTENT_COLUMN_STYLE } from '@theme/tokens';

import { LinkRow } from './components/LinkRow';
import { TokenForm } from './components/TokenForm';
import { useHardcoverLinksQuery } from './useHardcoverLinksQuery';

export function HardcoverScreen(): ReactElement {
  const { account } = useStore(useServices().hardcover.store);
  return (
    <Screen>
      <ScreenHeader title={getMessage('hardcover.title')} />
      <OfflineBanner />
      <ScrollView contentContainerStyle={CONTENT_COLUMN_STYLE} keyboardShouldPersistTaps="handled">
        <NoticeCard
          icon={account?.isTokenExpired ? 'key-alert-outline' : 'book-sync-outline'}
          text={getMessage(
            account?.isTokenExpired ? 'hardcover.expiredMessage' : 'hardcover.intro',
          )}
        />
        {(!account || account.isTokenExpired) && <TokenForm />}
        {account && <AccountSection username={account.username} />}
      </ScrollView>
    </Screen>
  );
}

function AccountSection({ username }: { username: string }): ReactElement {
  const { hardcover } = useServices();
  const { error } = useStore(hardcover.store);
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate: disconnectAccount } = useMutation({ mutationFn: hardcover.disconnectAccount });
  return (
    <>
      <ListRow
        icon="account-check-outline"
        tone="accent"
        title={getMessage('hardcover.connectedAs', { username })}
      >
        <Button label={getMessage('hardcover.disconnect')} onPress={() => setIsConfirming(true)} />
      </ListRow>
      {error !== null && (
        <ListRow icon="alert-circle-outline" tone="destructive" title={describeError(error).title}>
          <Button label={getMessage('common.retry')} onPress={hardcover.sendPendingUpdates} />
        </ListRow>
      )}
      <SectionHeading>{getMessage('hardcover.linkedBooks')}</SectionHeading>
      <LinkedBooks />
      {isConfirming && (
        <ConfirmDialog
          title={getMessage('hardcover.disconnectTitle')}
          message={getMessage('hardcover.disconnectMessage')}
          confirmLabel={getMessage('hardcover.disconnect')}
          isDestructive
          onConfirm={disconnectAccount}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function LinkedBooks(): ReactNode {
  const linksQuery = useHardcoverLinksQuery();
  if (linksQuery.isPending) {
    return <ListSkeleton rowCount={2} />;
  }
  if (linksQuery.isError) {
    return <ErrorState onRetry={linksQuery.refetch} />;
  }
  if (linksQuery.data.length === 0) {
    return (
      <EmptyState
        icon="link-variant"
        title={getMessage('hardcover.noLinksTitle')}
        message={getMessage('hardcover.noLinksMessage')}
      />
    );
  }
  return linksQuery.data.map(link => <LinkRow key={link.bookId} link={link} />);
}
