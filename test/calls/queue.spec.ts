import { sweepWorkspace } from '../../functions/src/sweep/sweep';
import { MINUTE } from '../../src/domain/limits';
import { read } from '../support/company';
import { cuttableSocket } from '../support/faults';
import { eventually, expect, test } from '../support/fixtures';

const hasChosen = (agent, chosenStatus: string) =>
  eventually(() => read(`agents/${agent.id}`)).toMatchObject({ chosenStatus });

test('two agents ring and one answers: the other has no red row and no badge', async ({
  company,
  customer,
  lineOf,
}) => {
  const [maya, tomas] = await Promise.all([lineOf(company.maya), lineOf(company.tomas, { query: '?no-gateway' })]);
  await Promise.all([hasChosen(company.maya, 'available'), hasChosen(company.tomas, 'available')]);
  await customer.calls('queue');
  await expect(tomas.text('Incoming queue call')).toBeVisible();
  await maya.tap('Accept');
  await customer.talksWith(maya);
  await expect(tomas.tab('Phone')).toHaveAccessibleName('Phone');

  await maya.tap('Hang up');
  await eventually(() => company.all('callRecords')).toMatchObject([{ agentId: company.maya.id, result: 'answered' }]);
  await tomas.tab('Phone').click();
  await expect(tomas.text('No calls yet')).toBeVisible();
  expect(await company.all('callBacks')).toMatchObject([{ state: 'reached' }]);
});

test('a busy agent gets no queue calls, even from a PBX that rings them, and gets direct calls with a notice', async ({
  company,
  customer,
  lineOf,
}) => {
  const app = await lineOf(company.maya);
  await app.setStatus('Busy');
  await hasChosen(company.maya, 'busy');
  await customer.calls('queue');
  expect((await customer.next('CALL_CLOSED')).param).toMatch(/^480/);
  expect(app.received.join()).not.toContain('INVITE sip:');

  // The PBX now knows no better than one without the webhook, and the phone itself has to refuse.
  await company.setStatus(company.maya, 'available');
  await customer.calls('queue');
  expect((await customer.next('CALL_CLOSED')).param).toMatch(/^486/);
  expect(app.received.join()).toContain('X-Hailwell-Queue');
  expect(app.sent.join()).not.toContain('180 Ringing');

  await customer.calls('101');
  await expect(app.text('You are Busy, but this call is to your extension')).toBeVisible();
  await app.tap('Accept');
  await customer.talksWith(app);
});

test('a phone that has slept in a pocket for ten minutes is woken for a queue call', async ({
  company,
  customer,
  lineOf,
}) => {
  const cable = await cuttableSocket(company.id);
  const app = await lineOf(company.maya);
  await eventually(() => read(`agents/${company.maya.id}/pushTokens/current`)).toBeDefined();
  await hasChosen(company.maya, 'available');
  await app.setHandset({ screen: 'locked' });
  cable.cut();
  await sweepWorkspace(company.id, Date.now() + 10 * MINUTE);
  expect(await read(`agents/${company.maya.id}`)).toMatchObject({ status: 'offline' });

  await customer.calls('queue');
  await app.tap('Accept');
  expect(app.received.join()).not.toContain('INVITE sip:');
  cable.mend();
  await customer.talksWith(app);
  expect((await app.handset()).calls).toMatchObject([{ state: 'connected' }]);
});

test('calls that reach no phone make one call-back, which shows who is calling and leaves when they get through', async ({
  company,
  customer,
  lineOf,
}) => {
  const id = await company.customerWrites('Please ring me');
  for (const missedCount of [1, 2]) {
    await customer.calls('queue');
    await customer.next('CALL_CLOSED');
    await eventually(() => company.all('callBacks')).toMatchObject([{ missedCount }]);
  }
  const [maya, tomas] = await Promise.all([lineOf(company.maya), lineOf(company.tomas)]);
  await Promise.all([maya.tab('Phone').click(), tomas.tab('Phone').click()]);
  await expect(tomas.rows('call-back')).toHaveText([/Lena Ortiz.*2 calls/]);

  await maya.tap('Call back Lena Ortiz');
  await expect(tomas.rows('call-back')).toContainText('Maya Chen is calling back');
  await customer.next('CALL_INCOMING');
  await customer.hangUp();
  await tomas.tap('Call back Lena Ortiz');
  await customer.picksUp();
  await customer.talksWith(tomas);
  await tomas.tap('Hang up');

  await expect(maya.rows('call-back')).toHaveCount(0);
  await eventually(() => read(`conversations/${id}`)).toMatchObject({ waitingSince: null });
});
