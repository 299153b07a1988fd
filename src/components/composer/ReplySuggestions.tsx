import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { repliesFor } from '../../domain/quickReply';
import { useQuickReplies } from '../../hooks/useQuickReplies';
import { usePalette } from '../../theme';
import { ListItem, PlusIcon, SkeletonRows } from '../../ui';

export function ReplySuggestions({ typed, onPick }: { typed: string; onPick(text: string): void }) {
  const navigation = useNavigation();
  const borderColor = usePalette().divider;
  const { rows, status } = useQuickReplies();
  const offered = repliesFor(typed, rows);
  return (
    <ScrollView keyboardShouldPersistTaps="always" style={[styles.list, { borderColor }]}>
      {offered.map(({ id, shortcut, text }) => (
        <ListItem key={id} oneLine title={`/${shortcut}`} detail={text} onPress={() => onPick(text)} />
      ))}
      {status === 'loading' && <SkeletonRows count={1} />}
      {status !== 'loading' && offered.length === 0 && (
        <ListItem
          icon={PlusIcon}
          title="Add a quick reply"
          detail="None matches yet"
          onPress={() => navigation.navigate('QuickReplies')}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { borderBottomWidth: 1, maxHeight: 180 },
});
