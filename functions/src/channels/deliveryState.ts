import { FieldValue } from 'firebase-admin/firestore';
import type { Receipt } from '../../../src/domain/channelContract';
import { conversationSchema, type Conversation } from '../../../src/domain/conversation';
import { advances, awaitsResend, deliverySchema, messageSchema, type Delivery } from '../../../src/domain/message';
import { Refusal } from '../../../src/domain/refusal';
import { noticeAbout, postAlert } from '../alerts/outbox';
import { reconcile } from '../conversations/reconcile';
import { conversations, messagesOf, parse, untilUncontested } from '../database';
import { tidy } from './inboundContent';

/** Moves a reply forward, never back. Every step is safe to repeat, so a repeated receipt finishes a broken run. */
export async function advanceDelivery(conversation: Conversation, messageId: string, to: Delivery, reason?: string) {
  const message = await untilUncontested(async () => {
    const snapshot = await messagesOf(conversation.id).doc(messageId).get();
    if (snapshot.get('direction') !== 'out') throw new Refusal('data.messageId: no such reply');
    const stored = parse(messageSchema, snapshot);
    if (!advances(stored.delivery ?? 'pending', to)) return stored;

    const failure =
      to === 'failed'
        ? { failedAttempt: stored.attempt, failureReason: reason ?? 'The channel could not deliver it' }
        : { failureReason: FieldValue.delete() };
    await snapshot.ref.update({ delivery: to, ...failure }, { lastUpdateTime: snapshot.updateTime });
    return { ...stored, delivery: to };
  });

  await reconcile(conversation.id);
  if (to === 'failed' && message.delivery === 'failed' && message.authorId) {
    const notice = noticeAbout(conversation, 'Your reply was not delivered');
    await postAlert(conversation.workspaceId, message.authorId, `failed ${messageId} ${message.attempt}`, notice);
  }
}

export async function applyReceipt(workspaceId: string, { conversationId, messageId, status, reason }: Receipt) {
  const snapshot = await conversations().doc(conversationId).get();
  if (snapshot.get('workspaceId') !== workspaceId) throw new Refusal('data.conversationId: no such conversation');
  const delivery = deliverySchema.safeParse(status === 'played' ? 'read' : status).data;
  if (delivery) await advanceDelivery(parse(conversationSchema, snapshot), messageId, delivery, tidy(reason, 300));
}

/** Puts a reply back in the queue after its author's Retry. */
export function requeue(conversationId: string, messageId: string) {
  return untilUncontested(async () => {
    const snapshot = await messagesOf(conversationId).doc(messageId).get();
    if (!snapshot.exists || !awaitsResend(parse(messageSchema, snapshot))) return;
    const queued = { delivery: 'pending', failureReason: FieldValue.delete() };
    await snapshot.ref.update(queued, { lastUpdateTime: snapshot.updateTime });
  });
}
