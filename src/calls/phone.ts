import { randomUUID } from 'expo-crypto';
import { RECONNECT_TIMEOUT, RING_TIMEOUT } from '../domain/limits';
import { isOutsideNumber } from '../domain/phoneNumber';
import { Refusal } from '../domain/refusal';
import { bestEffort } from '../lib/async';
import type { Microphone } from '../native/device';
import { isEngaged, newCall, partyLabel, type Party } from './call';
import { createCallTable, type Entry } from './callTable';
import type { Leg, LegEvent, Offer } from './leg';

const MAX_CALLS = 2;
const ENDINGS_REMEMBERED = 50;
/** About one frame. Drawing the call screen first would hold the INVITE up for longer than it takes to send. */
const INVITE_HEAD_START = 20;

export type PhoneDependencies = {
  place(number: string, microphone: MediaStream): Leg;
  openMicrophone(): Promise<Microphone>;
  identify(number: string): Promise<Omit<Party, 'number'> | undefined>;
  takesQueueCalls(): boolean;
};

/** The call state. Screens, the system call screen, audio routing, status and records all observe it. */
export function createPhone({ place, openMicrophone, identify, takesQueueCalls }: PhoneDependencies) {
  const table = createCallTable();
  /** Calls that are over, since a push or an INVITE for one may still be on its way. */
  const over = new Map<string, { refuseInvite: boolean }>();

  function remember(id: string, refuseInvite: boolean) {
    over.set(id, { refuseInvite });
    if (over.size > ENDINGS_REMEMBERED) over.delete(over.keys().next().value ?? id);
  }
  // A queue may offer the same call again after a missed ring. Only a refusal made before the INVITE binds it.
  table.onEnded(({ id }) => over.has(id) || remember(id, false));

  function lookUp(entry: Entry, number: string) {
    bestEffort(identify(number).then((party) => party && entry.call.number === number && table.update(entry, party)));
  }

  function show(entry: Entry) {
    table.publish();
    lookUp(entry, entry.call.number);
  }

  function follow(entry: Entry, event: LegEvent) {
    if (event.type === 'ended') return table.end(entry, event.reason);
    if (event.type === 'changed') return table.update(entry, event.changes);
    if (event.type === 'health') {
      return table.update(entry, { phase: event.reconnecting ? 'reconnecting' : 'active', weak: event.weak });
    }
    if (event.type === 'answered') {
      table.clearDeadline(entry);
      return table.update(entry, { phase: 'active', ringback: false, answeredAt: entry.call.answeredAt ?? Date.now() });
    }
    // The record stays with the customer, whoever they pass us to.
    if (isOutsideNumber(entry.call.number)) return table.update(entry, { name: partyLabel(event), contactId: null });
    table.update(entry, { number: event.number, name: event.name, contactId: null });
    lookUp(entry, event.number);
  }

  function attach(entry: Entry, leg: Leg) {
    entry.leg = leg;
    leg.listen((event) => follow(entry, event));
    leg.setMuted(entry.call.muted);
    leg.setHeld(entry.call.held);
  }

  /** The microphone opens only once the agent has placed or accepted the call. */
  async function withMicrophone(entry: Entry, connect: (stream: MediaStream) => void) {
    const microphone = await openMicrophone().catch(() => table.end(entry, 'noMicrophone'));
    if (!microphone) return;
    if (!table.isLive(entry)) return microphone.close();
    entry.microphone = microphone;
    try {
      connect(microphone.stream);
    } catch {
      table.end(entry, 'unreachable');
    }
  }

  const pickUp = (entry: Entry) => void withMicrophone(entry, (stream) => entry.leg?.answer(stream));

  function hold(entry: Entry, held: boolean) {
    entry.leg?.setHeld(held);
    table.update(entry, { held });
  }

  /** The agent talks on one call at a time. */
  function putOthersAside(front: Entry) {
    for (const entry of table.all()) {
      if (entry === front || !isEngaged(entry.call)) continue;
      if (entry.call.phase === 'dialling') table.end(entry, 'hungUp');
      else hold(entry, true);
    }
  }

  function setHeld(entry: Entry, held: boolean) {
    if (!table.isLive(entry) || entry.call.phase === 'ringing' || entry.call.phase === 'dialling') return;
    if (!held) putOthersAside(entry);
    hold(entry, held);
  }

  function ring(offer: Offer, leg?: Leg) {
    const entry: Entry = { call: newCall({ ...offer, direction: 'in' }) };
    if (offer.queue && !takesQueueCalls()) return leg?.end('busy');
    if (table.all().length >= MAX_CALLS) {
      leg?.end('busy');
      if (leg && !offer.queue) table.endUnseen(entry.call, 'unanswered');
      return;
    }
    over.delete(offer.id);
    if (leg) attach(entry, leg);
    table.endAfter(entry, RING_TIMEOUT, 'unanswered');
    table.add(entry);
    show(entry);
  }

  function hangUp(entry: Entry) {
    if (entry.call.direction === 'in' && !entry.leg) remember(entry.call.id, true);
    table.end(entry, entry.call.phase === 'ringing' ? 'declined' : 'hungUp');
  }

  async function transfer(entry: Entry | undefined, number: string, consultation?: Entry) {
    if (!entry?.leg || entry.call.answeredAt === null || entry.call.transferring) return;
    hold(entry, true);
    table.update(entry, { transferring: true });
    if (await entry.leg.transfer(number, consultation?.leg)) {
      table.end(entry, 'transferred');
      if (consultation) table.end(consultation, 'transferred');
    } else if (table.isLive(entry)) {
      table.update(entry, { transferring: false });
      if (table.all().every(({ call }) => call.held || !isEngaged(call))) setHeld(entry, false);
      throw new Refusal('The transfer did not go through. The caller is still with you.');
    }
  }

  /** Wraps a command that does nothing once its call is over. */
  const command =
    <Rest extends unknown[]>(run: (entry: Entry, ...rest: Rest) => void) =>
    (id: string, ...rest: Rest) => {
      const entry = table.find(id);
      if (entry) run(entry, ...rest);
    };

  return {
    calls: table.calls,
    onEnded: table.onEnded,

    async dial(number: string, consultsFor: string | null = null) {
      // A second tap must not place a second call.
      if (table.all().some(({ call }) => call.number === number)) return;
      if (table.all().length >= MAX_CALLS) throw new Refusal('End one of your calls first');
      const entry: Entry = { call: newCall({ id: randomUUID(), direction: 'out', number, consultsFor }) };
      void withMicrophone(entry, (stream) => attach(entry, place(number, stream)));
      putOthersAside(entry);
      table.endAfter(entry, RING_TIMEOUT, 'unanswered');
      table.add(entry);
      await new Promise((resolve) => setTimeout(resolve, INVITE_HEAD_START));
      show(entry);
    },

    /** A push says that a call is on its way. Returns whether its INVITE is still to come. */
    announce(offer: Offer): boolean {
      const isNews = !table.find(offer.id) && !over.has(offer.id);
      if (isNews) ring(offer);
      return isNews;
    },

    /** A push says that a call has stopped ringing. It may overtake the push that announced the call. */
    withdraw(id: string, answered: boolean) {
      const entry = table.find(id);
      if (!entry) remember(id, true);
      else if (entry.call.phase === 'ringing' || !entry.leg) {
        table.end(entry, answered ? 'answeredElsewhere' : 'unanswered');
      }
    },

    receiveInvite(offer: Offer, leg: Leg) {
      const entry = table.find(offer.id);
      if (entry?.leg || over.get(offer.id)?.refuseInvite) return leg.end('busy');
      if (!entry) return ring(offer, leg);
      attach(entry, leg);
      if (entry.call.phase === 'connecting') pickUp(entry);
    },

    answer: command((entry) => {
      if (entry.call.phase !== 'ringing') return;
      if (entry.leg) pickUp(entry);
      putOthersAside(entry);
      table.endAfter(entry, RECONNECT_TIMEOUT, entry.leg ? 'dropped' : 'unanswered');
      table.update(entry, { phase: 'connecting' });
    }),

    hangUp: command(hangUp),
    setHeld: command(setHeld),
    sendDigits: command((entry, digits: string) => entry.leg?.sendDigits(digits)),

    setMuted: command((entry, muted: boolean) => {
      entry.leg?.setMuted(muted);
      table.update(entry, { muted });
    }),

    transferBlind: (id: string, number: string) => transfer(table.find(id), number),

    async completeTransfer(consultationId: string) {
      const consultation = table.find(consultationId);
      if (!consultation?.call.consultsFor || consultation.call.answeredAt === null) return;
      await transfer(table.find(consultation.call.consultsFor), consultation.call.number, consultation);
    },

    hangUpAll: () => table.all().forEach(hangUp),
  };
}
export type Phone = ReturnType<typeof createPhone>;
