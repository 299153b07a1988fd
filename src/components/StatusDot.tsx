import { View } from 'react-native';
import type { AgentStatus } from '../domain/agent';
import { usePalette, type Tone } from '../theme';

export const STATUSES: Record<AgentStatus, { label: string; tone: Tone }> = {
  available: { label: 'Available', tone: 'success' },
  busy: { label: 'Busy', tone: 'danger' },
  away: { label: 'Away', tone: 'warning' },
  offline: { label: 'Offline', tone: 'secondary' },
  onCall: { label: 'On a call', tone: 'accent' },
};

export function StatusDot({ status, size = 12 }: { status: AgentStatus; size?: number }) {
  const backgroundColor = usePalette()[STATUSES[status].tone];
  return <View style={{ backgroundColor, borderRadius: size, height: size, width: size }} />;
}
