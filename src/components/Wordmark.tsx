import { StyleSheet } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { usePalette } from '../theme';
import { LOGO } from '../theme/logo';
import { Column, Row, Text } from '../ui';

export function Wordmark() {
  const { accentFill, onFill } = usePalette();
  return (
    <Row gap="md">
      <Svg width={48} height={48} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={26} fill={accentFill} />
        <Path d={LOGO.bubble} fill={onFill} />
        <Path d={LOGO.waves} fill="none" stroke={accentFill} strokeWidth={7} strokeLinecap="round" />
      </Svg>
      <Text variant="display" allowFontScaling={false} style={styles.name}>
        Hailwell
      </Text>
    </Row>
  );
}

export function Launching() {
  return (
    <Column grow style={styles.launching}>
      <Wordmark />
    </Column>
  );
}

const styles = StyleSheet.create({
  launching: { alignItems: 'center', justifyContent: 'center' },
  name: { letterSpacing: -0.5 },
});
