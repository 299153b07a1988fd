import { AudioQuality, IOSOutputFormat, type AudioRecorder, type RecordingOptions } from 'expo-audio';
import { MAX_VOICE_SECONDS, MIN_VOICE_SECONDS, SECOND } from '../domain/limits';
import { levelOf, toBars } from '../domain/waveform';
import { createLane } from '../lib/async';
import { createStore, type Stop } from '../lib/store';
import type { SoundOwner } from './soundOwner';

export const VOICE_FORMAT: RecordingOptions = {
  extension: '.m4a',
  numberOfChannels: 1,
  bitRate: 32_000,
  sampleRate: 22_050,
  isMeteringEnabled: true,
  android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.MEDIUM },
  web: { mimeType: 'audio/webm', bitsPerSecond: 32_000 },
};

const METER_INTERVAL = SECOND / 10;

export type Take = { uri: string; mimeType: string; durationSec: number; levels: number[] };

/** `stopped` holds a take that a call or the time limit ended, until the agent sends or discards it. */
export type RecordingState = { phase: 'idle' | 'recording' | 'stopped'; seconds: number; levels: number[] };
const IDLE: RecordingState = { phase: 'idle', seconds: 0, levels: [] };

type Recorder = Pick<AudioRecorder, 'prepareToRecordAsync' | 'record' | 'stop' | 'getStatus' | 'uri'>;

export function createVoiceRecording(recorder: Recorder, sound: SoundOwner, discardFile: (uri: string) => void) {
  const { get, listen, set } = createStore(IDLE);
  // A quick tap releases the button while the recorder is still starting.
  const inTurn = createLane();
  let running: { startedAt: number; meter: ReturnType<typeof setInterval>; release: Stop } | undefined;
  let take: Take | null = null;

  // By the clock, because the recorder reports no length once it has stopped.
  const elapsed = (startedAt: number) => Math.min((Date.now() - startedAt) / SECOND, MAX_VOICE_SECONDS);

  async function halt() {
    if (!running) return;
    const { startedAt, meter, release } = running;
    const seconds = elapsed(startedAt);
    running = undefined;
    clearInterval(meter);
    try {
      await recorder.stop();
      const { uri } = recorder;
      if (uri && seconds < MIN_VOICE_SECONDS) discardFile(uri);
      else if (uri) {
        const mimeType = uri.endsWith(VOICE_FORMAT.extension) ? 'audio/mp4' : 'audio/webm';
        take = { uri, mimeType, durationSec: Math.round(seconds), levels: toBars(get().levels) };
      }
    } finally {
      release();
      set(take ? { ...get(), phase: 'stopped', seconds } : IDLE);
    }
  }

  function interrupt() {
    // Not left to wait its turn: the recorder has to stop before the call rings.
    const halted = halt().catch(() => {});
    void inTurn(() => halted);
  }

  async function start() {
    if (get().phase !== 'idle') return;
    let isInterrupted = false;
    const { ready, release } = sound.take('record', () => {
      isInterrupted = true;
      interrupt();
    });
    try {
      await ready;
      await recorder.prepareToRecordAsync();
      recorder.record();
    } catch (error) {
      release();
      throw error;
    }

    const startedAt = Date.now();
    const meter = setInterval(() => {
      const level = levelOf(recorder.getStatus().metering ?? -Infinity);
      set({ phase: 'recording', seconds: elapsed(startedAt), levels: [...get().levels, level] });
      if (get().seconds >= MAX_VOICE_SECONDS) interrupt();
    }, METER_INTERVAL);
    running = { startedAt, meter, release };
    set({ ...IDLE, phase: 'recording' });
    if (isInterrupted) await halt();
  }

  /** Resolves to null when the take was under a second. */
  const finish = () =>
    inTurn(async () => {
      await halt();
      const finished = take;
      take = null;
      set(IDLE);
      return finished;
    });

  return {
    get,
    listen,
    start: () => inTurn(start),
    finish,
    async cancel() {
      const unwanted = await finish();
      if (unwanted) discardFile(unwanted.uri);
    },
  };
}
