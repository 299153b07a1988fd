import { randomBytes } from 'node:crypto';
import { functionUrl } from '../../dev/addresses';
import { postChannelEvent, writtenNow } from '../../dev/customer/platform';
import { receiveMessage } from '../../functions/src/channels/receive';
import { signedHeaders } from '../../functions/src/channels/signature';
import { removeAgent } from '../../scripts/admin/agents';
import { newChannelSecret } from '../../scripts/admin/connections';
import { MAX_MEDIA_BYTES, MAX_WEBHOOK_BYTES } from '../../src/domain/limits';
import { db, LENA, minutesAgo, read, rowsOf } from '../support/company';
import { eventually, expect, test } from '../support/fixtures';

const hello = (fields = {}) => writtenNow({ channel: 'whatsapp', from: LENA, text: 'Hello', ...fields });
const close = (seenCount: number) => ({ type: 'close', seenCount, withoutReply: true });

test('five messages from a new sender, each posted four times at once, are stored once each', async ({ company }) => {
  const messages = [1, 2, 3, 4, 5].map((n) => hello({ id: `wamid./${n}`, text: `Message ${n}` }));
  const answers = await Promise.all(
    [...messages, ...messages, ...messages, ...messages].map((data) => company.post('message.received', data)),
  );
  expect(answers.map(({ status }) => status)).toEqual(Array(20).fill(200));

  expect(await company.all('contacts')).toMatchObject([{ name: LENA.name, phones: [LENA.address], createdBy: null }]);
  const conversations = await company.all('conversations');
  expect(conversations).toMatchObject([{ state: 'unassigned', unreadBy: { [company.maya.id]: 5 } }]);
  expect(await company.messages(conversations[0].id)).toHaveLength(5);
});

test('a bad signature, a bad body and an oversized body are refused, and store nothing', async ({ company }) => {
  const send = (body: string) =>
    fetch(functionUrl(`channelWebhook/${company.id}`), {
      method: 'POST',
      body,
      headers: signedHeaders([company.channelSecret], 'id', body),
    });
  const refusal = async (data) => (await (await company.post('message.received', data)).json()).error;

  expect(
    (await postChannelEvent({ ...company, channelSecret: newChannelSecret() }, 'message.received', hello())).status,
  ).toBe(401);
  expect((await postChannelEvent({ ...company, id: 'nobody' }, 'message.received', hello())).status).toBe(401);
  expect((await send('{"type": ')).status).toBe(400);
  expect((await send('[]')).status).toBe(400);
  expect(await refusal(hello({ channel: 'fax' }))).toMatch(/^data\.channel/);
  expect(await refusal(hello({ sentAt: 'yesterday' }))).toMatch(/^data\.sentAt/);
  expect(await refusal(hello({ from: { address: ' ' } }))).toMatch(/^data\.from\.address/);
  expect((await company.post('message.received', hello({ text: 'x'.repeat(MAX_WEBHOOK_BYTES) }))).status).toBe(413);
  expect([...(await company.all('conversations')), ...(await company.all('contacts'))]).toEqual([]);
});

test('5 MB of media is kept whole, and what cannot be kept leaves a placeholder', async ({ company }) => {
  const bytes = randomBytes(MAX_MEDIA_BYTES + 1);
  const media = (content: Buffer) => ({
    media: { mimeType: 'application/pdf', fileName: 'manual.pdf', base64: content.toString('base64') },
  });
  const id = await company.customerWrites(undefined, media(bytes.subarray(1)));
  await company.customerWrites('And the big one', media(bytes));
  await company.customerWrites(undefined, { location: { lat: 1 } });
  await company.customerWrites(`x${'😀'.repeat(400_000)}`);

  const messages = await company.messages(id);
  expect(messages).toMatchObject([
    { kind: 'file', media: { size: MAX_MEDIA_BYTES } },
    { text: 'And the big one', placeholder: 'manual.pdf is over the 5 MB limit' },
    { placeholder: 'Sent something that Hailwell cannot show' },
    { placeholder: 'The rest is too long to show' },
  ]);
  const chunks = await rowsOf(db().collection(`conversations/${id}/messages/${messages[0].id}/media`));
  expect(Buffer.concat(chunks.map((chunk) => chunk.bytes)).equals(bytes.subarray(1))).toBe(true);
});

test('senders are matched to contacts however their channel spells them, and answered as they wrote', async ({
  company,
}) => {
  await company.addContacts(
    { name: 'Bruno', phones: ['+5531988888888'] },
    { name: 'Ximena', phones: ['+525512345678'] },
    { name: 'Agustín', phones: ['+541123456789'] },
    { name: 'Emma', email: 'emma@example.com' },
  );
  const senders = [
    ['whatsapp', '553188888888', 'Bruno'],
    ['whatsapp', '5215512345678', 'Ximena'],
    ['whatsapp', '5491123456789', 'Agustín'],
    ['email', 'Emma@Example.com', 'Emma'],
    ['sms', '68849', '68849'],
    ['whatsapp', 'US.13491208655302741918', 'US.13491208655302741918'],
    ['webchat', '../visitors/__7__', '../visitors/__7__'],
  ];
  for (const [channel, address, contactName] of senders) {
    const id = await company.customerWrites('Hello', { channel, from: { address } });
    expect(await read(`conversations/${id}`)).toMatchObject({ contactName, address, state: 'unassigned' });
  }
  expect(await company.all('contacts')).toHaveLength(7);
});

test('a late or future-dated message moves the summary neither back nor ahead', async ({ company }) => {
  const id = await company.customerWrites('From next week', minutesAgo(-10_000));
  await company.customerWrites('From yesterday', minutesAgo(1440));
  const { lastPreview, lastMessageAt } = await read(`conversations/${id}`);
  expect(lastPreview).toBe('From next week');
  expect(lastMessageAt.toMillis()).toBeLessThanOrEqual(Date.now());
});

test('a Close that races an inbound message never buries it', async ({ company }) => {
  const id = await company.conversationOf(company.maya);
  for (let seen = 1; seen <= 6; seen++) {
    const closing = () =>
      company.change(company.maya, id, close(seen)).catch((error) => expect(error.message).toMatch(/written again/));
    await Promise.all([
      receiveMessage(company.id, hello()),
      seen % 2 ? closing() : read(`conversations/${id}`).then(closing),
    ]);
    await eventually(() => read(`conversations/${id}`)).toMatchObject({
      state: 'open',
      inboundCount: seen + 1,
      waitingSince: expect.anything(),
    });
  }
});

test('a removed agent’s closed conversation reopens to Unassigned', async ({ company }) => {
  const id = await company.conversationOf(company.maya);
  await company.change(company.maya, id, close(1));
  await removeAgent(company.id, company.maya.email);
  await company.customerWrites('One more thing');
  expect(await read(`conversations/${id}`)).toMatchObject({ state: 'unassigned', assigneeId: null });
});
