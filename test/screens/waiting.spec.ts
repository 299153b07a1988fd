import { sweepWorkspace } from '../../functions/src/sweep/sweep';
import { updateWorkspace } from '../../scripts/admin/workspaces';
import { MINUTE } from '../../src/domain/limits';
import { minutesAgo, read } from '../support/company';
import { eventually, expect, test } from '../support/fixtures';

const from = (name: string, minutes: number) => ({
  channel: 'webchat',
  from: { name, address: name },
  ...minutesAgo(minutes),
});

test('rows show the wait against the target, longest first, and neither reading nor a note ends it', async ({
  company,
  phoneOf,
}) => {
  const { maya } = company;
  await updateWorkspace(company.id, { replyTarget: 20 });
  await company.agentReplies(maya, await company.conversationOf(maya, 'Hi', from('Answered', 40)), 'Hello');
  const id = await company.conversationOf(maya, 'First', from('Red', 30));
  await company.conversationOf(maya, 'Hi', from('Amber', 16));
  await company.conversationOf(maya, 'Hi', from('Grey', 3));
  await company.customerWrites('Second', from('Red', 5));

  const app = await phoneOf(maya);
  await expect(app.rows('conversation')).toHaveText([/Answered/, /Grey/, /Red/, /Amber/]);
  await app.toggle('Waiting').click();
  await expect(app.rows('conversation')).toHaveText([/Red.*Overdue (29|30) min/, /Amber.*Waiting 1[56] min/, /Grey/]);
  await expect(app.text(/^Overdue/)).toHaveCSS('color', 'rgb(190, 18, 60)');
  await expect(app.text(/^Waiting 1\d/)).toHaveCSS('color', 'rgb(168, 72, 10)');

  await app.openConversation('Red');
  await app.toggle('Private note').click();
  await app.field('Note').fill('Looks like spam');
  await app.tap('Save note');
  await expect(app.message('Looks like spam')).toContainText('Private note');
  await eventually(async () => (await company.messages(id)).at(-1)).toMatchObject({ kind: 'note' });
  await expect(app.text(/^Overdue/)).toBeVisible();

  await app.tap('No reply needed');
  await expect(app.text(/^Overdue/)).toBeHidden();
  await app.choose('Release to Unassigned');
  await expect(app.text(/^Maya Chen released the conversation/)).toBeVisible();
  expect(await read(`conversations/${id}`)).toMatchObject({
    state: 'unassigned',
    waitingSince: null,
    lastPreview: 'Second',
  });
  expect(company.platform.texts()).toEqual(['Hello']);
});

test('a supervisor sees who is waiting, reassigns from the Team view, and is alerted past the target', async ({
  company,
  phoneOf,
}) => {
  await company.conversationOf(company.maya, 'Hi', from('Grace', 10));
  await company.conversationOf(company.maya, 'Hi', from('Dev', 2));
  await company.pbxReports('call.ringing', { callId: 'c', from: '+14155550199' });
  await company.pbxReports('call.ended', { callId: 'c' });
  await company.setStatus(company.maya, 'busy');

  const app = await phoneOf(company.priya);
  await app.tap('Team');
  await expect(app.rows('total')).toHaveText([/^2Waiting for a reply/, /^1To call back/]);
  await app.tap(/^Maya Chen Busy · 2 open Waiting (9|10) min/);
  await app.tap('Reassign Grace');
  await app.tap('Tomás Rivera Offline');
  await expect(app.rows('conversation')).toHaveText([/Dev/]);
  await app.tap('Back');
  await expect(app.button(/^Tomás Rivera Offline · 1 open/)).toBeVisible();

  await sweepWorkspace(company.id, Date.now() + 6 * MINUTE);
  await expect(app.button(/^Unassigned 1 waiting/)).toBeVisible();
  await eventually(async () => (await app.handset()).notifications[0]).toMatchObject({
    title: 'Grace',
    body: 'Waiting over 15 min for a reply',
  });

  await app.tap('Back');
  await app.tab('Phone').click();
  await app.tap('Dismiss +1 415 555 0199');
  await app.tap('Dismiss');
  await expect(app.rows('call-back')).toHaveCount(0);
});
