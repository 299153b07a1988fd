import { useCallback, useSyncExternalStore } from 'react';
import { SECOND } from '../domain/limits';
import { useSession } from '../providers/services';

function useTicking(read: () => number, interval: number): number {
  const subscribe = useCallback(
    (onTick: () => void) => {
      const timer = setInterval(onTick, interval);
      return () => clearInterval(timer);
    },
    [interval],
  );
  return useSyncExternalStore(subscribe, read);
}

/** The server's time, in steps. */
export function useNow(step = 5 * SECOND): number {
  const { clock } = useSession();
  return useTicking(() => Math.floor(clock.now() / step) * step, step);
}

/** Whole seconds since a moment on the phone's own clock. */
export function useSecondsSince(at: number): number {
  return useTicking(() => Math.floor((Date.now() - at) / SECOND), SECOND / 4);
}
