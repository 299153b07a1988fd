import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { countConversations } from '../api/conversations';
import { statusSeenByOthers, type AgentStatus } from '../domain/agent';
import { filterScope } from '../domain/conversation';
import { SECOND } from '../domain/limits';
import { activeMembers, type Member } from '../domain/workspace';
import { useSession } from '../providers/services';
import { useTeam } from './useAccount';
import { useForeground } from './useDevice';
import { useLiveRows } from './useLive';
import { useNow } from './useNow';

const MOST_WAITING = 1000;

/** The status is missing until the server has been heard. */
export type Colleague = Member & { id: string; status?: AgentStatus };

export function useColleagues(isShown = true): Colleague[] {
  const { sources } = useSession();
  const isWatching = useForeground() && isShown;
  const { rows } = useLiveRows(useMemo(() => (isWatching ? sources.colleagues() : null), [sources, isWatching]));
  const now = useNow(SECOND);
  return activeMembers(useTeam())
    .map((member) => {
      const agent = rows.find(({ id }) => id === member.id);
      return { ...member, status: agent && statusSeenByOthers(agent, now) };
    })
    .sort((a, b) => a.displayName.localeCompare(b.displayName));
}

export function useTeamOverview() {
  const { sources, remote } = useSession();
  const isFocused = useIsFocused();
  const isShown = useForeground() && isFocused;
  const colleagues = useColleagues(isShown);
  const waiting = useLiveRows(useMemo(() => sources.waiting(filterScope('all', ''), MOST_WAITING), [sources]));

  // Counted rather than listened to: a count costs one read however many conversations there are.
  const ids = colleagues.map(({ id }) => id);
  const { data: openCounts } = useQuery({
    queryKey: ['openCounts', ids, waiting.rows.map(({ assigneeId }) => assigneeId)],
    queryFn: async () =>
      new Map(
        await Promise.all(
          ids.map(async (id) => [id, await countConversations(remote, filterScope('mine', id))] as const),
        ),
      ),
    enabled: isShown,
    refetchInterval: 30 * SECOND,
    placeholderData: keepPreviousData,
  });

  return {
    waiting,
    agents: colleagues.map((colleague) => ({
      ...colleague,
      openCount: openCounts?.get(colleague.id),
      waitingSince: waiting.rows.find(({ assigneeId }) => assigneeId === colleague.id)?.waitingSince ?? null,
    })),
  };
}
