import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, State } from 'react-native-gesture-handler';
import { WAVEFORM_BARS } from '../../domain/waveform';
import type { VoiceRecorder } from '../../hooks/useVoiceRecorder';
import { stopwatch } from '../../lib/format';
import { corner, space, TOUCH_TARGET, usePalette } from '../../theme';
import { Column, IconButton, MicIcon, Row, Text, Trash2Icon } from '../../ui';
import { Waveform } from '../conversation/Waveform';

const CANCEL_DISTANCE = 80;
const SILENT_BARS = new Array<number>(WAVEFORM_BARS).fill(0);
// A screen reader cannot hold, so its double tap starts a recording that has Send and Discard buttons.
const HANDS_FREE = [{ name: 'activate' }];

export function HoldToRecord({ recorder, onHold }: { recorder: VoiceRecorder; onHold(isHolding: boolean): void }) {
  const palette = usePalette();
  const [willCancel, setWillCancel] = useState(false);
  const hold = Gesture.Pan()
    .runOnJS(true)
    .shouldCancelWhenOutside(false)
    .onBegin(() => {
      onHold(true);
      recorder.start();
    })
    .onUpdate(({ translationX }) => setWillCancel(translationX < -CANCEL_DISTANCE))
    .onFinalize(({ state, translationX }) => {
      onHold(false);
      setWillCancel(false);
      if (translationX < -CANCEL_DISTANCE) recorder.cancel();
      // When the system takes the touch away, the agent has not chosen to send.
      else if (state !== State.CANCELLED) recorder.send();
    });
  const Icon = willCancel ? Trash2Icon : MicIcon;

  return (
    <GestureDetector gesture={hold}>
      <View
        accessible
        role="button"
        aria-label="Hold to record a voice message"
        accessibilityActions={HANDS_FREE}
        onAccessibilityAction={recorder.start}
        style={[styles.microphone, { backgroundColor: willCancel ? palette.dangerFill : palette.accentFill }]}
      >
        <Icon color={palette.onFill} size={21} pointerEvents="none" />
      </View>
    </GestureDetector>
  );
}

export function RecordingBar({ recorder, isHolding }: { recorder: VoiceRecorder; isHolding: boolean }) {
  const { danger, secondary } = usePalette();
  return (
    <Row grow gap="sm" style={styles.bar}>
      {!isHolding && <IconButton icon={Trash2Icon} label="Discard recording" ink="danger" onPress={recorder.cancel} />}
      <View style={[styles.dot, { backgroundColor: recorder.phase === 'recording' ? danger : secondary }]} />
      <Text role="timer" variant="strong" style={styles.timer}>
        {stopwatch(recorder.seconds)}
      </Text>
      <Column grow>
        <Waveform levels={[...SILENT_BARS, ...recorder.levels].slice(-WAVEFORM_BARS)} ink="accent" />
      </Column>
      {isHolding && (
        <Text variant="small" ink="secondary">
          ‹ Slide to cancel
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingRight: space.md },
  dot: { borderRadius: corner.pill, height: 10, marginLeft: space.sm, width: 10 },
  microphone: {
    alignItems: 'center',
    borderRadius: corner.pill,
    height: TOUCH_TARGET,
    justifyContent: 'center',
    width: TOUCH_TARGET,
  },
  timer: { fontVariant: ['tabular-nums'] },
});
