import { useMemo } from 'react';
import { authoredMessage, type Message, type MessageContent } from '../domain/message';
import { buildThread } from '../domain/thread';
import { useSession } from '../providers/services';
import { useLiveRows } from './useLive';
import { useObservable } from './useObservable';
import { usePendingWrites, useSubmit } from './useWrites';

/** Replies and notes that are still on the phone. */
function useLocalMessages(conversationId: string): Message[] {
  const { replies, remote, clock } = useSession();
  const unsent = useObservable(replies.unsent);
  const notes = usePendingWrites('note');

  return useMemo(() => {
    const toMessage = (id: string, content: MessageContent, writtenAt: number): Message => ({
      attempt: 1,
      ...authoredMessage(conversationId, id, remote.agentId, content),
      id,
      sentAt: clock.fromPhoneTime(writtenAt),
    });
    const isHere = (item: { conversationId: string }) => item.conversationId === conversationId;
    return [
      ...unsent.filter(isHere).map(({ id, content, writtenAt, delivery, failureReason }) => ({
        ...toMessage(id, content, writtenAt),
        delivery,
        failureReason,
      })),
      ...notes.filter(isHere).map(({ id, text, writtenAt }) => toMessage(id, { kind: 'note', text }, writtenAt)),
    ].sort((a, b) => a.sentAt - b.sentAt);
  }, [unsent, notes, conversationId, remote, clock]);
}

/** The conversation's id, and whose calls to show among its messages. */
export type ThreadOf = { id: string; contactId: string | null; number?: string };

export function useThread({ id, contactId, number }: ThreadOf) {
  const { sources } = useSession();
  const { rows, hasMore, status, more, retry } = useLiveRows(useMemo(() => sources.thread(id), [sources, id]));
  const calls = useLiveRows(
    useMemo(() => {
      if (contactId) return sources.callsWith('contactId', contactId);
      return number ? sources.callsWith('number', number) : null;
    }, [sources, contactId, number]),
  ).rows;
  const local = useLocalMessages(id);

  const items = useMemo(
    () => buildThread({ newestFirst: rows, hasOlder: hasMore, calls, local }),
    [rows, hasMore, calls, local],
  );
  return { items, status, loadOlder: more, retry };
}

export function useFailedMessage({ id, conversationId }: Message, isLocal: boolean) {
  const { replies } = useSession();
  const submit = useSubmit();
  return {
    retry: () => (isLocal ? replies.retry(id) : void submit({ kind: 'resend', conversationId, id })),
    discard: isLocal ? () => replies.discard(id) : undefined,
  };
}
