import { Image } from 'expo-image';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Message } from '../../domain/message';
import { useImage, useShareMedia } from '../../hooks/useMedia';
import { fileSize } from '../../lib/format';
import { corner, space, usePalette } from '../../theme';
import { Column, FileTextIcon, Text, Touch, type Ink } from '../../ui';
import { PhotoViewer } from './PhotoViewer';

export function PhotoAttachment({ message }: { message: Message }) {
  const palette = usePalette();
  const { uri, hasFailed, retry } = useImage(message);
  const share = useShareMedia(message);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Touch
        aria-label={uri ? 'View photo' : 'Load photo'}
        onPress={uri ? () => setOpen(true) : retry}
        style={[styles.photo, { backgroundColor: palette.inset }]}
      >
        {/* Expo's own disk cache would keep a copy that signing out does not delete. */}
        {uri && <Image source={uri} accessibilityLabel="Photo" cachePolicy="memory" style={StyleSheet.absoluteFill} />}
        {!uri && !hasFailed && <ActivityIndicator aria-hidden color={palette.secondary} />}
        {hasFailed && (
          <Text variant="caption" ink="secondary">
            Tap to load the photo
          </Text>
        )}
      </Touch>
      {isOpen && uri && <PhotoViewer uri={uri} onShare={share} onClose={() => setOpen(false)} />}
    </>
  );
}

export function FileAttachment({ message, ink }: { message: Message; ink: Ink }) {
  const { fileName = 'File', size = 0 } = message.media ?? {};
  return (
    <Touch accessibilityHint="Opens the file" onPress={useShareMedia(message)} style={styles.file}>
      <FileTextIcon color={usePalette()[ink]} size={28} />
      <Column style={styles.name}>
        <Text variant="strong" ink={ink} numberOfLines={2}>
          {fileName}
        </Text>
        <Text variant="small" ink={ink}>
          {fileSize(size)}
        </Text>
      </Column>
    </Touch>
  );
}

const styles = StyleSheet.create({
  file: { alignItems: 'center', flexDirection: 'row', gap: space.sm },
  name: { flexShrink: 1 },
  // A fixed size, so that the thread does not move when a photo loads.
  photo: {
    alignItems: 'center',
    borderRadius: corner.field,
    height: 160,
    justifyContent: 'center',
    marginTop: space.xs,
    overflow: 'hidden',
    width: 220,
  },
});
