import { z } from 'zod';
import type { Conversation } from './conversation';
import { documentId } from './fields';
import { Forbidden, Refusal } from './refusal';
import { memberName, type Team } from './workspace';

export const conversationChangeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('claim') }),
  z.object({ type: z.literal('release') }),
  z.object({ type: z.literal('reopen') }),
  z.object({ type: z.literal('reassign'), assigneeId: documentId }),
  // `seenCount` is the `inboundCount` on the agent's screen, so neither can bury a message that arrived since.
  z.object({ type: z.literal('close'), seenCount: z.number(), withoutReply: z.boolean() }),
  z.object({ type: z.literal('noReplyNeeded'), seenCount: z.number() }),
]);
export type ConversationChange = z.infer<typeof conversationChangeSchema>;

export type ChangePlan = Pick<Conversation, 'state' | 'assigneeId'> & { endsWait: boolean };

export const RELEASE: ChangePlan = { state: 'unassigned', assigneeId: null, endsWait: false };

/** What a change does to a conversation, or a Refusal. Repeating a change that has happened does nothing. */
export function planChange(
  conversation: Conversation,
  change: ConversationChange,
  actor: { id: string; isSupervisor: boolean },
  team: Team,
): ChangePlan {
  const { state, assigneeId } = conversation;
  const unchanged = { state, assigneeId, endsWait: false };
  const openFor = (agentId: string): ChangePlan => ({ ...unchanged, state: 'open', assigneeId: agentId });
  const isColleagues = assigneeId !== null && assigneeId !== actor.id;
  const isWaiting = conversation.waitingSince !== null;
  const taken = `Already taken by ${memberName(team, assigneeId)}`;

  if (change.type === 'claim' || change.type === 'reopen') {
    if (isColleagues && !(change.type === 'reopen' && state === 'closed')) throw new Refusal(taken);
    return openFor(actor.id);
  }
  if (change.type === 'reassign') {
    if (!actor.isSupervisor) throw new Forbidden('Only a supervisor can reassign a conversation');
    if (!team.members[change.assigneeId]?.active) throw new Refusal('That agent is not in this workspace');
    return openFor(change.assigneeId);
  }

  if (isColleagues && !actor.isSupervisor) throw new Forbidden(taken);
  if (state === 'closed') return unchanged;
  if (change.type === 'release') return RELEASE;

  if (conversation.inboundCount > change.seenCount) throw new Refusal('The customer has written again');
  if (change.type === 'noReplyNeeded') return { ...unchanged, endsWait: isWaiting };
  if (isWaiting && !change.withoutReply) throw new Refusal('The customer is still waiting for a reply');
  return { state: 'closed', assigneeId: assigneeId ?? actor.id, endsWait: isWaiting };
}
