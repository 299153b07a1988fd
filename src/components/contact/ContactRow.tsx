import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { CHANNEL_NAMES } from '../../domain/channel';
import type { Contact } from '../../domain/contact';
import { showNumber } from '../../domain/phoneNumber';
import { space, usePalette } from '../../theme';
import { Avatar, Column, Row, Text, Touch } from '../../ui';
import { ReachButtons } from './ReachButtons';

export const ContactRow = memo(function ContactRow({ contact }: { contact: Contact }) {
  const { id, name, phones, email, handles } = contact;
  const navigation = useNavigation();
  const borderColor = usePalette().divider;
  // A handle that only repeats a number or the e-mail address is shown by its channel alone.
  const ways = handles.map(({ channel, address }) =>
    channel === 'webchat' || channel === 'social' ? `${CHANNEL_NAMES[channel]} ${address}` : CHANNEL_NAMES[channel],
  );
  const lines = [phones.map(showNumber), [email, ...ways]].map((parts) => parts.filter(Boolean).join(' · '));

  return (
    <Row testID="contact" style={[styles.row, { borderColor }]}>
      <Touch onPress={() => navigation.navigate('Contact', { id })} style={styles.identity}>
        <Avatar name={name} />
        <Column grow>
          <Text variant="strong" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          {lines.filter(Boolean).map((line) => (
            <Text key={line} variant="caption" ink="secondary" numberOfLines={1}>
              {line}
            </Text>
          ))}
        </Column>
      </Touch>
      <ReachButtons key={id} contact={contact} />
    </Row>
  );
});

const styles = StyleSheet.create({
  identity: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: space.md,
    minHeight: 72,
    paddingVertical: space.sm,
  },
  name: { textAlign: 'left' },
  row: { borderBottomWidth: 1, paddingLeft: space.lg, paddingRight: space.sm },
});
