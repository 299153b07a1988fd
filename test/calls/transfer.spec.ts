import { LENA } from '../support/company';
import { AGENT_PITCH, CUSTOMER_PITCH } from '../support/customer';
import { eventually, expect, test } from '../support/fixtures';

async function transfer(app, colleague: string, how: string) {
  await app.tap('Transfer');
  await app.tap(new RegExp(`^${colleague} Available`));
  await app.tap(new RegExp(`^${how}`));
}

test('a blind transfer that is declined brings the caller back, and one that is accepted hands them over', async ({
  company,
  customer,
  lineOf,
}) => {
  const [maya, tomas] = await Promise.all([lineOf(company.maya), lineOf(company.tomas)]);
  await customer.reaches(maya);
  await transfer(maya, 'Tomás Rivera', 'Transfer now');
  await tomas.tap('Decline');
  await expect(maya.text(/The caller is still with you/)).toBeVisible();
  await customer.talksWith(maya);

  await transfer(maya, 'Tomás Rivera', 'Transfer now');
  await tomas.tap('Accept');
  await expect(maya.dialog('Active call')).toBeHidden();
  await customer.talksWith(tomas);
  expect(await maya.instrument('microphonesOpen')).toBe(0);
});

test('an attended transfer joins the caller and the colleague, who are each transferred within their call', async ({
  company,
  lineOf,
}) => {
  const [maya, tomas, priya] = await Promise.all(company.agents.map((agent) => lineOf(agent)));
  await priya.dial('101');
  await maya.tap('Accept');
  await priya.hears(AGENT_PITCH);

  await transfer(maya, 'Tomás Rivera', 'Ask first');
  await expect(tomas.dialog('Incoming call')).toContainText('Maya Chen');
  await tomas.tap('Accept');
  await Promise.all([tomas.hears(AGENT_PITCH), priya.hears(0)]);
  await maya.tap('Complete transfer');

  await expect(maya.dialog('Active call')).toBeHidden();
  await expect(priya.dialog('Active call')).toContainText('Tomás Rivera');
  await expect(tomas.dialog('Active call')).toContainText('Priya Nair');
  await Promise.all([tomas.hears(AGENT_PITCH), priya.hears(AGENT_PITCH)]);
  await priya.tap('Mute');
  await tomas.hears(0);
  await tomas.tap('Hang up');
  await eventually(async () => (await company.all('callRecords')).map(({ result }) => result)).toEqual(
    Array(4).fill('answered'),
  );
});

test('an agent who is transferred to an outside number talks to it', async ({ company, customer, lineOf }) => {
  const [maya, tomas] = await Promise.all([lineOf(company.maya), lineOf(company.tomas)]);
  await tomas.dial('101');
  await maya.tap('Accept');
  await maya.tap('Transfer');
  await maya.field('Number or extension').fill(LENA.address);
  await maya.tap('Next');
  await maya.tap(/^Transfer now/);
  await customer.picksUp();
  await expect(maya.dialog('Active call')).toBeHidden();
  await customer.talksWith(tomas);
});

test('a second call waits, is answered by holding the first, and can be swapped', async ({
  company,
  customer,
  lineOf,
}) => {
  const [maya, tomas] = await Promise.all([lineOf(company.maya), lineOf(company.tomas)]);
  await customer.reaches(maya);
  await tomas.dial('101');
  await expect(maya.text(`Accepting puts ${LENA.address} on hold`)).toBeVisible();
  expect((await maya.handset()).tone).toBe('callWaiting');
  await maya.hears(CUSTOMER_PITCH);

  await maya.tap('Accept');
  await Promise.all([maya.hears(AGENT_PITCH), tomas.hears(AGENT_PITCH), customer.hears(0)]);
  await maya.tap('Swap');
  await Promise.all([customer.talksWith(maya), tomas.hears(0)]);
  await maya.tap('Hang up');
  await maya.tap('Resume');
  await tomas.hears(AGENT_PITCH);
  expect(await maya.instrument('microphonesOpen')).toBe(1);
});
