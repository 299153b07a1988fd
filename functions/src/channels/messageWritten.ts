import { conversationSchema } from '../../../src/domain/conversation';
import { awaitsResend, type Message } from '../../../src/domain/message';
import { alertOfMessage } from '../alerts/messageAlerts';
import { reconcile } from '../conversations/reconcile';
import { conversations, parse } from '../database';
import { requeue } from './deliveryState';
import { drain } from './drain';

async function afterInbound(message: Message) {
  const snapshot = await conversations().doc(message.conversationId).get();
  if (!snapshot.exists) return;
  const stored = parse(conversationSchema, snapshot);
  const lostRace = stored.state === 'closed' || stored.waitingSince === null || stored.lastMessageAt < message.sentAt;
  const conversation = lostRace ? await reconcile(stored.id) : stored;
  if (conversation) await alertOfMessage(conversation, message.id);
}

export async function followMessage(message: Message, isNew: boolean): Promise<void> {
  if (message.direction === 'in' && isNew) await afterInbound(message);
  else if (awaitsResend(message)) await requeue(message.conversationId, message.id);
  else if (message.delivery === 'pending') {
    await Promise.all([reconcile(message.conversationId), drain(message.conversationId)]);
  }
}
