import { SECOND } from '../domain/limits';

/** Smaller differences are only the network's delay. */
const TOLERANCE = 3 * SECOND;

/** The server's time, so that presence and waits are judged right on a phone whose own clock is wrong. */
export function createServerClock() {
  let offset = 0;
  return {
    now: () => Date.now() + offset,
    fromPhoneTime: (time: number) => time + offset,
    set(serverNow: number) {
      const measured = serverNow - Date.now();
      offset = Math.abs(measured) > TOLERANCE ? measured : 0;
    },
  };
}
export type ServerClock = ReturnType<typeof createServerClock>;
