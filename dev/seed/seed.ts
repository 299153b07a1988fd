import { getFirestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { receiveMessage } from '../../functions/src/channels/receive';
import { linkForNumber } from '../../functions/src/contacts/lookUp';
import { conversationRefFor } from '../../functions/src/conversations/create';
import { reconcile } from '../../functions/src/conversations/reconcile';
import { callRecords, messagesOf } from '../../functions/src/database';
import { readWorkspace } from '../../functions/src/workspace';
import { storeContacts } from '../../scripts/admin/contacts/transfer';
import { setTemplate } from '../../scripts/admin/workspaces';
import { callRecordId } from '../../src/domain/callRecord';
import { MINUTE } from '../../src/domain/limits';
import { authoredMessage } from '../../src/domain/message';
import type { Workspace } from '../../src/domain/workspace';
import { PANEL_URL } from '../addresses';
import { writtenNow } from '../customer/platform';
import demo from '../demo.json';
import { provision } from './provision';
import { CALLS, CONTACTS, QUICK_REPLIES, TEMPLATE, THREADS, type SampleThread } from './sampleData';

const ago = (minutes: number) => new Date(Date.now() - minutes * MINUTE);

async function seedThread(workspace: Workspace, thread: SampleThread, assigneeId: string | undefined) {
  const { channel, from, subject, lines, isClosed } = thread;
  const ref = conversationRefFor(workspace, { channel, address: from.address });
  for (const [minutesAgo, by, text] of lines) {
    const sentAt = ago(minutesAgo);
    if (by === 'customer') {
      const { messageId } = await receiveMessage(
        workspace.id,
        writtenNow({ channel, from, subject, text, sentAt: sentAt.toISOString() }),
      );
      await messagesOf(ref.id).doc(messageId).update({ receivedAt: sentAt });
    } else {
      const id = randomUUID();
      const message = authoredMessage(ref.id, id, assigneeId ?? null, { kind: by === 'note' ? 'note' : 'text', text });
      await messagesOf(ref.id)
        .doc(id)
        .create({ ...message, ...(by === 'agent' && { delivery: 'read' }), sentAt });
    }
  }
  if (assigneeId) {
    const unreadBy = { [assigneeId]: lines.at(-1)?.[1] === 'customer' ? 1 : 0 };
    await ref.update({ assigneeId, state: isClosed ? 'closed' : 'open', unreadBy });
  }
  await reconcile(ref.id);
}

/** Fills a workspace with a believable few days, ending now. */
export async function addSampleData(workspaceId: string, agents: { id: string; extension: string }[]): Promise<void> {
  const workspace = await readWorkspace(workspaceId);
  const agentAt = (wanted?: string) => agents.find(({ extension }) => extension === wanted)?.id;
  await Promise.all([
    setTemplate(workspaceId, TEMPLATE),
    storeContacts(
      workspace,
      CONTACTS.map((contact) => ({ ...contact, handles: [] })),
    ),
    ...QUICK_REPLIES.map((reply) =>
      getFirestore()
        .collection('quickReplies')
        .add({ ...reply, workspaceId, authorId: agentAt('101') }),
    ),
    ...THREADS.map((thread) => seedThread(workspace, thread, agentAt(thread.holder))),
  ]);

  for (const { minutesAgo, extension, ...call } of CALLS) {
    const ids = { workspaceId, agentId: agentAt(extension) ?? '', callId: randomUUID() };
    const link = await linkForNumber(workspaceId, call.number);
    await callRecords()
      .doc(callRecordId(ids.agentId, ids.callId))
      .create({ ...call, ...ids, ...link, startedAt: ago(minutesAgo) });
  }
}

export async function seedDemo(): Promise<void> {
  for (const [index, plan] of demo.workspaces.entries()) {
    const agents = await provision(plan, `${PANEL_URL}/platform/${plan.id}`);
    if (index === 0) await addSampleData(plan.id, agents);
  }
}
