import { Image } from 'expo-image';
import type { Attachment } from '../../hooks/useComposer';
import { fileSize } from '../../lib/format';
import { Button, Sheet, Text } from '../../ui';

type Props = { attachment: Attachment; onSend(): void; onClose(): void };

/** A picker returns on one tap, and what has reached a customer cannot be taken back. */
export function AttachmentPreview({ attachment: { uri, content }, onSend, onClose }: Props) {
  const isPhoto = content.kind === 'image';
  return (
    <Sheet padded title={isPhoto ? 'Send this photo?' : 'Send this file?'} onClose={onClose}>
      {isPhoto && (
        <Image
          source={uri}
          accessibilityLabel="Photo"
          cachePolicy="none"
          contentFit="contain"
          style={{ height: 240 }}
        />
      )}
      <Text ink="secondary" centred>
        {content.media?.fileName} · {fileSize(content.media?.size ?? 0)}
      </Text>
      <Button large label="Send" onPress={onSend} />
    </Sheet>
  );
}
