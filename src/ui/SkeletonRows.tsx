import { StyleSheet, View } from 'react-native';
import { corner, space, usePalette } from '../theme';
import { Column, Row } from './Stack';

export function SkeletonRows({ count = 5 }: { count?: number }) {
  const fill = { backgroundColor: usePalette().inset };
  return (
    <View role="progressbar" aria-label="Loading">
      {Array.from({ length: count }, (_, index) => (
        <Row key={index} gap="md" style={[styles.row, { opacity: 1 - index / (count + 1) }]}>
          <View style={[styles.disc, fill]} />
          <Column grow gap="sm">
            <View style={[styles.line, styles.short, fill]} />
            <View style={[styles.line, fill]} />
          </Column>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: corner.pill, height: 44, width: 44 },
  line: { borderRadius: corner.pill, height: 12 },
  row: { padding: space.lg },
  short: { width: '45%' },
});
