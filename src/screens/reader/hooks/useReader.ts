import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { ReaderController } from '@services/reading/readerController';
import type { ReaderState } from '@services/reading/readerState';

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
