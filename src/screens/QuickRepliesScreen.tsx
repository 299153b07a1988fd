import { ListState } from '../components/ListState';
import { OfflineBanner } from '../components/OfflineBanner';
import { memberName } from '../domain/workspace';
import { useAgent, useTeam } from '../hooks/useAccount';
import { useQuickReplies } from '../hooks/useQuickReplies';
import type { RouteProps } from '../navigation/routes';
import { Card, Chevron, IconButton, ListItem, Page, PageScroll, PlusIcon, ZapIcon } from '../ui';

export function QuickRepliesScreen({ navigation }: RouteProps<'QuickReplies'>) {
  const agent = useAgent();
  const team = useTeam();
  const { rows, status, retry } = useQuickReplies();
  const add = () => navigation.navigate('QuickReply', {});

  const empty = {
    icon: ZapIcon,
    title: 'No quick replies yet',
    hint: 'Save an answer once, and the whole team can use it by typing / in a conversation.',
    action: { label: 'Write one', onPress: add },
  };
  return (
    <Page
      title="Quick replies"
      onBack={navigation.goBack}
      actions={<IconButton icon={PlusIcon} label="Add quick reply" ink="accent" onPress={add} />}
    >
      <OfflineBanner />
      <PageScroll>
        <Card list>
          {rows.map((reply) =>
            reply.authorId === agent.id ? (
              <ListItem
                key={reply.id}
                title={`/${reply.shortcut}`}
                detail={reply.text}
                trailing={<Chevron />}
                onPress={() => navigation.navigate('QuickReply', { reply })}
              />
            ) : (
              <ListItem
                key={reply.id}
                title={`/${reply.shortcut}`}
                detail={`${reply.text}\nBy ${memberName(team, reply.authorId)}`}
              />
            ),
          )}
          {rows.length === 0 && <ListState status={status} retry={retry} empty={empty} />}
        </Card>
      </PageScroll>
    </Page>
  );
}
