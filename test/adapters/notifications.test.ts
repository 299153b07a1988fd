import { createNotifications } from '../../src/native/notifications';
import { settle } from '../fakes/calling';
import { tray } from '../fakes/notifications';

jest.mock('expo-notifications', () => jest.requireActual('../fakes/notifications'));
jest.useFakeTimers();

test('notifications raised at launch wait for their channel, replace each other, and are dismissed in order', async () => {
  const notifications = createNotifications();
  for (const [id, body] of [
    ['a', 'First'],
    ['a', 'Second'],
    ['b', 'Gone'],
  ])
    notifications.show({ id, body, kind: 'message', title: 'Lena' });
  notifications.dismiss('b');
  await settle();
  expect(tray.shown).toEqual({ a: expect.objectContaining({ body: 'Second' }) });
});

test('the tap that launched the app is reported, but not to the next agent', () => {
  tray.launchTap = { actionIdentifier: 'default', notification: { request: { identifier: 'a' } } };
  const notifications = createNotifications();
  const listener = jest.fn();
  notifications.listen(listener)();
  notifications.listen(listener);
  expect(listener.mock.calls).toEqual([[{ id: 'a', action: 'open' }]]);
});
