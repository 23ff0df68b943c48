import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@components/Button';
import { EmptyState } from '@components/EmptyState';
import { OfflineBanner } from '@components/OfflineBanner';
import { Screen } from '@components/Screen';
import { ScreenHeader } from '@components/ScreenHeader';
import { SecondaryText } from '@components/Typography';
import { useIsOnline } from '@hooks/useIsOnline';
import { usePreferenceField } from '@hooks/usePreferences';
import { useServices } from '@hooks/useServices';
import type { RootScreenProps } from '@navigators/routes';
import { PRIVACY_PREFERENCES } from '@services/preferences/privacyPreferences';
import { getMessage } from '@strings/messages';
import { CONTENT_COLUMN_STYLE, SPACING } from '@theme/tokens';

import { OwnPeerHeader } from './components/OwnPeerHeader';
import { SendSection } from './components/SendSection';
import { TransferDialog } from './components/TransferDialog';
import { useNearbyServer } from './useNearbyServer';

export function NearbyScreen({ route }: RootScreenProps<'Nearby'>): ReactElement {
  const isOnline = useIsOnline();
  const isBlocked = usePreferenceField(PRIVACY_PREFERENCES, 'isNetworkBlocked');
  return (
    <Screen>
      <ScreenHeader title={getMessage('nearby.title')} />
      <OfflineBanner />
      {isOnline && !isBlocked ? (
        <OpenServerContent bookId={route.params?.bookId} />
      ) : (
        <EmptyState
          icon="access-point-off"
          title={getMessage('nearby.unavailableTitle')}
          message={getMessage('nearby.unavailableMessage')}
        />
      )}
    </Screen>
  );
}

function OpenServerContent({ bookId }: { bookId: string | undefined }): ReactElement {
  const { hasFailed, retryOpening } = useNearbyServer();
  const { ownPeer, transfer } = useStore(useServices().nearby.store);

  if (hasFailed) {
    return (
      <EmptyState
        icon="access-point-off"
        title={getMessage('nearby.startFailedTitle')}
        message={getMessage('nearby.startFailedMessage')}
      >
        <Button variant="tonal" label={getMessage('common.retry')} onPress={retryOpening} />
      </EmptyState>
    );
  }
  return (
    <ScrollView contentContainerStyle={CONTENT_COLUMN_STYLE}>
      <OwnPeerHeader peer={ownPeer} />
      {ownPeer && <SendSection bookId={bookId} />}
      <SecondaryText variant="bodySmall" style={styles.footnote}>
        {getMessage('nearby.unencrypted')}
      </SecondaryText>
      {transfer && <TransferDialog transfer={transfer} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  footnote: { padding: SPACING.xl, textAlign: 'center' },
});
