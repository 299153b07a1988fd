import BackgroundService from 'react-native-background-actions';
import type { KeepAlive } from './device';

/** An Android foreground service. Its task does nothing, but while one runs React Native keeps timers going. */
export const keepAlive: KeepAlive = {
  start: () =>
    BackgroundService.start(() => new Promise(() => {}), {
      taskName: 'StayReachable',
      taskTitle: 'Hailwell',
      taskDesc: 'Ready for calls and messages',
      taskIcon: { name: 'notification_icon', type: 'drawable' },
      foregroundServiceType: ['specialUse'],
    }),
  stop: () => BackgroundService.stop(),
};
