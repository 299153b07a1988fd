import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { createStore } from '../../src/lib/store';
import { createSoundOwner } from '../../src/media/soundOwner';
import { createVoicePlayback } from '../../src/media/voicePlayback';
import { createVoiceRecording, VOICE_FORMAT } from '../../src/media/voiceRecording';
import { settle } from '../fakes/calling';

jest.mock('expo-audio', () => ({
  ...jest.requireActual('expo-audio/build/RecordingConstants'),
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: jest.fn(() => ({
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    addListener() {},
    setPlaybackRate() {},
  })),
}));
jest.useFakeTimers();
beforeEach(() => jest.clearAllMocks());

const modes = () => setAudioModeAsync.mock.calls.map(([mode]) => mode.allowsRecording);

function start() {
  const hasCalls = createStore(false);
  const sound = createSoundOwner(hasCalls);
  // Like Expo's, it reports no length once it has stopped.
  const recorder = {
    uri: 'file:///take.m4a',
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: jest.fn(),
    getStatus: () => ({ durationMillis: 0, metering: -10 }),
  };
  const discard = jest.fn();
  const recording = createVoiceRecording(recorder, sound, discard);
  const recordFor = (milliseconds: number) => recording.start().then(() => settle(milliseconds));
  return { hasCalls, sound, recorder, discard, recording, recordFor };
}

test('phones record mono AAC at 32 kbps', () => {
  expect(VOICE_FORMAT).toMatchObject({
    numberOfChannels: 1,
    bitRate: 32_000,
    android: { audioEncoder: 'aac' },
    ios: { outputFormat: 'aac ' },
  });
});

test.each([
  [4000, 4],
  [1000, 1],
  [999, undefined],
  [310_000, 300],
])('holding for %i ms gives a take of %s s, and leaves recording mode', async (held, seconds) => {
  const { recording, recorder, recordFor } = start();
  await recordFor(held);
  expect(recorder.stop).toHaveBeenCalledTimes(held > 300_000 ? 1 : 0);
  const take = await recording.finish();
  await settle();
  expect(take).toEqual(
    seconds ? { uri: recorder.uri, mimeType: 'audio/mp4', durationSec: seconds, levels: Array(28).fill(0.8) } : null,
  );
  expect(modes()).toEqual([true, false]);
});

test('cancelling deletes the file and leaves recording mode', async () => {
  const { recording, discard, recordFor } = start();
  await recordFor(3000);
  await recording.cancel();
  await settle();
  expect([discard.mock.calls.length, modes()]).toEqual([1, [true, false]]);
});

test.each(['prepareToRecordAsync', 'stop'])('a failure in %s leaves recording mode', async (step) => {
  const { recording, recorder, recordFor } = start();
  recorder[step].mockRejectedValue(new Error('Busy'));
  await expect(recordFor(2000).then(recording.finish)).rejects.toThrow('Busy');
  await settle();
  expect([recording.get().phase, modes()]).toEqual(['idle', [true, false]]);
});

test('a call stops a recording at once, keeps the take, and leaves the audio mode alone until hang-up', async () => {
  const { hasCalls, recording, recorder, recordFor } = start();
  await recordFor(5000);
  hasCalls.set(true);
  expect(recorder.stop).toHaveBeenCalled();
  await settle(60_000);
  expect(modes()).toEqual([true]);
  hasCalls.set(false);
  await settle();
  expect(modes()).toEqual([true, false]);
  expect(await recording.finish()).toMatchObject({ durationSec: 5 });
});

test('a call stops playback at once, and nothing plays until hang-up', async () => {
  const { hasCalls, sound } = start();
  const playback = createVoicePlayback({ levels: [], load: async () => 'file:///voice.m4a' }, sound);
  await playback.play();
  hasCalls.set(true);
  expect(createAudioPlayer.mock.results[0].value.pause).toHaveBeenCalled();
  await expect(playback.play()).rejects.toThrow('during a call');
  await settle();
  expect(modes()).toEqual([false]);
});
