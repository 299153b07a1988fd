import type { Refusal } from '../domain/refusal';
import { useSession } from '../providers/services';
import type { Write } from '../sync/write';
import type { QueuedWrite } from '../sync/writeQueue';
import { toast, toastError } from '../ui';
import { useOnline } from './useDevice';
import { useSelected } from './useObservable';

const NONE: QueuedWrite[] = [];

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

/** The writes to show as if they had happened. Online, the server's answer is a moment away and may be no. */
export function useOfflineWrites(): QueuedWrite[] {
  const isOnline = useOnline();
  return useSelected(useSession().writes.entries, (entries) => (isOnline ? NONE : entries));
}
