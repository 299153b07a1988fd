import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import type { InboundMessage } from '../../../src/domain/channelContract';
import { conversationSchema } from '../../../src/domain/conversation';
import { MAX_NAME_LENGTH } from '../../../src/domain/limits';
import { mediaPath, splitMedia } from '../../../src/domain/media';
import { previewOf } from '../../../src/domain/message';
import { placeWhileWaiting } from '../../../src/domain/waiting';
import { activeMembers } from '../../../src/domain/workspace';
import { findOrAddSender } from '../contacts/lookUp';
import { conversationRefFor, newConversation } from '../conversations/create';
import { idFor, messagesOf, parse, untilUncontested } from '../database';
import { remembered } from '../remembered';
import { readTeam, readWorkspace } from '../workspace';
import { inboundContent, tidy } from './inboundContent';

const recentWorkspace = remembered(readWorkspace);

/** Stores a customer's message exactly once, creating or reopening its conversation in the same write. */
export async function receiveMessage(workspaceId: string, inbound: InboundMessage) {
  const workspace = await recentWorkspace(workspaceId);
  const handle = { channel: inbound.channel, address: inbound.from.address.toWellFormed() };
  const conversationRef = conversationRefFor(workspace, handle);
  const messageRef = messagesOf(conversationRef.id).doc(idFor(inbound.id));
  const { content, bytes } = inboundContent(inbound);
  const chunksPath = mediaPath(conversationRef.id, messageRef.id);

  // A sender whose clock runs ahead must not pin the conversation to the top of the inbox.
  const sentAt = new Date(Math.max(0, Math.min(Date.parse(inbound.sentAt), Date.now())));
  const receivedAt = FieldValue.serverTimestamp();
  const summary = { lastMessageAt: sentAt, lastPreview: previewOf(content), lastDirection: 'in' };
  const latestInbound = { lastInboundAt: sentAt, address: handle.address };
  const everyone = async () => activeMembers(await readTeam(workspaceId)).map(({ id }) => id);

  await untilUncontested(async () => {
    const db = getFirestore();
    const [existing, stored] = await db.getAll(conversationRef, messageRef);
    if (stored?.exists) return;
    // Ahead of the message, which keeps the contested write small.
    await Promise.all(splitMedia(bytes).map((chunk, index) => db.doc(`${chunksPath}/${index}`).set({ bytes: chunk })));

    const batch = db.batch().create(messageRef, {
      ...content,
      conversationId: conversationRef.id,
      clientId: messageRef.id,
      direction: 'in',
      authorId: null,
      audioUrl: content.kind === 'audio' ? chunksPath : undefined,
      delivery: 'delivered',
      sentAt,
      receivedAt,
    });

    if (!existing?.exists) {
      const contact = await findOrAddSender(batch, workspace, handle, tidy(inbound.from.name, MAX_NAME_LENGTH));
      batch.create(conversationRef, {
        ...newConversation(workspace, handle, contact),
        ...summary,
        ...latestInbound,
        lastReceivedAt: receivedAt,
        waitingSince: sentAt,
        inboundCount: 1,
        unreadBy: Object.fromEntries((await everyone()).map((id) => [id, 1])),
      });
    } else {
      const conversation = parse(conversationSchema, existing);
      const { state, assigneeId } =
        conversation.state === 'closed' ? placeWhileWaiting(conversation, await readTeam(workspaceId)) : conversation;
      const readers = assigneeId ? [assigneeId] : await everyone();
      const counts = {
        ...(sentAt.getTime() >= conversation.lastMessageAt && summary),
        ...(sentAt.getTime() >= (conversation.lastInboundAt ?? 0) && latestInbound),
        lastReceivedAt: receivedAt,
        inboundCount: FieldValue.increment(1),
        ...Object.fromEntries(readers.map((id) => [`unreadBy.${id}`, FieldValue.increment(1)])),
      };
      // Most of a burst only counts, and needs no precondition. If a reply or a Close slips in before this write,
      // the message trigger puts the conversation right.
      if (conversation.waitingSince !== null && conversation.state !== 'closed') batch.update(conversationRef, counts);
      else {
        const startOfWait = { ...counts, state, assigneeId, waitingSince: sentAt };
        batch.update(conversationRef, startOfWait, { lastUpdateTime: existing.updateTime });
      }
    }
    await batch.commit();
  });
  return { conversationId: conversationRef.id, messageId: messageRef.id };
}
