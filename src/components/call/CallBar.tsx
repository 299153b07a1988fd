import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { partyLabel, type Call } from '../../calls/call';
import { useCallActions } from '../../hooks/useCalls';
import { IN_CALL, PaletteContext, space } from '../../theme';
import { IconButton, MicIcon, MicOffIcon, PhoneOffIcon, Row, Text, Touch } from '../../ui';
import { progressOf, TalkTime } from './CallProgress';

/** The minimised call, above whichever screen the agent is using. */
export function CallBar({ call, onExpand }: { call: Call; onExpand(): void }) {
  const { id, muted, answeredAt } = call;
  const { hangUp, setMuted } = useCallActions();
  const paddingTop = useSafeAreaInsets().top + 6;
  return (
    <PaletteContext value={IN_CALL}>
      <Row gap="sm" style={[styles.bar, { paddingTop }]}>
        <StatusBar style="light" />
        <Touch aria-label={`Return to the call with ${partyLabel(call)}`} onPress={onExpand} style={styles.party}>
          <Text variant="strong" numberOfLines={1} style={styles.name}>
            {partyLabel(call)}
          </Text>
          <Text variant="caption" ink="success" numberOfLines={1}>
            {progressOf(call) ?? (answeredAt !== null && <TalkTime since={answeredAt} />)}
          </Text>
        </Touch>
        <IconButton
          icon={muted ? MicOffIcon : MicIcon}
          label={muted ? 'Unmute' : 'Mute'}
          ink={muted ? 'danger' : 'text'}
          ground="inset"
          onPress={() => setMuted(id, !muted)}
        />
        <IconButton icon={PhoneOffIcon} label="Hang up" ink="onFill" ground="dangerFill" onPress={() => hangUp(id)} />
      </Row>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: IN_CALL.page, paddingBottom: 6, paddingLeft: space.lg, paddingRight: space.md },
  name: { textAlign: 'left' },
  party: { flex: 1, justifyContent: 'center' },
});
