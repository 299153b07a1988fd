import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Message } from '../domain/message';
import { createVoicePlayback } from '../media/voicePlayback';
import { useSession } from '../providers/services';
import { toastError } from '../ui';
import { useOnline } from './useDevice';
import { useObservable } from './useObservable';

export function useImage(message: Message) {
  const { media } = useSession();
  const { data, isError, refetch } = useQuery({
    queryKey: ['media', message.id, useOnline()],
    queryFn: () => media.uriOf(message),
    gcTime: 0,
  });
  return { uri: data, hasFailed: isError, retry: () => void refetch() };
}

/** Opens the system's share sheet, from which a file can be viewed or saved. */
export function useShareMedia(message: Message) {
  const { media, device } = useSession();
  const { mimeType = '', fileName = 'Attachment' } = message.media ?? {};
  return () =>
    void media
      .uriOf(message)
      .then((uri) => device.files.share(uri, mimeType, fileName))
      .catch(toastError);
}

/** The component must be keyed by the message's id, since list rows are recycled. */
export function useVoicePlayback(message: Message) {
  const { media, sound } = useSession();
  const [playback] = useState(() =>
    createVoicePlayback(
      { durationSec: message.durationSec, levels: message.media?.levels, load: () => media.uriOf(message) },
      sound,
    ),
  );
  useEffect(() => playback.pause, [playback]);
  const { pause, seek, nextSpeed } = playback;
  return { ...useObservable(playback), pause, seek, nextSpeed, play: () => void playback.play().catch(toastError) };
}
