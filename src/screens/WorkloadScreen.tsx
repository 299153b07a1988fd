import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ReassignSheet } from '../components/conversation/ReassignSheet';
import { ConversationRow } from '../components/inbox/ConversationRow';
import { OfflineBanner } from '../components/OfflineBanner';
import { PagedList } from '../components/PagedList';
import { customerName, type Conversation } from '../domain/conversation';
import { memberName } from '../domain/workspace';
import { useTeam } from '../hooks/useAccount';
import { useInbox } from '../hooks/useInbox';
import type { RouteProps } from '../navigation/routes';
import { space } from '../theme';
import { ArrowLeftRightIcon, Column, IconButton, InboxIcon, Page, Row } from '../ui';

const EMPTY = { icon: InboxIcon, title: 'No open conversations', hint: 'There is nothing here to reassign.' };

/** One agent's open conversations, or the unassigned ones, for a supervisor to share out. */
export function WorkloadScreen({ route, navigation }: RouteProps<'Workload'>) {
  const { agentId } = route.params;
  const team = useTeam();
  const paddingBottom = useSafeAreaInsets().bottom;
  const listing = useInbox(agentId ? 'mine' : 'unassigned', false, agentId);
  const [reassigning, setReassigning] = useState<Conversation | null>(null);

  const renderItem = ({ item }: { item: Conversation }) => (
    <Row style={{ paddingRight: space.md }}>
      <Column grow>
        <ConversationRow conversation={item} />
      </Column>
      <IconButton
        icon={ArrowLeftRightIcon}
        label={`Reassign ${customerName(item)}`}
        ink="accent"
        ground="accentTint"
        onPress={() => setReassigning(item)}
      />
    </Row>
  );

  return (
    <Page title={agentId ? memberName(team, agentId) : 'Unassigned'} ground="surface" onBack={navigation.goBack}>
      <OfflineBanner />
      <Column grow style={{ paddingBottom }}>
        <PagedList listing={listing} empty={EMPTY} renderItem={renderItem} />
      </Column>
      {reassigning && <ReassignSheet conversation={reassigning} onClose={() => setReassigning(null)} />}
    </Page>
  );
}
