import type { Call } from '../../calls/call';
import { useSecondsSince } from '../../hooks/useNow';
import { stopwatch } from '../../lib/format';

/** What is happening, when it is anything but talking. */
export function progressOf(call: Call): string | null {
  if (call.phase === 'reconnecting') return 'Reconnecting…';
  if (call.phase === 'connecting') return 'Connecting…';
  if (call.phase === 'dialling') return call.ringback ? 'Ringing…' : 'Calling…';
  if (call.transferring) return 'Transferring…';
  if (call.held) return 'On hold';
  if (call.heldByPeer) return 'They have put you on hold';
  return call.weak ? 'Weak connection' : null;
}

export function TalkTime({ since }: { since: number }) {
  return stopwatch(useSecondsSince(since));
}
