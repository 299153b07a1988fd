import { StyleSheet, View } from 'react-native';
import { corner, usePalette } from '../theme';
import { CheckIcon } from './icons';
import { ListItem, type ListItemProps } from './ListItem';

type Props = ListItemProps & { on: boolean };

/** The whole row is the switch, which gives it a full-size target and one label. */
export function SwitchItem({ on, ...item }: Props) {
  const palette = usePalette();
  const track = {
    alignItems: on ? 'flex-end' : 'flex-start',
    backgroundColor: on ? palette.accentFill : palette.secondary,
  } as const;
  return (
    <ListItem
      {...item}
      role="switch"
      aria-checked={on}
      trailing={
        <View style={[styles.track, track]}>
          <View style={[styles.thumb, { backgroundColor: palette.onFill }]} />
        </View>
      }
    />
  );
}

export function ChoiceItem({ on, ...item }: Props) {
  const { accent } = usePalette();
  return <ListItem {...item} role="radio" aria-checked={on} trailing={on && <CheckIcon color={accent} size={20} />} />;
}

const styles = StyleSheet.create({
  thumb: { borderRadius: corner.pill, height: 20, width: 20 },
  track: { borderRadius: corner.pill, padding: 3, width: 44 },
});
