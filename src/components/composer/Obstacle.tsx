import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Button, Column, Row, Text } from '../../ui';

type Props = { text: string; onNote(): void; children: ReactNode };

export function Obstacle({ text, onNote, children }: Props) {
  return (
    <Column gap="md" style={styles.obstacle}>
      <Text variant="caption" ink="secondary" centred>
        {text}
      </Text>
      <Row gap="sm" style={styles.buttons}>
        {children}
        <Button label="Add a note" variant="tinted" onPress={onNote} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  buttons: { flexWrap: 'wrap', justifyContent: 'center' },
  obstacle: { padding: space.md },
});
