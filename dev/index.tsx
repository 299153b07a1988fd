import { registerRootComponent } from 'expo';
import NetInfo from '@react-native-community/netinfo';
import { browserLocalPersistence } from 'firebase/auth';
import { App } from '../App';
import { readFirebaseSettings } from '../src/api/settings';
import { startServices } from '../src/services';
import { createLocalPushGateway } from '../test/localPushGateway';
import { PANEL_URL } from './addresses';
import { Workbench } from './panel/Workbench';
import { callAudio, callMedia } from './standIns/callAudio';
import { files } from './standIns/files';
import { handset } from './standIns/handset';
import { notifications } from './standIns/notifications';
import { systemCalls } from './standIns/systemCalls';

// In Chromium, netinfo watches only the kind of connection, and misses some changes between online and offline.
for (const event of ['online', 'offline']) window.addEventListener(event, () => void NetInfo.refresh());

localStorage.pushToken ??= crypto.randomUUID();
const hasGateway = !new URLSearchParams(location.search).has('no-gateway');

const services = startServices(readFirebaseSettings(), {
  model: 'Browser',
  foreground: handset.foreground,
  keychain: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
  },
  authPersistence: browserLocalPersistence,
  files,
  permissions: {
    check: async (kind) => (handset.get().refused.includes(kind) ? 'blocked' : 'granted'),
    ask: async () => {},
    openSettings: async () => handset.set({ opened: 'Settings', refused: [] }),
  },
  callMedia,
  systemCalls,
  callAudio,
  notifications,
  openDialler: async (number) => handset.set({ opened: `Dialler: ${number}` }),
  pushGateway: hasGateway ? createLocalPushGateway(PANEL_URL, localStorage.pushToken) : undefined,
});

// For the browser's console and the browser tests.
Object.assign(window, { handset, services });

registerRootComponent(() => (
  <Workbench>
    <App services={services} />
  </Workbench>
));
