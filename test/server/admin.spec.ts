import { writeFileSync } from 'node:fs';
import { addAgent, listAgents, setSupervisor } from '../../scripts/admin/agents';
import { findProblems } from '../../scripts/admin/check';
import { newChannelSecret } from '../../scripts/admin/connections';
import { eraseCustomer } from '../../scripts/admin/erase';
import { createWorkspace, describeWorkspace, setTemplate, updateWorkspace } from '../../scripts/admin/workspaces';
import { admin } from '../support/admin';
import { callAs } from '../support/callables';
import { db, LENA, read, rowsOf } from '../support/company';
import { cuttableSocket } from '../support/faults';
import { eventually, expect, test } from '../support/fixtures';

test('a mistake gets one clear line and a non-zero exit, after the project is named', async ({ company }) => {
  const results = await Promise.all([
    admin('workspace show --workspace nowhere'),
    admin(`agent add new@example.com -w ${company.id} --name Sam --extension 101`),
    admin(`pbx password 101 -w ${company.id}`, '\n'),
  ]);
  expect(results.map(({ code, stderr }) => [code, stderr])).toEqual(
    ['Workspace not found: nowhere', 'Extension 101 belongs to Maya Chen', 'Standard input held no secret'].map(
      (message) => [1, `Project: demo-hailwell (emulators)\nError: ${message}\n`],
    ),
  );
});

test('running a step twice changes nothing more', async ({ company }) => {
  const { id, maya } = company;
  for (let run = 0; run < 2; run++) {
    expect(await createWorkspace(id, { name: 'Other', country: 'fr' })).toBe(false);
    await updateWorkspace(id, { country: 'de', replyTarget: '5' });
    await setTemplate(id, { name: 'hello', language: 'en', text: 'Hi {{1}}' });
    await setSupervisor(id, maya.email, true);
    expect(await addAgent(id, { ...maya, email: ` ${maya.email.toUpperCase()} ` })).toBe(maya.id);
  }
  expect(await describeWorkspace(id)).toMatch(
    /Larkspur Cycles\nCountry +DE\nReply target +5 minutes\nTemplates +hello \(en\)\n/,
  );
  expect(await describeWorkspace(id)).not.toMatch(/whsec_|development-/);
  expect((await listAgents(id)).match(/\w+$/gm)).toEqual(['supervisor', 'supervisor', 'agent']);
  expect(Object.keys(await read(`workspaces/${id}`)).sort()).toEqual(['defaultCountry', 'name', 'sipDomain']);
});

test('importing twice a file with a byte-order mark, one number in three spellings and a bad row makes one contact', async ({
  company,
}, info) => {
  const conversationId = await company.customerWrites('Hello', { from: { address: '+14155550132' } });
  await callAs(company.priya, 'changeContact', { type: 'delete', contactId: (await company.all('contacts'))[0].id });
  const file = info.outputPath('contacts.csv');
  writeFileSync(
    file,
    '\ufeffName,Phone\nAmara,(415) 555-0132\nAmara O.,+1 415 555 0132\nA. Okafor,415.555.0132\nBad,1.55501E+10\n',
  );
  const run = async (flags = '') => (await admin(`contacts import ${file} --workspace ${company.id} ${flags}`)).stdout;

  expect(await run('--dry-run')).toContain('Would import 1 contact, leaving out 3 rows');
  expect(await company.all('contacts')).toEqual([]);
  expect(await run()).toMatch(/Row 3 .*row 2\nRow 4 .*row 2\nRow 5 .*1\.55501E\+10.*\nImported 1 contact/);
  expect(await run()).toMatch(/Row 2 .*the contact Amara\n[^]*Imported 0 contacts, leaving out 4 rows/);

  expect(await read(`conversations/${conversationId}`)).toMatchObject({ contactName: 'Amara' });
  const { stdout } = await admin(`contacts export --workspace ${company.id}`);
  expect(stdout.split('\n').slice(1)).toEqual(["Amara,'+14155550132,,,,,,", '']);
});

test('erasing a customer removes every trace of them and nothing of anyone else', async ({ company }) => {
  await company.setStatus(company.maya, 'available');
  const id = await company.customerWrites('My photo', { media: { mimeType: 'image/png', base64: 'AAAA' } });
  await company.customerWrites('By SMS too', { channel: 'sms' });
  const kept = await company.customerWrites('Someone else', { from: { name: 'Sam', address: '+14155550199' } });
  await company.pbxReports('call.ringing', { callId: 'c', from: LENA.address });
  await company.pbxReports('call.ended', { callId: 'c' });
  await eventually(async () =>
    (await company.all('notifications')).filter(({ kind }) => kind === 'message'),
  ).toHaveLength(3);
  const [photo] = await company.messages(id);

  const erase = () => eraseCustomer({ id: company.id, defaultCountry: 'US' }, '555-0101');
  expect(await erase()).toEqual({ contacts: 1, conversations: 2, calls: 1 });
  expect(await erase()).toEqual({ contacts: 0, conversations: 0, calls: 0 });

  const left = await Promise.all(
    ['contacts', 'conversations', 'callRecords', 'callBacks', 'pbxCalls', 'notifications'].map(company.all),
  );
  expect(JSON.stringify([left, await rowsOf(db().collection(`workspaces/${company.id}/numbers`))])).not.toMatch(
    /Lena|5550101/,
  );
  expect([
    ...(await company.messages(id)),
    ...(await rowsOf(db().collection(`conversations/${id}/messages/${photo.id}/media`))),
  ]).toEqual([]);
  expect(await company.messages(kept)).toHaveLength(1);
});

test('the check says what is wrong with the platform and the PBX', async ({ company }) => {
  const cable = await cuttableSocket(company.id);
  expect(await findProblems(company.id)).toEqual({ Platform: [], PBX: [] });
  cable.cut();
  company.platform.secret = newChannelSecret();
  const { code, stdout } = await admin(`check -w ${company.id}`);
  expect(code).toBe(1);
  expect(stdout).toMatch(
    /Platform: .*401: it does not hold this workspace's secret\nPBX: The PBX at ws:.* cannot be used/,
  );
});
