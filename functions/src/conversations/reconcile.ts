import type { DocumentSnapshot, Query } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import { conversationSchema, type Conversation } from '../../../src/domain/conversation';
import { messageSchema, previewOf } from '../../../src/domain/message';
import { answeredUntil, GONE_OUT, placeWhileWaiting } from '../../../src/domain/waiting';
import { conversations, messagesOf, parse, untilUncontested } from '../database';
import { readTeam } from '../workspace';

async function first(query: Query) {
  const [snapshot] = (await query.limit(1).get()).docs;
  return snapshot && parse(messageSchema, snapshot);
}

async function deriveFromThread(conversation: Conversation): Promise<Conversation> {
  const messages = messagesOf(conversation.id);
  const [latest, lastReply] = await Promise.all([
    first(messages.where('direction', 'in', ['in', 'out']).orderBy('sentAt', 'desc')),
    first(messages.where('direction', '==', 'out').where('delivery', 'in', GONE_OUT).orderBy('sentAt', 'desc')),
  ]);
  // By arrival, not by the sender's time: a reply cannot have answered what had not reached us yet.
  const answered = new Date(answeredUntil(conversation, lastReply?.sentAt ?? null));
  const unanswered = await first(messages.where('receivedAt', '>', answered).orderBy('receivedAt'));

  return {
    ...conversation,
    ...(latest && {
      lastMessageAt: latest.sentAt,
      lastPreview: previewOf(latest),
      lastDirection: latest.direction === 'in' ? 'in' : 'out',
    }),
    ...(unanswered &&
      conversation.state === 'closed' &&
      placeWhileWaiting(conversation, await readTeam(conversation.workspaceId))),
    waitingSince: unanswered?.sentAt ?? null,
  };
}

function store(snapshot: DocumentSnapshot, derived: Conversation) {
  const { state, assigneeId, lastPreview, lastDirection, lastMessageAt, waitingSince } = derived;
  const times = {
    lastMessageAt: new Date(lastMessageAt),
    waitingSince: waitingSince === null ? null : new Date(waitingSince),
  };
  const fields = { state, assigneeId, lastPreview, lastDirection, ...times };
  return snapshot.ref.update(fields, { lastUpdateTime: snapshot.updateTime });
}

/**
 * Works out a conversation's summary and wait from its messages. Triggers and receipts come in any order, so
 * nothing is inferred from the event. It looks again after each write, in case a message changed meanwhile.
 */
export async function reconcile(conversationId: string): Promise<Conversation | null> {
  const settled = await untilUncontested(async () => {
    const snapshot = await conversations().doc(conversationId).get();
    if (!snapshot.exists) return null;
    const conversation = parse(conversationSchema, snapshot);
    const derived = await deriveFromThread(conversation);
    if (isDeepStrictEqual(derived, conversation)) return conversation;
    await store(snapshot, derived);
  });
  return settled === undefined ? reconcile(conversationId) : settled;
}
