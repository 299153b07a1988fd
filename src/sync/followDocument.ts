import { replaceEqualDeep } from '@tanstack/react-query';
import type { Feed } from '../api/feed';
import { createStore } from '../lib/store';
import type { Local } from '../storage/local';

/** A document that is always at hand, also offline and with no screen mounted. */
export function followDocument<T>(local: Local, key: string, feed: Feed<T>, initial: T, onDenied = () => {}) {
  const store = createStore(local.documents.get<T>(key) ?? initial);
  store.listen((value) => local.documents.set(key, value));
  const { stop } = feed((value) => store.set(replaceEqualDeep(store.get(), value)), onDenied);
  return { ...store, stop };
}
