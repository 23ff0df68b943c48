import type { Unsubscribe } from '@platform/system';

/** The first element of every query key. A change to a topic refetches its queries. */
export type DataTopic =
  | 'annotations'
  | 'books'
  | 'catalogs'
  | 'feeds'
  | 'hardcoverLinks'
  | 'passages'
  | 'flashcards'
  | 'stats'
  | 'recentPositions'
  | 'languagePacks'
  | 'assistantMessages'
  | 'assistantModels';

export interface DataChanges {
  notifyChange(...topics: DataTopic[]): void;
  addListener(listener: (topic: DataTopic) => void): Unsubscribe;
}

/** Their queries read from books, so a change to `books` changes them too. */
const BOOK_DEPENDENT_TOPICS: DataTopic[] = ['annotations', 'feeds', 'flashcards', 'stats'];

export function createDataChanges(): DataChanges {
  const listeners = new Set<(topic: DataTopic) => void>();
  return {
    notifyChange(...topics) {
      const dependentTopics = topics.includes('books') ? BOOK_DEPENDENT_TOPICS : [];
      new Set([...topics, ...dependentTopics]).forEach(topic =>
        listeners.forEach(listener => listener(topic)),
      );
    },
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
