import { useSyncExternalStore } from 'react';
import type { Observable } from '../lib/store';

export function useObservable<T>(source: Observable<T>): T {
  return useSyncExternalStore(source.listen, source.get);
}

/** Renders again only when the selected part changes. */
export function useSelected<T, Part>(source: Observable<T>, select: (value: T) => Part): Part {
  return useSyncExternalStore(source.listen, () => select(source.get()));
}
