import { urgency } from '../domain/waiting';
import { useTeam } from '../hooks/useAccount';
import { useNow } from '../hooks/useNow';
import { waitLength } from '../lib/format';
import { ClockIcon, Tag } from '../ui';

const TONES = { fresh: 'secondary', due: 'warning', overdue: 'danger' } as const;

export function useWait(since: number) {
  const now = useNow();
  const level = urgency(since, useTeam(), now);
  // The word changes with the colour, for those who cannot tell amber from red.
  return { tone: TONES[level], label: `${level === 'overdue' ? 'Overdue' : 'Waiting'} ${waitLength(now - since)}` };
}

export function WaitTag({ since }: { since: number }) {
  return <Tag icon={ClockIcon} {...useWait(since)} />;
}
