import { FieldValue } from 'firebase-admin/firestore';
import type { AlertContent } from '../../../src/domain/alert';
import { customerName, type Conversation } from '../../../src/domain/conversation';
import { DAY, RING_TIMEOUT } from '../../../src/domain/limits';
import { idFor, notifications, unlessExists } from '../database';

/** Writes one outbox entry per event and recipient, however often the event is reported. */
export async function postAlert(workspaceId: string, recipientId: string, event: string, content: AlertContent) {
  const lifetime = content.kind === 'ring' || content.kind === 'ringEnded' ? RING_TIMEOUT : DAY;
  await notifications()
    .doc(idFor(recipientId, event))
    .create({
      ...content,
      workspaceId,
      recipientId,
      createdAt: FieldValue.serverTimestamp(),
      expiresAt: new Date(Date.now() + lifetime),
    })
    .catch(unlessExists);
}

export function noticeAbout(conversation: Conversation, body: string): AlertContent {
  return { kind: 'notice', conversationId: conversation.id, title: customerName(conversation), body };
}
