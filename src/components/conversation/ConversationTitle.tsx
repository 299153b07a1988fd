import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { CHANNEL_NAMES } from '../../domain/channel';
import { customerName, type Conversation } from '../../domain/conversation';
import { memberName } from '../../domain/workspace';
import { useTeam } from '../../hooks/useAccount';
import { space } from '../../theme';
import { Avatar, Column, Text, Touch } from '../../ui';
import { ChannelMark } from '../ChannelMark';

export function ConversationTitle({ conversation, number }: { conversation: Conversation; number?: string }) {
  const { contactId, channel, assigneeId } = conversation;
  const navigation = useNavigation();
  const team = useTeam();
  const name = customerName(conversation);
  return (
    <Touch
      accessibilityHint={contactId ? 'Opens the contact' : 'Saves as a contact'}
      onPress={() => navigation.navigate('Contact', contactId ? { id: contactId } : { number })}
      style={styles.title}
    >
      <Avatar name={name} size={40} badge={<ChannelMark channel={channel} size={16} />} />
      <Column grow>
        <Text variant="strong" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Text variant="caption" ink="secondary" numberOfLines={1}>
          {CHANNEL_NAMES[channel]} · {assigneeId ? memberName(team, assigneeId) : 'Unassigned'}
        </Text>
      </Column>
    </Touch>
  );
}

const styles = StyleSheet.create({
  name: { textAlign: 'left' },
  title: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: space.md },
});
