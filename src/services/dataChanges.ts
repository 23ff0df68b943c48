import type { Unsubscribe } from '@platform/system';

/** The first element of every query key. A change to a topic refetches its queries. */
export type DataTopic = 'annotations' | 'books' | 'flashcards' | 'stats' | 'recentPositions';

export interface DataChanges {
  notifyChange(...topics: DataTopic[]): void;
  addListener(listener: (topic: DataTopic) => void): Unsubscribe;
}

export function createDataChanges(): DataChanges {
  const listeners = new Set<(topic: DataTopic) => void>();
  return {
    notifyChange(...topics) {
      topics.forEach(topic => listeners.forEach(listener => listener(topic)));
    },
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
