import { Platform } from 'react-native';
import CallKeep, { CONSTANTS, type Events, type EventsPayload, type NativeEvents } from 'react-native-callkeep';
import { RTCAudioSession } from 'react-native-webrtc';
import { isOutsideNumber } from '../domain/phoneNumber';
import { bestEffort } from '../lib/async';
import { stopAll } from '../lib/store';
import type { SystemCall, SystemCallEvent, SystemCalls } from './device';

const { FAILED, REMOTE_ENDED, ANSWERED_ELSEWHERE, MISSED } = CONSTANTS.END_CALL_REASONS;
const END_REASONS = { failed: FAILED, remote: REMOTE_ENDED, answeredElsewhere: ANSWERED_ELSEWHERE, missed: MISSED };

const START_PATIENCE = 5000;

const OPTIONS = {
  ios: { appName: 'Hailwell', supportsVideo: false, includesCallsInRecents: false, maximumCallsPerCallGroup: '1' },
  android: {
    alertTitle: 'Calling account',
    alertDescription: 'Turn on Hailwell to answer calls from the lock screen.',
    cancelButton: 'Not now',
    okButton: 'Open settings',
    additionalPermissions: [],
    foregroundService: { channelId: 'calls', channelName: 'Calls in progress', notificationTitle: 'Hailwell call' },
  },
};

/** Events from before JavaScript started arrive together, under these names. */
const NATIVE_NAMES: Partial<NativeEvents> = {
  answerCall: 'RNCallKeepPerformAnswerCallAction',
  endCall: 'RNCallKeepPerformEndCallAction',
  didActivateAudioSession: 'RNCallKeepDidActivateAudioSession',
  didDeactivateAudioSession: 'RNCallKeepDidDeactivateAudioSession',
  didDisplayIncomingCall: 'RNCallKeepDidDisplayIncomingCall',
};

type Handlers = { [Name in Events]?: (data: EventsPayload[Name]) => void };

export function createSystemCalls(): SystemCalls {
  const isAndroid = Platform.OS === 'android';
  /** The calls we have reported. A started call takes no commands until the system has created it. */
  const reported = new Map<string, { wasStarted: boolean; waiting?: (() => void)[] }>();
  const givenUp = new Set<string>();
  /** callkeep reports the app's own commands as if the agent had made them. */
  let echoes: string[] = [];
  let listener: ((event: SystemCallEvent) => void) | undefined;

  function emit(event: SystemCallEvent) {
    const echo = echoes.indexOf(JSON.stringify(event));
    if (echo >= 0) echoes.splice(echo, 1);
    else listener?.(event);
  }

  function command(id: string, run: () => void, echo?: SystemCallEvent) {
    const send = () => {
      if (echo) echoes.push(JSON.stringify(echo));
      run();
    };
    const waiting = reported.get(id)?.waiting;
    if (waiting) waiting.push(send);
    else send();
  }

  function forget(id: string) {
    reported.delete(id);
    echoes = echoes.filter((echo) => !echo.includes(id));
  }

  function gone(id: string, type: 'end' | 'refused') {
    emit({ type, id });
    forget(id);
  }

  function created(id: string) {
    const call = reported.get(id);
    const waiting = call?.waiting ?? [];
    delete call?.waiting;
    waiting.forEach((send) => send());
  }

  // Android would take an extension such as 112 for an emergency call, so only full numbers are shown to it.
  const handleOf = ({ number }: SystemCall) => (isOutsideNumber(number) ? number : 'Hailwell');

  /** Without its calling account, Android shows nothing and says nothing. */
  function report(call: SystemCall, wasStarted: boolean, show: (handle: string, type: 'number' | 'generic') => void) {
    reported.set(call.id, { wasStarted, waiting: [] });
    CallKeep.hasPhoneAccount()
      .then((isEnabled) => {
        if (!isEnabled) return gone(call.id, 'refused');
        show(handleOf(call), isOutsideNumber(call.number) ? 'number' : 'generic');
        if (!wasStarted) created(call.id);
      })
      .catch(() => gone(call.id, 'refused'));
  }

  const idOf = ({ callUUID }: { callUUID?: string }) => callUUID?.toLowerCase() ?? '';
  const handlers: Handlers = {
    // First, because adding any listener releases the early events.
    didLoadWithEvents: replay,
    answerCall: (data) => emit({ type: 'answer', id: idOf(data) }),
    endCall: (data) => gone(idOf(data), 'end'),
    didPerformSetMutedCallAction: (data) => emit({ type: 'mute', id: idOf(data), on: data.muted }),
    didToggleHoldCallAction: (data) => emit({ type: 'hold', id: idOf(data), on: data.hold }),
    didPerformDTMFAction: (data) => emit({ type: 'digits', id: idOf(data), digits: data.digits }),
    createIncomingConnectionFailed: (data) => gone(idOf(data), 'refused'),
    didResetProvider: () => [...reported.keys()].forEach((id) => gone(id, 'end')),
    didDisplayIncomingCall(data) {
      // A PushKit gateway reports the call first, under the same id.
      if (data.error && data.errorCode !== 'CallUUIDAlreadyExists') gone(idOf(data), 'refused');
      else if (data.fromPushKit === '1') emit({ type: 'pushed', id: idOf(data) });
    },
    didReceiveStartCallAction(data) {
      const id = idOf(data);
      if (givenUp.delete(id)) return CallKeep.reportEndCallWithUUID(id, FAILED);
      if (!reported.has(id)) return id && emit({ type: 'dial', id, number: data.handle });
      // Android's own call screen has just covered ours.
      CallKeep.backToForeground();
      created(id);
    },
    // Android sends these too, but its WebRTC does not wait for them.
    didActivateAudioSession: () => isAndroid || RTCAudioSession.audioSessionDidActivate(),
    didDeactivateAudioSession: () => isAndroid || RTCAudioSession.audioSessionDidDeactivate(),
  };

  function replay(events: EventsPayload['didLoadWithEvents']) {
    CallKeep.clearInitialEvents();
    for (const { name, data } of events) {
      const event = (Object.keys(NATIVE_NAMES) as Events[]).find((key) => NATIVE_NAMES[key] === name);
      if (event) handlers[event]?.(data as never);
    }
  }

  function setUp() {
    if (!isAndroid) return bestEffort(CallKeep.setup(OPTIONS));
    // `setup` would put up permission dialogs, and fails when a push has started the app without an activity.
    CallKeep.registerPhoneAccount(OPTIONS);
    CallKeep.registerAndroidEvents();
    CallKeep.setAvailable(true);
  }

  return {
    listen(onEvent) {
      listener = onEvent;
      const subscriptions = Object.entries(handlers).map(([name, handler]) =>
        CallKeep.addEventListener(name as Events, handler as () => void),
      );
      setUp();
      bestEffort(CallKeep.getInitialEvents().then(replay));
      return stopAll(...subscriptions.map((subscription) => () => subscription.remove()));
    },

    ring: (call) =>
      report(call, false, (handle, type) => CallKeep.displayIncomingCall(call.id, handle, call.label, type, false)),

    start(call) {
      report(call, true, (handle, type) => CallKeep.startCall(call.id, handle, call.label, type, false));
      // Neither system tells JavaScript when it will not start a call.
      setTimeout(() => {
        if (!reported.get(call.id)?.waiting) return;
        givenUp.add(call.id);
        gone(call.id, 'refused');
      }, START_PATIENCE);
    },

    rename: (call) => command(call.id, () => CallKeep.updateDisplay(call.id, call.label, handleOf(call))),
    answer: (id) => command(id, () => CallKeep.answerIncomingCall(id), { type: 'answer', id }),
    setMuted: (id, on) => command(id, () => CallKeep.setMutedCall(id, on), { type: 'mute', id, on }),
    setHeld: (id, on) => command(id, () => CallKeep.setOnHold(id, on), { type: 'hold', id, on }),

    connected(id) {
      if (isAndroid) command(id, () => CallKeep.setCurrentCallActive(id));
      else if (reported.get(id)?.wasStarted) command(id, () => CallKeep.reportConnectedOutgoingCallWithUUID(id));
    },

    end(id, reason) {
      if (reason === 'local') return command(id, () => CallKeep.endCall(id), { type: 'end', id });
      command(id, () => {
        forget(id);
        CallKeep.reportEndCallWithUUID(id, END_REASONS[reason]);
      });
    },
  };
}
