import { getStringAsync } from 'expo-clipboard';
import { useCallback, type Dispatch, type SetStateAction } from 'react';
import { StyleSheet } from 'react-native';
import { useCallActions } from '../../hooks/useCalls';
import { space, usePalette } from '../../theme';
import {
  Button,
  ChevronDownIcon,
  ClipboardPasteIcon,
  Column,
  DeleteIcon,
  IconButton,
  Input,
  PhoneIcon,
  Row,
  toastError,
} from '../../ui';
import { Keypad } from './Keypad';

type Props = { typed: string; setTyped: Dispatch<SetStateAction<string>>; onHide(): void };

export function DialPanel({ typed, setTyped, onHide }: Props) {
  const { surface, divider } = usePalette();
  const { dial } = useCallActions();
  const append = useCallback((key: string) => setTyped((digits) => digits + key), [setTyped]);
  const paste = () => getStringAsync().then((text) => setTyped(text.trim()), toastError);

  // It stays enabled offline, because an emergency number must still reach the phone's own dialler.
  async function call() {
    if (await dial(typed)) setTyped('');
  }

  return (
    <Column style={[styles.panel, { backgroundColor: surface, borderColor: divider }]}>
      <Row>
        <IconButton icon={ClipboardPasteIcon} label="Paste" onPress={paste} />
        <Input
          label="Number"
          placeholder="Enter a number"
          inputMode="tel"
          showSoftInputOnFocus={false}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={call}
          style={[styles.number, typed ? styles.typed : undefined]}
        />
        <IconButton
          icon={DeleteIcon}
          label="Delete last digit"
          disabled={!typed}
          onPress={() => setTyped((digits) => digits.slice(0, -1))}
          onLongPress={() => setTyped('')}
        />
      </Row>
      <Keypad withPlus onKey={append} />
      <Row gap="sm" style={styles.actions}>
        <Button grow label="Call" icon={PhoneIcon} tone="success" onPress={call} />
        <IconButton icon={ChevronDownIcon} label="Hide dialpad" onPress={onHide} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  actions: { paddingLeft: 52, paddingVertical: space.sm },
  number: { flex: 1, height: 52, textAlign: 'center' },
  panel: { borderTopWidth: 1, paddingHorizontal: space.lg },
  typed: { fontSize: 22, fontWeight: '600' },
});
