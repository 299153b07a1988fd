import type { CallRecord } from '../../domain/callRecord';
import { stopwatch } from '../../lib/format';
import type { Tone } from '../../theme';
import { PhoneIncomingIcon, PhoneMissedIcon, PhoneOffIcon, PhoneOutgoingIcon, type IconType } from '../../ui';

export function describeCall({ direction, result, durationSec }: CallRecord): {
  label: string;
  icon: IconType;
  tone: Tone;
} {
  const length = stopwatch(durationSec);
  if (result === 'failed') {
    return { label: durationSec > 0 ? `Dropped call · ${length}` : 'Failed call', icon: PhoneOffIcon, tone: 'warning' };
  }
  if (direction === 'out') {
    const label = { answered: `Outgoing call · ${length}`, missed: 'No answer', declined: 'Line busy' }[result];
    return { label, icon: PhoneOutgoingIcon, tone: result === 'answered' ? 'accent' : 'secondary' };
  }
  if (result === 'missed') return { label: 'Missed call', icon: PhoneMissedIcon, tone: 'danger' };
  if (result === 'declined') return { label: 'Declined call', icon: PhoneOffIcon, tone: 'secondary' };
  return { label: `Incoming call · ${length}`, icon: PhoneIncomingIcon, tone: 'success' };
}
