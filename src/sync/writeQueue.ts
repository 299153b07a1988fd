import { randomUUID } from 'expo-crypto';
import { asRefusal } from '../api/errors';
import { SECOND } from '../domain/limits';
import type { Refusal } from '../domain/refusal';
import { bestEffort, orAfter } from '../lib/async';
import { createStore, when, type Observable } from '../lib/store';
import type { WorkTable } from '../storage/jsonTables';
import type { Network } from './network';
import type { Write } from './write';

export type QueuedWrite = { id: string; write: Write; refusal?: string };

/** How long a screen waits for the server's answer before it leaves the write to the queue. */
const PATIENCE = 10 * SECOND;
const LONGEST_PAUSE = 30 * SECOND;

/** Writes in one lane keep their order. One that is stuck holds up only its own lane. */
function laneOf(write: Write): string {
  return write.kind !== 'readMarker' && 'conversationId' in write ? write.conversationId : write.kind;
}

/** Writes that survive going offline and the app being killed, and that replay on their own. */
export async function openWriteQueue(
  table: WorkTable<QueuedWrite>,
  network: Network,
  perform: (write: Write) => Promise<void>,
) {
  const entries = createStore(await table.all());
  const callers = new Map<string, (refusal: Refusal | null) => void>();
  const busyLanes = new Set<string>();
  let failures = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function discard(id: string) {
    await table.remove(id);
    entries.set(entries.get().filter((entry) => entry.id !== id));
  }

  /** A refusal goes to the caller if they are still waiting. Otherwise it is kept, with its text, to be shown. */
  async function finish(entry: QueuedWrite, refusal: Refusal | null) {
    const caller = callers.get(entry.id);
    caller?.(refusal);
    if (!refusal || caller) return discard(entry.id);
    const refused = { ...entry, refusal: refusal.message };
    await table.put(refused);
    entries.set(entries.get().map((other) => (other.id === entry.id ? refused : other)));
  }

  async function runLane(lane: string) {
    const next = () => entries.get().find(({ write, refusal }) => !refusal && laneOf(write) === lane);
    busyLanes.add(lane);
    try {
      for (let entry = next(); entry && !isStopped && network.online.get(); entry = next()) {
        const refusal = await perform(entry.write).then(
          () => null,
          (error) => asRefusal(error) ?? Promise.reject(error),
        );
        if (!isStopped) await finish(entry, refusal);
        failures = 0;
      }
    } catch {
      clearTimeout(retryTimer);
      if (!isStopped) retryTimer = setTimeout(replay, Math.min(SECOND * 2 ** failures++, LONGEST_PAUSE));
    } finally {
      busyLanes.delete(lane);
    }
  }

  function replay() {
    for (const lane of new Set(entries.get().map(({ write }) => laneOf(write)))) {
      if (!busyLanes.has(lane)) void runLane(lane);
    }
  }

  async function enqueue(write: Write, id = randomUUID()) {
    // Listed at once, so that screens show it and a sign-out waits for it.
    entries.set([...entries.get(), { id, write }]);
    const stored = table.put({ id, write });
    replay();
    await stored;
  }

  const stopWatchingNetwork = network.onRenewed(replay);

  return {
    entries: entries as Observable<QueuedWrite[]>,
    discard,
    replay,

    flush: (timeout: number) => when(entries, (all) => all.every(({ refusal }) => refusal), timeout),

    /** For a write whose outcome no screen waits for. */
    add: (write: Write) => bestEffort(enqueue(write)),

    /** Resolves once the server has it, or sooner if it must wait for a connection. Rejects with a Refusal. */
    async submit(write: Write): Promise<'saved' | 'queued'> {
      const id = randomUUID();
      const answer = new Promise<Refusal | null>((resolve) => callers.set(id, resolve));
      try {
        await enqueue(write, id);
        const outcome = network.online.get() ? await orAfter(PATIENCE, 'queued' as const, answer) : 'queued';
        if (outcome instanceof Error) throw outcome;
        return outcome ?? 'saved';
      } finally {
        callers.delete(id);
      }
    },

    stop() {
      isStopped = true;
      stopWatchingNetwork();
      clearTimeout(retryTimer);
    },
  };
}
export type WriteQueue = Awaited<ReturnType<typeof openWriteQueue>>;

/** The writes of one kind that are still on their way, oldest first. */
export function pendingOf<Kind extends Write['kind']>(entries: QueuedWrite[], kind: Kind) {
  return entries.flatMap(({ write, refusal }) =>
    write.kind === kind && !refusal ? [write as Extract<Write, { kind: Kind }>] : [],
  );
}
