import { setAudioModeAsync } from 'expo-audio';
import { Refusal } from '../domain/refusal';
import { bestEffort, createLane } from '../lib/async';
import type { Observable, Stop } from '../lib/store';

/** Lets one player or recorder sound at a time, and none during a call. Only this sets the audio mode. */
export function createSoundOwner(hasCalls: Observable<boolean>) {
  const inOrder = createLane();
  let holder: { use: 'play' | 'record'; interrupt(): void } | undefined;
  let appliedRecording: boolean | undefined;

  // A change of mode under a call would take the audio session from it, so one that is due waits for the hang-up.
  const applyMode = () =>
    inOrder(async () => {
      const allowsRecording = holder?.use === 'record';
      if (hasCalls.get() || allowsRecording === appliedRecording) return;
      await setAudioModeAsync({ allowsRecording, playsInSilentMode: true, interruptionMode: 'doNotMix' });
      appliedRecording = allowsRecording;
    });

  function interrupt() {
    const previous = holder;
    holder = undefined;
    previous?.interrupt();
  }

  hasCalls.listen((isBusy) => {
    if (!isBusy) return bestEffort(applyMode());
    interrupt();
    appliedRecording = undefined;
  });

  return {
    interrupt,

    /** Takes the sound from whoever has it. `ready` resolves once the audio mode suits the use. */
    take(use: 'play' | 'record', onInterrupt: () => void): { ready: Promise<void>; release: Stop } {
      if (hasCalls.get()) throw new Refusal('Voice messages are off during a call');
      interrupt();
      const mine = (holder = { use, interrupt: onInterrupt });
      return {
        ready: applyMode(),
        // Left in recording mode, an iPhone plays everything faintly through the earpiece.
        release() {
          if (holder === mine) holder = undefined;
          bestEffort(applyMode());
        },
      };
    },
  };
}
export type SoundOwner = ReturnType<typeof createSoundOwner>;
