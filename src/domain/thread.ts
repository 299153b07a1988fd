import { startOfDay } from 'date-fns/startOfDay';
import { onePerCall, type CallRecord } from './callRecord';
import { awaitsResend, type Delivery, type Message } from './message';

export type ThreadItem = { key: string } & (
  | { type: 'day'; at: number }
  | { type: 'call'; at: number; record: CallRecord }
  /** `isLocal` while the server has yet to report the message. */
  | { type: 'message'; at: number; message: Message; isLocal: boolean }
);

/** The server calls a reply pending until the platform has it. To its author it is sent once the server has it. */
export function shownDelivery(message: Message, isLocal: boolean): Delivery | undefined {
  if (isLocal) return message.delivery;
  if (awaitsResend(message)) return 'pending';
  return message.delivery === 'pending' ? 'sent' : message.delivery;
}

type Parts = { newestFirst: Message[]; hasOlder: boolean; calls: CallRecord[]; local: Message[] };

/** Messages, notes and calls as one list, oldest first, with a separator before each day. */
export function buildThread({ newestFirst, hasOlder, calls, local }: Parts): ThreadItem[] {
  const asItem = (isLocal: boolean) => (message: Message) =>
    ({ type: 'message', key: message.id, at: message.sentAt, message, isLocal }) as const;
  const loadedFrom = hasOlder ? (newestFirst.at(-1)?.sentAt ?? 0) : 0;
  const callItems = onePerCall(calls)
    .filter(({ startedAt }) => startedAt >= loadedFrom)
    .map((record) => ({ type: 'call', key: record.callId, at: record.startedAt, record }) as const);

  // Channels give times in whole seconds, so messages from one second keep the order in which they arrived.
  const byArrival = [...newestFirst].reverse().sort((a, b) => (a.receivedAt ?? a.sentAt) - (b.receivedAt ?? b.sentAt));
  const stored = [...byArrival.map(asItem(false)), ...callItems].sort((a, b) => a.at - b.at);
  const unconfirmed = local.filter(({ id }) => !newestFirst.some((message) => message.id === id)).map(asItem(true));

  let lastDay = -Infinity;
  return [...stored, ...unconfirmed].flatMap((item): ThreadItem[] => {
    const day = startOfDay(item.at).getTime();
    if (day <= lastDay) return [item];
    // The top of a partly loaded day gets no separator: the list would hold on to it, and jump, as older ones arrive.
    const isPartial = hasOlder && lastDay === -Infinity;
    lastDay = day;
    return isPartial ? [item] : [{ type: 'day', key: `day ${day}`, at: day }, item];
  });
}
