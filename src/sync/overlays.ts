import type { Agent } from '../domain/agent';
import type { CallRecord } from '../domain/callRecord';
import { byName, type Contact } from '../domain/contact';
import type { Conversation } from '../domain/conversation';
import { planChange } from '../domain/conversationChange';
import { Refusal } from '../domain/refusal';
import type { Team } from '../domain/workspace';
import { pendingOf, type QueuedWrite } from './writeQueue';

// What screens show while a write waits for a connection: the data as it will be if the server agrees.

export function withPendingChanges(stored: Conversation, queue: QueuedWrite[], agent: Agent, team: Team): Conversation {
  return pendingOf(queue, 'conversation').reduce((conversation, { conversationId, change }) => {
    if (conversationId !== conversation.id) return conversation;
    try {
      const { endsWait, ...place } = planChange(conversation, change, agent, team);
      return { ...conversation, ...place, waitingSince: endsWait ? null : conversation.waitingSince };
    } catch (error) {
      if (error instanceof Refusal) return conversation;
      throw error;
    }
  }, stored);
}

export function withPendingContacts(stored: Contact[], queue: QueuedWrite[], agent: Agent): Contact[] {
  const changes = pendingOf(queue, 'contact');
  if (changes.length === 0) return stored;
  const contacts = new Map(stored.map((contact) => [contact.id, contact]));
  for (const { contactId: id, draft, isNew } of changes) {
    const blank = { id, workspaceId: agent.workspaceId, createdBy: agent.id, handles: [], updatedAt: 0 };
    if (!draft) contacts.delete(id);
    else if (isNew || contacts.has(id)) contacts.set(id, { ...blank, ...contacts.get(id), ...draft });
  }
  return [...contacts.values()].sort(byName);
}

export function withPendingCalls(stored: CallRecord[], pending: { record: CallRecord }[]): CallRecord[] {
  const records = [...stored, ...pending.map(({ record }) => record)];
  return [...new Map(records.map((record) => [record.id, record])).values()].sort((a, b) => b.startedAt - a.startedAt);
}
