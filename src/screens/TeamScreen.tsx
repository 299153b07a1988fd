import { StyleSheet } from 'react-native';
import { ColleagueItem } from '../components/ColleagueItem';
import { OfflineBanner } from '../components/OfflineBanner';
import { WaitTag } from '../components/WaitTag';
import { useCallBacks } from '../hooks/useCallHistory';
import { useTeamOverview } from '../hooks/useColleagues';
import type { RouteProps } from '../navigation/routes';
import { corner, space, usePalette } from '../theme';
import {
  Banner,
  Card,
  Chevron,
  CircleAlertIcon,
  Column,
  InboxIcon,
  ListItem,
  Page,
  PageScroll,
  Row,
  Text,
} from '../ui';

type TotalProps = { label: string; count: number | undefined; oldest: number | null | undefined };

const longestWait = (since: number | null | undefined) => (since ? <WaitTag since={since} /> : null);

function Total({ label, count, oldest }: TotalProps) {
  const { surface, border } = usePalette();
  return (
    <Column
      accessible
      testID="total"
      grow
      gap="xs"
      style={[styles.total, { backgroundColor: surface, borderColor: border }]}
    >
      <Text variant="display">{count ?? '–'}</Text>
      <Text variant="caption" ink="secondary">
        {label}
      </Text>
      {longestWait(oldest)}
    </Column>
  );
}

export function TeamScreen({ navigation }: RouteProps<'Team'>) {
  const { agents, waiting } = useTeamOverview();
  const callBacks = useCallBacks();
  const unassigned = waiting.rows.filter(({ assigneeId }) => !assigneeId);

  return (
    <Page title="Team" onBack={navigation.goBack}>
      <OfflineBanner />
      {(waiting.status === 'failed' || waiting.status === 'denied') && (
        <Banner
          icon={CircleAlertIcon}
          tone="danger"
          text="The waits could not be loaded"
          actions={[{ label: 'Try again', onPress: waiting.retry }]}
        />
      )}
      <PageScroll>
        <Row gap="md" style={styles.totals}>
          <Total
            label="Waiting for a reply"
            count={waiting.status === 'ready' ? waiting.rows.length : undefined}
            oldest={waiting.rows[0]?.waitingSince}
          />
          <Total label="To call back" count={callBacks.length} oldest={callBacks[0]?.waitingSince} />
        </Row>
        <Card list>
          <ListItem
            icon={InboxIcon}
            title="Unassigned"
            detail={`${unassigned.length} waiting`}
            trailing={<Chevron />}
            footer={longestWait(unassigned[0]?.waitingSince)}
            onPress={() => navigation.navigate('Workload', {})}
          />
        </Card>
        <Card list title="Agents">
          {agents.map((agent) => (
            <ColleagueItem
              key={agent.id}
              colleague={agent}
              detail={agent.openCount === undefined ? undefined : `${agent.openCount} open`}
              trailing={<Chevron />}
              footer={longestWait(agent.waitingSince)}
              onPress={() => navigation.navigate('Workload', { agentId: agent.id })}
            />
          ))}
        </Card>
      </PageScroll>
    </Page>
  );
}

const styles = StyleSheet.create({
  total: { alignItems: 'flex-start', borderRadius: corner.card, borderWidth: 1, padding: space.md },
  totals: { alignItems: 'stretch' },
});
