import { eraseCustomer } from '../../scripts/admin/erase';
import { inARace } from '../support/app';
import { LENA, minutesAgo, read } from '../support/company';
import { eventually, expect, test } from '../support/fixtures';

test('a message arrives live, the agent takes it and replies, and the ticks follow the receipts', async ({
  company,
  phoneOf,
}) => {
  const app = await phoneOf(company.maya);
  await app.radio('Unassigned').click();
  await company.customerWrites('Earlier', { channel: 'sms', ...minutesAgo(24 * 60) });
  const conversationId = await company.customerWrites('<b>Where</b> is my order?', { channel: 'sms' });
  await expect(app.rows('conversation')).toHaveText([/Lena Ortiz.*<b>Where<\/b> is my order\?2SMS/]);
  await expect(app.tab('Inbox')).toHaveAccessibleName('Inbox, 1 unread');

  await app.rows('conversation').click();
  await app.tap('Assign to me');
  await expect(app.text('SMS · Maya Chen')).toBeVisible();
  await expect(app.text(/^(Yesterday|Today)$/)).toHaveText(['Yesterday', 'Today']);
  await app.field('Message').fill('   ');
  await expect(app.button('Send')).toBeDisabled();
  await app.send('x'.repeat(4001));
  await expect(app.text('A message has at most 4,000 characters')).toBeVisible();

  await app.send('  It ships today 🚲  ');
  await eventually(company.platform.texts).toEqual(['It ships today 🚲']);
  await expect(app.message('It ships today')).toHaveText([/Sent$/]);
  await company.post('message.status', {
    conversationId,
    messageId: company.platform.replies[0].messageId,
    status: 'read',
  });
  await expect(app.message('It ships today')).toHaveText([/Read$/]);

  await app.tap('Back');
  await expect(app.tab('Inbox')).toHaveAccessibleName('Inbox');
  await app.radio('Mine').click();
  await expect(app.rows('conversation')).toHaveText([/It ships today 🚲SMS$/]);
});

test('acceptance 5: of two agents who claim at once, one wins and the other is told who', async ({
  company,
  phoneOf,
}) => {
  const id = await company.customerWrites('Hello');
  const agents = [company.maya, company.tomas];
  const apps = await Promise.all(agents.map((agent) => phoneOf(agent)));
  await Promise.all(apps.map((app) => app.openConversation('Lena Ortiz', 'Unassigned')));

  await inARace(apps, (app) => app.tap('Assign to me'));

  await eventually(() => read(`conversations/${id}`)).toMatchObject({ state: 'open' });
  const { assigneeId } = await read(`conversations/${id}`);
  const winner = agents.findIndex((agent) => agent.id === assigneeId);
  await expect(apps[1 - winner].text(`Already taken by ${agents[winner].name}`)).toBeVisible();
  await expect(apps[winner].text(`WhatsApp · ${agents[winner].name}`)).toBeVisible();
  expect((await company.messages(id)).filter(({ kind }) => kind === 'assignment')).toHaveLength(1);
});

test('acceptance 11: a closed conversation reopens when the customer writes', async ({ company, phoneOf }) => {
  const id = await company.customerWrites('Thanks!');
  const app = await phoneOf(company.maya);
  await app.openConversation('Lena Ortiz', 'Unassigned');
  await app.choose('Close');
  await expect(app.dialog('Close without a reply?')).toContainText('Lena Ortiz is still waiting');
  await app.tap('Close anyway');
  await app.tap('Reopen');
  await expect(app.field('Message')).toBeVisible();
  await app.choose('Close');
  await eventually(() => read(`conversations/${id}`)).toMatchObject({ state: 'closed', assigneeId: company.maya.id });
  await app.tap('Back');
  await app.radio('Closed').click();
  await expect(app.rows('conversation')).toHaveCount(1);

  await company.customerWrites('One more thing');
  await expect(app.text('No conversations yet')).toBeVisible();
  await app.radio('Mine').click();
  await expect(app.rows('conversation', 'One more thing')).toBeVisible();
  expect(await read(`conversations/${id}`)).toMatchObject({ state: 'open' });
});

test('a reassigned conversation tells its agent, leaves their phone, and spares their draft', async ({
  company,
  phoneOf,
}) => {
  await company.conversationOf(company.maya, 'Look', { media: { mimeType: 'image/png', base64: 'AAAA' } });
  const [maya, priya] = await Promise.all([phoneOf(company.maya), phoneOf(company.priya)]);
  await maya.openConversation('Lena Ortiz');
  await expect(maya.button('View photo')).toBeVisible();
  await maya.field('Message').fill('I was about to say');

  await priya.openConversation('Lena Ortiz', 'All');
  await expect(priya.text(/Maya Chen has this conversation/)).toBeVisible();
  await priya.choose('Reassign');
  await priya.tap('Tomás Rivera Offline');
  await expect(priya.text(/^Priya Nair assigned it to Tomás Rivera/)).toBeVisible();

  await expect(maya.text(/reassigned to a colleague/)).toBeVisible();
  await expect(maya.text('I was about to say')).toBeVisible();
  await eventually(() => maya.sql('SELECT id FROM conversations UNION SELECT conversation_id FROM threads')).toEqual(
    [],
  );
  await eventually(() => maya.page.evaluate(() => caches.keys())).toEqual([]);
});

test('an erased customer leaves the phone, and is unread again if they write anew', async ({ company, phoneOf }) => {
  await company.conversationOf(company.maya);
  const app = await phoneOf(company.maya);
  await app.openConversation('Lena Ortiz');
  await app.tap('Back');
  await eraseCustomer({ id: company.id, defaultCountry: 'US' }, LENA.address);
  await eventually(() => app.sql('SELECT id FROM conversations UNION SELECT conversation_id FROM threads')).toEqual([]);

  await company.customerWrites('Hello again');
  await expect(app.tab('Inbox')).toHaveAccessibleName('Inbox, 1 unread');
});

test('a reply that the platform fails shows why, restores the wait, and goes again on Retry', async ({
  company,
  phoneOf,
}) => {
  const conversationId = await company.customerWrites('Hello');
  const app = await phoneOf(company.maya);
  await app.openConversation('Lena Ortiz', 'Unassigned');
  await app.send('On it');
  await expect(app.text(/^Waiting/)).toBeHidden();
  const [{ messageId }] = company.platform.replies;

  await company.post('message.status', {
    conversationId,
    messageId,
    status: 'failed',
    reason: 'The number is blocked',
  });
  await expect(app.message('On it')).toContainText('The number is blocked');
  await expect(app.text(/^Waiting/)).toBeVisible();
  await app.tap('Retry');
  await expect(app.message('On it')).toHaveText([/Sent$/]);
  await eventually(() => company.platform.replies.map(({ webhookId }) => webhookId)).toEqual([
    `${messageId}_1`,
    `${messageId}_2`,
  ]);
});

test('a draft survives a restart, a message can be copied, and only web addresses are links', async ({
  company,
  phoneOf,
}) => {
  const text = 'See https://example.com/a_(b). Not javascript:alert(1)';
  await company.conversationOf(company.maya, text);
  const app = await phoneOf(company.maya, { permissions: ['clipboard-read', 'clipboard-write'] });
  await app.openConversation(LENA.name);
  await app.field('Message').fill('Half a thought');
  await eventually(() => app.sql('SELECT id FROM drafts')).toHaveLength(1);
  await app.page.reload();
  await app.openConversation(LENA.name);
  await expect(app.field('Message')).toHaveValue('Half a thought');

  await app.page.evaluate(() => void (window.open = (url) => (window.opened = url)));
  await app.page.getByRole('link').click();
  expect(await app.page.evaluate(() => window.opened)).toBe('https://example.com/a_(b)');
  await app
    .message()
    .getByText(/^\d\d:\d\d$/)
    .hover();
  await app.page.mouse.down();
  await expect(app.text('Copied')).toBeVisible();
  expect(await app.page.evaluate(() => navigator.clipboard.readText())).toBe(text);
});
