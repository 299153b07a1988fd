import { inARace } from '../support/app';
import { LENA } from '../support/company';
import { eventually, expect, test } from '../support/fixtures';

test('acceptance 2: a new contact appears in the list, and "len" finds it', async ({ company, phoneOf }) => {
  const app = await phoneOf(company.maya);
  await app.addContact('Lena Ortiz', '+15550101');
  await expect(app.rows('contact')).toHaveText([/Lena Ortiz\+15550101/]);
  await company.addContacts({
    name: 'Zoë Müller-Łącka',
    phones: ['+442079460958'],
    handles: [{ channel: 'social', address: '@zm.rides' }],
  });

  const searches = {
    len: 'Lena',
    'ZOE lack': 'Zoë',
    '555-0101': 'Lena',
    '020 7946 0958': 'Zoë',
    ORT: 'Lena',
    '@zm.ri': 'Zoë',
  };
  for (const [typed, name] of Object.entries(searches)) {
    await app.field('Search contacts').fill(typed);
    await expect(app.rows('contact')).toHaveText([new RegExp(name)]);
  }
  await app.field('Search contacts').fill('nobody');
  await expect(app.text('No matches')).toBeVisible();
});

test('acceptance 3: a second contact with the same number shows "Contact already exists", with a link', async ({
  company,
  phoneOf,
}) => {
  const app = await phoneOf(company.maya);
  await app.addContact('Lena Ortiz', '+15550101');
  await app.addContact('Someone Else', '+15550101');
  await expect(app.text('Contact already exists')).toBeVisible();
  await app.tap('View contact');
  await expect(app.field('Name')).toHaveValue('Lena Ortiz');

  await app.tap('Back');
  await expect(app.field('Name')).toHaveValue('Someone Else');
  await app.field('Name').fill(' ');
  await app.field('Phone').fill('call me');
  await app.tap('Save');
  await expect(app.page.getByRole('alert')).toHaveText(['Enter a name', /only digits/]);
  await app.tap('Back');
  await app.tap('Discard');
  await expect(app.rows('contact')).toHaveCount(1);
});

test('two agents who add one number at once make one contact, which only its owner can edit', async ({
  company,
  phoneOf,
}) => {
  const agents = [company.maya, company.tomas];
  const apps = await Promise.all(agents.map((agent) => phoneOf(agent)));
  await inARace(apps, (app, index) => app.addContact('Amara', ['(415) 555-0132', '+1 415.555.0132'][index]));

  await eventually(() => company.all('contacts')).toHaveLength(1);
  const [{ createdBy }] = await company.all('contacts');
  const loser = apps[agents.findIndex(({ id }) => id !== createdBy)];
  await loser.tap('View contact');
  await expect(loser.text(/or a supervisor can change this contact/)).toBeVisible();
  expect(await company.all('contacts')).toHaveLength(1);
});

test('a contact is messaged, renamed and deleted, and its history follows and then shows the number', async ({
  company,
  phoneOf,
}) => {
  await company.addContacts({ name: LENA.name, phones: [LENA.address], email: 'lena@example.com' });
  await company.pbxReports('call.ringing', { callId: 'c', from: LENA.address, extension: '101' });
  await company.pbxReports('call.ended', { callId: 'c', answeredBy: '101', durationSec: 75 });
  const app = await phoneOf(company.maya);
  await app.tab('Contacts').click();
  await app.tap('Message Lena Ortiz');
  await expect(app.dialog('Message by')).toContainText(/WhatsApp.*SMS.*E-mail/);
  await app.tap(/^SMS/);
  await app.send('Your bike is ready');
  await eventually(() => company.platform.replies).toMatchObject([{ channel: 'sms', to: { address: LENA.address } }]);

  await app.tap(/^Lena Ortiz/);
  await expect(app.button(/^SMS Your bike is ready/)).toBeVisible();
  await expect(app.text('Incoming call · 1:15')).toBeVisible();
  await app.field('Name').fill('Lena O. Ruiz');
  await app.tap('Save');
  await app.tap(/^Lena O\. Ruiz SMS/);
  await app.tap('Delete contact');
  await app.tap('Delete');
  await expect(app.button(/^\+15550101 SMS/)).toBeVisible();
  await app.send('Still works');
  await eventually(company.platform.texts).toHaveLength(2);

  await app.tap('Back');
  await app.tab('Phone').click();
  await expect(app.button(/^\+15550101 Incoming call/)).toBeVisible();
});
