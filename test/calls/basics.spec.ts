import { withClock } from '../support/app';
import { LENA, read } from '../support/company';
import { AGENT_PITCH } from '../support/customer';
import { eventually, expect, test } from '../support/fixtures';

const RED = 'rgb(190, 18, 60)';

test('the agent dials a national number, both sides hear each other, and the call is recorded once', async ({
  company,
  customer,
  lineOf,
}) => {
  const app = await lineOf(company.maya);
  const status = async () => (await read(`agents/${company.maya.id}`)).status;
  await app.setStatus('Away');
  await app.dial('(415) 555-0132');
  await expect(app.text('Ringing…')).toBeVisible();
  expect(app.sent.join()).toContain(`INVITE sip:+14155550132@${company.id}.pbx.test`);
  expect(await app.handset()).toMatchObject({ tone: 'ringback', calls: [{ state: 'connecting' }] });

  await customer.picksUp();
  await customer.talksWith(app);
  await eventually(status).toBe('onCall');
  await expect(app.page.getByRole('timer')).toHaveText(/0:(0[1-9]|[1-5]\d)/);
  expect(await app.handset()).toMatchObject({ tone: null, calls: [{ state: 'connected' }] });

  await app.tap('Hang up');
  await customer.next('CALL_CLOSED');
  await eventually(() => company.all('callRecords')).toMatchObject([
    { number: '+14155550132', direction: 'out', result: 'answered' },
  ]);
  await eventually(status).toBe('away');
  expect(await app.instrument('microphonesOpen')).toBe(0);

  await app.tap('Save as contact');
  await app.field('Name').fill('Amara Okafor');
  await app.tap('Save');
  await app.tap(/^Amara Okafor Outgoing call/);
  await customer.next('CALL_INCOMING');
  await customer.hangUp();
  await expect(app.text('The line is busy')).toBeVisible();
});

test('the customer calls in, and the agent mutes, holds, sends tones and works the inbox meanwhile', async ({
  company,
  customer,
  lineOf,
}) => {
  await company.conversationOf(company.maya);
  const app = await lineOf(company.maya);
  await customer.calls('101');
  await expect(app.dialog('Incoming call')).toContainText('Lena Ortiz');
  expect(await app.handset()).toMatchObject({ tone: 'ringtone', calls: [] });
  expect(await app.instrument('microphonesOpened')).toBe(0);
  await app.tap('Accept');
  await customer.talksWith(app);

  await app.tap('Mute');
  await customer.hears(0);
  await app.tap('Unmute');
  await customer.hears(AGENT_PITCH);
  await app.tap('Hold');
  await app.hears(0);
  await app.tap('Resume');
  await customer.talksWith(app);
  await customer.command('hold');
  await expect(app.text('They have put you on hold')).toBeVisible();
  await customer.command('resume');
  await customer.talksWith(app);

  await app.tap('Minimise call');
  await app.openConversation('Lena Ortiz');
  await app.send('Here is the link I mentioned');
  await eventually(company.platform.texts).toEqual(['Here is the link I mentioned']);
  await customer.talksWith(app);

  await customer.hangUp();
  await expect(app.button('Hang up')).toBeHidden();
  await expect(app.text(/^Incoming call · 0:\d\d · Maya Chen/)).toBeVisible();
  await eventually(() => company.all('callRecords')).toMatchObject([
    { contactName: 'Lena Ortiz', direction: 'in', result: 'answered' },
  ]);
});

test('digits typed fast arrive in order, on a connection that has no DTMF sender', async ({
  company,
  customer,
  lineOf,
}) => {
  const app = await lineOf(company.maya, {
    prepare: (page) => page.addInitScript('delete RTCRtpSender.prototype.dtmf'),
  });
  await customer.reaches(app);
  await app.tap('Keypad');
  await app.dialog('Active call').evaluate((screen) => {
    for (const key of '1123#*') screen.querySelector(`[aria-label="${key}"]`).click();
  });
  await eventually(customer.digits).toBe('1123#*');
});

test('acceptance 10: a call that rings for 30 seconds is missed, shows in red and raises the Phone badge', async ({
  company,
  customer,
  lineOf,
}) => {
  const app = await lineOf(company.maya, withClock());
  await customer.calls('101');
  await expect(app.button('Accept')).toBeVisible();
  await app.page.clock.fastForward(20_000);
  await expect(app.button('Accept')).toBeVisible();
  await app.page.clock.fastForward(10_000);

  await expect(app.tab('Phone')).toHaveAccessibleName('Phone, 1 missed');
  await customer.next('CALL_CLOSED');
  await eventually(() => company.all('callBacks')).toMatchObject([{ state: 'waiting' }]);
  await eventually(() => company.all('callRecords')).toMatchObject([
    { number: LENA.address, result: 'missed', durationSec: 0 },
  ]);
  expect(await app.handset()).toMatchObject({ chimes: 1, notifications: [{ body: 'Missed call' }] });

  await app.tab('Phone').click();
  await expect(app.button(/Missed call/).getByText(LENA.address)).toHaveCSS('color', RED);
  await expect(app.tab('Phone')).toHaveAccessibleName('Phone');
});

test('a withheld caller can be declined, and an unanswered outgoing call raises no badge', async ({
  company,
  customer,
  lineOf,
}) => {
  const app = await lineOf(company.maya, withClock());
  await customer.calls('101', 'anonymous');
  await expect(app.dialog('Incoming call')).toContainText('Private number');
  await app.tap('Decline');
  expect((await customer.next('CALL_CLOSED')).param).toMatch(/^486/);
  await eventually(() => company.all('callRecords')).toMatchObject([{ number: '', result: 'declined' }]);

  await app.dial(LENA.address);
  await expect(app.text('Ringing…')).toBeVisible();
  await app.tap('Minimise call');
  await app.tab('Inbox').click();
  await app.page.clock.fastForward(30_000);
  await expect(app.page.getByRole('alert').filter({ hasText: 'No answer' })).toBeVisible();
  await eventually(() => company.all('callRecords')).toHaveLength(2);
  await expect(app.tab('Phone')).toHaveAccessibleName('Phone');
  expect(await company.all('callBacks')).toEqual([]);
});

test('after a crash in mid-call, the chosen status is back and the call has its record', async ({
  company,
  customer,
  lineOf,
}) => {
  const app = await lineOf(company.maya);
  await app.setStatus('Away');
  await customer.reaches(app);
  await eventually(() => read(`agents/${company.maya.id}`)).toMatchObject({ status: 'onCall', chosenStatus: 'away' });
  await app.page.reload();
  await eventually(() => read(`agents/${company.maya.id}`)).toMatchObject({ status: 'away' });
  await eventually(() => company.all('callRecords')).toMatchObject([{ result: 'failed' }]);
});

test('the dialpad types, pastes and suggests, and says why it will not call', async ({ company, customer, lineOf }) => {
  await company.addContacts({ name: 'Lena Ortiz', phones: [LENA.address] });
  const app = await lineOf(company.maya, { permissions: ['clipboard-read', 'clipboard-write', 'microphone'] });
  await app.dial('12');
  await expect(app.text('Enter at least 3 digits')).toBeVisible();
  await app.dial('555\r\nX-Evil: 1');
  await expect(app.text(/A number can hold only digits/)).toBeVisible();
  await app.dial('911');
  await eventually(app.handset).toMatchObject({ opened: 'Dialler: 911' });
  expect(app.sent.join()).not.toContain('INVITE sip:');

  await app.button('0').hover();
  await app.page.mouse.down();
  await expect(app.field('Number')).toHaveValue('+');
  await app.page.mouse.up();
  for (const key of '15559') await app.tap(key);
  await app.tap('Delete last digit');
  await expect(app.field('Number')).toHaveValue('+1555');
  await expect(app.button(/^Lena Ortiz/)).toBeVisible();

  await app.page.evaluate(() => navigator.clipboard.writeText(' *97# '));
  await app.tap('Paste');
  await expect(app.field('Number')).toHaveValue('*97#');
  await app.tap('Call');
  await customer.next('CALL_INCOMING');
  expect(app.sent.join()).toContain('INVITE sip:*97%23@');
  await app.tap('Hang up');

  await app.setHandset({ refused: ['microphone'] });
  await app.dial(LENA.address);
  await expect(app.text('Calls need the microphone')).toBeVisible();
  await app.tap('Open Settings');
  await expect(app.text('The microphone is off for Hailwell')).toBeHidden();

  await app.setOffline(true);
  await expect(app.text('Calls need a connection')).toBeVisible();
  await app.dial('112');
  await eventually(app.handset).toMatchObject({ opened: 'Dialler: 112' });
});
