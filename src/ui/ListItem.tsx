import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, space, usePalette, type Tone } from '../theme';
import { ChevronRightIcon, type IconType } from './icons';
import { Column, Row } from './Stack';
import { Text, type Ink } from './Text';
import { Touch, type TouchProps } from './Touch';

export function IconTile({ icon: Icon, tone = 'accent', size = 40 }: { icon: IconType; tone?: Tone; size?: number }) {
  const palette = usePalette();
  return (
    <View style={[styles.tile, { backgroundColor: palette[`${tone}Tint`], height: size, width: size }]}>
      <Icon color={palette[tone]} size={size / 2} />
    </View>
  );
}

export function Chevron() {
  return <ChevronRightIcon color={usePalette().secondary} size={18} />;
}

export type ListItemProps = Pick<TouchProps, 'onPress' | 'role' | 'aria-checked' | 'aria-label' | 'disabled'> & {
  title: string;
  ink?: Ink;
  detail?: string;
  /** Customers' text is cut to a line. Our own wraps. */
  oneLine?: boolean;
  icon?: IconType;
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  footer?: ReactNode;
  /** Buttons of their own, outside the row's tap area. */
  actions?: ReactNode;
};

export function ListItem({
  title,
  ink,
  detail,
  oneLine,
  icon,
  tone,
  leading,
  trailing,
  footer,
  actions,
  ...touch
}: ListItemProps) {
  const Body = touch.onPress ? Touch : View;
  const numberOfLines = oneLine ? 1 : undefined;
  return (
    <Row style={actions ? styles.withActions : undefined}>
      <Body {...touch} style={[styles.body, actions ? styles.beforeActions : undefined]}>
        {icon ? <IconTile icon={icon} tone={tone} /> : leading}
        <Column grow>
          <Text variant="strong" ink={ink} numberOfLines={numberOfLines} style={styles.text}>
            {title}
          </Text>
          {detail ? (
            <Text variant="caption" ink="secondary" numberOfLines={numberOfLines} style={styles.text}>
              {detail}
            </Text>
          ) : null}
          {footer && <Row style={styles.footer}>{footer}</Row>}
        </Column>
        {trailing}
      </Body>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  beforeActions: { paddingRight: space.xs },
  body: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: space.md,
    minHeight: 58,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  footer: { marginTop: space.xs },
  text: { textAlign: 'left' },
  tile: { alignItems: 'center', borderRadius: corner.field, justifyContent: 'center' },
  withActions: { paddingRight: space.sm },
});
