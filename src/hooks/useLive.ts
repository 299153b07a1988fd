import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Page } from '../api/feed';
import { useSession } from '../providers/services';
import type { LiveState, Source } from '../sync/liveData';
import { useOnline } from './useDevice';

export type LoadStatus = 'loading' | 'ready' | 'offline' | 'denied' | 'failed';
export type Listing<T> = { rows: T[]; status: LoadStatus; more?(): void; retry(): void };

const NO_ROWS: never[] = [];

/** Pass a source that keeps its identity between renders. While it is not shown, changes cause no render. */
export function useLive<T>(source: Source<T> | null, isShown = true) {
  const { live } = useSession();
  const isOnline = useOnline();
  const key = source?.key ?? '';
  const { data } = useQuery<LiveState<T>>({ queryKey: [key], queryFn: skipToken, subscribed: isShown });
  useEffect(() => (source ? live.watch(source) : undefined), [live, source]);

  const waiting = isOnline ? 'loading' : 'offline';
  const status: LoadStatus = data?.error ?? (source && data?.value === undefined ? waiting : 'ready');
  return { value: data?.value, status, more: () => live.more(key), retry: () => live.retry(key) };
}

export function useLiveRows<T>(source: Source<Page<T>> | null, isShown = true) {
  const { value, ...rest } = useLive(source, isShown);
  return { ...rest, rows: value?.rows ?? (NO_ROWS as T[]), hasMore: value?.hasMore ?? false };
}
