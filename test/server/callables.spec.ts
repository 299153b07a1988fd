import { createHmac } from 'node:crypto';
import { pbxRef } from '../../functions/src/secrets';
import { removeAgent } from '../../scripts/admin/agents';
import { setExtensionPassword, setPbxSecret } from '../../scripts/admin/connections';
import { callAs } from '../support/callables';
import { createCompany, db, LENA, read } from '../support/company';
import { reconfigurePbx } from '../support/faults';
import { expect, test } from '../support/fixtures';

const WHATSAPP = { channel: 'whatsapp', address: LENA.address };

test('each callable lets through exactly the right people', async ({ company }) => {
  const other = await createCompany();
  other.platform.close();
  await removeAgent(other.id, other.tomas.email);
  await db().doc(`agents/${other.tomas.id}`).update({ workspaceId: company.id, isSupervisor: true });
  const people = {
    signedOut: null,
    outsider: other.priya,
    removed: other.tomas,
    colleague: company.tomas,
    owner: company.maya,
    supervisor: company.priya,
  };

  const conversationId = await company.conversationOf(company.maya);
  const [{ id: contactId }] = await company.all('contacts');
  await db().doc(`contacts/${contactId}`).update({ createdBy: company.maya.id });

  const change = (fields) => ['changeConversation', { conversationId, change: fields }];
  const cases = [
    ['sipCredentials', null, ['outsider', 'colleague', 'owner', 'supervisor']],
    ['openConversation', { contactId, handle: WHATSAPP }, ['owner', 'supervisor']],
    [...change({ type: 'claim' }), ['owner']],
    [...change({ type: 'reassign', assigneeId: company.maya.id }), ['supervisor']],
    [...change({ type: 'reassign', assigneeId: other.maya.id }), []],
    [...change({ type: 'noReplyNeeded', seenCount: 1 }), ['owner', 'supervisor']],
    [...change({ type: 'close', seenCount: 1, withoutReply: false }), ['owner', 'supervisor']],
    ['changeContact', { type: 'save', contactId, draft: { name: 'Lena O.', phones: [] } }, ['owner', 'supervisor']],
    ['changeContact', { type: 'save', contactId, draft: { name: ' ', phones: [] } }, []],
    ['changeContact', { type: 'delete', contactId: '../agents/x' }, []],
    ['changeContact', { type: 'delete', contactId }, ['owner', 'supervisor']],
  ];
  for (const [name, data, expected] of cases) {
    const allowed = [];
    for (const [role, agent] of Object.entries(people)) {
      const { error } = await callAs(agent, name, data);
      if (error) expect(error.status).not.toBe('INTERNAL');
      else allowed.push(role);
    }
    expect(allowed, `${name} ${JSON.stringify(data)}`).toEqual(expected);
  }
});

test('Message on a contact starts one conversation, names its holder, and reopens it for whoever asks', async ({
  company,
}) => {
  await company.addContacts({ name: LENA.name, phones: [LENA.address] });
  const [{ id: contactId }] = await company.all('contacts');
  const open = (agent, handle = WHATSAPP) => callAs(agent, 'openConversation', { contactId, handle });

  const { conversationId } = (await open(company.maya)).result;
  expect((await open(company.tomas)).error.message).toBe('Already taken by Maya Chen');
  expect((await open(company.maya, { channel: 'sms', address: '+15550199' })).error.message).toMatch(/no such address/);

  await company.change(company.maya, conversationId, { type: 'close', seenCount: 0, withoutReply: false });
  expect((await open(company.tomas)).result).toEqual({ conversationId });
  expect(await company.customerWrites('Hi', { from: { address: '15550101' } })).toBe(conversationId);
  expect(await read(`conversations/${conversationId}`)).toMatchObject({ state: 'open', assigneeId: company.tomas.id });
});

test('SIP credentials come as stored passwords too, with TURN, and never for an unencrypted address', async ({
  company,
}) => {
  await reconfigurePbx(company.id, { credentials: 'password', turn: ['turn:127.0.0.1:3478'] });
  await setPbxSecret(company.id, 'turn', 'relay');
  expect((await callAs(company.maya, 'sipCredentials')).error.message).toMatch(/no credentials for extension 101/);

  await setExtensionPassword(company.id, '101', 'hers');
  await setExtensionPassword(company.id, '102', 'his');
  const { result } = await callAs(company.maya, 'sipCredentials');
  expect(result).toMatchObject({ uri: `sip:101@${company.id}.pbx.test`, authorizationUser: '101', password: 'hers' });
  const [{ username, credential }] = result.iceServers;
  expect(credential).toBe(createHmac('sha1', 'relay').update(username).digest('base64'));

  await expect(reconfigurePbx(company.id, { url: 'ws://pbx.example.com' })).rejects.toThrow(/wss:/);
  await pbxRef(company.id).update({ webSocketUrl: 'ws://pbx.example.com' });
  expect((await callAs(company.maya, 'sipCredentials')).error.status).toBe('FAILED_PRECONDITION');
});
