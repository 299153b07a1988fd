import { system } from '../fakes/telephony';
import { NativeModules, Platform } from 'react-native';
import { startAudioRouting } from '../../src/calls/audioRouting';
import { createPhone } from '../../src/calls/phone';
import { linkSystemScreen } from '../../src/calls/systemScreen';
import { createEmitter, createStore, stopAll } from '../../src/lib/store';
import { createCallAudio } from '../../src/native/callAudio';
import { createSystemCalls } from '../../src/native/systemCalls';
import { CALL_ID, fakeLeg, fakeMicrophones, offer, settle } from '../fakes/calling';
import { RTCAudioSession } from '../fakes/webrtc';

jest.mock('react-native-webrtc', () => jest.requireActual('../fakes/webrtc'));
jest.mock('expo-audio', () => ({}));
jest.useFakeTimers();

let stop;
afterEach(() => {
  stop();
  system.reset();
  jest.clearAllMocks();
  jest.clearAllTimers();
});

/** The real call state and adapters, on a phone that is locked unless the test says otherwise. */
function start({ isForeground = false } = {}) {
  const leg = fakeLeg();
  leg.answer.mockImplementation(() => leg.emit({ type: 'answered' }));
  const microphones = fakeMicrophones();
  const phone = createPhone({
    ...microphones,
    place: () => leg,
    identify: async () => undefined,
    takesQueueCalls: () => true,
  });
  const taps = createEmitter();
  const notifications = { show: jest.fn(), dismiss: jest.fn(), listen: taps.listen, tap: taps.emit };
  const screen = linkSystemScreen(
    phone,
    { systemCalls: createSystemCalls(), notifications, foreground: createStore(isForeground) },
    phone.dial,
  );
  const routing = startAudioRouting(phone.calls, screen.owned, createCallAudio(), () => 'earpiece');
  stop = stopAll(phone.hangUpAll, screen.stop, routing.stop);

  const steps = {
    push: () => phone.announce(offer()),
    cancelPush: () => phone.withdraw(CALL_ID, false),
    invite: () => phone.receiveInvite(offer(), leg),
    answer: () => system.answer(CALL_ID),
    decline: () => system.end(CALL_ID),
    bye: () => leg.emit({ type: 'ended', reason: 'peerHungUp' }),
    '3s': () => settle(3000),
    '30s': () => settle(30_000),
  };
  async function play(script: string) {
    for (const step of script.split(' ')) await Promise.all([steps[step](), settle()]);
  }
  return { leg, phone, microphones, notifications, routing, play };
}

describe('waking for a call', () => {
  test.each([
    ['push answer 3s invite bye', 1, 1],
    ['invite push answer push bye push', 1, 1],
    ['push decline invite', 1, 0],
    ['push 30s', 1, 0],
    ['push answer 30s', 1, 0],
    ['push cancelPush', 1, 0],
    ['cancelPush push invite', 0, 0],
  ])('%s: shows %i system call, answers %i times, and leaves nothing', async (script, shown, answers) => {
    const { play, leg, phone, microphones } = start();
    await play(script);
    expect(system.history).toHaveLength(shown);
    expect(leg.answer).toHaveBeenCalledTimes(answers);
    expect(leg.end).toHaveBeenCalledTimes(script.includes('invite') ? 1 : 0);
    expect([system.calls, phone.calls.get(), microphones.open]).toEqual([{}, [], 0]);
  });

  test.each([false, true])(
    'an answer among the start-up events is used once (repeated live: %s)',
    async (isRepeated) => {
      const early = { name: 'RNCallKeepPerformAnswerCallAction', data: { callUUID: CALL_ID.toUpperCase() } };
      Object.assign(system, { earlyEvents: [early], calls: { [CALL_ID]: { state: 'active' } } });
      const { play, leg } = start();
      if (isRepeated) system.send('DidLoadWithEvents', [early]);
      await settle();
      await play(isRepeated ? 'push answer invite' : 'push invite');
      expect(leg.answer).toHaveBeenCalledTimes(1);
      expect(system.history).toEqual([]);
    },
  );

  test('a call that the system refuses rings as a notification, and can be answered there', async () => {
    system.acceptsCalls = false;
    const { play, leg, notifications } = start();
    await play('invite');
    const [[{ id, kind }]] = notifications.show.mock.calls;
    expect(kind).toBe('ringing');
    notifications.tap({ id, action: 'answer' });
    await settle();
    expect(leg.answer).toHaveBeenCalledTimes(1);
    expect(notifications.dismiss).toHaveBeenCalledWith(id);
  });
});

describe('during a call', () => {
  test('mute, hold and keypad travel both ways without echo', async () => {
    const { play, leg, phone } = start();
    await play('invite answer');
    leg.setMuted.mockClear();
    phone.setMuted(CALL_ID, true);
    phone.setMuted(CALL_ID, false);
    await settle();
    expect(leg.setMuted.mock.calls).toEqual([[true], [false]]);

    system.mute(CALL_ID, true);
    system.hold(CALL_ID, true);
    system.send('DidPerformDTMFAction', { callUUID: CALL_ID, digits: '5' });
    await settle();
    expect(phone.calls.get()).toMatchObject([{ muted: true, held: true }]);
    expect(leg.sendDigits).toHaveBeenCalledWith('5');
    expect(NativeModules.RNCallKeep.setMutedCall).toHaveBeenCalledTimes(2);
    expect(NativeModules.RNCallKeep.setOnHold).not.toHaveBeenCalled();
  });

  test('iOS passes every audio activation to WebRTC, and Android waits for none', async () => {
    const { play, leg } = start();
    system.send('DidActivateAudioSession');
    await play('invite answer');
    system.send('DidActivateAudioSession');
    system.send('DidActivateAudioSession');
    await settle();
    expect(leg.answer).toHaveBeenCalledTimes(1);
    expect(RTCAudioSession.audioSessionDidActivate).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 3 : 0);
  });

  test('in the foreground our sheet rings, and the system learns of the call once it is accepted', async () => {
    const { play, phone } = start({ isForeground: true });
    await play('invite');
    expect(system.history).toEqual([]);
    phone.answer(CALL_ID);
    await settle();
    expect(system.calls).toMatchObject({ [CALL_ID]: { state: 'active' } });
  });

  test('an extension is never shown to the system as a number, and an instant hang-up leaves no call behind', async () => {
    const { phone, play } = start({ isForeground: true });
    await Promise.all([phone.dial('112'), settle(100)]);
    expect(Object.values(system.calls)).toEqual([{ handle: 'Hailwell', state: 'dialling' }]);
    await play('invite');
    phone.answer(CALL_ID);
    phone.hangUpAll();
    await settle();
    expect([system.history.length, system.calls]).toEqual([2, {}]);
  });

  test('answered elsewhere is reported as such, and not as missed', async () => {
    const { play, leg } = start();
    await play('invite');
    leg.emit({ type: 'ended', reason: 'answeredElsewhere' });
    expect(system.endReasons).toEqual([4]);
  });
});

describe.each([true, false])('audio routes (system call: %s)', (acceptsCalls) => {
  async function inCall() {
    system.acceptsCalls = acceptsCalls;
    const { play, phone, routing } = start();
    await play('invite');
    phone.answer(CALL_ID);
    await settle();
    return routing;
  }

  test('the list and the route follow a headset that connects and leaves, and the ear', async () => {
    const routing = await inCall();
    const after = async (change: () => void) =>
      Promise.all([change(), settle()]).then(() => [system.route, routing.get().available.join()]);
    expect(system.appOwnsSession).toBe(!acceptsCalls);
    expect(await after(() => routing.choose('speaker'))).toEqual(['Speaker', 'speaker,earpiece']);
    expect(await after(() => system.setNear(true))).toEqual(['Phone', 'speaker,earpiece']);
    expect(await after(() => system.setDevices(['Speaker', 'Phone', 'Bluetooth']))).toEqual([
      'Bluetooth',
      'speaker,earpiece,bluetooth',
    ]);
    expect(await after(() => system.setNear(false))).toEqual(['Bluetooth', 'speaker,earpiece,bluetooth']);
    expect(await after(() => system.setDevices(['Speaker', 'Phone']))).toEqual(['Phone', 'speaker,earpiece']);
  });

  test('with Bluetooth permission refused, only what the device reports is listed', async () => {
    Object.assign(system, { mayUseBluetooth: false, devices: ['Speaker', 'Phone', 'Bluetooth'] });
    const routing = await inCall();
    // The system needs no permission of ours to route its own call.
    expect(routing.get().available.includes('bluetooth')).toBe(acceptsCalls || Platform.OS === 'ios');
  });
});
