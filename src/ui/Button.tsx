import { ActivityIndicator, StyleSheet } from 'react-native';
import { corner, space, usePalette } from '../theme';
import type { IconType } from './icons';
import { Text } from './Text';
import { Touch, type TouchProps } from './Touch';

type Props = TouchProps & {
  label: string;
  icon?: IconType;
  variant?: 'filled' | 'tinted' | 'plain';
  tone?: 'accent' | 'success' | 'danger';
  /** The one main action of a form. */
  large?: boolean;
  grow?: boolean;
  busy?: boolean;
};

export function Button({
  label,
  icon: Icon,
  variant = 'filled',
  tone = 'accent',
  large,
  grow,
  busy,
  style,
  ...rest
}: Props) {
  const palette = usePalette();
  const ink = variant === 'filled' ? 'onFill' : tone;
  const backgroundColor = { filled: palette[`${tone}Fill`], tinted: palette[`${tone}Tint`], plain: undefined }[variant];
  return (
    <Touch
      {...rest}
      aria-busy={busy}
      disabled={rest.disabled || busy}
      style={[styles.button, large && styles.large, grow && styles.grow, { backgroundColor }, style]}
    >
      {busy ? <ActivityIndicator aria-hidden color={palette[ink]} /> : Icon && <Icon color={palette[ink]} size={18} />}
      <Text variant="strong" ink={ink} centred style={styles.label}>
        {label}
      </Text>
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: corner.pill,
    flexDirection: 'row',
    gap: space.sm,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  grow: { flex: 1 },
  label: { flexShrink: 1 },
  large: { borderRadius: 14, minHeight: 52 },
});
