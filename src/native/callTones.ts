import { createAudioPlayer } from 'expo-audio';
import { Platform, Vibration } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import type { Stop } from '../lib/store';
import type { Tone } from './device';

export function playTone(tone: Tone): Stop {
  if (tone === 'ringtone') {
    InCallManager.startRingtone('_DEFAULT_', [0, 800, 1200], 'default', -1);
    return () => InCallManager.stopRingtone();
  }
  // A ringtone would be heard by the customer on the other call.
  if (tone === 'callWaiting') {
    Vibration.vibrate([0, 300, 3000], true);
    return () => Vibration.cancel();
  }
  if (Platform.OS === 'android') {
    InCallManager.startRingback('_DTMF_');
    return () => InCallManager.stopRingback();
  }
  // On iOS, incall-manager would play a ringtone, and reconfigure the session that CallKit owns.
  const player = createAudioPlayer(require('../../assets/ringback.wav'), { keepAudioSessionActive: true });
  player.loop = true;
  player.play();
  return () => {
    player.pause();
    player.remove();
  };
}
