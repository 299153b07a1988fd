import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Message } from '../../domain/message';
import { useVoicePlayback } from '../../hooks/useMedia';
import { stopwatch } from '../../lib/format';
import { TOUCH_TARGET } from '../../theme';
import { IconButton, PauseIcon, PlayIcon, Row, Text, Touch, type Ink } from '../../ui';
import { FileAttachment } from './Attachments';
import { Waveform } from './Waveform';

const TRACK_WIDTH = 132;
const STEPS = [{ name: 'increment' }, { name: 'decrement' }];

export function VoicePlayer({ message, ink }: { message: Message; ink: Ink }) {
  const { phase, position, duration, speed, levels, play, pause, seek, nextSpeed } = useVoicePlayback(message);
  // Older iPhones cannot play WhatsApp's Opus, and another app may.
  if (phase === 'unplayable') return <FileAttachment message={message} ink={ink} />;

  const played = duration > 0 ? position / duration : 0;
  const seekTo = ({ x }: { x: number }) => seek(x / TRACK_WIDTH);
  const scrub = Gesture.Race(
    Gesture.Tap().runOnJS(true).onEnd(seekTo),
    Gesture.Pan().runOnJS(true).activeOffsetX([-8, 8]).onUpdate(seekTo),
  );
  const length = duration > 0 ? stopwatch(Math.round(duration)) : 'Voice message';

  return (
    <Row gap="xs">
      {phase === 'paused' ? (
        <IconButton icon={PlayIcon} label="Play voice message" ink={ink} onPress={play} />
      ) : (
        <IconButton icon={PauseIcon} label="Pause voice message" ink={ink} onPress={pause} />
      )}
      <GestureDetector gesture={scrub} touchAction="pan-y">
        <View
          accessible
          role="slider"
          aria-label="Position"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(played * 100)}
          accessibilityActions={STEPS}
          onAccessibilityAction={({ nativeEvent }) =>
            seek(played + (nativeEvent.actionName === 'increment' ? 0.1 : -0.1))
          }
          style={styles.track}
        >
          <Waveform levels={levels} ink={ink} played={played} />
          <Text variant="small" ink={ink} numberOfLines={1}>
            {phase === 'loading' ? 'Loading…' : position > 0 ? `${stopwatch(position)} / ${length}` : length}
          </Text>
        </View>
      </GestureDetector>
      <Touch aria-label={`Speed ${speed}×`} onPress={nextSpeed} style={styles.speed}>
        <Text variant="label" ink={ink} centred>
          {speed}×
        </Text>
      </Touch>
    </Row>
  );
}

const styles = StyleSheet.create({
  speed: { justifyContent: 'center' },
  track: { gap: 2, justifyContent: 'center', minHeight: TOUCH_TARGET, width: TRACK_WIDTH },
});
