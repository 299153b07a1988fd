import { z } from 'zod';
import { channelSchema } from './channel';
import { instant, orNull } from './fields';

export const conversationSchema = z.object({
  id: z.string(),
  workspaceId: z.string(),
  contactId: orNull(z.string()),
  contactName: orNull(z.string()),
  channel: channelSchema,
  address: z.string(),
  /** The address, with the contact's name, numbers and handles. */
  searchTexts: z.array(z.string()).default([]),
  assigneeId: orNull(z.string()),
  state: z.enum(['unassigned', 'open', 'closed']),
  createdAt: orNull(instant),
  lastMessageAt: instant,
  lastPreview: z.string(),
  lastDirection: orNull(z.enum(['in', 'out'])),
  lastInboundAt: orNull(instant),
  /** Only ever grows, so it tells exactly how much of the thread someone has seen. */
  inboundCount: z.number().default(0),
  unreadBy: z.record(z.string(), z.number()),
  waitingSince: orNull(instant),
  /** The `waitingSince` that supervisors were last alerted about. */
  escalatedFor: orNull(instant),
  /** Messages received up to this time were answered by a call or needed no reply. */
  settledAt: orNull(instant),
});
export type Conversation = z.infer<typeof conversationSchema>;

export type InboxFilter = 'mine' | 'unassigned' | 'all' | 'closed';

/** What each filter lists, for the Firestore query and the offline copy alike. */
export function filterScope(filter: InboxFilter, agentId: string) {
  const scopes: Record<InboxFilter, { states: Conversation['state'][]; assigneeId?: string }> = {
    mine: { states: ['open'], assigneeId: agentId },
    unassigned: { states: ['unassigned'] },
    all: { states: ['open', 'unassigned'] },
    closed: { states: ['closed'] },
  };
  return scopes[filter];
}
export type FilterScope = ReturnType<typeof filterScope>;

export function isInScope({ state, assigneeId }: Conversation, scope: FilterScope): boolean {
  return scope.states.includes(state) && (scope.assigneeId ?? assigneeId) === assigneeId;
}

/** Together, everything that the rules let this agent read. */
export function readableScopes(agent: { id: string; isSupervisor: boolean }): FilterScope[] {
  return agent.isSupervisor
    ? [{ states: ['open', 'unassigned', 'closed'] }]
    : [filterScope('mine', agent.id), { states: ['unassigned', 'closed'] }];
}

/** What counts are remembered under. An erased customer who writes again gets the same id, and starts from zero. */
export const countKey = ({ id, createdAt }: Conversation) => `${id} ${createdAt}`;

/** `seenCount` is the agent's read marker, which the server may not have folded into `unreadBy` yet. */
export function unreadFor(conversation: Conversation, agentId: string, seenCount = 0): number {
  return Math.max(0, Math.min(conversation.unreadBy[agentId] ?? 0, conversation.inboundCount - seenCount));
}

export const customerName = ({ contactName, address }: Conversation) => contactName ?? address;

export const newestFirst = (a: Conversation, b: Conversation) => b.lastMessageAt - a.lastMessageAt;
