import { setTemplate } from '../../scripts/admin/workspaces';
import { minutesAgo } from '../support/company';
import { eventually, expect, test } from '../support/fixtures';

test('a quick reply belongs to its author, and a colleague uses it with the name filled in', async ({
  company,
  phoneOf,
}) => {
  await company.conversationOf(company.tomas);
  const [maya, tomas] = await Promise.all([phoneOf(company.maya), phoneOf(company.tomas)]);
  await maya.tab('Profile').click();
  await maya.tap('Quick replies');
  await maya.tap('Write one');
  await maya.field('Shortcut').fill('/Thanks');
  await maya.field('Reply text').fill('Thank you, {name}!');
  await maya.tap('Save');
  await expect(maya.button(/^\/thanks/)).toBeVisible();

  await tomas.openConversation('Lena Ortiz');
  await tomas.field('Message').fill('/th');
  await tomas.tap(/^\/thanks/);
  await tomas.tap('Send');
  await eventually(company.platform.texts).toEqual(['Thank you, Lena!']);

  await tomas.field('Message').fill('/other');
  await tomas.tap(/^Add a quick reply/);
  await expect(tomas.text(/By Maya Chen/)).toBeVisible();
  await expect(tomas.button(/^\/thanks/)).toHaveCount(0);
  await maya.tap(/^\/thanks/);
  await maya.tap('Delete quick reply');
  await maya.tap('Delete');
  await expect(tomas.text('No quick replies yet')).toBeVisible();
});

test('inbox search finds by name, number, handle and message text, but not a colleague’s conversation', async ({
  company,
  phoneOf,
}) => {
  await company.conversationOf(company.maya, 'The dérailleur is bent');
  await company.customerWrites('Can you help?');
  await company.customerWrites('Hi', { channel: 'social', from: { name: 'Zoë Martin', address: '@zm.rides' } });
  await company.conversationOf(company.tomas, 'Hi', { channel: 'webchat', from: { name: 'Grace Kim', address: 'v2' } });
  const app = await phoneOf(company.maya);
  await eventually(() => app.sql('SELECT conversation_id FROM threads')).toHaveLength(2);

  const searches = {
    zoe: /Zoë/,
    '555 0101': /Lena.*Can you help/,
    '@zm': /Zoë/,
    DERAILLEUR: /Lena.*The dérailleur is bent/,
  };
  for (const [typed, row] of Object.entries(searches)) {
    await app.field('Search conversations').fill(typed);
    await expect(app.rows('conversation')).toHaveText([row]);
  }
  await app.field('Search conversations').fill('grace');
  await expect(app.text('No matches')).toBeVisible();
});

test('past WhatsApp’s 24 hours the composer offers other ways, then templates, until the customer writes', async ({
  company,
  phoneOf,
}) => {
  await company.conversationOf(company.maya, 'Is it in stock?', minutesAgo(24 * 60 + 1));
  const app = await phoneOf(company.maya);
  await app.openConversation('Lena Ortiz');
  await expect(app.text(/24-hour window is closed/)).toBeVisible();
  await expect(app.field('Message')).toHaveCount(0);
  await expect(app.button('Call')).toBeVisible();
  await app.tap('Other channels');
  await expect(app.dialog('Message by')).toHaveText('Message bySMS+15550101');
  await app.tap('Dismiss');

  await setTemplate(company.id, { name: 'in_stock', language: 'en', text: 'Your {{1}} is in stock.' });
  await app.tap('Choose a template');
  await app.tap(/^In stock/);
  await app.tap('Send template');
  await expect(app.text('Fill this in')).toBeVisible();
  await app.field('Blank 1').fill('frame');
  await app.tap('Send template');
  await expect(app.message('Your frame is in stock.')).toHaveText([/Sent$/]);
  await eventually(() => company.platform.replies).toMatchObject([
    { template: { name: 'in_stock', language: 'en', parameters: ['frame'] } },
  ]);
  expect(company.platform.texts()).toEqual([undefined]);

  await company.customerWrites('Great');
  await expect(app.field('Message')).toBeVisible();
});
