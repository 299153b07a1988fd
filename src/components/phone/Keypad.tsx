import { memo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { corner, TOUCH_TARGET, usePalette } from '../../theme';
import { Column, Row, Text, Touch } from '../../ui';

const ROWS = ['123', '456', '789', '*0#'];
const LETTERS = ['+', '', 'ABC', 'DEF', 'GHI', 'JKL', 'MNO', 'PQRS', 'TUV', 'WXYZ'];

type Props = { onKey(key: string): void; withPlus?: boolean };

export const Keypad = memo(function Keypad({ onKey, withPlus }: Props) {
  const backgroundColor = usePalette().inset;
  const height = useWindowDimensions().height < 700 ? TOUCH_TARGET : 52;
  return (
    <Column style={styles.keypad}>
      {ROWS.map((row) => (
        <Row key={row} style={styles.row}>
          {[...row].map((key) => (
            <Touch
              key={key}
              aria-label={key}
              accessibilityHint={withPlus && key === '0' ? 'Hold for plus' : undefined}
              onPress={() => onKey(key)}
              onLongPress={withPlus && key === '0' ? () => onKey('+') : undefined}
              style={[styles.key, { backgroundColor, height }]}
            >
              <Text allowFontScaling={false} style={styles.digit}>
                {key}
              </Text>
              <Text allowFontScaling={false} ink="secondary" style={styles.letters}>
                {(key !== '0' || withPlus) && LETTERS[Number(key)]}
              </Text>
            </Touch>
          ))}
        </Row>
      ))}
    </Column>
  );
});

const styles = StyleSheet.create({
  digit: { fontSize: 22, fontWeight: '500', lineHeight: 26 },
  key: { alignItems: 'center', borderRadius: corner.card, flex: 1, justifyContent: 'center' },
  keypad: { alignSelf: 'stretch', gap: 6 },
  letters: { fontSize: 10, height: 12, letterSpacing: 1, lineHeight: 12 },
  row: { gap: 6 },
});
