import { ScrollView, StyleSheet, View } from 'react-native';
import { corner, space, usePalette } from '../theme';
import { Text } from './Text';
import { Touch } from './Touch';

type Props<T> = {
  label: string;
  options: { value: T; label: string; hasNews?: boolean }[];
  value: T;
  onChange(value: NoInfer<T>): void;
};

export function Segments<T extends string>({ label, options, value, onChange }: Props<T>) {
  const palette = usePalette();
  return (
    // Scrolls only when large text makes the options wider than the screen.
    <ScrollView horizontal bounces={false} showsHorizontalScrollIndicator={false} contentContainerStyle={styles.fill}>
      <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: palette.inset }]}>
        {options.map((option) => {
          const isChosen = option.value === value;
          return (
            <Touch
              key={option.value}
              role="radio"
              aria-checked={isChosen}
              accessibilityHint={option.hasNews ? 'Has unread messages' : undefined}
              onPress={() => onChange(option.value)}
              style={[styles.option, { borderColor: palette.inset }, isChosen && { backgroundColor: palette.surface }]}
            >
              <Text variant="label" ink={isChosen ? 'text' : 'secondary'} style={styles.text}>
                {option.label}
              </Text>
              {option.hasNews && <View style={[styles.dot, { backgroundColor: palette.accent }]} />}
            </Touch>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  dot: { borderRadius: corner.pill, height: 7, width: 7 },
  fill: { flexGrow: 1 },
  option: {
    alignItems: 'center',
    borderRadius: corner.card,
    borderWidth: 3,
    flexDirection: 'row',
    flexGrow: 1,
    gap: space.xs,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
  },
  text: { fontSize: 13 },
  track: { borderRadius: corner.card, flexDirection: 'row', flexGrow: 1 },
});
