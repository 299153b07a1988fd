import { StyleSheet } from 'react-native';
import { corner, space, usePalette, type Tone } from '../theme';
import type { IconType } from './icons';
import { Row } from './Stack';
import { Text } from './Text';

export function Tag({ label, icon: Icon, tone = 'secondary' }: { label: string; icon?: IconType; tone?: Tone }) {
  const palette = usePalette();
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: palette[`${tone}Tint`] }]}>
      {Icon && <Icon color={palette[tone]} size={12} />}
      <Text variant="label" ink={tone} style={styles.text}>
        {label}
      </Text>
    </Row>
  );
}

export const badgeText = (count: number) => (count > 9 ? '9+' : String(count));

export function CountPill({ count }: { count: number }) {
  return (
    <Row style={[styles.count, { backgroundColor: usePalette().accentFill }]}>
      <Text variant="label" ink="onFill">
        {badgeText(count)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  count: { borderRadius: corner.pill, justifyContent: 'center', minHeight: 20, minWidth: 20, paddingHorizontal: 6 },
  tag: { borderRadius: corner.field, maxWidth: '100%', paddingHorizontal: space.sm, paddingVertical: 3 },
  text: { flexShrink: 1 },
});
