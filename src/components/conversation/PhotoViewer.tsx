import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IN_CALL, PaletteContext, space } from '../../theme';
import { Button, Column, IconButton, Overlay, Row, Scrim, XIcon } from '../../ui';

type Props = { uri: string; onShare(): void; onClose(): void };

export function PhotoViewer({ uri, onShare, onClose }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const zoomed = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));
  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, 6))),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      if (scale.get() === 1) return;
      x.set(x.get() + changeX);
      y.set(y.get() + changeY);
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => {
        scale.set(withTiming(scale.get() > 1 ? 1 : 2.5));
        x.set(withTiming(0));
        y.set(withTiming(0));
      }),
  );

  return (
    <Overlay>
      <PaletteContext value={IN_CALL}>
        <Scrim label="Photo" place="centre" onClose={onClose}>
          <Column grow style={{ backgroundColor: IN_CALL.page, paddingBottom: bottom, paddingTop: top }}>
            <Row style={styles.bar}>
              <IconButton icon={XIcon} label="Dismiss" ink="text" ground="inset" onPress={onClose} />
              <Button label="Share" variant="tinted" onPress={onShare} />
            </Row>
            <GestureDetector gesture={gestures}>
              <Animated.View style={[styles.fill, zoomed]}>
                <Image
                  source={uri}
                  accessibilityLabel="Photo"
                  cachePolicy="memory"
                  contentFit="contain"
                  style={styles.fill}
                />
              </Animated.View>
            </GestureDetector>
          </Column>
        </Scrim>
      </PaletteContext>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'space-between', padding: space.md, zIndex: 1 },
  fill: { flex: 1 },
});
