import { conversationSchema, unreadFor } from '../../../src/domain/conversation';
import { conversations, parse, untilUncontested } from '../database';

/** Only ever lowers the agent's own count, so a marker for someone else's conversation changes nothing. */
export function foldReadMarker(agentId: string, conversationId: string, seenCount: number): Promise<void> {
  return untilUncontested(async () => {
    const snapshot = await conversations().doc(conversationId).get();
    if (!snapshot.exists) return;
    const conversation = parse(conversationSchema, snapshot);
    const unread = unreadFor(conversation, agentId, seenCount);
    if (unread === (conversation.unreadBy[agentId] ?? 0)) return;
    await snapshot.ref.update({ [`unreadBy.${agentId}`]: unread }, { lastUpdateTime: snapshot.updateTime });
  });
}
