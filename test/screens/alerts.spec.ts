import { APP_URL, PANEL_URL } from '../../dev/addresses';
import { read } from '../support/company';
import { eventually, expect, test } from '../support/fixtures';

const alertsFor = async (company, agent) =>
  (await company.all('notifications')).filter(({ recipientId }) => recipientId === agent.id);

test('acceptance 4: a message in the background raises a notification, and tapping it opens the conversation as read', async ({
  company,
  phoneOf,
}) => {
  const { maya } = company;
  const app = await phoneOf(maya);
  await eventually(() => read(`agents/${maya.id}/pushTokens/current`)).toBeDefined();
  await app.setHandset({ screen: 'locked' });
  const id = await company.customerWrites('My PIN is 1234');
  await expect(app.rows('notification')).toHaveText(['Lena Ortiz New message · WhatsApp']);

  // The listener has reported it, and now the push does too.
  await eventually(() => alertsFor(company, maya)).toHaveLength(1);
  const [{ createdAt, ...alert }] = await alertsFor(company, maya);
  await app.page.evaluate((payload) => services.handlePush(payload), {
    ...alert,
    expiresAt: alert.expiresAt.toMillis(),
  });
  expect((await app.handset()).chimes).toBe(1);
  await company.customerWrites('Hello?');
  await eventually(app.handset).toMatchObject({ chimes: 2, notifications: [{ title: 'Lena Ortiz' }] });

  await app.tap(/^Lena Ortiz/);
  await expect(app.message('My PIN is 1234')).toBeVisible();
  await eventually(async () => (await read(`conversations/${id}`)).unreadBy[maya.id]).toBe(0);
  await company.customerWrites('Oh, there you are');
  await expect(app.message('there you are')).toBeVisible();
  await eventually(() => alertsFor(company, maya)).toHaveLength(3);
  expect(await app.handset()).toMatchObject({ chimes: 2, notifications: [] });
});

test('with an unreachable gateway, alerts still follow the toggles, and a tap from a cold start opens the thread', async ({
  company,
  phoneOf,
}) => {
  const id = await company.conversationOf(company.maya);
  const app = await phoneOf(company.maya, {
    prepare: (page) => page.route(`${PANEL_URL}/**`, (route) => route.abort()),
  });
  await expect(app.rows('conversation')).toHaveCount(1);
  await app.tab('Profile').click();
  await app.toggle(/^Show message text/).click();
  await company.customerWrites('Shown in full');
  await eventually(app.handset).toMatchObject({ chimes: 1, notifications: [{ body: 'Shown in full' }] });

  await app.toggle('New messages').click();
  await app.tab('Inbox').click();
  await company.customerWrites('In silence');
  await expect(app.rows('conversation', 'In silence')).toBeVisible();
  expect((await app.handset()).chimes).toBe(1);
  await eventually(() => read(`agents/${company.maya.id}/preferences/current`)).toEqual({
    showPreviews: true,
    messageAlerts: false,
  });

  await app.page.goto(`${APP_URL}?tapped=conversation ${id}`);
  await expect(app.message('In silence')).toBeVisible();
});

test('"Can I be reached?" is offered after the first sign-in, tells the truth, and fixes what it can', async ({
  company,
  phoneOf,
}) => {
  const app = await phoneOf(company.maya, { query: '?no-gateway' });
  await app.setHandset({ refused: ['notifications', 'callingAccount'] });
  await app.tab('Profile').click();
  await expect(app.text('You may miss calls')).toBeVisible();
  await app.tab('Inbox').click();
  await app.tap('Check');
  await expect(app.rows('check')).toHaveText([
    'MicrophoneAllowed',
    /^NotificationsYou may miss calls/,
    /^Calling accountCalls cannot ring/,
    'Phone lineConnected to the phone system',
    /^Background deliveryYou can be reached only while Hailwell is open/,
  ]);
  await app.tap('Open Settings: Notifications');
  await expect(app.rows('check', 'Notifications')).toHaveText('NotificationsAllowed');

  await app.page.goto(APP_URL);
  await expect(app.text('No conversations yet')).toBeVisible();
  await expect(app.button('Check')).toBeHidden();
  await app.tab('Profile').click();
  await expect(app.text('Yes, everything is ready')).toBeVisible();
});
