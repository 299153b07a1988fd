import type { AudioRoute, RoutingEvent } from '../../src/domain/audioRoute';
import { createEmitter, stopAll } from '../../src/lib/store';
import type { CallAudio, CallMedia } from '../../src/native/device';
import { handset } from './handset';

const events = createEmitter<RoutingEvent>();

function report() {
  const { accessories, route, atEar } = handset.get();
  const available: AudioRoute[] = ['earpiece', 'speaker', ...accessories];
  events.emit({ type: 'devices', available, current: route && available.includes(route) ? route : null });
  events.emit({ type: 'proximity', atEar });
}

export const callAudio: CallAudio = {
  listen: events.listen,
  select: (route) => handset.set({ route }),

  start() {
    // As on a phone, the routes are reported a moment later.
    const reportSoon = () => queueMicrotask(report);
    reportSoon();
    return stopAll(handset.listen(reportSoon), () => handset.set({ route: null }));
  },

  playTone(tone) {
    handset.set({ tone });
    return () => handset.set({ tone: null });
  },
};

/** The browser's own WebRTC, which plays nothing until it has an element to play into. */
export const callMedia: CallMedia = {
  async openMicrophone() {
    if (handset.get().refused.includes('microphone')) throw new Error('The microphone is refused');
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    return { stream, close: () => stream.getTracks().forEach((track) => track.stop()) };
  },

  play(track) {
    const speaker = Object.assign(new Audio(), { autoplay: true, srcObject: new MediaStream([track]) });
    document.body.append(speaker);
    return () => Object.assign(speaker, { srcObject: null as unknown }).remove();
  },
};
