import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../theme';

type Props = ViewProps & { gap?: keyof typeof space; grow?: boolean };

export function Column({ gap, grow, style, ...rest }: Props) {
  return <View style={[gap && { gap: space[gap] }, grow && styles.grow, style]} {...rest} />;
}

export function Row({ style, ...rest }: Props) {
  return <Column style={[styles.row, style]} {...rest} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { alignItems: 'center', flexDirection: 'row' },
});
