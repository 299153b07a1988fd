import { useState } from 'react';
import type { Contact } from '../../domain/contact';
import { showNumber } from '../../domain/phoneNumber';
import { useCallActions } from '../../hooks/useCalls';
import { IconButton, ListItem, MessageSquareIcon, PhoneIcon, Sheet } from '../../ui';
import { ChannelSheet } from './ChannelSheet';

/** Call and Message, each asking which number or channel when there is a choice. */
export function ReachButtons({ contact }: { contact: Contact }) {
  const { name, phones } = contact;
  const { dial } = useCallActions();
  const [sheet, setSheet] = useState<'numbers' | 'channels' | null>(null);
  const close = () => setSheet(null);
  const [firstNumber] = phones;

  function call(number: string) {
    close();
    void dial(number);
  }

  return (
    <>
      {firstNumber && (
        <IconButton
          icon={PhoneIcon}
          label={`Call ${name}`}
          ink="accent"
          onPress={() => (phones.length > 1 ? setSheet('numbers') : call(firstNumber))}
        />
      )}
      <IconButton
        icon={MessageSquareIcon}
        label={`Message ${name}`}
        ink="accent"
        onPress={() => setSheet('channels')}
      />
      {sheet === 'channels' && <ChannelSheet contact={contact} onClose={close} />}
      {sheet === 'numbers' && (
        <Sheet title="Call" onClose={close}>
          {phones.map((number) => (
            <ListItem key={number} icon={PhoneIcon} title={showNumber(number)} onPress={() => call(number)} />
          ))}
        </Sheet>
      )}
    </>
  );
}
