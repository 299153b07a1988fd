// expo-notifications. As on Android, a notification for a channel that does not exist yet is lost.
export * from 'expo-notifications/build/NotificationChannelManager.types';

export const tray = { channels: {}, shown: {}, launchTap: null };

export async function setNotificationChannelAsync(id: string, channel: object) {
  tray.channels[id] = await channel;
}

export async function scheduleNotificationAsync({ identifier, content, trigger }) {
  if (!trigger || tray.channels[trigger.channelId]) tray.shown[identifier] = await content;
}

export const dismissNotificationAsync = async (id: string) => delete tray.shown[id];
export const dismissAllNotificationsAsync = async () => (tray.shown = {});
export const getLastNotificationResponse = () => tray.launchTap;
export const clearLastNotificationResponse = () => (tray.launchTap = null);
export const addNotificationResponseReceivedListener = () => ({ remove() {} });
export const getPermissionsAsync = async () => ({ granted: true });
export const setNotificationHandler = () => {};
export const setNotificationCategoryAsync = async () => {};
export const registerTaskAsync = async () => {};
