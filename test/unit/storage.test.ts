import { randomUUID } from 'node:crypto';
import { Refusal } from '../../src/domain/refusal';
import { createEmitter, createStore } from '../../src/lib/store';
import { deleteAgentDatabase, openAgentDatabase } from '../../src/storage/database';
import { workTable } from '../../src/storage/jsonTables';
import { MIGRATIONS } from '../../src/storage/migrations';
import { openReplies } from '../../src/sync/replies';
import { openWriteQueue } from '../../src/sync/writeQueue';
import { settle } from '../fakes/calling';

jest.useFakeTimers();

let agentId: string;
beforeEach(() => void (agentId = randomUUID()));
afterEach(() => deleteAgentDatabase(agentId));

/** Each call opens the file anew, as a restarted app would. */
const table = async (name, migrations?) => workTable(await openAgentDatabase(agentId, migrations), name);
const network = (isOnline: boolean) => ({ online: createStore(isOnline), onRenewed: createEmitter().listen });
const note = (conversationId: string, text: string) => ({ kind: 'note', conversationId, text });

test('a later migration runs once and keeps the data, and a broken one changes nothing', async () => {
  await (await table('drafts')).put({ id: 'c', text: 'Kept' });
  const next = 'ALTER TABLE drafts ADD COLUMN extra';
  await expect(table('drafts', [...MIGRATIONS, `${next}; DELETE FROM drafts; NOT SQL`])).rejects.toThrow();
  await table('drafts', [...MIGRATIONS, next]);
  expect(await (await table('drafts', [...MIGRATIONS, next])).all()).toEqual([{ id: 'c', text: 'Kept' }]);
});

describe('the write queue', () => {
  test('replays in order after a kill, and keeps a refused write with its text', async () => {
    const offline = await openWriteQueue(await table('writes'), network(false), jest.fn());
    for (const text of ['one', 'refused', 'three']) expect(await offline.submit(note('c', text))).toBe('queued');

    const perform = jest.fn(({ text }) => (text === 'refused' ? Promise.reject(new Refusal('No')) : Promise.resolve()));
    (await openWriteQueue(await table('writes'), network(true), perform)).replay();
    await settle(60_000);
    expect(perform.mock.calls.map(([{ text }]) => text)).toEqual(['one', 'refused', 'three']);
    expect(await (await table('writes')).all()).toMatchObject([{ write: { text: 'refused' }, refusal: 'No' }]);
  });

  test('tries a failing write again without holding up other conversations', async () => {
    const done = [];
    let isDown = true;
    const queue = await openWriteQueue(await table('writes'), network(true), async ({ conversationId, text }) => {
      if (isDown && conversationId === 'a') throw new Error('Unavailable');
      done.push(text);
    });
    [note('a', 'first'), note('a', 'second'), note('b', 'other')].forEach(queue.add);
    await settle(5000);
    expect(done).toEqual(['other']);
    isDown = false;
    await settle(30_000);
    expect(done).toEqual(['other', 'first', 'second']);
  });
});

describe('replies', () => {
  const open = async (upload) =>
    openReplies({ table: await table('unsent_replies'), online: createStore(true), upload });
  const hang = () => jest.fn(() => new Promise(() => {}));

  test('fail after exactly 15 s, and Retry reuses the clientId', async () => {
    const upload = hang();
    const replies = await open(upload);
    await replies.send('c', { kind: 'text', text: 'Hi' });
    await settle(14_999);
    expect(replies.unsent.get()).toMatchObject([{ delivery: 'pending' }]);
    await settle(1);
    const [{ id, delivery }] = replies.unsent.get();
    expect(delivery).toBe('failed');

    upload.mockResolvedValue(undefined);
    replies.retry(id);
    await settle();
    expect(upload.mock.calls.map(([reply]) => reply.id)).toEqual([id, id]);
    expect(replies.unsent.get()).toMatchObject([{ delivery: 'sent' }]);
  });

  test('cut short by a kill come back as failed, and wait for Retry', async () => {
    await (await open(hang())).send('c', { kind: 'text', text: 'Hi' });
    const upload = jest.fn();
    const restarted = await open(upload);
    await settle(10_000);
    expect(restarted.unsent.get()).toMatchObject([{ delivery: 'failed', content: { text: 'Hi' } }]);
    expect(upload).not.toHaveBeenCalled();
  });
});
