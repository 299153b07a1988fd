import { previewOf } from '../domain/message';
import { useSession } from '../providers/services';
import type { Write } from '../sync/write';
import { useObservable } from './useObservable';

export type Unsent = {
  id: string;
  title: string;
  reason: string;
  text?: string;
  conversationId?: string;
  discard(): void;
};

const VERBS = {
  claim: 'Assigning',
  release: 'Releasing',
  reopen: 'Reopening',
  reassign: 'Reassigning',
  close: 'Closing',
  noReplyNeeded: 'Ending the wait of',
};

/** Null for bookkeeping that the agent never asked for. */
function describe(write: Write): Pick<Unsent, 'title' | 'text'> | null {
  switch (write.kind) {
    case 'conversation':
      return { title: `${VERBS[write.change.type]} ${write.customer}` };
    case 'note':
      return { title: 'Private note', text: write.text };
    case 'contact':
      return {
        title: 'Contact',
        text: write.draft ? Object.values(write.draft).flat().filter(Boolean).join('\n') : undefined,
      };
    case 'quickReply':
      return { title: 'Quick reply', text: write.draft?.text };
    case 'resend':
      return { title: 'Sending a reply again' };
    case 'callBack':
      return { title: 'Call-back' };
    case 'callRecord':
      return { title: 'Call record', text: write.record.number };
    default:
      return null;
  }
}

/** Failed replies and refused writes. They are listed together because their conversation may be out of reach. */
export function useUnsent(): Unsent[] {
  const { writes, replies } = useSession();
  const refused = useObservable(writes.entries).flatMap(({ id, write, refusal }) => {
    const described = describe(write);
    return refusal && described ? [{ ...described, id, reason: refusal, discard: () => void writes.discard(id) }] : [];
  });
  const failed = useObservable(replies.unsent)
    .filter(({ delivery }) => delivery === 'failed')
    .map(({ id, conversationId, content, failureReason = '' }) => ({
      id,
      conversationId,
      title: 'Reply',
      text: content.text ?? previewOf(content),
      reason: failureReason,
      discard: () => replies.discard(id),
    }));
  return [...failed, ...refused];
}

/** Counts what signing out would destroy. */
export function useCountUnsent() {
  const { writes, replies, local } = useSession();
  return async () =>
    writes.entries.get().filter(({ write }) => describe(write)).length +
    replies.unsent.get().filter(({ delivery }) => delivery !== 'sent').length +
    (await local.drafts.all()).length;
}
