import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { partyLabel, type Call } from '../../calls/call';
import { useCallActions } from '../../hooks/useCalls';
import {
  Button,
  Card,
  ChevronDownIcon,
  Grid3x3Icon,
  IconButton,
  ListItem,
  MicIcon,
  MicOffIcon,
  PauseIcon,
  PhoneForwardedIcon,
  PhoneOffIcon,
  PlayIcon,
  Row,
  Text,
} from '../../ui';
import { AudioRouteControl } from './AudioRouteControl';
import { progressOf, TalkTime } from './CallProgress';
import { CallParty, CallStage } from './CallStage';
import { RoundControl } from './RoundControl';
import { ToneKeypad } from './ToneKeypad';
import { TransferSheet } from './TransferSheet';

type Props = { call: Call; other?: Call; onMinimise(): void };

export function ActiveCall({ call, other, onMinimise }: Props) {
  const { id, muted, held, answeredAt } = call;
  const { hangUp, setMuted, setHeld, completeTransfer } = useCallActions();
  const [panel, setPanel] = useState<'keypad' | 'transfer' | null>(null);
  const progress = progressOf(call);
  const isBusy = answeredAt === null || call.transferring || other?.transferring;
  const consultation =
    other && [call, other].find(({ consultsFor }) => consultsFor === call.id || consultsFor === other.id);
  const hangUpControl = (
    <RoundControl icon={PhoneOffIcon} label="Hang up" fill="dangerFill" onPress={() => hangUp(id)} />
  );

  return (
    <CallStage label="Active call">
      <IconButton
        icon={ChevronDownIcon}
        label="Minimise call"
        ink="text"
        onPress={onMinimise}
        style={styles.minimise}
      />
      {other && (
        <Card list>
          <ListItem
            oneLine
            title={partyLabel(other)}
            detail={progressOf(other) ?? undefined}
            actions={
              <Button label="Swap" variant="tinted" disabled={isBusy} onPress={() => setHeld(other.id, false)} />
            }
          />
        </Card>
      )}
      <CallParty call={call} compact={panel === 'keypad' || Boolean(other)}>
        {answeredAt !== null && (
          <Text role="timer" variant="title" style={styles.timer}>
            <TalkTime since={answeredAt} />
          </Text>
        )}
        <Text
          aria-live="polite"
          variant="strong"
          ink={call.weak || call.phase === 'reconnecting' ? 'warning' : 'accent'}
        >
          {progress ?? ' '}
        </Text>
      </CallParty>

      {panel === 'keypad' ? (
        <>
          <ToneKeypad callId={id} />
          <Row>
            {hangUpControl}
            <RoundControl on icon={Grid3x3Icon} label="Hide keypad" onPress={() => setPanel(null)} />
          </Row>
        </>
      ) : (
        <>
          <Row>
            <RoundControl
              icon={muted ? MicOffIcon : MicIcon}
              label={muted ? 'Unmute' : 'Mute'}
              on={muted}
              onPress={() => setMuted(id, !muted)}
            />
            <RoundControl icon={Grid3x3Icon} label="Keypad" disabled={isBusy} onPress={() => setPanel('keypad')} />
            <AudioRouteControl />
          </Row>
          <Row>
            <RoundControl
              icon={held ? PlayIcon : PauseIcon}
              label={held ? 'Resume' : 'Hold'}
              on={held}
              disabled={isBusy}
              onPress={() => setHeld(id, !held)}
            />
            {hangUpControl}
            <RoundControl
              icon={PhoneForwardedIcon}
              label={consultation ? 'Complete transfer' : 'Transfer'}
              fill={consultation && 'successFill'}
              disabled={isBusy}
              onPress={() => (consultation ? completeTransfer(consultation.id) : setPanel('transfer'))}
            />
          </Row>
        </>
      )}
      {panel === 'transfer' && <TransferSheet callId={id} mayConsult={!other} onClose={() => setPanel(null)} />}
    </CallStage>
  );
}

const styles = StyleSheet.create({
  minimise: { alignSelf: 'flex-start' },
  timer: { fontVariant: ['tabular-nums'], fontWeight: '500' },
});
