import type { CountryCode } from 'libphonenumber-js';
import { z } from 'zod';
import { channelSchema } from './channel';
import { tryNormalisePhone } from './phoneNumber';

export const handleSchema = z.object({ channel: channelSchema, address: z.string() });
export type Handle = z.infer<typeof handleSchema>;

/** WhatsApp ids predate Brazil's ninth digit and keep Mexico's retired mobile prefix. */
const modernise = (number: string) =>
  number.replace(/^(\+55\d\d)([6-9]\d{7})$/, (_, area, line) => `${area}9${line}`).replace(/^\+521(\d{10})$/, '+52$1');

/** The number behind a handle, if it has one. */
export function phoneOfHandle({ channel, address }: Handle, country: CountryCode): string | null {
  if (channel === 'sms') return tryNormalisePhone(address, country);
  if (channel !== 'whatsapp') return null;
  const number = tryNormalisePhone(address.replace(/^\+?/, '+'), country);
  return number && modernise(number);
}

/** Argentine mobiles are saved with or without the 9 that WhatsApp always writes. */
export function phoneKey(number: string): string {
  return `tel:${modernise(number).replace(/^\+549(\d{10})$/, '+54$1')}`;
}

export function emailKey(address: string): string {
  return `email:${address.toLowerCase()}`;
}

/** Equal for every spelling of one customer's address. Only for matching: replies go to the address as received. */
export function handleKey(handle: Handle, country: CountryCode): string {
  const phone = phoneOfHandle(handle, country);
  if (phone) return phoneKey(phone);
  return handle.channel === 'email' ? emailKey(handle.address) : `${handle.channel}:${handle.address}`;
}
