import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { searchTerms } from '../domain/search';
import { useOnline } from './useDevice';
import type { Listing, LoadStatus } from './useLive';

/** The server is asked only when typing pauses, since each search is billed. */
const TYPING_PAUSE = 150;

export type Searcher<T> = {
  name: string;
  onPhone(terms: string[]): Promise<T[]>;
  onServer(terms: string[]): Promise<T[]>;
  compare(a: T, b: T): number;
};

/** Shows what is on the phone at once, and adds what the server finds. Null while there is nothing to look for. */
export function useSearch<T extends { id: string }>(query: string, searcher: Searcher<T>): Listing<T> | null {
  const { name, onPhone, onServer, compare } = searcher;
  const isOnline = useOnline();
  const terms = searchTerms(query);
  const typed = terms.join(' ');
  const [paused, setPaused] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setPaused(typed), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [typed]);

  const local = useQuery({
    queryKey: ['search', name, 'phone', typed],
    queryFn: () => (typed ? onPhone(terms) : []),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const remote = useQuery({
    queryKey: ['search', name, 'server', typed],
    queryFn: () => onServer(terms),
    enabled: isOnline && typed !== '' && typed === paused,
    gcTime: 0,
  });
  const rows = useMemo(
    () =>
      [...new Map([...(local.data ?? []), ...(remote.data ?? [])].map((row) => [row.id, row])).values()].sort(compare),
    [local.data, remote.data, compare],
  );

  if (!typed) return null;
  const status: LoadStatus = remote.isError ? 'failed' : isOnline && remote.isPending ? 'loading' : 'ready';
  return { rows, status, retry: () => void remote.refetch() };
}
