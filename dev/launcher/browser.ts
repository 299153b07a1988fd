import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sine, wavFile } from '../../scripts/tone';
import { buildFolder, findProgram } from './programs';

export const AGENT_PITCH = 440;

/** A Chromium whose microphone plays a steady tone, and that can reach nothing beyond this machine. */
export function browserOptions() {
  const executablePath = process.env.CHROMIUM ?? findProgram('chromium');
  if (!executablePath) throw new Error('Not installed: chromium. Put it on the PATH, or name it in CHROMIUM.');
  const microphone = join(buildFolder('tones'), `${AGENT_PITCH}.wav`);
  if (!existsSync(microphone)) writeFileSync(microphone, wavFile(2, sine(AGENT_PITCH)));
  return {
    executablePath,
    args: [
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      `--use-file-for-fake-audio-capture=${microphone}`,
      '--autoplay-policy=no-user-gesture-required',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      '--disable-gpu',
      '--disable-quic',
    ],
  };
}
