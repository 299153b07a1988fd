import { replaceEqualDeep } from '@tanstack/react-query';
import { preferencesFeed } from '../api/agents';
import { preferencesSchema, type Preferences } from '../domain/agent';
import { createStore, stopAll } from '../lib/store';
import type { SessionContext } from './context';
import { followDocument } from './followDocument';
import { pendingOf, type WriteQueue } from './writeQueue';

/** The stored preferences with the agent's queued changes on top, so that a switch takes effect offline too. */
export function followPreferences({ remote, local }: SessionContext, writes: WriteQueue) {
  const stored = followDocument(local, 'preferences', preferencesFeed(remote), preferencesSchema.parse({}));
  const merge = (): Preferences =>
    pendingOf(writes.entries.get(), 'preferences').reduce((all, { changes }) => ({ ...all, ...changes }), stored.get());
  const { get, listen, set } = createStore(merge());
  const refresh = () => set(replaceEqualDeep(get(), merge()));

  return {
    get,
    listen,
    change(changes: Partial<Preferences>) {
      writes.add({ kind: 'preferences', changes });
      // The write can leave the queue before the listener has reported it.
      stored.set({ ...stored.get(), ...changes });
    },
    stop: stopAll(stored.stop, stored.listen(refresh), writes.entries.listen(refresh)),
  };
}
