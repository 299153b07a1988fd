import { NativeEventEmitter, NativeModules, Platform } from 'react-native';
import CallKeep, { type AudioRoute as SystemRoute } from 'react-native-callkeep';
import InCallManager from 'react-native-incall-manager';
import type { AudioRoute, RoutingEvent } from '../domain/audioRoute';
import { bestEffort } from '../lib/async';
import { createEmitter, stopAll, type Stop } from '../lib/store';
import { playTone } from './callTones';
import type { CallAudio } from './device';

const CALLKEEP_ROUTES: Record<string, AudioRoute> = {
  Phone: 'earpiece',
  Speaker: 'speaker',
  Headset: 'headset',
  Bluetooth: 'bluetooth',
  CarAudio: 'bluetooth',
};

const ANDROID_ROUTES: Record<string, AudioRoute> = {
  EARPIECE: 'earpiece',
  SPEAKER_PHONE: 'speaker',
  WIRED_HEADSET: 'headset',
  BLUETOOTH: 'bluetooth',
  // Telecom's name for it.
  SPEAKER: 'speaker',
};

type Router = { select(route: AudioRoute): void; stop: Stop };
type Report = (event: RoutingEvent) => void;

function onInCallEvent<T>(name: string, handler: (data: T) => void): Stop {
  const subscription = new NativeEventEmitter(NativeModules.InCallManager).addListener(name, (data) =>
    handler(data as T),
  );
  return () => subscription.remove();
}

/** Where the system owns the call's audio, it overrides every other way of routing. */
function routeThroughCallKeep(callId: string, report: Report): Router {
  let routes: SystemRoute[] = [];
  let isStopped = false;

  async function refresh(output?: string) {
    // The library's types say void.
    routes = (await CallKeep.getAudioRoutes()) as unknown as SystemRoute[];
    const available = [...new Set(routes.flatMap(({ type }) => CALLKEEP_ROUTES[type] ?? []))];
    const selected = CALLKEEP_ROUTES[routes.find((route) => route.selected)?.type ?? ''];
    // Android's list reads the selection from flags that lag behind Telecom's event.
    if (!isStopped) report({ type: 'devices', available, current: ANDROID_ROUTES[output ?? ''] ?? selected ?? null });
  }

  const subscriptions = [
    CallKeep.addEventListener('didChangeAudioRoute', ({ output }) => bestEffort(refresh(output))),
    CallKeep.addEventListener('didActivateAudioSession', () => bestEffort(refresh())),
  ];
  bestEffort(refresh());

  return {
    select(route) {
      // On iOS, choosing an input does not undo an earlier switch to the speaker.
      if (Platform.OS === 'ios') InCallManager.setForceSpeakerphoneOn(route === 'speaker');
      const target = routes.find(({ type }) => CALLKEEP_ROUTES[type] === route);
      // Not awaited: it never settles for a call or a name that the system does not know.
      if (target) bestEffort(CallKeep.setAudioRoute(callId, target.name));
    },
    stop() {
      isStopped = true;
      subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}

function routeThroughInCallManager(report: Report): Router {
  type Devices = { availableAudioDeviceList: string; selectedAudioDevice: string };
  return {
    stop: onInCallEvent<Devices>('onAudioDeviceChanged', ({ availableAudioDeviceList, selectedAudioDevice }) => {
      const available = (JSON.parse(availableAudioDeviceList) as string[]).flatMap(
        (name) => ANDROID_ROUTES[name] ?? [],
      );
      report({ type: 'devices', available, current: ANDROID_ROUTES[selectedAudioDevice] ?? null });
    }),
    select(route) {
      const name = Object.keys(ANDROID_ROUTES).find((key) => ANDROID_ROUTES[key] === route);
      if (name) bestEffort(InCallManager.chooseAudioRoute(name));
    },
  };
}

export function createCallAudio(): CallAudio {
  const events = createEmitter<RoutingEvent>();
  let router: Router | undefined;

  return {
    listen: events.listen,
    playTone,
    select: (route) => router?.select(route),

    start(systemCallId) {
      // incall-manager lists routes only on Android. On iOS, callkeep does so without a system call too.
      router =
        systemCallId || Platform.OS === 'ios'
          ? routeThroughCallKeep(systemCallId ?? '', events.emit)
          : routeThroughInCallManager(events.emit);
      const stopProximity = onInCallEvent<{ isNear: boolean }>('Proximity', ({ isNear }) =>
        events.emit({ type: 'proximity', atEar: isNear }),
      );

      // `start` takes over the audio session, which it must not do under a system call.
      if (systemCallId) InCallManager.startProximitySensor();
      else InCallManager.start({ media: 'audio' });
      return stopAll(router.stop, stopProximity, () =>
        systemCallId ? InCallManager.stopProximitySensor() : InCallManager.stop(),
      );
    },
  };
}
