import { SECOND } from '../domain/limits';
import { bestEffort } from '../lib/async';
import type { Local } from '../storage/local';

/** Smaller differences are only the network's delay. */
const TOLERANCE = 3 * SECOND;

/** The server's time, so that presence, waits and a push's expiry are judged right on a phone whose clock is wrong. */
export async function openServerClock({ documents }: Local) {
  let offset = (await documents.get<number>('clockOffset')) ?? 0;
  return {
    now: () => Date.now() + offset,
    fromPhoneTime: (time: number) => time + offset,
    set(serverNow: number) {
      if (Math.abs(serverNow - Date.now() - offset) <= TOLERANCE) return;
      offset = serverNow - Date.now();
      bestEffort(documents.set('clockOffset', offset));
    },
  };
}
export type ServerClock = Awaited<ReturnType<typeof openServerClock>>;
