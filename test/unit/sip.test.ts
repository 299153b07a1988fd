import fc from 'fast-check';
import { NameAddrHeader, Utils } from 'jssip';
import { EventEmitter } from 'node:events';
import { readFailure, readOffer, readParty, sipTarget } from '../../src/calls/sip/headers';
import { sendWithFirstGoodCandidate } from '../../src/calls/sip/iceGathering';
import { createMediaWatch } from '../../src/calls/sip/mediaWatch';
import { callUuid } from '../../src/domain/callRecord';
import { planDial } from '../../src/domain/phoneNumber';
import { Refusal } from '../../src/domain/refusal';

jest.useFakeTimers();

const hostile = fc.string({
  unit: fc.constantFrom(...'0123456789555 +*#;@<>"%:?', '\r\n', 'sip:', '٣'),
  maxLength: 12,
});

test('a typed number is refused, or becomes nothing but the user part of our own domain', () =>
  fc.assert(
    fc.property(hostile, (typed) => {
      let number;
      try {
        number = planDial(typed, 'US', []).number;
      } catch (error) {
        return expect(error).toBeInstanceOf(Refusal);
      }
      expect(String(Utils.normalizeTarget(sipTarget(number), 'pbx.test'))).toMatch(/^sip:\+?(\d|\*|%23)+@pbx\.test$/);
    }),
    { numRuns: 2000 },
  ));

test('whatever a caller calls themselves, only digits can be dialled back', () =>
  fc.assert(
    fc.property(hostile, hostile, (user, name) => {
      expect(readParty({ uri: { user }, display_name: name }, 'US').number).toMatch(/^(\+?\d{3,15})?$/);
    }),
    { numRuns: 1000 },
  ));

test('a call is keyed on the PBX’s header, and on the Call-ID without it', () => {
  const read = (headers) =>
    readOffer(
      {
        from: NameAddrHeader.parse('"Anonymous" <sip:anonymous@anonymous.invalid>'),
        getHeader: (name) => headers[name],
        hasHeader: (name) => name in headers,
      },
      'US',
    );
  expect(read({ 'Call-ID': 'leg' })).toEqual({ id: callUuid('leg'), number: '', name: null, queue: false });
  expect(read({ 'Call-ID': 'leg', 'X-Hailwell-Call': '17.4', 'X-Hailwell-Queue': 'a' })).toMatchObject({
    id: callUuid('17.4'),
    queue: true,
  });
  // The published FNV-1a test vector, since stored records depend on it.
  expect(callUuid('a')).toBe('d228cb69-6f1a-8caf-7891-2b704e4a8964');
});

test.each([
  [['Q.850;cause=26', 'SIP;cause=200;text="Call completed elsewhere"'], 'answeredElsewhere'],
  [['SIP ;cause=487'], 'unanswered'],
  [[], 'unanswered'],
])('a CANCEL with the reasons %j means %s', (reasons, meaning) => {
  expect(readFailure({ cause: 'Canceled', message: { getHeaders: () => reasons } })).toBe(meaning);
});

test.each([
  [[], 0],
  [['stun:dead'], 200],
  [['stun:dead', 'turn:slow'], 1500],
])('with the servers %j and only a host candidate, the offer leaves after %i ms', (urls, delay) => {
  const session = Object.assign(new EventEmitter(), { isEnded: () => false });
  const start = Date.now();
  const ready = jest.fn(() => Date.now() - start);
  sendWithFirstGoodCandidate(
    session,
    urls.map((url) => ({ urls: [url] })),
  );
  session.emit('icecandidate', { candidate: { candidate: '1 1 udp 1 10.0.0.2 9 typ host' }, ready });
  jest.runAllTimers();
  expect(ready).toHaveLastReturnedWith(delay);
});

describe('the media watchdog', () => {
  function watch(isHeard: (second: number) => boolean, field = 'received') {
    const judge = createMediaWatch(0);
    const sample = { received: 0, lost: 0, checks: 0, jitterSec: 0, roundTripSec: 0 };
    return Array.from({ length: 16 }, (_, second) => {
      if (isHeard(second)) sample[field] += 50;
      const { silent, dead } = judge({ ...sample }, second * 1000);
      return dead ? 'x' : silent ? 'r' : '.';
    }).join('');
  }

  test('recovers from 5 s of silence', () =>
    expect(watch((second) => second < 2 || second > 6)).toBe('.....rr.........'));
  test('gives up 10 s into 12 s of silence', () =>
    expect(watch((second) => second < 2 || second > 13)).toMatch(/^\.{5}r{6}x/));
  test('accepts a held call that answers only ICE checks', () =>
    expect(watch((second) => second % 3 === 0, 'checks')).toBe('.'.repeat(16)));

  test.each([{ jitterSec: 0.1 }, { roundTripSec: 0.6 }])('calls %j weak', (reading) => {
    expect(
      createMediaWatch(0)({ received: 1, lost: 0, checks: 0, jitterSec: 0, roundTripSec: 0, ...reading }, 0).weak,
    ).toBe(true);
  });
});
