import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_TARGET } from '../theme';

export type TouchProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** Anything tappable: big enough for a thumb, and dimmed while pressed. */
export function Touch({ style, disabled, ...rest }: TouchProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.45 },
  pressed: { opacity: 0.65 },
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
});
