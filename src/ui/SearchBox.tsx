import { StyleSheet } from 'react-native';
import { corner, space, usePalette } from '../theme';
import { Input } from './Field';
import { IconButton } from './IconButton';
import { SearchIcon, XIcon } from './icons';
import { Row } from './Stack';

type Props = { label: string; value: string; onChange(text: string): void };

export function SearchBox({ label, value, onChange }: Props) {
  const palette = usePalette();
  return (
    <Row grow gap="sm" style={[styles.box, { backgroundColor: palette.inset }]}>
      <SearchIcon color={palette.secondary} size={18} />
      <Input
        label={label}
        placeholder="Search"
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value ? <IconButton icon={XIcon} label="Clear" onPress={() => onChange('')} /> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: corner.pill, paddingLeft: space.md },
  input: { flex: 1 },
});
