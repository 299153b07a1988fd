import * as Expo from 'expo-notifications';
import { Platform } from 'react-native';
import { bestEffort, createLane } from '../lib/async';
import type { LocalNotification, NotificationAction, Notifications } from './device';

const { AndroidImportance, AndroidNotificationVisibility, AndroidAudioUsage } = Expo;
const PRIVATE = { importance: AndroidImportance.HIGH, lockscreenVisibility: AndroidNotificationVisibility.PRIVATE };

const CHANNELS: Record<LocalNotification['kind'], Expo.NotificationChannelInput> = {
  message: { name: 'Messages', ...PRIVATE },
  missedCall: { name: 'Missed calls', ...PRIVATE },
  ringing: {
    name: 'Incoming calls',
    importance: AndroidImportance.MAX,
    lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
    audioAttributes: { usage: AndroidAudioUsage.NOTIFICATION_RINGTONE },
    bypassDnd: true,
  },
};

function toAction({ notification, actionIdentifier }: Expo.NotificationResponse): NotificationAction {
  const action = actionIdentifier === 'answer' || actionIdentifier === 'decline' ? actionIdentifier : 'open';
  return { id: notification.request.identifier, action };
}

export function createNotifications(): Notifications {
  // In order, so that nothing is shown before its channel exists or dismissed before it is shown.
  const lane = createLane();
  const inTurn = (step: () => Promise<unknown>) => bestEffort(lane(step));

  Expo.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  if (Platform.OS === 'android') {
    Object.entries(CHANNELS).forEach(([id, channel]) => inTurn(() => Expo.setNotificationChannelAsync(id, channel)));
  }
  inTurn(() =>
    Expo.setNotificationCategoryAsync('ringing', [
      { identifier: 'answer', buttonTitle: 'Accept', options: { opensAppToForeground: true } },
      { identifier: 'decline', buttonTitle: 'Decline', options: { opensAppToForeground: false, isDestructive: true } },
    ]),
  );

  return {
    listen(listener) {
      const launchTap = Expo.getLastNotificationResponse();
      if (launchTap) listener(toAction(launchTap));
      const subscription = Expo.addNotificationResponseReceivedListener((response) => listener(toAction(response)));
      return () => {
        subscription.remove();
        // The next agent must not be sent where this one last tapped.
        Expo.clearLastNotificationResponse();
      };
    },

    show({ id, kind, title, body }) {
      const ringing = kind === 'ringing' && { categoryIdentifier: kind, sticky: true };
      inTurn(() =>
        Expo.scheduleNotificationAsync({
          identifier: id,
          content: { title, body, sound: true, ...ringing },
          trigger: Platform.OS === 'android' ? { channelId: kind } : null,
        }),
      );
    },

    dismiss: (id) => inTurn(() => Expo.dismissNotificationAsync(id)),
    dismissAll: () => inTurn(() => Expo.dismissAllNotificationsAsync()),
  };
}
