import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { corner, space, usePalette } from '../theme';
import { Column } from './Stack';
import { Text } from './Text';

/** `list` is for rows that bring their own padding. */
type Props = { title?: string; list?: boolean; children: ReactNode };

export function Card({ title, list, children }: Props) {
  const { surface, border } = usePalette();
  return (
    <Column gap="sm">
      {title ? (
        <Text role="heading" variant="strong">
          {title}
        </Text>
      ) : null}
      <Column
        style={[styles.card, list ? styles.list : styles.padded, { backgroundColor: surface, borderColor: border }]}
      >
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: corner.card, borderWidth: 1, overflow: 'hidden' },
  list: { paddingVertical: space.xs },
  padded: { gap: space.md, padding: space.lg },
});
