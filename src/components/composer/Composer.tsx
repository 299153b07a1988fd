import { StyleSheet, View } from 'react-native';
import { needsTemplate } from '../../domain/channel';
import type { Conversation } from '../../domain/conversation';
import { memberName } from '../../domain/workspace';
import { useAgent, useTeam } from '../../hooks/useAccount';
import { useComposer } from '../../hooks/useComposer';
import { useChangeConversation, type Customer } from '../../hooks/useConversation';
import { useNow } from '../../hooks/useNow';
import { corner, space, usePalette } from '../../theme';
import { Button } from '../../ui';
import { ClosedWindow } from './ClosedWindow';
import { Obstacle } from './Obstacle';
import { Writer } from './Writer';

/** The place to write, or what has to happen before the agent can reply. A note can always be written. */
export function Composer({ conversation, customer }: { conversation: Conversation; customer: Customer }) {
  const { state, assigneeId } = conversation;
  const palette = usePalette();
  const agent = useAgent();
  const team = useTeam();
  const composer = useComposer(conversation);
  const change = useChangeConversation(conversation);
  const isWindowClosed = needsTemplate(conversation, useNow());
  const { isNote } = composer.draft;
  const onNote = () => composer.changeDraft({ isNote: true });

  function obstacle() {
    if (state === 'closed') {
      return (
        <Obstacle text="This conversation is closed." onNote={onNote}>
          <Button label="Reopen" onPress={() => change({ type: 'reopen' })} />
        </Obstacle>
      );
    }
    if (assigneeId && assigneeId !== agent.id) {
      return (
        <Obstacle
          text={`${memberName(team, assigneeId)} has this conversation. Take it over to reply.`}
          onNote={onNote}
        >
          <Button label="Assign to me" onPress={() => change({ type: 'reassign', assigneeId: agent.id })} />
        </Obstacle>
      );
    }
    return isWindowClosed && <ClosedWindow customer={customer} onSend={composer.send} onNote={onNote} />;
  }

  const colours = isNote
    ? { backgroundColor: palette.warningTint, borderColor: palette.warning }
    : { backgroundColor: palette.surface, borderColor: palette.border };
  return (
    <View style={[styles.card, colours]}>
      {(!isNote && obstacle()) || <Writer conversation={conversation} composer={composer} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: corner.sheet, borderWidth: 1, margin: space.sm, marginTop: 0, overflow: 'hidden' },
});
