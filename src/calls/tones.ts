import { stopAll, type Observable, type Stop } from '../lib/store';
import type { Device, Tone } from '../native/device';
import { isEngaged, type Call } from './call';

/** Plays what neither the system call screen nor the far end does. */
export function playCallTones(
  calls: Observable<Call[]>,
  systemOwned: Observable<string[]>,
  { callAudio }: Pick<Device, 'callAudio'>,
): Stop {
  let playing: { tone: Tone; stop: Stop } | undefined;

  function wantedTone(): Tone | undefined {
    const all = calls.get();
    const rings = all.some((call) => call.phase === 'ringing' && !systemOwned.get().includes(call.id));
    if (rings) return all.some(isEngaged) ? 'callWaiting' : 'ringtone';
    return all.some((call) => call.ringback) ? 'ringback' : undefined;
  }

  function follow() {
    const tone = wantedTone();
    if (tone === playing?.tone) return;
    playing?.stop();
    playing = tone && { tone, stop: callAudio.playTone(tone) };
  }

  return stopAll(calls.listen(follow), systemOwned.listen(follow));
}
