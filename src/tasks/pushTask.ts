import { registerTaskAsync, type NotificationTaskPayload } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { bestEffort } from '../lib/async';

const TASK = 'hailwell-push';

/** Handles a data-only push while the app is in the background or closed. It must be called as the bundle loads. */
export function definePushTask(handlePush: (payload: unknown) => Promise<void>): void {
  defineTask<NotificationTaskPayload>(TASK, async ({ data }) => {
    // Taps come here too on Android. The notification listener has those.
    if (data && 'data' in data && data.data.dataString) await handlePush(JSON.parse(data.data.dataString));
  });
  bestEffort(registerTaskAsync(TASK));
}
