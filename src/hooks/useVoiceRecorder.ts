import { useAudioRecorder } from 'expo-audio';
import { useLayoutEffect, useMemo } from 'react';
import { bestEffort } from '../lib/async';
import { createVoiceRecording, VOICE_FORMAT } from '../media/voiceRecording';
import { useSession } from '../providers/services';
import { toast, toastError } from '../ui';
import { usePermissions } from './useDevice';
import { useObservable } from './useObservable';

export function useVoiceRecorder(conversationId: string) {
  const { sound, replies, device } = useSession();
  const { files } = device;
  const permissions = usePermissions();
  const recorder = useAudioRecorder(VOICE_FORMAT);
  const recording = useMemo(() => createVoiceRecording(recorder, sound, files.discard), [recorder, sound, files]);
  // A layout effect, so that it stops before Expo releases the recorder.
  useLayoutEffect(() => () => bestEffort(recording.cancel()), [recording]);

  async function start() {
    if (permissions.microphone === 'granted') return recording.start();
    // The system's question takes the finger off the button, so this press records nothing either way.
    if (await permissions.obtain('microphone')) return;
    toast('Voice messages need the microphone', 'danger', {
      label: 'Open Settings',
      onPress: () => bestEffort(device.permissions.openSettings()),
    });
  }

  async function send() {
    const take = await recording.finish();
    if (!take) return permissions.microphone === 'granted' && toast('Hold the microphone to record, release to send');
    const { uri, mimeType, durationSec, levels } = take;
    const bytes = await files.read(uri);
    await replies.send(
      conversationId,
      { kind: 'audio', durationSec, media: { mimeType, size: bytes.length, levels } },
      bytes,
    );
    files.discard(uri);
  }

  return {
    ...useObservable(recording),
    start: () => void start().catch(toastError),
    send: () => void send().catch(toastError),
    cancel: () => bestEffort(recording.cancel()),
  };
}
export type VoiceRecorder = ReturnType<typeof useVoiceRecorder>;
