import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { countKey, customerName, unreadFor, type Conversation } from '../domain/conversation';
import type { ConversationChange } from '../domain/conversationChange';
import { phoneOfHandle } from '../domain/handle';
import { useSession } from '../providers/services';
import { withPendingChanges } from '../sync/overlays';
import { useAgent, useTeam, useWorkspace } from './useAccount';
import { useContact } from './useContacts';
import { useForeground } from './useDevice';
import { useLive } from './useLive';
import { useOfflineWrites, useSubmit } from './useWrites';

export function useConversation(id: string) {
  const { sources } = useSession();
  const { value, status, retry } = useLive(useMemo(() => sources.conversation(id), [sources, id]));
  const agent = useAgent();
  const team = useTeam();
  const queue = useOfflineWrites();
  return { conversation: value && withPendingChanges(value, queue, agent, team), status, retry };
}

/** While the thread is on screen, its messages count as read and raise no alert. */
export function useReading(conversation: Conversation): void {
  const { alerts, readMarks, writes, remote } = useSession();
  const isForeground = useForeground();
  const { id, inboundCount } = conversation;
  const key = countKey(conversation);
  const isUnread = unreadFor(conversation, remote.agentId) > 0;

  useFocusEffect(
    useCallback(() => {
      if (!isForeground) return;
      alerts.threadOnScreen.set(id);
      readMarks.raise(key, inboundCount);
      if (isUnread) writes.add({ kind: 'readMarker', conversationId: id, seenCount: inboundCount });
      return () => alerts.threadOnScreen.set(null);
    }, [alerts, readMarks, writes, isForeground, id, key, inboundCount, isUnread]),
  );
}

export function useChangeConversation(conversation: Conversation) {
  const submit = useSubmit();
  return (change: ConversationChange) =>
    submit({ kind: 'conversation', conversationId: conversation.id, customer: customerName(conversation), change });
}

/** The conversation's contact, and the best number to call them on. */
export function useCustomer(conversation: Conversation) {
  const { contact } = useContact(conversation.contactId);
  const ownNumber = phoneOfHandle(conversation, useWorkspace().defaultCountry);
  return { contact, number: ownNumber ?? contact?.phones[0] };
}
export type Customer = ReturnType<typeof useCustomer>;
