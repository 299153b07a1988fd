import { randomBytes } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { PBX_URL, PROJECT, sipDomainOf } from '../../dev/addresses';
import { postChannelEvent, writtenNow } from '../../dev/customer/platform';
import demo from '../../dev/demo.json';
import { readPlatform } from '../../functions/src/secrets';
import { shell } from '../support/admin';
import { db, LENA } from '../support/company';
import { AGENT_PITCH } from '../support/customer';
import { eventually, expect, test } from '../support/fixtures';
import { startPlatform } from '../support/platform';

test('the set-up guide’s commands lead from nothing to an answered message and a call', async ({ lineOf }, info) => {
  test.slow();
  db();
  const id = `acme${randomBytes(3).toString('hex')}`;
  const platform = await startPlatform('');
  writeFileSync(info.outputPath('contacts.csv'), 'Name;Phone\nLena Ortiz;555-0101\n');
  writeFileSync(info.outputPath('secret'), demo.sipSecret);
  const ours = {
    'npm run admin': 'npm run -s admin',
    'https://platform.example.com/hailwell': platform.url,
    'wss://pbx.example.com/ws': PBX_URL,
    'pbx.example.com': sipDomainOf('acme'),
    acme: id,
    'contacts.csv': info.outputPath('contacts.csv'),
    'pbx-secret.txt': info.outputPath('secret'),
  };

  let printed = '';
  for (const written of readFileSync('docs/setup.md', 'utf8').match(/^npm run admin .*/gm)) {
    const command = Object.entries(ours).reduce((text, pair) => text.replaceAll(...pair), written);
    const { code, stdout, stderr } = await shell(`GOOGLE_CLOUD_PROJECT=${PROJECT} ${command}`);
    expect(code, `${command}\n${stdout}${stderr}`).toBe(0);
    printed += stdout;
    platform.secret = printed.match(/whsec_\S+/)?.[0];
  }
  expect(platform.secret).toBe((await readPlatform(id)).secret);

  const password = randomBytes(8).toString('hex');
  for (const link of printed.match(/http\S+resetPassword\S+/g)) {
    const url = new URL(link);
    url.searchParams.set('newPassword', password);
    expect((await fetch(url)).ok).toBe(true);
  }
  const [ana, ben] = await Promise.all(
    ['ana', 'ben'].map((name) => lineOf({ workspaceId: id, email: `${name}@${id}.example`, password })),
  );

  const question = writtenNow({ channel: 'sms', from: { address: LENA.address }, text: 'Are you open?' });
  await postChannelEvent({ id, channelSecret: platform.secret }, 'message.received', question);
  await ana.openConversation('Lena Ortiz', 'Unassigned');
  await ana.send('We are now');
  await eventually(platform.texts).toEqual(['We are now']);
  platform.close();

  await ana.tap('Back');
  await ana.dial('102');
  await ben.tap('Accept');
  await Promise.all([ana.hears(AGENT_PITCH), ben.hears(AGENT_PITCH)]);
});
