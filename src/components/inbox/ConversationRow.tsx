import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { CHANNEL_NAMES } from '../../domain/channel';
import { customerName, type Conversation } from '../../domain/conversation';
import { memberName } from '../../domain/workspace';
import { useAgent, useTeam } from '../../hooks/useAccount';
import { useUnreadCount } from '../../hooks/useInbox';
import { space, usePalette } from '../../theme';
import { ArrowDownLeftIcon, ArrowUpRightIcon, Avatar, Column, CountPill, Row, Text, Touch } from '../../ui';
import { ChannelMark } from '../ChannelMark';
import { WaitTag } from '../WaitTag';
import { When } from '../When';

export const ConversationRow = memo(function ConversationRow({ conversation }: { conversation: Conversation }) {
  const { id, channel, assigneeId, lastPreview, lastDirection, lastMessageAt, waitingSince } = conversation;
  const palette = usePalette();
  const navigation = useNavigation();
  const team = useTeam();
  const isColleagues = assigneeId !== useAgent().id && assigneeId !== null;
  const unread = useUnreadCount(conversation);
  const name = customerName(conversation);
  const Arrow = lastDirection === 'in' ? ArrowDownLeftIcon : ArrowUpRightIcon;

  return (
    <Touch
      testID="conversation"
      accessibilityHint={unread > 0 ? `${unread} unread` : undefined}
      onPress={() => navigation.navigate('Conversation', { id })}
      style={[styles.row, { borderColor: palette.divider }]}
    >
      <Avatar name={name} size={48} badge={<ChannelMark channel={channel} />} />
      <Column grow style={styles.lines}>
        <Row gap="sm">
          <Text grow variant="strong" numberOfLines={1} style={[styles.text, unread === 0 && styles.read]}>
            {name}
          </Text>
          <When at={lastMessageAt} isNew={unread > 0} />
        </Row>
        <Row gap="xs" style={styles.line}>
          {lastDirection && <Arrow color={lastDirection === 'in' ? palette.warning : palette.accent} size={14} />}
          <Text grow variant="caption" ink={unread > 0 ? 'text' : 'secondary'} numberOfLines={1} style={styles.text}>
            {lastPreview || 'No messages yet'}
          </Text>
          {unread > 0 && <CountPill count={unread} />}
        </Row>
        <Row gap="sm" style={styles.line}>
          <Text grow variant="small" ink="secondary" numberOfLines={1}>
            {CHANNEL_NAMES[channel]}
            {isColleagues && ` · ${memberName(team, assigneeId)}`}
          </Text>
          {waitingSince !== null && <WaitTag since={waitingSince} />}
        </Row>
      </Column>
    </Touch>
  );
});

const styles = StyleSheet.create({
  line: { minHeight: 20 },
  lines: { gap: 2 },
  read: { fontWeight: '500' },
  row: {
    alignItems: 'center',
    borderBottomWidth: 1,
    flexDirection: 'row',
    gap: space.md + 2,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  text: { textAlign: 'left' },
});
