import { StyleSheet } from 'react-native';
import { partyLabel, type Call } from '../../calls/call';
import { takesQueueCalls } from '../../domain/agent';
import { useChosenStatus } from '../../hooks/useAccount';
import { useCallActions } from '../../hooks/useCalls';
import { space } from '../../theme';
import { PhoneIcon, PhoneOffIcon, Row, Tag, Text } from '../../ui';
import { STATUSES } from '../StatusDot';
import { CallParty, CallStage } from './CallStage';
import { RoundControl } from './RoundControl';

export function IncomingCall({ call, current }: { call: Call; current?: Call }) {
  const { answer, hangUp } = useCallActions();
  const [status] = useChosenStatus();
  return (
    <CallStage label="Incoming call">
      <CallParty call={call}>
        <Tag tone="accent" label={call.queue ? 'Incoming queue call' : 'Incoming call'} />
        {!takesQueueCalls(status) && (
          <Tag tone="warning" label={`You are ${STATUSES[status].label}, but this call is to your extension`} />
        )}
        {current && (
          <Text variant="caption" ink="secondary" centred>
            Accepting puts {partyLabel(current)} on hold
          </Text>
        )}
      </CallParty>
      <Row style={styles.answers}>
        <RoundControl icon={PhoneOffIcon} label="Decline" fill="dangerFill" onPress={() => hangUp(call.id)} />
        <RoundControl icon={PhoneIcon} label="Accept" fill="successFill" onPress={() => answer(call.id)} />
      </Row>
    </CallStage>
  );
}

const styles = StyleSheet.create({
  answers: { paddingBottom: space.xl },
});
