import { useState } from 'react';
import { useCallActions } from '../../hooks/useCalls';
import { Text } from '../../ui';
import { Keypad } from '../phone/Keypad';

export function ToneKeypad({ callId }: { callId: string }) {
  const { sendDigits } = useCallActions();
  const [sent, setSent] = useState('');

  function press(key: string) {
    sendDigits(callId, key);
    setSent((earlier) => (earlier + key).slice(-20));
  }

  return (
    <>
      <Text variant="heading" centred>
        {sent || ' '}
      </Text>
      <Keypad onKey={press} />
    </>
  );
}
