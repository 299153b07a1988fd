import type { QueryClient } from '@tanstack/react-query';
import { isDenied } from '../api/errors';
import type { Feed } from '../api/feed';
import { bestEffort } from '../lib/async';
import { createEmitter, type Observable, type Stop } from '../lib/store';

/** A feed, with its place in the query cache and its copy on the phone. */
export type Source<T> = {
  key: string;
  feed: Feed<T>;
  load?(): Promise<T | undefined>;
  save?(value: T): Promise<unknown>;
  /** Called when the agent may no longer read it. */
  evict?(): Promise<unknown>;
};

export type LiveState<T> = { value?: T; error?: 'denied' | 'failed' };

/** Keeps one listener per source, however many screens show it, and puts what it hears in the query cache. */
export function createLiveData(queries: QueryClient, online: Observable<boolean>) {
  const entries = new Map<string, ReturnType<typeof open>>();

  function open(source: Source<unknown>) {
    const confirmed = createEmitter<unknown>();
    const publish = (state: LiveState<unknown>) => queries.setQueryData([source.key], state);
    let isCurrent = false;
    let isClosed = false;

    function onValue(value: unknown) {
      isCurrent = true;
      publish({ value });
      bestEffort(source.save?.(value));
      confirmed.emit(value);
    }

    function onError(error: unknown) {
      isCurrent = true;
      publish({ error: isDenied(error) ? 'denied' : 'failed' });
      if (isDenied(error)) bestEffort(source.evict?.());
    }

    async function showCopy() {
      isCurrent = false;
      const value = await source.load?.();
      if (value !== undefined && !isCurrent && !isClosed) publish({ value });
    }

    const firstCopy = showCopy();
    bestEffort(firstCopy);
    let listener = source.feed(onValue, onError);
    return {
      users: 0,
      firstCopy,
      showCopy,
      onConfirmed: confirmed.listen,
      more: () => listener.more?.(),
      restart() {
        listener.stop();
        publish({});
        listener = source.feed(onValue, onError);
      },
      close() {
        isClosed = true;
        listener.stop();
        entries.delete(source.key);
        publish({});
      },
    };
  }

  // The copy on the phone reaches further back than the pages that were on screen.
  const stopWatchingNetwork = online.listen((isOnline) => {
    if (!isOnline) entries.forEach((entry) => bestEffort(entry.showCopy()));
  });

  return {
    watch<T>(source: Source<T>, onConfirmed?: (value: T) => void): Stop {
      const entry = entries.get(source.key) ?? open(source);
      entries.set(source.key, entry);
      entry.users++;
      const stop = entry.onConfirmed((value) => onConfirmed?.(value as T));
      return () => {
        stop();
        if (--entry.users === 0) entry.close();
      };
    },
    copiesLoaded: () => Promise.allSettled([...entries.values()].map(({ firstCopy }) => firstCopy)),
    more: (key: string) => entries.get(key)?.more(),
    retry: (key: string) => entries.get(key)?.restart(),
    stop() {
      stopWatchingNetwork();
      entries.forEach((entry) => entry.close());
    },
  };
}
export type LiveData = ReturnType<typeof createLiveData>;
