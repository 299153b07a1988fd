import { useNavigation } from '@react-navigation/native';
import { CHANNEL_NAMES } from '../../domain/channel';
import { memberName } from '../../domain/workspace';
import { useTeam } from '../../hooks/useAccount';
import { useContactHistory } from '../../hooks/useContacts';
import { Button, Card, ClockIcon, ListItem } from '../../ui';
import { ChannelMark } from '../ChannelMark';
import { ListState } from '../ListState';
import { describeCall } from '../phone/describeCall';
import { When } from '../When';

const EMPTY = {
  icon: ClockIcon,
  title: 'No history yet',
  hint: 'Calls and conversations with this contact show here.',
};

export function ContactHistory({ contactId }: { contactId: string }) {
  const navigation = useNavigation();
  const team = useTeam();
  const { rows, status, retry, hasMore, more } = useContactHistory(contactId);
  return (
    <Card list title="History">
      {rows.map((row) => {
        const trailing = <When at={row.at} />;
        if ('record' in row) {
          const { label, ...look } = describeCall(row.record);
          return (
            <ListItem
              key={row.record.id}
              {...look}
              oneLine
              title={label}
              detail={memberName(team, row.record.agentId)}
              trailing={trailing}
            />
          );
        }
        const { id, channel, lastPreview } = row.conversation;
        return (
          <ListItem
            key={id}
            oneLine
            title={CHANNEL_NAMES[channel]}
            detail={lastPreview}
            leading={<ChannelMark channel={channel} size={40} />}
            trailing={trailing}
            onPress={() => navigation.navigate('Conversation', { id })}
          />
        );
      })}
      {rows.length === 0 && <ListState status={status} retry={retry} empty={EMPTY} />}
      {hasMore && <Button label="Show older calls" variant="plain" onPress={more} />}
    </Card>
  );
}
