import { mediaDevices, registerGlobals } from 'react-native-webrtc';
import type { CallMedia } from './device';

export function createCallMedia(): CallMedia {
  // jssip looks for WebRTC where a browser keeps it.
  registerGlobals();
  return {
    async openMicrophone() {
      const stream = await mediaDevices.getUserMedia({ audio: true, video: false });
      // Stopping the tracks alone would leave the native microphone open.
      return { stream: stream as unknown as MediaStream, close: () => stream.release(true) };
    },
  };
}
