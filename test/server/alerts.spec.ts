import { alertOfMessage } from '../../functions/src/alerts/messageAlerts';
import { sweepWorkspace } from '../../functions/src/sweep/sweep';
import { callRecordId, callUuid } from '../../src/domain/callRecord';
import { MINUTE, SECOND } from '../../src/domain/limits';
import { db, LENA, read } from '../support/company';
import { eventually, expect, test } from '../support/fixtures';

const recipients = async (company, matches: (alert) => boolean) =>
  (await company.all('notifications'))
    .filter(matches)
    .map(({ recipientId }) => company.agents.find(({ id }) => id === recipientId).extension)
    .sort();

test('a message alerts its assignee or the Available agents, and supervisors only when none of those is present', async ({
  company,
}) => {
  const { maya, tomas } = company;
  let count = 0;
  async function alerted(assigneeId: string | null) {
    const id = `c${++count}`;
    const conversation = {
      id,
      workspaceId: company.id,
      assigneeId,
      channel: 'sms',
      address: '68849',
      contactName: null,
      inboundCount: 1,
      lastPreview: 'Secret',
    };
    await Promise.all([alertOfMessage(conversation, 'm'), alertOfMessage(conversation, 'm')]);
    return recipients(company, ({ conversationId }) => conversationId === id);
  }

  await Promise.all([company.setStatus(maya, 'available'), company.setStatus(tomas, 'busy')]);
  expect(await alerted(null)).toEqual(['101']);
  expect(await alerted(tomas.id)).toEqual(['102']);
  await Promise.all([company.setStatus(maya, 'available', Date.now() - 91 * SECOND), company.setStatus(tomas, 'away')]);
  expect(await alerted(null)).toEqual(['100', '101']);
  expect(await alerted(tomas.id)).toEqual(['100', '102']);
  await db().doc(`agents/${tomas.id}/preferences/current`).set({ messageAlerts: false });
  expect(await alerted(tomas.id)).toEqual(['100']);

  const outbox = await company.all('notifications');
  expect(JSON.stringify(outbox)).not.toContain('Secret');
  expect(outbox.every(({ expiresAt }) => expiresAt.toMillis() > Date.now())).toBe(true);
});

test('registering a push token takes it from the agent who held it', async ({ company }) => {
  const path = (agent) => `agents/${agent.id}/pushTokens/current`;
  await db().doc(path(company.maya)).set({ token: company.id });
  await db().doc(path(company.tomas)).set({ token: company.id });
  await eventually(() => read(path(company.maya))).toBeUndefined();
  expect(await read(path(company.tomas))).toEqual({ token: company.id });
});

test('the sweep marks silent agents without losing their choice, escalates once, and releases from an absent assignee', async ({
  company,
}) => {
  const id = await company.conversationOf(company.maya);
  const start = Date.now();
  async function sweepAt(minutes: number, silentFor: number) {
    await company.setStatus(company.maya, 'busy', start + minutes * MINUTE - silentFor * SECOND);
    await sweepWorkspace(company.id, start + minutes * MINUTE);
    const [{ state }, { status }] = await Promise.all([read(`conversations/${id}`), read(`agents/${company.maya.id}`)]);
    return [state, status, await recipients(company, ({ body }) => body.startsWith('Waiting over'))];
  }
  expect(await sweepAt(14, 90)).toEqual(['open', 'offline', []]);
  expect(await sweepAt(15, 89)).toEqual(['open', 'busy', ['100', '101']]);
  expect(await sweepAt(16, 90)).toEqual(['unassigned', 'offline', ['100', '101']]);
  expect(await read(`agents/${company.maya.id}`)).toMatchObject({ chosenStatus: 'busy' });
});

test('the PBX webhook names whom to ring, and records a missed call once without overwriting a phone’s record', async ({
  company,
}) => {
  const { maya, tomas, priya } = company;
  await Promise.all([
    company.setStatus(maya, 'available', 0),
    company.setStatus(tomas, 'away'),
    company.setStatus(priya, 'busy'),
  ]);
  const call = { callId: 'PJSIP/trunk-0001', from: LENA.address };
  const ring = async (data) => (await company.pbxReports('call.ringing', data)).json();

  expect((await company.pbxReports('call.ringing', call, 'wrong')).status).toBe(401);
  expect((await ring({ from: 'x' })).error).toMatch(/^data\.callId/);
  expect(await ring({ ...call, callId: 'direct', extension: '100' })).toEqual({ extensions: ['100'] });
  expect([await ring(call), await ring(call)]).toEqual(Array(2).fill({ extensions: ['101', '102'] }));

  const callId = callUuid(call.callId);
  const declined = {
    workspaceId: company.id,
    agentId: tomas.id,
    callId,
    number: LENA.address,
    direction: 'in',
    result: 'declined',
    startedAt: new Date(),
    durationSec: 0,
  };
  await db()
    .doc(`callRecords/${callRecordId(tomas.id, callId)}`)
    .set(declined);
  await company.pbxReports('call.ended', call);
  await company.pbxReports('call.ended', call);

  expect((await company.all('callRecords')).map(({ result }) => result).sort()).toEqual(['declined', 'missed']);
  expect(await company.all('callBacks')).toMatchObject([{ state: 'waiting', missedCount: 1 }]);
  expect(await recipients(company, (alert) => alert.kind === 'ring' && alert.callId === callId)).toEqual([
    '101',
    '102',
  ]);
  expect(await recipients(company, ({ kind }) => kind === 'missedCall')).toEqual(['101']);
});
