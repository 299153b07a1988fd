import { SECOND } from '../domain/limits';
import type { Local } from '../storage/local';

/** Smaller differences are only the network's delay. */
const TOLERANCE = 3 * SECOND;

/** The server's time, so that presence, waits and a push's expiry are judged right on a phone whose clock is wrong. */
export function openServerClock({ documents }: Local) {
  let offset = documents.get<number>('clockOffset') ?? 0;
  return {
    now: () => Date.now() + offset,
    fromPhoneTime: (time: number) => time + offset,
    set(serverNow: number) {
      if (Math.abs(serverNow - Date.now() - offset) <= TOLERANCE) return;
      offset = serverNow - Date.now();
      documents.set('clockOffset', offset);
    },
  };
}
export type ServerClock = ReturnType<typeof openServerClock>;
