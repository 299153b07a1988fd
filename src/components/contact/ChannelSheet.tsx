import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { CHANNEL_NAMES, type Channel } from '../../domain/channel';
import { waysToMessage, type Contact } from '../../domain/contact';
import type { Handle } from '../../domain/handle';
import { useWorkspace } from '../../hooks/useAccount';
import { useContactActions } from '../../hooks/useContacts';
import { ListItem, MessageSquareIcon, Notice, Sheet } from '../../ui';
import { ChannelMark } from '../ChannelMark';

type Props = { contact: Contact; except?: Channel; onClose(): void };

export function ChannelSheet({ contact, except, onClose }: Props) {
  const { message } = useContactActions();
  const ways = waysToMessage(contact, useWorkspace().defaultCountry).filter(({ channel }) => channel !== except);
  const [opening, setOpening] = useState<number>();

  async function open(handle: Handle, index: number) {
    setOpening(index);
    await message(contact.id, handle);
    onClose();
  }

  return (
    <Sheet title="Message by" onClose={onClose}>
      {ways.map((handle, index) => (
        <ListItem
          key={index}
          oneLine
          title={CHANNEL_NAMES[handle.channel]}
          detail={handle.address}
          leading={<ChannelMark channel={handle.channel} size={40} />}
          trailing={opening === index && <ActivityIndicator aria-label="Opening" />}
          disabled={opening !== undefined}
          onPress={() => open(handle, index)}
        />
      ))}
      {ways.length === 0 && (
        <Notice
          icon={MessageSquareIcon}
          title="No way to write yet"
          hint="Add a phone number or an e-mail address to this contact."
        />
      )}
    </Sheet>
  );
}
