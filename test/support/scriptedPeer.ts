import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { join } from 'node:path';
import { HOST, SIP_PORTS, sipDomainOf } from '../../dev/addresses';
import { ROOT, startProgram } from '../../dev/launcher/programs';
import { SAMPLE_RATE, sine } from '../../scripts/tone';
import { MU_LAW, pitchOf } from './pitch';

export const SCRIPTED_NUMBER = '+15559990000';
export const SCRIPTED_PITCH = 880;

const nearestByte = (sample: number) =>
  MU_LAW.reduce((best, level, byte) => (Math.abs(level - sample) < Math.abs(MU_LAW[best] - sample) ? byte : best), 0);
const ONE_SECOND = Buffer.from(
  Array.from({ length: SAMPLE_RATE }, (_, at) => nearestByte(32767 * sine(SCRIPTED_PITCH)(at / SAMPLE_RATE))),
);

/** SIPp runs a scenario from test/calls/scenarios, and a socket here answers each RTP packet with one of a tone. */
export async function runScenario(name: string, workspaceId: string, keys: Record<string, string> = {}) {
  let heard: number[] = [];
  let packets = 0;
  const media = createSocket('udp4').bind(0, HOST).unref();
  media.on('message', (packet, sender) => {
    if ((packet[1] & 127) !== 0) return;
    heard = [...heard.slice(-640), ...Array.from(packet.subarray(-160), (byte) => MU_LAW[byte])];
    const header = Buffer.from([0x80, 0, ...packet.subarray(2, 8), 1, 2, 3, 4]);
    const offset = (packets++ * 160) % SAMPLE_RATE;
    media.send([header, ONE_SECOND.subarray(offset, offset + 160)], sender.port, HOST);
  });
  await once(media, 'listening');

  const allKeys = { domain: sipDomainOf(workspaceId), rtp: String(media.address().port), ...keys };
  const sipp = startProgram('sipp', [
    ...[
      '-sf',
      join(ROOT, 'test/calls/scenarios', `${name}.xml`),
      '-m',
      '1',
      '-nostdin',
      '-timeout',
      '60s',
      '-timeout_error',
    ],
    ...['-i', HOST, '-ci', HOST, '-p', String(SIP_PORTS.script), `${HOST}:${SIP_PORTS.trunk}`],
    ...Object.entries(allKeys).flatMap((pair) => ['-key', ...pair]),
  ]);
  process.once('exit', () => void sipp.stop('SIGKILL'));

  return {
    pitchHeard: () => (heard.length >= 800 ? pitchOf(heard) : null),
    forget: () => void (heard = []),
    finished: () => sipp.finished().finally(() => media.close()),
  };
}
