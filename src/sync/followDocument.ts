import { replaceEqualDeep } from '@tanstack/react-query';
import type { Feed } from '../api/feed';
import { bestEffort } from '../lib/async';
import { createStore, type Observable, type Stop } from '../lib/store';
import type { Local } from '../storage/local';

/** A document that is always at hand, also offline and with no screen mounted. */
export async function followDocument<T>(
  local: Local,
  key: string,
  feed: Feed<T>,
  initial: T,
  onDenied = () => {},
): Promise<Observable<T> & { stop: Stop }> {
  const store = createStore((await local.documents.get<T>(key)) ?? initial);
  store.listen((value) => bestEffort(local.documents.set(key, value)));
  const { stop } = feed((value) => store.set(replaceEqualDeep(store.get(), value)), onDenied);
  return { ...store, stop };
}
