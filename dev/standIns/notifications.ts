import type { NotificationAction, Notifications } from '../../src/native/device';
import { handset } from './handset';

const without = (id: string) => handset.get().notifications.filter((notification) => notification.id !== id);

export const notifications: Notifications = {
  listen(listener) {
    // `?tapped=<id>` launches the app as a tapped notification would.
    const id = new URLSearchParams(location.search).get('tapped');
    if (id) listener({ id, action: 'open' });
    return handset.notificationActions.listen(listener);
  },
  show: (shown) => handset.set({ notifications: [shown, ...without(shown.id)], chimes: handset.get().chimes + 1 }),
  dismiss: (id) => handset.set({ notifications: without(id) }),
  dismissAll: () => handset.set({ notifications: [] }),
};

export function pressNotification(press: NotificationAction): void {
  notifications.dismiss(press.id);
  if (press.action !== 'decline') handset.set({ screen: 'app' });
  handset.notificationActions.emit(press);
}
