import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Answer } from './protocol';

export type TransferOutcome = Answer | 'unreachable' | 'missing-file';

export interface TransferDetails {
  direction: 'send' | 'receive';
  peerName: string;
  title: string;
  sizeBytes: number;
}

export interface TransferState {
  isAccepted: boolean;
  /** From 0 to 1, in steps of 0.01. */
  progress: number;
  outcome: TransferOutcome | null;
  /** The received book. */
  bookId?: string;
}

/** The state of one offer on one side, from the offer to its outcome. */
export interface Transfer extends TransferDetails {
  store: StoreApi<TransferState>;
  /** Aborted when the transfer has its outcome. */
  signal: AbortSignal;
  /** Resolves with false if the transfer finishes without having been accepted. */
  acceptance: Promise<boolean>;
  acceptTransfer(): void;
  reportProgress(transferredBytes: number): void;
  /** Only the first call sets the outcome. */
  finishTransfer(outcome: TransferOutcome, bookId?: string): void;
}

export function createTransfer(details: TransferDetails): Transfer {
  const store = createStore<TransferState>(() => ({
    isAccepted: false,
    progress: 0,
    outcome: null,
  }));
  const abortController = new AbortController();
  return {
    ...details,
    store,
    signal: abortController.signal,
    acceptance: new Promise(resolve => store.subscribe(state => resolve(state.isAccepted))),
    acceptTransfer: () => store.setState({ isAccepted: true }),
    reportProgress(transferredBytes) {
      const progress = Math.floor((transferredBytes * 100) / details.sizeBytes) / 100;
      if (progress !== store.getState().progress) {
        store.setState({ progress });
      }
    },
    finishTransfer(outcome, bookId) {
      if (!store.getState().outcome) {
        store.setState({ outcome, bookId });
        abortController.abort();
      }
    },
  };
}
