import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CallRecord } from '../../domain/callRecord';
import { MINUTE } from '../../domain/limits';
import type { Message } from '../../domain/message';
import { memberName, type Team } from '../../domain/workspace';
import { useTeam } from '../../hooks/useAccount';
import { useNow } from '../../hooks/useNow';
import { clockTime, dayLabel } from '../../lib/format';
import { space } from '../../theme';
import { Tag, Text } from '../../ui';
import { describeCall } from '../phone/describeCall';

export const DayMarker = memo(function DayMarker({ at }: { at: number }) {
  return (
    <View style={styles.marker}>
      <Tag label={dayLabel(at, useNow(MINUTE))} />
    </View>
  );
});

export const CallMarker = memo(function CallMarker({ record }: { record: CallRecord }) {
  const { label, icon, tone } = describeCall(record);
  const agent = memberName(useTeam(), record.agentId);
  const parts = [label, record.result === 'answered' && agent, clockTime(record.startedAt)];
  return (
    <View style={styles.marker}>
      <Tag icon={icon} tone={tone} label={parts.filter(Boolean).join(' · ')} />
    </View>
  );
});

function describeAssignment({ authorId, assigneeId }: Message, team: Team): string {
  const author = memberName(team, authorId);
  if (!authorId) return 'Returned to Unassigned because its agent was away';
  if (!assigneeId) return `${author} released the conversation`;
  return assigneeId === authorId
    ? `${author} took the conversation`
    : `${author} assigned it to ${memberName(team, assigneeId)}`;
}

export const AssignmentMarker = memo(function AssignmentMarker({ message }: { message: Message }) {
  return (
    <View style={styles.marker}>
      <Text variant="small" ink="secondary" centred>
        {describeAssignment(message, useTeam())} · {clockTime(message.sentAt)}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  marker: { alignItems: 'center', paddingHorizontal: space.xl, paddingVertical: space.sm },
});
