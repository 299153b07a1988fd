import {
  collection,
  doc,
  getCountFromServer,
  getDocFromServer,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  where,
} from 'firebase/firestore';
import type { Agent } from '../domain/agent';
import { conversationSchema, newestFirst, readableScopes, type FilterScope } from '../domain/conversation';
import { planChange, type ConversationChange } from '../domain/conversationChange';
import { authoredMessage } from '../domain/message';
import type { Team } from '../domain/workspace';
import type { Remote } from './backend';
import { isDenied } from './errors';
import { documentFeed, pagedFeed, parse, parseOrNull, readRows } from './feed';
import { inWorkspace } from './scope';
import { searchRows } from './search';

function inScope(remote: Remote, { states, assigneeId }: FilterScope) {
  const assignee = assigneeId ? [where('assigneeId', '==', assigneeId)] : [];
  return inWorkspace(remote, 'conversations', where('state', 'in', states), ...assignee);
}

const latestIn = (remote: Remote, scope: FilterScope) =>
  query(inScope(remote, scope), orderBy('lastMessageAt', 'desc'));

export const inboxFeed = (remote: Remote, scope: FilterScope, pageSize?: number) =>
  pagedFeed(latestIn(remote, scope), conversationSchema, pageSize);

export function waitingFeed(remote: Remote, scope: FilterScope, pageSize?: number) {
  const longestFirst = query(inScope(remote, scope), where('waitingSince', '>=', new Date(0)), orderBy('waitingSince'));
  return pagedFeed(longestFirst, conversationSchema, pageSize);
}

export const contactConversationsFeed = (remote: Remote, scope: FilterScope, contactId: string) =>
  pagedFeed(query(inScope(remote, scope), where('contactId', '==', contactId)), conversationSchema);

export const conversationFeed = ({ db }: Remote, id: string) =>
  documentFeed(doc(db, 'conversations', id), (snapshot) => parseOrNull(conversationSchema, snapshot));

/** Null when the agent may no longer read it. */
export function readConversation({ db }: Remote, id: string) {
  return getDocFromServer(doc(db, 'conversations', id)).then(
    (snapshot) => parseOrNull(conversationSchema, snapshot),
    (error) => (isDenied(error) ? null : Promise.reject(error)),
  );
}

export async function readLatestConversations(remote: Remote, agent: Agent, count: number) {
  const lists = await Promise.all(
    readableScopes(agent).map((scope) => readRows(latestIn(remote, scope), conversationSchema, count)),
  );
  return lists.flat().sort(newestFirst).slice(0, count);
}

export async function searchConversations(remote: Remote, agent: Agent, terms: string[]) {
  const lists = await Promise.all(
    readableScopes(agent).map((scope) =>
      searchRows(latestIn(remote, scope), conversationSchema, terms, ({ searchTexts }) => searchTexts),
    ),
  );
  return lists.flat();
}

export async function countConversations(remote: Remote, scope: FilterScope): Promise<number> {
  return (await getCountFromServer(inScope(remote, scope))).data().count;
}

/** Resolves to false when the change is not this agent's to write. */
function changeOwn({ db }: Remote, id: string, change: ConversationChange, agent: Agent, team: Team) {
  const ref = doc(db, 'conversations', id);
  return runTransaction(db, async (transaction) => {
    const conversation = parse(conversationSchema, await transaction.get(ref));
    if (change.type === 'reassign' || (conversation.assigneeId ?? agent.id) !== agent.id) return false;
    const { state, assigneeId, endsWait } = planChange(conversation, change, agent, team);
    if (endsWait) return false;

    transaction.update(ref, { state, assigneeId });
    if (assigneeId !== conversation.assigneeId) {
      const event = doc(collection(ref, 'messages'));
      const fields = authoredMessage(id, event.id, agent.id, { kind: 'assignment', assigneeId });
      transaction.set(event, { ...fields, sentAt: serverTimestamp() });
    }
    return true;
  });
}

export async function changeConversation(
  remote: Remote,
  conversationId: string,
  change: ConversationChange,
  agent: Agent,
  team: Team,
): Promise<void> {
  // The loser of a claim can no longer read the conversation. The server tells them who won.
  const wroteOwn = await changeOwn(remote, conversationId, change, agent, team).catch((error) =>
    isDenied(error) ? false : Promise.reject(error),
  );
  if (!wroteOwn) await remote.call('changeConversation', { conversationId, change });
}
