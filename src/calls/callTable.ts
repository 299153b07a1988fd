import { createEmitter, createStore, type Observable } from '../lib/store';
import type { Microphone } from '../native/device';
import type { Call, EndedCall, EndReason } from './call';
import type { Leg } from './leg';

export type Entry = {
  call: Call;
  leg?: Leg;
  microphone?: Microphone;
  deadline?: { at: number; reason: EndReason; timer: ReturnType<typeof setTimeout> };
};

/** The calls in progress and what each holds. A call leaves only through `end`, which frees it all exactly once. */
export function createCallTable() {
  const entries = new Map<string, Entry>();
  const calls = createStore<Call[]>([]);
  const ended = createEmitter<EndedCall>();

  const publish = () => calls.set([...entries.values()].map(({ call }) => call));
  const isLive = (entry: Entry) => entries.get(entry.call.id) === entry;

  function clearDeadline(entry: Entry) {
    clearTimeout(entry.deadline?.timer);
    entry.deadline = undefined;
  }

  function end(entry: Entry, reason: EndReason) {
    if (!isLive(entry)) return;
    entries.delete(entry.call.id);
    clearDeadline(entry);
    entry.leg?.end(reason);
    entry.microphone?.close();
    ended.emit({ ...entry.call, reason, endedAt: Date.now() });
    publish();
  }

  return {
    calls: calls as Observable<Call[]>,
    onEnded: ended.listen,
    all: () => [...entries.values()],
    isLive,
    clearDeadline,
    end,

    /** Observers hear of it at the next `publish` or `update`. */
    add: (entry: Entry) => void entries.set(entry.call.id, entry),
    publish,

    /** Reports a call that was turned away before it could ring. */
    endUnseen: (call: Call, reason: EndReason) => ended.emit({ ...call, reason, endedAt: Date.now() }),

    /** Android can freeze timers, so a deadline that has passed is also enforced here. */
    find(id: string): Entry | undefined {
      const entry = entries.get(id);
      if (entry?.deadline && entry.deadline.at <= Date.now()) end(entry, entry.deadline.reason);
      return entries.get(id);
    },

    update(entry: Entry, changes: Partial<Call>) {
      const differs = Object.entries(changes).some(([field, value]) => entry.call[field as keyof Call] !== value);
      if (!differs || !isLive(entry)) return;
      entry.call = { ...entry.call, ...changes };
      publish();
    },

    endAfter(entry: Entry, delay: number, reason: EndReason) {
      clearDeadline(entry);
      entry.deadline = { at: Date.now() + delay, reason, timer: setTimeout(() => end(entry, reason), delay) };
    },
  };
}
