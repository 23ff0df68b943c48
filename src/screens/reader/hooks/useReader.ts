import { noop } from 'lodash-es';
import { createContext, use, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { ReaderController } from '@services/reading/readerController';
import type { ReaderState } from '@services/reading/readerState';

/** Null while the reader screen has no open book. */
export const ReaderContext = createContext<ReaderController | null>(null);

export function useReader(): ReaderController {
  const controller = use(ReaderContext);
  if (!controller) {
    throw new Error('useReader was called outside ReaderContext');
  }
  return controller;
}

export function useReaderState<Value>(selectValue: (state: ReaderState) => Value): Value {
  return useStore(useReader().store, selectValue);
}

/** For the parts of the screen that stay mounted between books. Returns undefined without a book. */
export function useOptionalReaderState<Value>(
  selectValue: (state: ReaderState) => Value,
): Value | undefined {
  const store = use(ReaderContext)?.store;
  return useSyncExternalStore(
    listener => store?.subscribe(listener) ?? noop,
    () => store && selectValue(store.getState()),
  );
}
