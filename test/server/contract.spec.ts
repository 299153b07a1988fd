import { readFileSync } from 'node:fs';
import { functionUrl } from '../../dev/addresses';
import { describeWebhooks } from '../../scripts/openapi';
import { shell } from '../support/admin';
import { expect, test } from '../support/fixtures';

test('the OpenAPI file matches the schemas (update it with "npm run openapi")', () => {
  expect(JSON.parse(readFileSync('docs/openapi.json', 'utf8'))).toEqual(JSON.parse(JSON.stringify(describeWebhooks())));
});

test('the example in the channel guide delivers a message', async ({ company }) => {
  const [, example] = /```js\n([^]*?)```/.exec(readFileSync('docs/channels.md', 'utf8'));
  const settings = `WEBHOOK_URL=${functionUrl(`channelWebhook/${company.id}`)} CHANNEL_SECRET=${company.channelSecret}`;
  const { stdout, stderr } = await shell(`${settings} node --input-type=module`, example);
  expect(stdout, stderr).toContain('200');
  expect(await company.all('conversations')).toMatchObject([{ contactName: 'Lena Ortiz', lastPreview: 'Hello' }]);
});
