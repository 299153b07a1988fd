import { Text as NativeText, type TextProps } from 'react-native';
import { typeScale, usePalette, type Tone } from '../theme';

export type Ink = Tone | 'text' | 'onFill';
type Props = TextProps & { variant?: keyof typeof typeScale; ink?: Ink; centred?: boolean; grow?: boolean };

export function Text({ variant = 'body', ink = 'text', centred, grow, style, ...rest }: Props) {
  const color = usePalette()[ink];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[typeScale[variant], { color }, centred && { textAlign: 'center' }, grow && { flex: 1 }, style]}
      {...rest}
    />
  );
}
