import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { searchConversations } from '../api/conversations';
import {
  countKey,
  filterScope,
  isInScope,
  newestFirst,
  readableScopes,
  unreadFor,
  type Conversation,
  type InboxFilter,
} from '../domain/conversation';
import { previewOf } from '../domain/message';
import { matchesTerms } from '../domain/search';
import { useSession } from '../providers/services';
import { withPendingChanges } from '../sync/overlays';
import { useAgent, useTeam } from './useAccount';
import { useLiveRows, type Listing } from './useLive';
import { useSelected } from './useObservable';
import { useSearch } from './useSearch';
import { useOfflineWrites } from './useWrites';

function useStoredInbox(filter: InboxFilter | null, agentId: string, waitingOnly = false) {
  const { sources } = useSession();
  return useLiveRows(
    useMemo(
      () => filter && sources[waitingOnly ? 'waiting' : 'inbox'](filterScope(filter, agentId)),
      [sources, filter, agentId, waitingOnly],
    ),
    useIsFocused(),
  );
}

/** `whose` lets a supervisor see a colleague's "Mine". */
export function useInbox(filter: InboxFilter, waitingOnly: boolean, whose?: string): Listing<Conversation> {
  const agent = useAgent();
  const team = useTeam();
  const queue = useOfflineWrites();
  const agentId = whose ?? agent.id;
  const stored = useStoredInbox(filter, agentId, waitingOnly);
  // A conversation that was claimed offline is still stored as unassigned.
  const claimable = useStoredInbox(queue.length > 0 && filter === 'mine' ? 'unassigned' : null, agentId, waitingOnly);

  const rows = useMemo(
    () =>
      [...claimable.rows, ...stored.rows]
        .map((row) => withPendingChanges(row, queue, agent, team))
        .filter((row) => isInScope(row, filterScope(filter, agentId))),
    [claimable.rows, stored.rows, queue, agent, team, filter, agentId],
  );
  return { ...stored, rows };
}

/** Searches every filter by name, number or handle, and the messages on the phone by their text. */
export function useInboxSearch(query: string) {
  const { remote, local } = useSession();
  const agent = useAgent();
  return useSearch<Conversation>(query, {
    name: 'inbox',
    compare: newestFirst,
    onServer: (terms) => searchConversations(remote, agent, terms),
    async onPhone(terms) {
      const lists = await Promise.all(readableScopes(agent).map(local.conversations.list));
      const hits = await local.conversations.searchMessages(terms);
      return [
        ...hits.map(({ conversation, message }) => ({
          ...conversation,
          lastPreview: previewOf(message),
          lastDirection: null,
        })),
        ...lists.flat().filter(({ searchTexts }) => matchesTerms(searchTexts, terms)),
      ];
    },
  });
}

export function useUnreadCount(conversation: Conversation): number {
  const { readMarks, remote } = useSession();
  return useSelected(readMarks, (marks) => {
    // A count from before a colleague took the conversation is no longer this agent's to clear.
    const isTheirs = (conversation.assigneeId ?? remote.agentId) === remote.agentId;
    return isTheirs ? unreadFor(conversation, remote.agentId, marks.get(countKey(conversation))) : 0;
  });
}

export function useUnreadConversations(filter: 'mine' | 'unassigned'): number {
  const { readMarks, remote } = useSession();
  const { rows } = useStoredInbox(filter, remote.agentId);
  return useSelected(
    readMarks,
    (marks) => rows.filter((row) => unreadFor(row, remote.agentId, marks.get(countKey(row)))).length,
  );
}
