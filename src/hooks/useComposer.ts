import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import type { Conversation } from '../domain/conversation';
import { messageText, type MessageContent } from '../domain/message';
import { bestEffort } from '../lib/async';
import { pickAttachment } from '../media/pickAttachment';
import { useSession } from '../providers/services';
import type { Draft } from '../storage/local';
import { toast, toastError } from '../ui';

export type { Attachment } from '../media/pickAttachment';

type Typed = Omit<Draft, 'id'>;

/** Saved on every keystroke, so that it survives leaving the screen or the app being killed. */
export function useDraft(id: string) {
  const { drafts } = useSession().local;
  const [draft, setDraft] = useState<Typed>({ text: '', isNote: false });
  useEffect(() => {
    bestEffort(drafts.get(id).then((saved) => saved && setDraft((typed) => (typed.text ? typed : saved))));
  }, [drafts, id]);

  function change(changes: Partial<Typed>) {
    const next = { ...draft, ...changes };
    setDraft(next);
    bestEffort(next.text.trim() ? drafts.put({ ...next, id }) : drafts.remove(id));
  }
  return [draft, change] as const;
}

export function useComposer({ id: conversationId }: Conversation) {
  const { replies, writes, device } = useSession();
  const [draft, changeDraft] = useDraft(conversationId);

  async function sendDraft() {
    const { data: text, error } = messageText.safeParse(draft.text);
    if (!text) return toast(error?.issues[0]?.message ?? '', 'danger');
    // Stored before the draft is cleared, so that a crash in between loses neither.
    const stored = draft.isNote
      ? writes.add({ kind: 'note', conversationId, id: randomUUID(), text, writtenAt: Date.now() })
      : replies.send(conversationId, { kind: 'text', text });
    changeDraft({ text: '' });
    try {
      await stored;
    } catch (failure) {
      changeDraft(draft);
      toastError(failure);
    }
  }

  return {
    draft,
    changeDraft,
    sendDraft,
    send: (content: MessageContent, bytes?: Uint8Array<ArrayBuffer>) =>
      replies.send(conversationId, content, bytes).catch(toastError),
    pick: (source: 'photo' | 'file') => pickAttachment(source, device.files).catch(toastError),
  };
}
