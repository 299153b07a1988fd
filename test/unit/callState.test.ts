import fc from 'fast-check';
import { sendHeartbeat } from '../../src/api/agents';
import { isEngaged } from '../../src/calls/call';
import { createPhone } from '../../src/calls/phone';
import { keepCallRecords } from '../../src/calls/records';
import { Refusal } from '../../src/domain/refusal';
import { createEmitter, createStore } from '../../src/lib/store';
import { startPresence } from '../../src/sync/presence';

import { CALL_ID, fakeLeg, fakeMicrophones, offer, settle } from '../fakes/calling';

jest.mock('../../src/api/agents', () => ({ sendHeartbeat: jest.fn(async () => {}) }));
jest.useFakeTimers();

function start() {
  const world = {
    legs: [],
    records: [],
    ended: [],
    seen: new Set(),
    microphoneWorks: true,
    microphones: fakeMicrophones(),
  };
  const newLeg = () => world.legs[world.legs.push(fakeLeg()) - 1];
  const phone = createPhone({
    place: newLeg,
    openMicrophone: () => (world.microphoneWorks ? world.microphones.openMicrophone() : Promise.reject(new Error())),
    identify: async () => undefined,
    takesQueueCalls: () => true,
  });
  const context = {
    remote: { agentId: 'maya', workspaceId: 'acme' },
    local: { documents: { get() {}, set() {} } },
    network: { online: createStore(true), onRenewed: createEmitter().listen },
    agent: createStore({ chosenStatus: 'away' }),
    clock: { fromPhoneTime: (time: number) => time },
  };
  const onCall = createStore(false);
  phone.calls.listen((calls) => {
    calls.forEach(({ id }) => world.seen.add(id));
    onCall.set(calls.some(isEngaged));
  });
  phone.onEnded((call) => world.ended.push(call));
  keepCallRecords(context, phone, (record) => world.records.push(record));
  return Object.assign(world, { phone, newLeg, presence: startPresence(context, onCall) });
}

const END_REASONS = ['peerHungUp', 'unanswered', 'answeredElsewhere', 'busy', 'dropped', 'unreachable'];
const KINDS =
  'dial invite invite push withdraw answer answer answered answered hangUp mute hold transfer consult complete health ended newPeer microphone time';
const events = fc.array(
  fc.record({ kind: fc.constantFrom(...KINDS.split(' ')), pick: fc.nat(5), on: fc.boolean(), settles: fc.boolean() }),
  { minLength: 5, maxLength: 40 },
);

test('in any order of events, every call ends once with one record, frees the microphone and restores the status', () =>
  fc.assert(
    fc.asyncProperty(events, async (script) => {
      const world = start();
      const { phone, legs } = world;
      const invited = new Set();

      for (const { kind, pick, on, settles } of script) {
        const incoming = offer({ id: `call-${pick}` });
        const id = phone.calls.get().at(pick % 2)?.id ?? incoming.id;
        const leg = legs.at(-1 - (pick % 2));
        const isNew = !invited.has(pick) && !world.ended.some((call) => call.id === incoming.id);
        legs.forEach(({ transfer }) => transfer.mockResolvedValue(on));
        const actions = {
          dial: () => phone.dial('+15550101'),
          invite: () =>
            isNew &&
            invited.add(pick) &&
            phone.receiveInvite(incoming, Object.assign(world.newLeg(), { isIncoming: true })),
          push: () => phone.announce(incoming),
          withdraw: () => phone.withdraw(incoming.id, on),
          answer: () => phone.answer(id),
          answered: () => leg && (!leg.isIncoming || leg.answer.mock.calls.length) && leg.emit({ type: 'answered' }),
          hangUp: () => phone.hangUp(id),
          mute: () => phone.setMuted(id, on),
          hold: () => phone.setHeld(id, on),
          transfer: () => phone.transferBlind(id, '102'),
          consult: () => phone.dial('102', id),
          complete: () => phone.completeTransfer(id),
          health: () =>
            phone.calls.get().every((call) => call.answeredAt) &&
            leg?.emit({ type: 'health', reconnecting: on, weak: !on }),
          ended: () => leg?.emit({ type: 'ended', reason: END_REASONS[pick] }),
          newPeer: () => leg?.emit({ type: 'newPeer', number: '103', name: null }),
          microphone: () => (world.microphoneWorks = on),
          time: () => jest.advanceTimersByTime(pick * 7000),
        };
        void (async () => actions[kind]())().catch((error) => expect(error).toBeInstanceOf(Refusal));
        if (settles) await settle();
        expect(phone.calls.get().filter((call) => isEngaged(call) && !call.held).length).toBeLessThanOrEqual(1);
      }

      // Only a call that is up may outlast its deadline.
      await settle(30_000);
      expect(phone.calls.get().filter(({ answeredAt }) => answeredAt === null)).toEqual([]);
      phone.hangUpAll();
      await settle();
      world.presence.stop();

      const endedIds = world.ended.map(({ id }) => id);
      expect(endedIds).toEqual([...new Set([...endedIds, ...world.seen])]);
      const ours = world.ended.filter(({ reason, answeredAt }) => reason !== 'answeredElsewhere' || answeredAt);
      expect(world.records.map(({ callId }) => callId)).toEqual(ours.map(({ id }) => id));
      expect(legs.filter(({ end, answer }) => end.mock.calls.length !== 1 || answer.mock.calls.length > 1)).toEqual([]);
      expect(world.microphones.open).toBe(0);
      expect(sendHeartbeat.mock.lastCall[1]).toEqual({ status: 'away', chosenStatus: 'away' });
    }),
    { numRuns: 200 },
  ));

test('with timers frozen for a minute, durations and the ring deadline are still right', async () => {
  const { phone, newLeg, legs, records } = start();
  phone.receiveInvite(offer(), newLeg());
  jest.setSystemTime(Date.now() + 60_000);
  phone.answer(CALL_ID);

  phone.dial('+15550101');
  await settle();
  legs[1].emit({ type: 'answered' });
  jest.setSystemTime(Date.now() + 60_000);
  phone.hangUpAll();
  expect(records).toMatchObject([{ result: 'missed' }, { result: 'answered', durationSec: 60 }]);
});

test('a queue may offer a missed call again, under the same record', async () => {
  const { phone, newLeg, records } = start();
  for (const reason of ['unanswered', 'peerHungUp']) {
    const leg = newLeg();
    phone.receiveInvite(offer({ queue: true }), leg);
    if (reason === 'peerHungUp') leg.emit({ type: 'answered' });
    leg.emit({ type: 'ended', reason });
  }
  expect(records).toMatchObject([
    { id: `maya_${CALL_ID}`, result: 'missed' },
    { id: `maya_${CALL_ID}`, result: 'answered' },
  ]);
});
