import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

const isAndroid = Platform.OS === 'android';
const later = (name: string, data?: object) => void Promise.resolve().then(() => DeviceEventEmitter.emit(name, data));
const send = (name: string, data?: object) => later(`RNCallKeep${name}`, data);

const IOS_NAMES = { Phone: 'iPhone Microphone', Bluetooth: 'Maya’s AirPods' };
const ANDROID_NAMES = { Phone: 'EARPIECE', Speaker: 'SPEAKER_PHONE', Bluetooth: 'BLUETOOTH' };
const nameOf = (type: string) => (isAndroid ? type : (IOS_NAMES[type] ?? type));

const fresh = () => ({
  calls: {},
  /** Every call ever shown, and how each ended. */
  history: [],
  endReasons: [],
  earlyEvents: [],
  acceptsCalls: true,
  mayUseBluetooth: true,
  devices: ['Speaker', 'Phone'],
  route: 'Phone',
  appOwnsSession: false,
});

/** The native halves of callkeep and incall-manager, as their Java and Objective-C behave. Their JavaScript is real. */
export const system = {
  ...fresh(),
  reset: () => void Object.assign(system, fresh()),
  send,

  answer(callUUID: string) {
    system.calls[callUUID].state = isAndroid ? 'answered' : 'active';
    send('PerformAnswerCallAction', { callUUID });
    if (isAndroid) send('DidActivateAudioSession');
  },

  end(callUUID: string) {
    if (system.calls[callUUID]) send('PerformEndCallAction', { callUUID });
    delete system.calls[callUUID];
  },

  mute(callUUID: string, muted: boolean) {
    system.calls[callUUID].muted = muted;
    send('DidPerformSetMutedCallAction', { callUUID, muted });
  },

  hold(callUUID: string, hold: boolean) {
    system.calls[callUUID].held = hold;
    send('DidToggleHoldAction', { callUUID, hold });
  },

  setDevices(devices: string[], route = devices.includes(system.route) ? system.route : 'Speaker') {
    Object.assign(system, { devices, route });
    if (!isAndroid) return send('DidChangeAudioRoute', { output: 'Receiver', reason: 1 });
    if (!system.appOwnsSession)
      return send('DidChangeAudioRoute', { output: ANDROID_NAMES[route].replace('_PHONE', '') });
    const listed = devices
      .filter((type) => type !== 'Bluetooth' || system.mayUseBluetooth)
      .map((type) => ANDROID_NAMES[type]);
    later('onAudioDeviceChanged', {
      availableAudioDeviceList: JSON.stringify(listed),
      selectedAudioDevice: ANDROID_NAMES[route],
    });
  },

  setNear: (isNear: boolean) => later('Proximity', { isNear }),
};

function show(id: string, handle: string, state: string) {
  system.calls[id] = { handle, state };
  system.history.push(id);
}

const routeTo = (route: string) => system.setDevices(system.devices, route);
const inert = (names: string) => Object.fromEntries(names.split(' ').map((name) => [name, jest.fn()]));

NativeModules.RNCallKeep = {
  ...inert('addListener removeListeners setup registerPhoneAccount registerEvents setAvailable backToForeground'),
  ...inert('updateDisplay _startCallActionEventListenerAdded'),
  hasPhoneAccount: async () => system.acceptsCalls,
  getInitialEvents: async () => system.earlyEvents,
  clearInitialEvents: () => (system.earlyEvents = []),

  displayIncomingCall(callUUID: string, handle: string) {
    const errorCode = system.calls[callUUID]
      ? 'CallUUIDAlreadyExists'
      : system.acceptsCalls
        ? ''
        : 'FilteredByDoNotDisturb';
    if (!errorCode) show(callUUID, handle, 'ringing');
    if (!isAndroid) send('DidDisplayIncomingCall', { callUUID, error: errorCode, errorCode, fromPushKit: '0' });
  },

  // The call exists only a moment later, and commands sent before then are lost.
  async startCall(callUUID: string, handle: string) {
    await null;
    show(callUUID, handle, 'dialling');
    send('DidReceiveStartCallAction', { callUUID, handle });
  },

  // The app's own commands come back as events.
  answerIncomingCall: system.answer,
  endCall: system.end,
  setMutedCall: jest.fn(system.mute),
  setOnHold: jest.fn(system.hold),
  setCurrentCallActive: (id: string) => system.calls[id] && (system.calls[id].state = 'active'),
  reportConnectedOutgoingCallWithUUID: (id: string) => system.calls[id] && (system.calls[id].state = 'active'),
  reportEndCallWithUUID: (id: string, reason: number) =>
    system.calls[id] && delete system.calls[id] && system.endReasons.push(reason),

  getAudioRoutes: async () =>
    system.devices.map((type) => ({ type, name: nameOf(type), ...(type === system.route && { selected: true }) })),
  setAudioRoute(_id: string, name: string) {
    const route = system.devices.find((type) => nameOf(type) === name);
    if (route && (isAndroid || system.route !== 'Speaker')) routeTo(route);
    return new Promise(() => {});
  },
};

NativeModules.InCallManager = {
  ...inert(
    'addListener removeListeners startProximitySensor stopProximitySensor startRingtone stopRingtone startRingback stopRingback',
  ),
  start() {
    system.appOwnsSession = true;
    routeTo(system.route);
  },
  stop: () => (system.appOwnsSession = false),
  setForceSpeakerphoneOn: (flag: number) => flag < 0 && system.route === 'Speaker' && routeTo('Phone'),
  chooseAudioRoute: async (name: string) => routeTo(system.devices.find((type) => ANDROID_NAMES[type] === name)),
};
