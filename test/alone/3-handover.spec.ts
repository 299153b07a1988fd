import { CUSTOMER_PITCH } from '../support/customer';
import { changeNetwork } from '../support/faults';
import { eventually, expect, test } from '../support/fixtures';

test('a call moves to a new address with mute and hold kept', async ({ company, customer, lineOf }) => {
  const app = await lineOf(company.maya);
  const iceRestarts = () => new Set(app.sent.join().match(/ice-ufrag:\S+/g)).size - 1;
  await customer.reaches(app);
  await app.tap('Mute');

  await changeNetwork(app.page, 1);
  await eventually(iceRestarts).toBeGreaterThan(0);
  await customer.hears(0);
  await app.hears(CUSTOMER_PITCH);
  await app.tap('Unmute');
  await app.tap('Hold');
  await app.hears(0);

  const before = iceRestarts();
  await changeNetwork(app.page, 2);
  await eventually(iceRestarts).toBeGreaterThan(before);
  expect(app.sent.findLast((message) => message.startsWith('INVITE'))).toContain('a=sendonly');
  await expect(app.text('On hold')).toBeVisible();
  await app.tap('Resume');
  await customer.talksWith(app);
});
