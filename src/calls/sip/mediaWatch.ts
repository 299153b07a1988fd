import { RECONNECT_TIMEOUT, SECOND } from '../../domain/limits';

/** A held or silent far end sends no audio, but still answers ICE's checks every 2.5 s. */
const SILENCE = 3.5 * SECOND;
const LOSS_WINDOW = 4 * SECOND;
const WEAK = { loss: 0.05, jitterSec: 0.06, roundTripSec: 0.45 };

export type MediaSample = { received: number; lost: number; checks: number; jitterSec: number; roundTripSec: number };

export async function sampleMedia(connection: RTCPeerConnection): Promise<MediaSample> {
  const sample = { received: 0, lost: 0, checks: 0, jitterSec: 0, roundTripSec: 0 };
  (await connection.getStats()).forEach((report) => {
    if (report.type === 'inbound-rtp') {
      sample.received += report.packetsReceived ?? 0;
      sample.lost += report.packetsLost ?? 0;
      sample.jitterSec = report.jitter ?? 0;
    } else if (report.type === 'candidate-pair') {
      sample.checks += report.responsesReceived ?? 0;
      if (report.nominated) sample.roundTripSec = report.currentRoundTripTime ?? 0;
    }
  });
  return sample;
}

/** Judges a call's media from its packet counts. Neither jssip nor WebRTC ends a dead call in useful time. */
export function createMediaWatch(startedAt: number) {
  let recent: (MediaSample & { at: number })[] = [];
  let last: MediaSample | undefined;
  let heardAt = startedAt;

  return (sample: MediaSample, now: number) => {
    if (sample.received > (last?.received ?? 0) || sample.checks > (last?.checks ?? 0)) heardAt = now;
    last = sample;
    recent = [...recent.filter(({ at }) => now - at <= LOSS_WINDOW), { ...sample, at: now }];

    const first = recent[0] ?? sample;
    const lost = sample.lost - first.lost;
    const loss = lost > 2 ? lost / (lost + sample.received - first.received) : 0;
    return {
      silent: now - heardAt >= SILENCE,
      dead: now - heardAt >= RECONNECT_TIMEOUT,
      weak: loss > WEAK.loss || sample.jitterSec > WEAK.jitterSec || sample.roundTripSec > WEAK.roundTripSec,
    };
  };
}
