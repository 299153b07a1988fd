import { StyleSheet } from 'react-native';
import { space, TOUCH_TARGET, usePalette, type Tone } from '../theme';
import type { IconType } from './icons';
import { Row } from './Stack';
import { Text } from './Text';
import { Touch } from './Touch';

export type Action = { label: string; onPress(): void };
export type BannerProps = { icon: IconType; text: string; tone?: Tone; actions?: Action[] };

export function Banner({ icon: Icon, text, tone = 'warning', actions = [] }: BannerProps) {
  const palette = usePalette();
  return (
    <Row gap="sm" style={[styles.banner, { backgroundColor: palette[`${tone}Tint`] }]}>
      <Icon color={palette[tone]} size={17} />
      <Text role="alert" grow variant="caption" ink={tone} style={styles.text}>
        {text}
      </Text>
      {actions.map(({ label, onPress }) => (
        <Touch key={label} onPress={onPress} style={styles.action}>
          <Text variant="caption" ink={tone} centred style={styles.actionText}>
            {label}
          </Text>
        </Touch>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { justifyContent: 'center', maxWidth: '40%' },
  actionText: { fontWeight: '700', textDecorationLine: 'underline' },
  banner: { minHeight: TOUCH_TARGET, paddingHorizontal: space.lg },
  text: { fontWeight: '500', paddingVertical: space.sm },
});
