import { isPresent, type Agent } from './agent';
import type { Conversation } from './conversation';
import { MINUTE } from './limits';
import type { Delivery } from './message';
import type { Team } from './workspace';

/** A reply answers the customer only while it is in one of these states. */
export const GONE_OUT: Delivery[] = ['sent', 'delivered', 'read'];

/** Customer messages received after this time are unanswered. */
export function answeredUntil(conversation: Conversation, lastReplyAt: number | null): number {
  return Math.max(conversation.settledAt ?? 0, lastReplyAt ?? 0);
}

/** Where a conversation goes when its customer is owed an answer: it never stays closed. */
export function placeWhileWaiting(
  { state, assigneeId }: Conversation,
  team: Team,
): Pick<Conversation, 'state' | 'assigneeId'> {
  if (state !== 'closed') return { state, assigneeId };
  return team.members[assigneeId ?? '']?.active
    ? { state: 'open', assigneeId }
    : { state: 'unassigned', assigneeId: null };
}

export type Urgency = 'fresh' | 'due' | 'overdue';

/** Due from half the reply target, overdue from all of it. */
export function urgency(waitingSince: number, team: Pick<Team, 'replyTargetMinutes'>, now: number): Urgency {
  const share = (now - waitingSince) / (team.replyTargetMinutes * MINUTE);
  if (share >= 1) return 'overdue';
  return share >= 0.5 ? 'due' : 'fresh';
}

type Wait = { waitingSince: number | null; escalatedFor: number | null };

/** What the sweep owes a conversation or call-back: one alert per wait, and release from an absent holder. */
export function planEscalation(wait: Wait, holderId: string | null, agents: Agent[], team: Team, now: number) {
  const overdue = wait.waitingSince !== null && urgency(wait.waitingSince, team, now) === 'overdue';
  const isNew = overdue && wait.escalatedFor !== wait.waitingSince;
  const holderIsPresent = agents.some((agent) => agent.id === holderId && isPresent(agent, now));
  return {
    alertIds: agents
      .filter((agent) => isNew && agent.active && (agent.isSupervisor || agent.id === holderId))
      .map(({ id }) => id),
    release: overdue && holderId !== null && !holderIsPresent,
  };
}

export const longestWaitFirst = (a: Wait, b: Wait) => (a.waitingSince ?? 0) - (b.waitingSince ?? 0);
