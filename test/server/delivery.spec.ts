import { postChannelEvent, writtenNow } from '../../dev/customer/platform';
import { conversationsWithQueuedReplies, drain } from '../../functions/src/channels/drain';
import { readPlatform, validSecrets } from '../../functions/src/secrets';
import { rotateChannelSecret } from '../../scripts/admin/connections';
import { MINUTE } from '../../src/domain/limits';
import { LENA, read } from '../support/company';
import { eventually, expect, test } from '../support/fixtures';

/** Runs the drain as the sweep would, that many minutes from now. */
const drainIn = (minutes: number, id: string) =>
  drain(id, { now: () => Date.now() + minutes * MINUTE, sleep: async () => {} });
const hasPaused = (id: string) => eventually(() => read(`deliveryLeases/${id}`)).toMatchObject({ failures: 1 });

test('while the platform is down replies wait, and then leave once each, in order', async ({ company }) => {
  const { platform, maya } = company;
  const id = await company.conversationOf(maya);
  platform.answer = () => 503;
  for (const text of ['one', 'two', 'three']) await company.agentReplies(maya, id, text);
  await hasPaused(id);
  await drainIn(2, id);
  expect(await conversationsWithQueuedReplies()).toContain(id);
  expect((await read(`conversations/${id}`)).waitingSince).not.toBeNull();
  expect(platform.attempts.map(({ webhookId }) => webhookId)).toEqual(
    Array(2).fill(`${platform.attempts[0].messageId}_1`),
  );

  platform.answer = () => 204;
  await Promise.all([drainIn(5, id), drainIn(5, id), drainIn(5, id)]);
  await eventually(platform.texts).toEqual(['one', 'two', 'three']);
  expect(platform.replies[0]).toMatchObject({ conversationId: id, channel: 'whatsapp', to: { address: LENA.address } });
  await eventually(() => read(`conversations/${id}`)).toMatchObject({ waitingSince: null, lastPreview: 'three' });
});

test('when retries run out, the reply fails with a reason and its author is alerted', async ({ company }) => {
  const id = await company.conversationOf(company.maya);
  company.platform.answer = () => 503;
  const messageId = await company.agentReplies(company.maya, id, 'Hello?');
  await hasPaused(id);
  await drainIn(31, id);
  expect(await read(`conversations/${id}/messages/${messageId}`)).toMatchObject({
    delivery: 'failed',
    failureReason: 'The platform answered 503',
  });
  expect(await company.all('notifications')).toContainEqual(
    expect.objectContaining({ recipientId: company.maya.id, body: 'Your reply was not delivered' }),
  );
});

test('receipts in any order never move a tick backwards', async ({ company }) => {
  const conversationId = await company.conversationOf(company.maya);
  const orders = [
    [['read', 'delivered', 'sent'], 'read'],
    [['delivered', 'failed', 'sent', 'warning'], 'delivered'],
    [['failed', 'played'], 'read'],
    [['failed', 'sent', 'pending'], 'failed'],
  ];
  for (const [statuses, delivery] of orders) {
    const messageId = await company.agentReplies(company.maya, conversationId, statuses.join());
    for (const status of statuses)
      expect((await company.post('message.status', { conversationId, messageId, status })).ok).toBe(true);
    expect(await read(`conversations/${conversationId}/messages/${messageId}`)).toMatchObject({ delivery });
  }
  expect(
    (await company.post('message.status', { conversationId: 'elsewhere', messageId: 'x', status: 'read' })).status,
  ).toBe(404);
});

test('rotating the secret loses no message in either direction, until the old one is retired', async ({ company }) => {
  const id = await company.conversationOf(company.maya);
  const postWith = async (channelSecret: string) =>
    (
      await postChannelEvent(
        { id: company.id, channelSecret },
        'message.received',
        writtenNow({ channel: 'whatsapp', from: LENA, text: 'Hi' }),
      )
    ).status;
  const secret = await rotateChannelSecret(company.id, 7);

  for (const [index, held] of [company.channelSecret, secret].entries()) {
    company.platform.secret = held;
    expect(await postWith(held)).toBe(200);
    await company.agentReplies(company.maya, id, 'Hello');
    await eventually(company.platform.texts).toHaveLength(index + 1);
  }
  await rotateChannelSecret(company.id, 0, secret);
  expect(validSecrets(await readPlatform(company.id), Date.now())).toEqual([secret]);
});
