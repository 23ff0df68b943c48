import { useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState } from '@components/EmptyState';
import { ErrorState } from '@components/ErrorState';
import { ListRow } from '@components/ListRow';
import { ListSkeleton } from '@components/ListSkeleton';
import { NoticeCard } from '@components/NoticeCard';
import { Screen } from '@components/Screen';
import { ScreenHeader } from '@components/ScreenHeader';
import { SwitchRow } from '@components/SwitchRow';
import { SectionHeading } from '@components/Typography';
import { listNetworkLog } from '@database/queries/networkLog';
import { usePreferences } from '@hooks/usePreferences';
import { useServices } from '@hooks/useServices';
import { PRIVACY_PREFERENCES } from '@services/preferences/privacyPreferences';
import { formatRelativeTime } from '@strings/formatting';
import { getMessage } from '@strings/messages';
import { CONTENT_COLUMN_STYLE } from '@theme/tokens';

export function PrivacyScreen(): ReactElement {
  const [{ isNetworkBlocked }, updatePreferences] = usePreferences(PRIVACY_PREFERENCES);
  return (
    <Screen>
      <ScreenHeader title={getMessage('privacy.title')} />
      <ScrollView contentContainerStyle={CONTENT_COLUMN_STYLE}>
        <NoticeCard icon="shield-check-outline" text={getMessage('privacy.intro')} />
        <SwitchRow
          title={getMessage('privacy.block')}
          description={getMessage('privacy.blockDescription')}
          value={isNetworkBlocked}
          onChange={isBlocked => updatePreferences({ isNetworkBlocked: isBlocked })}
        />
        <SectionHeading>{getMessage('privacy.hosts')}</SectionHeading>
        <ContactedHosts />
      </ScrollView>
    </Screen>
  );
}

function ContactedHosts(): ReactNode {
  const { database } = useServices();
  const logQuery = useQuery({
    queryKey: ['networkLog'],
    queryFn: () => listNetworkLog(database),
    gcTime: 0,
  });

  if (logQuery.isPending) {
    return <ListSkeleton rowCount={2} />;
  }
  if (logQuery.isError) {
    return <ErrorState onRetry={logQuery.refetch} />;
  }
  if (logQuery.data.length === 0) {
    return (
      <EmptyState
        icon="web-off"
        title={getMessage('privacy.emptyTitle')}
        message={getMessage('privacy.emptyMessage')}
      />
    );
  }
  return logQuery.data.map(({ host, purpose, requestCount, lastRequestedAt }) => {
    const usage = `${getMessage('privacy.requestCount', { count: requestCount })} · ${formatRelativeTime(lastRequestedAt)}`;
    return (
      <ListRow
        key={`${host} ${purpose}`}
        icon="web"
        title={host}
        description={`${getMessage(`privacy.purpose.${purpose}`)}\n${usage}`}
      />
    );
  });
}
