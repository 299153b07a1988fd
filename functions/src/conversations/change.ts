import { FieldValue, getFirestore, type DocumentSnapshot } from 'firebase-admin/firestore';
import type { Agent } from '../../../src/domain/agent';
import type { CallableInput } from '../../../src/domain/callables';
import { conversationSchema } from '../../../src/domain/conversation';
import { planChange, type ChangePlan } from '../../../src/domain/conversationChange';
import { authoredMessage } from '../../../src/domain/message';
import { Forbidden } from '../../../src/domain/refusal';
import { noticeAbout, postAlert } from '../alerts/outbox';
import { conversations, messagesOf, parse, untilUncontested } from '../database';
import { readTeam } from '../workspace';

/** Writes a plan, unless the conversation has changed since the snapshot. No actor means the server itself. */
export async function applyPlan(snapshot: DocumentSnapshot, plan: ChangePlan, actorId: string | null) {
  const before = parse(conversationSchema, snapshot);
  const { state, assigneeId, endsWait } = plan;
  const fields: Record<string, unknown> = { state, assigneeId };
  const batch = getFirestore().batch();

  if (endsWait) Object.assign(fields, { waitingSince: null, settledAt: snapshot.get('lastReceivedAt') });
  if (assigneeId !== before.assigneeId) {
    const event = messagesOf(before.id).doc();
    batch.create(event, {
      ...authoredMessage(before.id, event.id, actorId, { kind: 'assignment', assigneeId }),
      sentAt: FieldValue.serverTimestamp(),
    });
    // Only the assignee's unread count was being kept, so it goes with the conversation.
    if (assigneeId && before.assigneeId) fields[`unreadBy.${assigneeId}`] = before.unreadBy[before.assigneeId] ?? 0;
  }
  await batch.update(snapshot.ref, fields, { lastUpdateTime: snapshot.updateTime }).commit();
}

export async function changeAsAgent(agent: Agent, { conversationId, change }: CallableInput<'changeConversation'>) {
  const team = await readTeam(agent.workspaceId);
  const before = await untilUncontested(async () => {
    const snapshot = await conversations().doc(conversationId).get();
    if (snapshot.get('workspaceId') !== agent.workspaceId) throw new Forbidden('This conversation no longer exists');
    const conversation = parse(conversationSchema, snapshot);
    await applyPlan(snapshot, planChange(conversation, change, agent, team), agent.id);
    return conversation;
  });

  if (change.type === 'reassign' && ![agent.id, before.assigneeId].includes(change.assigneeId)) {
    const notice = noticeAbout(before, `${agent.displayName} assigned this conversation to you`);
    await postAlert(agent.workspaceId, change.assigneeId, `assigned ${conversationId} ${Date.now()}`, notice);
  }
}
