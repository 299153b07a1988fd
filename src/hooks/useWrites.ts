import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Refusal } from '../domain/refusal';
import { useSession } from '../providers/services';
import type { Write } from '../sync/write';
import { pendingOf, type QueuedWrite } from '../sync/writeQueue';
import { toast, toastError } from '../ui';
import { useOnline } from './useDevice';
import { useSelected } from './useObservable';

const NONE: QueuedWrite[] = [];

function stably<Input, Output>(derive: (input: Input) => Output) {
  let last: Output | undefined;
  return (input: Input) => (last = replaceEqualDeep(last, derive(input)));
}

/** Submits a write, tells the agent if it was refused or has to wait, and resolves to whether it stands. */
export function useSubmit() {
  const { writes } = useSession();
  return async (write: Write, onRefused: (refusal: Refusal) => void = toastError): Promise<boolean> => {
    try {
      if ((await writes.submit(write)) === 'queued') toast('Saved on this phone until there is a connection');
      return true;
    } catch (error) {
      onRefused(error as Refusal);
      return false;
    }
  };
}

/** The writes of one kind that are on their way. Writes of other kinds cause no render. */
export function usePendingWrites<Kind extends Write['kind']>(kind: Kind) {
  const { entries } = useSession().writes;
  const select = useMemo(() => stably((all: QueuedWrite[]) => pendingOf(all, kind)), [kind]);
  return useSelected(entries, select);
}

/** The writes to show as if they had happened. Online, the server's answer is a moment away and may be no. */
export function useOfflineWrites(): QueuedWrite[] {
  const isOnline = useOnline();
  return useSelected(useSession().writes.entries, (entries) => (isOnline ? NONE : entries));
}
