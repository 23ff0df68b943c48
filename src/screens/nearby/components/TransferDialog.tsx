import { useNavigation } from '@react-navigation/native';
import { noop } from 'lodash-es';
import prettyBytes from 'pretty-bytes';
import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';

import { Button } from '@components/Button';
import { Dialog } from '@components/Dialog';
import { ProgressBar } from '@components/ProgressBar';
import { SecondaryText } from '@components/Typography';
import { useServices } from '@hooks/useServices';
import type { Transfer, TransferState } from '@services/nearby/transfer';
import { formatPercent } from '@strings/formatting';
import { getMessage } from '@strings/messages';

function formatHeading({ direction, peerName }: Transfer, state: TransferState): string {
  const activePhase = state.isAccepted ? 'transferring' : 'offered';
  const phase = state.outcome ? (`outcomes.${state.outcome}` as const) : activePhase;
  return getMessage(`nearby.${phase}.${direction}`, { name: peerName });
}

function formatProgress(progress: number, size: string): string {
  return progress === 1
    ? getMessage('nearby.verifying')
    : getMessage('nearby.progress', { percent: formatPercent(progress), size });
}

export function TransferDialog({ transfer }: { transfer: Transfer }): ReactElement {
  const navigation = useNavigation();
  const { dismissTransfer } = useServices().nearby;
  const state = useStore(transfer.store);
  const { isAccepted, outcome, progress, bookId } = state;
  const isAsking = transfer.direction === 'receive' && !isAccepted && !outcome;
  const isTransferring = isAccepted && !outcome;
  const size = prettyBytes(transfer.sizeBytes);
  const cancelLabelKey = isAsking ? 'nearby.decline' : 'common.cancel';

  function openBook(receivedBookId: string): void {
    navigation.goBack();
    navigation.navigate('Reader', { bookId: receivedBookId });
  }

  return (
    <Dialog
      title={formatHeading(transfer, state)}
      // A stray tap on the backdrop must not cancel a transfer.
      onDismiss={outcome ? dismissTransfer : noop}
      actions={
        <>
          <Button
            label={getMessage(outcome ? 'common.done' : cancelLabelKey)}
            onPress={dismissTransfer}
          />
          {isAsking && (
            <Button
              variant="filled"
              label={getMessage('nearby.accept')}
              onPress={transfer.acceptTransfer}
            />
          )}
          {!!bookId && (
            <Button
              variant="filled"
              label={getMessage('common.open')}
              onPress={() => openBook(bookId)}
            />
          )}
        </>
      }
    >
      <Text variant="titleMedium" numberOfLines={3}>
        {transfer.title}
      </Text>
      {isTransferring && <ProgressBar progress={progress} />}
      <SecondaryText>{isTransferring ? formatProgress(progress, size) : size}</SecondaryText>
    </Dialog>
  );
}
