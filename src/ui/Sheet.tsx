import { useEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, space, usePalette } from '../theme';
import { IconButton } from './IconButton';
import { XIcon } from './icons';
import { Overlay, Scrim } from './overlay';
import { Row } from './Stack';
import { Text } from './Text';

const DISMISS_DISTANCE = 80;

type Props = { title: string; onClose(): void; padded?: boolean; children: ReactNode };

export function Sheet({ title, onClose, padded, children }: Props) {
  const palette = usePalette();
  const paddingBottom = useSafeAreaInsets().bottom + space.lg;
  const drop = useSharedValue(0);
  const dragged = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => (translationY > DISMISS_DISTANCE ? onClose() : drop.set(withTiming(0))));
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Overlay>
      <Scrim label={title} place="bottom" onClose={onClose}>
        <Animated.View style={[styles.sheet, { backgroundColor: palette.surface }, dragged]}>
          <View style={[styles.handle, { backgroundColor: palette.border }]} />
          <Row style={styles.header}>
            <GestureDetector gesture={drag}>
              <View style={styles.grip}>
                <Text role="heading" variant="heading">
                  {title}
                </Text>
              </View>
            </GestureDetector>
            <IconButton icon={XIcon} label="Dismiss" onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[padded && styles.padded, { paddingBottom }]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </Scrim>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  grip: { flex: 1, padding: space.lg },
  handle: { alignSelf: 'center', borderRadius: corner.pill, height: 4, position: 'absolute', top: space.sm, width: 40 },
  header: { paddingRight: space.sm, paddingTop: space.sm },
  padded: { gap: space.md, paddingHorizontal: space.lg },
  sheet: { borderTopLeftRadius: corner.sheet, borderTopRightRadius: corner.sheet, maxHeight: '88%' },
});
