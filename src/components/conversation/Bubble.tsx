import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { Message } from '../../domain/message';
import { shownDelivery } from '../../domain/thread';
import { memberName } from '../../domain/workspace';
import { useAgent, useTeam } from '../../hooks/useAccount';
import { clockTime } from '../../lib/format';
import { corner, space, usePalette } from '../../theme';
import { LockIcon, Row, Text } from '../../ui';
import { copyText } from '../copyText';
import { FileAttachment, PhotoAttachment } from './Attachments';
import { DeliveryMark, FailureLine } from './Delivery';
import { MessageText } from './MessageText';
import { VoicePlayer } from './VoicePlayer';

const LOOKS = {
  in: { ground: 'surface', edge: 'border', ink: 'text', quiet: 'secondary' },
  out: { ground: 'accentFill', edge: 'accentFill', ink: 'onFill', quiet: 'onFill' },
  internal: { ground: 'warningTint', edge: 'warning', ink: 'text', quiet: 'warning' },
} as const;

export const Bubble = memo(function Bubble({ message, isLocal }: { message: Message; isLocal: boolean }) {
  const { id, kind, direction, text, subject, placeholder, authorId, sentAt } = message;
  const palette = usePalette();
  const team = useTeam();
  const isOwn = authorId === useAgent().id;
  const { ground, edge, ink, quiet } = LOOKS[direction];
  const delivery = direction === 'out' ? shownDelivery(message, isLocal) : undefined;

  return (
    <View testID="message" style={[styles.line, direction !== 'in' && styles.right]}>
      {/* Keyed, because the list recycles rows and these parts hold state. */}
      <Pressable
        key={id}
        accessible={false}
        onLongPress={text ? () => copyText(text) : undefined}
        style={[styles.bubble, styles[direction], { backgroundColor: palette[ground], borderColor: palette[edge] }]}
      >
        {kind === 'note' && (
          <Row gap="xs">
            <LockIcon color={palette.warning} size={12} />
            <Text variant="label" ink="warning">
              Private note
            </Text>
          </Row>
        )}
        {subject ? <Text variant="strong">{subject}</Text> : null}
        {kind === 'audio' && <VoicePlayer message={message} ink={direction === 'in' ? 'accent' : ink} />}
        {kind === 'image' && <PhotoAttachment message={message} />}
        {kind === 'file' && <FileAttachment message={message} ink={ink} />}
        {text ? <MessageText text={text} ink={ink} /> : null}
        {placeholder ? (
          <Text variant="caption" ink={quiet} style={styles.placeholder}>
            {placeholder}
          </Text>
        ) : null}
        <Row gap="xs" style={styles.footer}>
          <Text variant="small" ink={quiet} numberOfLines={1} style={styles.byline}>
            {authorId && !isOwn ? `${memberName(team, authorId)} · ` : ''}
            {clockTime(sentAt)}
          </Text>
          {delivery && delivery !== 'failed' && <DeliveryMark delivery={delivery} />}
        </Row>
      </Pressable>
      {delivery === 'failed' && <FailureLine message={message} isLocal={isLocal} mayRetry={isOwn} />}
    </View>
  );
});

const styles = StyleSheet.create({
  bubble: {
    borderRadius: corner.card,
    borderWidth: 1,
    cursor: 'auto',
    gap: space.xs,
    maxWidth: '86%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  byline: { flexShrink: 1 },
  footer: { justifyContent: 'flex-end' },
  in: { borderBottomLeftRadius: 6 },
  internal: { borderStyle: 'dashed' },
  line: { alignItems: 'flex-start', paddingHorizontal: space.md, paddingVertical: space.xs },
  out: { borderBottomRightRadius: 6 },
  placeholder: { fontStyle: 'italic' },
  right: { alignItems: 'flex-end' },
});
