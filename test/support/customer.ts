import { readFileSync } from 'node:fs';
import { CUSTOMER_PITCH, startCustomerPhone, type PhoneEvent } from '../../dev/customer/phone';
import { AGENT_PITCH } from '../../dev/launcher/browser';
import type { App } from './app';
import { LENA } from './company';
import { eventually } from './expect';
import { tapCustomersLine } from './wiretap';

export { AGENT_PITCH, CUSTOMER_PITCH };

export async function startCustomer(workspaceId: string) {
  const [phone, line] = await Promise.all([startCustomerPhone(), tapCustomersLine()]);
  const events: PhoneEvent[] = [];
  phone.onEvent((event) => events.push(event));

  const customer = {
    ...phone,
    events,
    calls: (to: string, from = LENA.address) => phone.call(workspaceId, from, to),

    digits: () => Array.from(readFileSync(phone.log, 'utf8').matchAll(/^Signal=(.)/gm), ([, digit]) => digit).join(''),

    /** Waits for the next event of a type, and uses it up. */
    async next(type: string) {
      const find = () => events.findIndex((event) => event.type === type);
      await eventually(find, type).not.toBe(-1);
      return events.splice(find(), 1)[0];
    },

    async picksUp() {
      await customer.next('CALL_INCOMING');
      await phone.answer();
    },

    /** Judges only sound that arrives from now on. */
    async hears(pitch: number) {
      line.forget();
      await eventually(line.pitch).toBe(pitch);
    },

    stop: () => Promise.all([line.stop(), phone.stop()]),

    talksWith: (app: App) => Promise.all([app.hears(CUSTOMER_PITCH), customer.hears(AGENT_PITCH)]),

    async reaches(app: App, extension = '101') {
      await customer.calls(extension);
      await app.tap('Accept');
      await customer.talksWith(app);
    },
  };
  return customer;
}
export type Customer = Awaited<ReturnType<typeof startCustomer>>;
