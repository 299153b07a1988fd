import { LENA, read } from '../support/company';
import { eventually, expect, test } from '../support/fixtures';

test('acceptance 9: a locked phone rings on the system call screen, and accepting connects audio with status onCall', async ({
  company,
  customer,
  lineOf,
}) => {
  await company.addContacts({ name: LENA.name, phones: [LENA.address] });
  const app = await lineOf(company.maya);
  await app.setHandset({ screen: 'locked' });
  await customer.calls('101');
  await expect(app.page.getByLabel('System call')).toHaveText([/ringing.*Lena Ortiz/]);
  expect((await app.handset()).tone).toBeNull();

  await app.tap('Accept');
  await customer.talksWith(app);
  await eventually(() => read(`agents/${company.maya.id}`)).toMatchObject({ status: 'onCall' });

  // A cellular call arrives as the same hold.
  await app.tap('Hold');
  await app.hears(0);
  await app.tap('Mute');
  await app.setHandset({ screen: 'app' });
  await app.tap('Resume');
  await app.tap('Unmute');
  await customer.talksWith(app);
  expect((await app.handset()).calls).toMatchObject([{ muted: false, held: false }]);

  await app.setHandset({ screen: 'locked' });
  await app.tap('End');
  await customer.next('CALL_CLOSED');
  await eventually(() => company.all('callRecords')).toMatchObject([{ result: 'answered' }]);
});

test('with no gateway and no calling account, a ringing notification takes over', async ({
  company,
  customer,
  lineOf,
}) => {
  const app = await lineOf(company.maya, { query: '?no-gateway' });
  await app.setHandset({ screen: 'home', refused: ['callingAccount'] });
  await customer.calls('101');
  await expect(app.rows('notification')).toHaveText([/Incoming call/]);
  await customer.hangUp();
  await expect(app.rows('notification')).toHaveText([/Missed call/]);

  await customer.reaches(app);
  await expect(app.dialog('Active call')).toBeVisible();
});

test('the sound follows the Profile default, the ear, a headset and the agent’s choice', async ({
  company,
  customer,
  lineOf,
}) => {
  const app = await lineOf(company.maya);
  const goesTo = (route: string) => eventually(app.handset).toMatchObject({ route });
  await app.tab('Profile').click();
  await app.radio('Speaker').click();
  await customer.reaches(app);
  await goesTo('speaker');
  await app.setHandset({ atEar: true });
  await goesTo('earpiece');
  await app.setHandset({ atEar: false, accessories: ['bluetooth'] });
  await goesTo('bluetooth');

  await app.tap('Audio output: Bluetooth');
  await expect(app.dialog('Audio output').getByRole('radio')).toHaveText(['Earpiece', 'Speaker', 'Bluetooth']);
  await app.tap('Dismiss');
  await app.setHandset({ accessories: [] });
  await goesTo('earpiece');
  await app.toggle('Speaker').click();
  await goesTo('speaker');
});
