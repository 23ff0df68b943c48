import { LRUCache } from 'lru-cache';

/** Caches the promises of the `maxCount` most recent keys. A rejected one is not kept. */
export function memoizeAsync<Key extends string | number, Value>(
  loadValue: (key: Key) => Promise<Value>,
  maxCount: number = 16,
): (key: Key) => Promise<Value> {
  const promises = new LRUCache<Key, Promise<Value>>({ max: maxCount });
  return key => {
    let promise = promises.get(key);
    if (!promise) {
      promise = loadValue(key);
      promise.catch(() => promises.delete(key));
      promises.set(key, promise);
    }
    return promise;
  };
}
