import { withClock } from '../support/app';
import { read } from '../support/company';
import { CUSTOMER_PITCH } from '../support/customer';
import { cuttableSocket, withoutMedia } from '../support/faults';
import { eventually, expect, test } from '../support/fixtures';

test('a short loss of media recovers still muted, and a long one leaves exactly one failed record', async ({
  company,
  customer,
  lineOf,
}) => {
  const app = await lineOf(company.maya, withClock());
  await customer.reaches(app);
  await app.tap('Mute');
  await withoutMedia(() => expect(app.text('Reconnecting…')).toBeVisible());
  await expect(app.text('Reconnecting…')).toBeHidden();
  await app.hears(CUSTOMER_PITCH);
  await customer.hears(0);
  await app.tap('Unmute');
  await customer.talksWith(app);

  await withoutMedia(async () => {
    await expect(app.text('Reconnecting…')).toBeVisible();
    await app.page.clock.fastForward(7000);
    await expect(app.text('The call dropped because the connection was lost')).toBeVisible();
  });
  await customer.next('CALL_CLOSED');
  await eventually(() => company.all('callRecords')).toMatchObject([{ result: 'failed' }]);
  await eventually(() => read(`agents/${company.maya.id}`)).toMatchObject({ status: 'available' });
  expect(await app.instrument('microphonesOpen')).toBe(0);
});

test('hold and mute pressed while the socket is cut take effect when it returns', async ({
  company,
  customer,
  lineOf,
}) => {
  const cable = await cuttableSocket(company.id);
  const app = await lineOf(company.maya);
  await customer.reaches(app);
  cable.cut();
  await expect(app.text('Reconnecting…')).toBeVisible();
  await app.tap('Hold');
  await customer.hears(0);
  await app.tap('Mute');
  cable.mend();

  await expect(app.text('On hold')).toBeVisible();
  await app.hears(0);
  await app.tap('Resume');
  await app.hears(CUSTOMER_PITCH);
  await customer.hears(0);
  await app.tap('Unmute');
  await customer.talksWith(app);
});

test('a hang-up on either side gets through after the socket was cut', async ({ company, customer, lineOf }) => {
  const cable = await cuttableSocket(company.id);
  const app = await lineOf(company.maya);
  await customer.reaches(app);
  cable.cut();
  await expect(app.text('Reconnecting…')).toBeVisible();
  await app.tap('Hang up');
  expect(await app.instrument('microphonesOpen')).toBe(0);
  cable.mend();
  await customer.next('CALL_CLOSED');

  await customer.reaches(app);
  cable.cut();
  await expect(app.text('Reconnecting…')).toBeVisible();
  await customer.hangUp();
  await customer.next('CALL_CLOSED');
  cable.mend();
  await expect(app.dialog('Active call')).toBeHidden();
  await eventually(() => company.all('callRecords')).toMatchObject([{ result: 'answered' }, { result: 'answered' }]);
});

test('a minute of frozen timers neither drops the call nor shortens its duration', async ({
  company,
  customer,
  lineOf,
}) => {
  const app = await lineOf(company.maya, withClock());
  await customer.reaches(app);
  await app.page.clock.setSystemTime((await app.page.evaluate(() => Date.now())) + 60_000);
  await expect(app.page.getByRole('timer')).toHaveText(/^1:\d\d$/);
  await customer.talksWith(app);
  await app.tap('Hang up');
  await eventually(async () => (await company.all('callRecords'))[0]?.durationSec ?? 0).toBeGreaterThanOrEqual(60);
});

test('lost packets raise the weak-connection notice until they stop', async ({ company, customer, lineOf }) => {
  const app = await lineOf(company.maya);
  await customer.reaches(app);
  await withoutMedia(() => expect(app.text('Weak connection')).toBeVisible(), 15);
  await expect(app.text('Weak connection')).toBeHidden();
});
