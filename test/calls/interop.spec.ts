import { pbxRef } from '../../functions/src/secrets';
import { setPbxSecret } from '../../scripts/admin/connections';
import demo from '../../dev/demo.json';
import { LENA } from '../support/company';
import { AGENT_PITCH } from '../support/customer';
import { cuttableSocket, oneDeadStunServer, reconfigurePbx } from '../support/faults';
import { eventually, expect, test } from '../support/fixtures';
import { runScenario, SCRIPTED_NUMBER, SCRIPTED_PITCH } from '../support/scriptedPeer';

test('early media plays instead of ringback, and an unknown number is named as such', async ({ company, lineOf }) => {
  const app = await lineOf(company.maya);
  const announcement = await runScenario('early-media', company.id);
  await app.dial(SCRIPTED_NUMBER);
  await app.hears(SCRIPTED_PITCH);
  expect((await app.handset()).tone).toBeNull();
  await app.tap('Hang up');
  await announcement.finished();

  const exchange = await runScenario('unknown-number', company.id);
  await app.dial(SCRIPTED_NUMBER);
  await expect(app.text('That number does not exist')).toBeVisible();
  await exchange.finished();
  await expect(app.button(/Failed call/)).toBeVisible();
});

test('the caller hears the agent after an INVITE and a re-INVITE without SDP', async ({ company, lineOf }) => {
  const app = await lineOf(company.maya);
  const caller = await runScenario('no-sdp', company.id);
  await app.tap('Accept');
  await eventually(caller.pitchHeard).toBe(AGENT_PITCH);
  await app.hears(SCRIPTED_PITCH);

  await app.tap('Keypad');
  await app.tap('1');
  await eventually(() => app.received.join()).toContain('CSeq: 2 ACK');
  caller.forget();
  await eventually(caller.pitchHeard).toBe(AGENT_PITCH);
  await app.tap('Hang up');
  await caller.finished();
  // The caller's name holds an address of its own, which must stay a name.
  await eventually(() => company.all('callRecords')).toMatchObject([{ number: SCRIPTED_NUMBER, result: 'answered' }]);
});

test('a dead STUN server holds up neither the INVITE nor the 200, and a PBX may demand a long session timer', async ({
  company,
  customer,
  lineOf,
}) => {
  await reconfigurePbx(company.id, { stun: await oneDeadStunServer() });
  const app = await lineOf(company.maya);
  // Gathering would take 40 s, which is longer than any of these steps waits.
  await app.dial(LENA.address);
  await customer.picksUp();
  await customer.talksWith(app);
  expect(app.sent.find((message) => message.startsWith('INVITE'))).toContain('Session-Expires: 1800');
  await app.tap('Hang up');
  await customer.next('CALL_CLOSED');
  await customer.reaches(app);
});

test('credentials renew during a call, which outlives the first ones', async ({ company, customer, lineOf }) => {
  await pbxRef(company.id).update({ ttlSec: 6 });
  const app = await lineOf(company.maya);
  await customer.reaches(app);
  const usernames = () => new Set(app.sent.join().match(/username="[^"]+"/g));
  await eventually(() => usernames().size).toBeGreaterThan(3);
  await customer.talksWith(app);
  await app.tap('Hang up');
  await app.dial(LENA.address);
  await customer.next('CALL_INCOMING');
});

test('the Phone screen shows when the PBX refuses us or cannot be reached, and recovers', async ({
  company,
  phoneOf,
}) => {
  const cable = await cuttableSocket(company.id);
  await setPbxSecret(company.id, 'shared', 'not the PBX’s secret');
  const app = await phoneOf(company.maya);
  await app.tab('Phone').click();
  await expect(app.text('The phone system refused your sign-in')).toBeVisible();
  await setPbxSecret(company.id, 'shared', demo.sipSecret);
  await expect(app.text('Ready on 101')).toBeVisible();

  cable.cut();
  await expect(app.text('The phone system cannot be reached')).toBeVisible();
  cable.mend();
  await expect(app.text('Ready on 101')).toBeVisible();
});
