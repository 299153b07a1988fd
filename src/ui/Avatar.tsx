import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, usePalette } from '../theme';
import { UserIcon } from './icons';
import { Text } from './Text';

const TINTS = ['accent', 'success', 'warning', 'secondary'] as const;

type Props = { name: string; size?: number; badge?: ReactNode };

export function Avatar({ name, size = 44, badge }: Props) {
  const palette = usePalette();
  const letters = name.split(/\s+/).flatMap((word) => word.match(/^\p{L}/u) ?? []);
  const initials = [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
  const tone = TINTS[[...name].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % TINTS.length] ?? 'accent';
  return (
    <View aria-hidden style={[styles.disc, { backgroundColor: palette[`${tone}Tint`], height: size, width: size }]}>
      {initials ? (
        <Text variant="strong" ink={tone} allowFontScaling={false} style={{ fontSize: size * 0.36 }}>
          {initials}
        </Text>
      ) : (
        <UserIcon color={palette[tone]} size={size / 2} />
      )}
      {badge && <View style={[styles.badge, { borderColor: palette.surface }]}>{badge}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: corner.pill, borderWidth: 2, bottom: -4, position: 'absolute', right: -4 },
  disc: { alignItems: 'center', borderRadius: corner.pill, justifyContent: 'center' },
});
