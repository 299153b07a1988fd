import { StyleSheet, View } from 'react-native';
import { corner, IN_CALL, space } from '../../theme';
import { Text, Touch, type IconType, type TouchProps } from '../../ui';
import { useIsShortScreen } from './CallStage';

type Props = TouchProps & { icon: IconType; label: string; on?: boolean; fill?: 'dangerFill' | 'successFill' };

export function RoundControl({ icon: Icon, label, on, fill, ...touch }: Props) {
  const size = useIsShortScreen() ? 56 : 72;
  const backgroundColor = IN_CALL[fill ?? (on ? 'text' : 'inset')];
  return (
    <Touch {...touch} style={styles.control}>
      <View style={[styles.disc, { backgroundColor, height: size, width: size }]}>
        <Icon color={on ? IN_CALL.page : IN_CALL.onFill} size={26} />
      </View>
      <Text variant="caption" centred>
        {label}
      </Text>
    </Touch>
  );
}

const styles = StyleSheet.create({
  control: { alignItems: 'center', alignSelf: 'flex-start', flex: 1, gap: space.xs },
  disc: { alignItems: 'center', borderRadius: corner.pill, justifyContent: 'center' },
});
