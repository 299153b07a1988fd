import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import { levelOf, WAVEFORM_BARS } from '../domain/waveform';
import { createStore, type Stop } from '../lib/store';
import type { SoundOwner } from './soundOwner';

const SPEEDS = [1, 1.5, 2];

type Voice = { durationSec?: number; levels?: number[]; load(): Promise<string> };

/** One voice message's player. It holds a native player only while it sounds. */
export function createVoicePlayback(voice: Voice, sound: SoundOwner) {
  const { get, listen, set } = createStore({
    phase: 'paused' as 'paused' | 'loading' | 'playing' | 'unplayable',
    position: 0,
    duration: voice.durationSec ?? 0,
    speed: 1,
    levels: voice.levels ?? new Array<number>(WAVEFORM_BARS).fill(0),
  });
  const update = (changes: Partial<ReturnType<typeof get>>) => set({ ...get(), ...changes });
  let turn: { player?: AudioPlayer; release: Stop } | undefined;

  function pause(changes: Partial<ReturnType<typeof get>> = {}) {
    const ending = turn;
    turn = undefined;
    ending?.player?.pause();
    ending?.player?.remove();
    ending?.release();
    update({ phase: 'paused', ...changes });
  }

  /** A customer's message comes without levels, so its waveform is drawn from the sound as it plays. */
  function measure(player: AudioPlayer) {
    player.setAudioSamplingEnabled(true);
    player.addListener('audioSampleUpdate', ({ channels }) => {
      const { position, duration, levels } = get();
      const frames = channels[0]?.frames ?? [];
      const level = levelOf(10 * Math.log10(frames.reduce((sum, frame) => sum + frame * frame, 0) / frames.length));
      const bar = Math.floor((position / duration) * WAVEFORM_BARS);
      if (level > (levels[bar] ?? 1)) update({ levels: levels.map((old, index) => (index === bar ? level : old)) });
    });
  }

  async function play() {
    const { ready, release } = sound.take('play', pause);
    const mine: NonNullable<typeof turn> = (turn = { release });
    update({ phase: 'loading' });
    try {
      const [uri] = await Promise.all([voice.load(), ready]);
      if (turn !== mine) return;
      // Otherwise Expo deactivates the audio session when this stops, even underneath a call.
      const player = (mine.player = createAudioPlayer({ uri }, { updateInterval: 100, keepAudioSessionActive: true }));
      player.addListener('playbackStatusUpdate', ({ error, didJustFinish, playing, currentTime, duration }) => {
        if (turn !== mine) return;
        if (error || didJustFinish) pause(error ? { phase: 'unplayable' } : { position: 0 });
        else if (playing) update({ position: currentTime, ...(duration > 0 && duration < Infinity && { duration }) });
      });
      if (!voice.levels) measure(player);
      player.setPlaybackRate(get().speed, 'high');
      if (get().position > 0) await player.seekTo(get().position);
      if (turn !== mine) return;
      player.play();
      update({ phase: 'playing' });
    } catch (error) {
      if (turn === mine) pause();
      throw error;
    }
  }

  return {
    get,
    listen,
    play,
    pause: () => pause(),

    seek(share: number) {
      update({ position: Math.min(1, Math.max(0, share)) * get().duration });
      void turn?.player?.seekTo(get().position);
    },

    nextSpeed() {
      update({ speed: SPEEDS[(SPEEDS.indexOf(get().speed) + 1) % SPEEDS.length] });
      turn?.player?.setPlaybackRate(get().speed, 'high');
    },
  };
}
