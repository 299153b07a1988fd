import { StyleSheet, View } from 'react-native';
import type { CallBack } from '../../domain/callBack';
import { showNumber } from '../../domain/phoneNumber';
import { memberName } from '../../domain/workspace';
import { useAgent, useTeam } from '../../hooks/useAccount';
import { useCallBackActions, useCallBacks } from '../../hooks/useCallHistory';
import { counted } from '../../lib/format';
import { space } from '../../theme';
import { Column, IconButton, PhoneIcon, Row, Text, Undo2Icon, useConfirm, XIcon } from '../../ui';
import { WaitTag } from '../WaitTag';

function CallBackRow({ callBack }: { callBack: CallBack }) {
  const { number, contactName, missedCount, waitingSince, takenBy } = callBack;
  const team = useTeam();
  const confirm = useConfirm();
  const actions = useCallBackActions(callBack);
  const isOwn = takenBy === useAgent().id;
  const name = contactName ?? showNumber(number);
  const who = isOwn ? 'You are' : `${memberName(team, takenBy)} is`;

  async function dismiss() {
    const question = {
      title: 'Dismiss this call-back?',
      body: `${name} leaves the whole team’s list.`,
      yes: 'Dismiss',
    };
    if (await confirm(question)) actions.dismiss();
  }

  return (
    <Row testID="call-back" gap="xs" style={styles.row}>
      <Column grow gap="xs">
        <Text variant="strong" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Row style={styles.detail}>
          <WaitTag since={waitingSince} />
          <Text variant="caption" ink="secondary">
            {takenBy ? `${who} calling back` : counted(missedCount, 'call')}
          </Text>
        </Row>
      </Column>
      {isOwn && <IconButton icon={Undo2Icon} label={`Leave ${name} to the team`} onPress={actions.release} />}
      {!takenBy && <IconButton icon={XIcon} label={`Dismiss ${name}`} onPress={dismiss} />}
      {(isOwn || !takenBy) && (
        <IconButton
          icon={PhoneIcon}
          label={`Call back ${name}`}
          ink="success"
          ground="successTint"
          onPress={actions.call}
        />
      )}
    </Row>
  );
}

function Heading({ children }: { children: string }) {
  return (
    <Text role="heading" variant="label" ink="secondary" style={styles.heading}>
      {children}
    </Text>
  );
}

/** The team's list, above the agent's own recent calls. */
export function CallBacks() {
  const callBacks = useCallBacks();
  if (callBacks.length === 0) return null;
  return (
    <View>
      <Heading>{`To call back · ${callBacks.length}`}</Heading>
      {callBacks.map((callBack) => (
        <CallBackRow key={callBack.id} callBack={callBack} />
      ))}
      <Heading>Recent calls</Heading>
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { columnGap: space.sm, flexWrap: 'wrap' },
  heading: { paddingBottom: space.xs, paddingHorizontal: space.lg, paddingTop: space.md },
  name: { textAlign: 'left' },
  row: { paddingLeft: space.lg, paddingRight: space.md, paddingVertical: space.sm },
});
