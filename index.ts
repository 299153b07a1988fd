import { registerRootComponent } from 'expo';
import { modelName } from 'expo-device';
import { getReactNativePersistence } from 'firebase/auth';
import { createElement } from 'react';
import { Linking, Platform } from 'react-native';
import { App } from './App';
import { readFirebaseSettings } from './src/api/settings';
import { createCallAudio } from './src/native/callAudio';
import { createCallMedia } from './src/native/callMedia';
import { files } from './src/native/files';
import { watchForeground } from './src/native/foreground';
import { keepAlive } from './src/native/keepAlive';
import { keychain } from './src/native/keychain';
import { createNotifications } from './src/native/notifications';
import { permissions } from './src/native/permissions';
import { createSystemCalls } from './src/native/systemCalls';
import { startServices } from './src/services';
import { definePushTask } from './src/tasks/pushTask';

// Started as the bundle loads: a push or a call can launch the app without ever mounting a screen.
const services = startServices(readFirebaseSettings(), {
  model: modelName,
  foreground: watchForeground(),
  keychain,
  authPersistence: getReactNativePersistence(keychain),
  files,
  permissions,
  callMedia: createCallMedia(),
  systemCalls: createSystemCalls(),
  callAudio: createCallAudio(),
  notifications: createNotifications(),
  openDialler: (number) => Linking.openURL(`tel:${number}`),
  keepAlive: Platform.OS === 'android' ? keepAlive : undefined,
  // Hand your company's PushGateway in here. See docs/phones.md.
  pushGateway: undefined,
});

definePushTask(services.handlePush);
registerRootComponent(() => createElement(App, { services }));
