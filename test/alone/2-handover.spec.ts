import { CUSTOMER_PITCH } from '../support/customer';
import { eventually, expect, test } from '../support/fixtures';
import { changeAddress, leaveNetwork, onWifi } from '../support/handover';

test.use({ launchOptions: onWifi() });

test('a call moves to a new address with mute and hold kept', async ({ company, customer, lineOf }) => {
  const app = await lineOf(company.maya);
  const offersFrom = (address: string) =>
    eventually(() => app.sent.findLast((message) => message.startsWith('INVITE')) ?? '').toContain(address);
  await customer.reaches(app);
  await app.tap('Mute');

  // Nothing tells the app of this change. It has only the silence to go by.
  changeAddress(1);
  await offersFrom('10.77.1.2');
  await app.hears(CUSTOMER_PITCH);
  await customer.hears(0);
  await app.tap('Unmute');
  await app.tap('Hold');
  await app.hears(0);

  await leaveNetwork(app.page, 2);
  await offersFrom('10.77.2.2');
  await offersFrom('a=sendonly');
  await expect(app.text('On hold')).toBeVisible();
  await app.tap('Resume');
  await customer.talksWith(app);
});
