import type { RTCSession } from 'jssip/lib/RTCSession';

const STUN_PATIENCE = 200;
const TURN_PATIENCE = 1500;

/**
 * jssip sends nothing until every candidate is in, which takes 40 s when one STUN server is dead. This lets it go
 * with the first candidate of the best kind configured, or when that kind has had its time.
 */
export function sendWithFirstGoodCandidate(session: RTCSession, servers: RTCIceServer[]): void {
  const hasTurn = servers.flatMap(({ urls }) => urls).some((url) => url.startsWith('turn'));
  const wanted = hasTurn ? 'relay' : servers.length > 0 ? 'srflx' : 'host';
  let timer: ReturnType<typeof setTimeout> | undefined;

  session.on('icecandidate', ({ candidate, ready }) => {
    // A TCP candidate appears even for an address that has just gone.
    if (new RegExp(` udp .* typ ${wanted}`, 'i').test(candidate.candidate)) ready();
    else timer ??= setTimeout(() => session.isEnded() || ready(), hasTurn ? TURN_PATIENCE : STUN_PATIENCE);
  });
  // Each ICE restart gathers anew.
  session.on('sdp', ({ originator }) => {
    if (originator !== 'local') return;
    clearTimeout(timer);
    timer = undefined;
  });
}
