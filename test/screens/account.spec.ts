import { getAuth } from 'firebase-admin/auth';
import { HOST, PORTS, PROJECT } from '../../dev/addresses';
import { removeAgent } from '../../scripts/admin/agents';
import { createWorkspace } from '../../scripts/admin/workspaces';
import { HOUR } from '../../src/domain/limits';
import { withClock } from '../support/app';
import { LENA, read } from '../support/company';
import { eventually, expect, test } from '../support/fixtures';

/** Everything the browser has stored for the app, as text. */
const storedOn = (app) =>
  app.page.evaluate(async () => {
    const textOf = async (entry) =>
      entry.kind === 'file'
        ? (await entry.getFile()).text()
        : Promise.all((await Array.fromAsync(entry.values())).map(textOf));
    return JSON.stringify([
      localStorage,
      await caches.keys(),
      await textOf(await navigator.storage.getDirectory()),
    ]).replaceAll('\\u0000', '');
  });

test('sign-in names each mistake, forgives case and spaces, and lasts across a restart', async ({
  company,
  phoneOf,
}) => {
  const { maya } = company;
  await createWorkspace(`${company.id}-b`, { name: 'Other Co', country: 'US' });
  const app = await phoneOf();
  await app.tap('Sign in');
  await expect(app.text('Enter your workspace code')).toBeVisible();

  const mistakes = [
    [{ workspaceId: 'no/such' }, 'Workspace not found'],
    [{ password: 'wrong' }, 'Wrong e-mail or password'],
    [{ workspaceId: 'nowhere' }, 'Workspace not found'],
    [{ workspaceId: `${company.id}-b` }, 'This account does not belong to Other Co'],
  ];
  for (const [mistake, message] of mistakes) {
    await app.submitSignIn({ ...maya, ...mistake });
    await expect(app.text(message)).toBeVisible();
  }

  await app.tap('Forgot password?');
  await expect(app.text(/a reset link is on its way/)).toBeVisible();
  const { oobCodes } = await (
    await fetch(`http://${HOST}:${PORTS.auth}/emulator/v1/projects/${PROJECT}/oobCodes`)
  ).json();
  expect(oobCodes).toContainEqual(expect.objectContaining({ email: maya.email, requestType: 'PASSWORD_RESET' }));

  await app.setOffline(true);
  await app.submitSignIn({
    ...maya,
    workspaceId: ` ${company.id.toUpperCase()} `,
    email: ` ${maya.email.toUpperCase()} `,
  });
  await expect(app.text('No connection')).toBeVisible();
  await app.setOffline(false);
  await app.tap('Retry');
  await expect(app.tab('Inbox')).toBeVisible();
  await app.page.reload();
  await expect(app.text('No conversations yet')).toBeVisible();
});

test('acceptance 1: in an empty workspace, each tab shows its empty message', async ({ company, phoneOf }) => {
  const app = await phoneOf(company.maya);
  await expect(app.text('No conversations yet')).toBeVisible();
  await expect(app.page.getByRole('radio')).toHaveText(['Mine', 'Unassigned', 'Closed']);
  await app.tab('Phone').click();
  await expect(app.text('No calls yet')).toBeVisible();
  await app.tab('Contacts').click();
  await expect(app.text('Add your first contact')).toBeVisible();
});

test('acceptance 12: after signing out, the next agent finds nothing of the previous one', async ({
  company,
  phoneOf,
}) => {
  const { maya, tomas } = company;
  const id = await company.conversationOf(maya, 'My card ends in 4242', {
    media: { mimeType: 'image/png', base64: 'AAAA' },
  });
  const app = await phoneOf(maya);
  await app.openConversation('Lena Ortiz');
  await expect(app.button('View photo')).toBeVisible();
  await app.field('Message').fill('A private draft');
  await app.tap('Back');
  await eventually(() => read(`agents/${maya.id}/pushTokens/current`)).toMatchObject({ deviceModel: 'Browser' });
  await eventually(() => storedOn(app).catch(() => '')).toMatch(/ends in 4242/);

  await app.signOut();
  await expect(app.dialog('Sign out?')).toContainText('1 unsent item will be deleted');
  await app.tap('Sign out anyway');
  await expect(app.field('Workspace code')).toBeVisible();
  expect(
    (await storedOn(app)).match(new RegExp(`4242|private draft|Lena|${id}|${maya.id}|${maya.email}`, 'g')),
  ).toBeNull();
  expect(await read(`agents/${maya.id}/pushTokens/current`)).toBeUndefined();
  expect(await read(`agents/${maya.id}`)).toMatchObject({ status: 'offline', chosenStatus: 'offline' });

  await app.signIn(tomas);
  await expect(app.text('No conversations yet')).toBeVisible();
  await app.field('Search conversations').fill('card');
  await expect(app.text('No matches')).toBeVisible();
});

test('after an offline sign-out, nothing of the first agent appears for the next or goes out as them', async ({
  company,
  phoneOf,
}) => {
  const { maya, tomas } = company;
  const id = await company.conversationOf(maya);
  const app = await phoneOf(maya);
  await app.openConversation('Lena Ortiz');
  await eventually(() => read(`agents/${maya.id}/pushTokens/current`)).toBeDefined();
  await app.setOffline(true);
  await app.toggle('Private note').click();
  await app.field('Note').fill('Queued as Maya');
  await app.tap('Save note');
  await app.tap('Back');
  await app.signOut();
  await app.tap('Sign out anyway');
  await expect(app.field('Workspace code')).toBeVisible();

  await app.setOffline(false);
  await app.signIn(tomas);
  await app.setHandset({ screen: 'locked' });
  await eventually(() => read(`agents/${maya.id}/pushTokens/current`)).toBeUndefined();
  await company.customerWrites('For Maya only');
  await company.pbxReports('call.ringing', { callId: 'c', from: LENA.address, extension: '101' });

  // Even a gateway that still delivers her alerts to this phone shows nothing.
  const hers = async () => (await company.all('notifications')).filter(({ recipientId }) => recipientId === maya.id);
  await eventually(async () => (await hers()).map(({ kind }) => kind)).toEqual(
    expect.arrayContaining(['message', 'ring']),
  );
  for (const { createdAt, ...alert } of await hers()) {
    await app.page.evaluate((payload) => services.handlePush(payload), {
      ...alert,
      expiresAt: alert.expiresAt.toMillis(),
    });
  }
  expect(await app.handset()).toMatchObject({ notifications: [], calls: [] });
  expect(JSON.stringify(await company.messages(id))).not.toContain('Queued as Maya');
});

test('removing an agent signs their phone out, clears it, and frees their conversations', async ({
  company,
  phoneOf,
}) => {
  const id = await company.conversationOf(company.maya);
  const app = await phoneOf(company.maya);
  await app.openConversation('Lena Ortiz');
  expect(await removeAgent(company.id, company.maya.email)).toBe(1);
  await expect(app.text('This account was removed from Larkspur Cycles')).toBeVisible();
  expect((await storedOn(app)).match(/Lena/)).toBeNull();
  expect(await read(`conversations/${id}`)).toMatchObject({ state: 'unassigned', assigneeId: null });
});

test('a sign-in that lapses keeps unsent work for the same agent', async ({ company, phoneOf }) => {
  await company.conversationOf(company.maya);
  const app = await phoneOf(company.maya);
  await app.openConversation('Lena Ortiz');
  await app.field('Message').fill('Half a thought');
  await eventually(() => app.sql('SELECT id FROM drafts')).toHaveLength(1);
  await getAuth().updateUser(company.maya.id, { disabled: true });
  await app.page.reload();
  await expect(app.text(/Your sign-in has expired/)).toBeVisible();
  expect((await storedOn(app)).match(/Lena/)).toBeNull();

  await getAuth().updateUser(company.maya.id, { disabled: false });
  await app.signIn(company.maya);
  await app.openConversation('Lena Ortiz');
  await expect(app.field('Message')).toHaveValue('Half a thought');
});

test('the heartbeat runs every 30 s, and 90 s of silence shows as Offline even on a phone whose clock is wrong', async ({
  company,
  phoneOf,
}) => {
  await company.customerWrites('Hello');
  const app = await phoneOf(company.priya, withClock(Date.now() - 3 * HOUR));
  await app.openConversation('Lena Ortiz', 'All');
  await app.choose('Reassign');
  await company.setStatus(company.maya, 'busy', Date.now() - 30_000);
  await company.setStatus(company.tomas, 'busy', Date.now() - 92_000);
  await expect(app.button('Maya Chen Busy')).toBeVisible();
  await expect(app.button('Tomás Rivera Offline')).toBeVisible();

  await company.setStatus(company.priya, 'offline', 0);
  await expect(app.button('Priya Nair Offline')).toBeVisible();
  await app.page.clock.fastForward(30_000);
  await eventually(() => read(`agents/${company.priya.id}`)).toMatchObject({ status: 'available' });
});
