import { deleteDoc, doc, orderBy, setDoc } from 'firebase/firestore';
import { quickReplySchema, type QuickReply } from '../domain/quickReply';
import type { Remote } from './backend';
import { pagedFeed } from './feed';
import { inWorkspace } from './scope';

const MOST_REPLIES = 500;

export const quickRepliesFeed = (remote: Remote) =>
  pagedFeed(inWorkspace(remote, 'quickReplies', orderBy('shortcut')), quickReplySchema, MOST_REPLIES);

/** A null draft deletes the reply. */
export type QuickReplyChange = { replyId: string; draft: Pick<QuickReply, 'shortcut' | 'text'> | null };

export function writeQuickReply({ db, agentId, workspaceId }: Remote, { replyId, draft }: QuickReplyChange) {
  const ref = doc(db, 'quickReplies', replyId);
  return draft ? setDoc(ref, { ...draft, workspaceId, authorId: agentId }) : deleteDoc(ref);
}
