import { z } from 'zod';
import { isPresent, type Agent, type Preferences } from './agent';
import { CHANNEL_NAMES } from './channel';
import { countKey, customerName, type Conversation } from './conversation';
import { documentId, instant } from './fields';

const alertContentSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('message'),
    conversationId: documentId,
    countKey: z.string(),
    inboundCount: z.number(),
    title: z.string(),
    body: z.string(),
  }),
  // What only the server can know: an overdue customer, a failed reply, a reassignment. Without a conversation, it
  // is about the call-back list.
  z.object({ kind: z.literal('notice'), conversationId: documentId.nullable(), title: z.string(), body: z.string() }),
  z.object({
    kind: z.literal('ring'),
    callId: z.guid(),
    number: z.string(),
    name: z.string().nullable(),
    queue: z.boolean(),
  }),
  z.object({ kind: z.literal('ringEnded'), callId: z.guid(), answered: z.boolean() }),
  z.object({ kind: z.literal('missedCall'), callId: z.guid(), number: z.string(), name: z.string().nullable() }),
]);
export type AlertContent = z.infer<typeof alertContentSchema>;

/** An entry of the outbox, which is also the payload that a push gateway delivers. */
export const alertSchema = z
  .object({ id: z.string(), recipientId: z.string(), workspaceId: z.string(), expiresAt: instant })
  .and(alertContentSchema);
export type Alert = z.infer<typeof alertSchema>;

export function messageAlert(conversation: Conversation, { showPreviews }: Preferences) {
  return {
    kind: 'message',
    conversationId: conversation.id,
    countKey: countKey(conversation),
    inboundCount: conversation.inboundCount,
    title: customerName(conversation),
    body: showPreviews ? conversation.lastPreview : `New message · ${CHANNEL_NAMES[conversation.channel]}`,
  } as const;
}

export function hearsOf(conversation: Conversation, agent: Pick<Agent, 'id' | 'chosenStatus'>): boolean {
  return conversation.assigneeId ? conversation.assigneeId === agent.id : agent.chosenStatus === 'available';
}

/** Who is told of a customer's message. Supervisors are the backup when none of the others is present. */
export function messageRecipients(conversation: Conversation, agents: Agent[], now: number) {
  const first = agents.filter((agent) => hearsOf(conversation, agent));
  const isCovered = first.some((agent) => isPresent(agent, now));
  return { first, backup: agents.filter((agent) => !isCovered && agent.isSupervisor && !first.includes(agent)) };
}
