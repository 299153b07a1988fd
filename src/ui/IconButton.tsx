import { StyleSheet } from 'react-native';
import { corner, usePalette, type Palette } from '../theme';
import type { IconType } from './icons';
import type { Ink } from './Text';
import { Touch, type TouchProps } from './Touch';

type Props = TouchProps & { icon: IconType; label: string; ink?: Ink; ground?: keyof Palette };

export function IconButton({ icon: Icon, label, ink = 'secondary', ground, style, ...rest }: Props) {
  const palette = usePalette();
  return (
    <Touch aria-label={label} style={[styles.button, ground && { backgroundColor: palette[ground] }, style]} {...rest}>
      <Icon color={palette[ink]} size={21} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: corner.pill, justifyContent: 'center' },
});
