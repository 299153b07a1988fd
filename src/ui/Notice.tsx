import { StyleSheet } from 'react-native';
import { space, type Tone } from '../theme';
import type { Action } from './Banner';
import { Button } from './Button';
import type { IconType } from './icons';
import { IconTile } from './ListItem';
import { Column } from './Stack';
import { Text } from './Text';

export type NoticeProps = { icon: IconType; tone?: Tone; title: string; hint: string; action?: Action };

/** Stands in for content that is empty, offline or failed, and says what to do next. */
export function Notice({ icon, tone, title, hint, action }: NoticeProps) {
  return (
    <Column gap="sm" style={styles.notice}>
      <IconTile icon={icon} tone={tone} size={52} />
      <Text role="heading" variant="heading" centred>
        {title}
      </Text>
      <Text variant="caption" ink="secondary" centred>
        {hint}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  action: { marginTop: space.sm },
  notice: { alignItems: 'center', padding: space.xxl },
});
