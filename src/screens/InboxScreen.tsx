import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ConversationRow } from '../components/inbox/ConversationRow';
import { ReachabilityOffer } from '../components/inbox/ReachabilityOffer';
import { UnsentBanner } from '../components/inbox/UnsentBanner';
import { OfflineBanner } from '../components/OfflineBanner';
import { NO_MATCHES, PagedList } from '../components/PagedList';
import type { Conversation, InboxFilter } from '../domain/conversation';
import { useAgent } from '../hooks/useAccount';
import { useInbox, useInboxSearch, useUnreadConversations } from '../hooks/useInbox';
import {
  Button,
  CircleCheckIcon,
  ClockIcon,
  InboxIcon,
  Page,
  Row,
  SearchBox,
  Segments,
  UsersIcon,
  type NoticeProps,
} from '../ui';

const HINTS: Record<InboxFilter, string> = {
  mine: 'Conversations you take show here. New ones arrive under Unassigned.',
  unassigned: 'A customer who writes on any channel shows here until someone takes them.',
  all: 'Every open conversation in the workspace shows here.',
  closed: 'Closed conversations stay here, and reopen when the customer writes again.',
};

const NOBODY_WAITING: NoticeProps = {
  icon: CircleCheckIcon,
  tone: 'success',
  title: 'Nobody is waiting',
  hint: 'Every customer in this list has been answered.',
};

const renderItem = ({ item }: { item: Conversation }) => <ConversationRow conversation={item} />;

export function InboxScreen() {
  const navigation = useNavigation();
  const { isSupervisor } = useAgent();
  const [chosen, setChosen] = useState<InboxFilter>('mine');
  const [waitingOnly, setWaitingOnly] = useState(false);
  const [query, setQuery] = useState('');
  // The supervisor flag can be taken away while All is showing.
  const filter = chosen === 'all' && !isSupervisor ? 'mine' : chosen;
  const inbox = useInbox(filter, waitingOnly);
  const search = useInboxSearch(query);

  const filters = [
    { value: 'mine' as const, label: 'Mine', hasNews: useUnreadConversations('mine') > 0 },
    { value: 'unassigned' as const, label: 'Unassigned', hasNews: useUnreadConversations('unassigned') > 0 },
    ...(isSupervisor ? [{ value: 'all' as const, label: 'All' }] : []),
    { value: 'closed' as const, label: 'Closed' },
  ];
  const empty = waitingOnly ? NOBODY_WAITING : { icon: InboxIcon, title: 'No conversations yet', hint: HINTS[filter] };

  return (
    <Page
      title="Inbox"
      ground="surface"
      actions={
        isSupervisor && (
          <Button label="Team" icon={UsersIcon} variant="plain" onPress={() => navigation.navigate('Team')} />
        )
      }
      tools={
        <>
          <Row gap="sm">
            <SearchBox label="Search conversations" value={query} onChange={setQuery} />
            {!search && (
              <Button
                role="switch"
                aria-checked={waitingOnly}
                label="Waiting"
                icon={ClockIcon}
                variant={waitingOnly ? 'filled' : 'tinted'}
                onPress={() => setWaitingOnly(!waitingOnly)}
              />
            )}
          </Row>
          {!search && <Segments label="Filter" options={filters} value={filter} onChange={setChosen} />}
        </>
      }
    >
      <OfflineBanner />
      <UnsentBanner />
      <ReachabilityOffer />
      <PagedList
        key={search ? 'search' : `${filter} ${waitingOnly}`}
        listing={search ?? inbox}
        empty={search ? NO_MATCHES : empty}
        renderItem={renderItem}
      />
    </Page>
  );
}
