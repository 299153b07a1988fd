import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { CUSTOMER_MEDIA_PORTS } from '../../dev/addresses';
import { findProgram } from '../../dev/launcher/programs';
import { MU_LAW, pitchOf } from './pitch';

// A capture has a header, then a record per packet. A 20 ms packet of G.711 ends in its 160 samples.
const CAPTURE_HEADER = 24;
const FRAME = 214;
const RECORD = 16 + FRAME;

/** Decodes the RTP that reaches the customer's phone. baresip's own recorder stops for good at the first hold. */
export async function tapCustomersLine() {
  const filter = `udp dst portrange ${CUSTOMER_MEDIA_PORTS} and len == ${FRAME}`;
  const tcpdump = spawn(findProgram('tcpdump'), [
    '-i',
    'lo',
    '-Z',
    'root',
    '--immediate-mode',
    '-U',
    '-w',
    '-',
    filter,
  ]);
  let samples: number[] = [];
  let unread = Buffer.alloc(RECORD - CAPTURE_HEADER);
  tcpdump.stdout.on('data', (chunk) => {
    for (unread = Buffer.concat([unread, chunk]); unread.length >= RECORD; unread = unread.subarray(RECORD)) {
      samples = [...samples.slice(-640), ...Array.from(unread.subarray(RECORD - 160, RECORD), (byte) => MU_LAW[byte])];
    }
  });
  await once(tcpdump.stderr, 'data');

  return {
    forget: () => void (samples = []),
    pitch: () => (samples.length >= 800 ? pitchOf(samples) : 'no packets'),
    stop: () => tcpdump.kill(),
  };
}
