import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme';
import { Row, type Ink } from '../../ui';

const TALLEST = 24;

type Props = { levels: number[]; ink: Ink; played?: number };

export function Waveform({ levels, ink, played = 1 }: Props) {
  const backgroundColor = usePalette()[ink];
  return (
    <Row testID="waveform" style={styles.waveform}>
      {levels.map((level, index) => {
        const height = 3 + Math.min(1, Math.max(0, level)) * (TALLEST - 3);
        return (
          <View
            key={index}
            style={[styles.bar, { backgroundColor, height, opacity: index < played * levels.length ? 1 : 0.45 }]}
          />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: 2, flex: 1, maxWidth: 3 },
  waveform: { gap: 1, height: TALLEST, justifyContent: 'space-between' },
});
