import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { carriesMedia } from '../../domain/channel';
import type { Conversation } from '../../domain/conversation';
import { MAX_TEXT_LENGTH } from '../../domain/limits';
import { isSlashCommand, personalise } from '../../domain/quickReply';
import type { useComposer } from '../../hooks/useComposer';
import { useVoiceRecorder } from '../../hooks/useVoiceRecorder';
import { space } from '../../theme';
import { IconButton, Input, Row, SendHorizontalIcon, StickyNoteIcon, Text, ZapIcon } from '../../ui';
import { AttachButton } from './AttachButton';
import { HoldToRecord, RecordingBar } from './Recording';
import { ReplySuggestions } from './ReplySuggestions';

const COUNTER_FROM = MAX_TEXT_LENGTH - 200;

type Props = { conversation: Conversation; composer: ReturnType<typeof useComposer> };

export function Writer({ conversation, composer }: Props) {
  const { draft, changeDraft, sendDraft } = composer;
  const recorder = useVoiceRecorder(conversation.id);
  const [isHolding, setHolding] = useState(false);
  const { text, isNote } = draft;
  const length = text.trim().length;
  const isRecording = recorder.phase !== 'idle';
  const offersMedia = carriesMedia(conversation.channel) && !isNote;
  // The button must stay mounted for as long as a finger is on it.
  const showsMicrophone = isHolding || (offersMedia && length === 0 && !isRecording);

  return (
    <>
      {isSlashCommand(text) && (
        <ReplySuggestions
          typed={text}
          onPick={(reply) => changeDraft({ text: personalise(reply, conversation.contactName) })}
        />
      )}
      {!isRecording && (
        <Input
          multiline
          label={isNote ? 'Note' : 'Message'}
          placeholder={isNote ? 'Only your team sees this note' : 'Reply, or type / for quick replies'}
          value={text}
          onChangeText={(typed) => changeDraft({ text: typed })}
          style={styles.input}
        />
      )}
      <Row style={styles.tools}>
        {isRecording ? (
          <RecordingBar recorder={recorder} isHolding={isHolding} />
        ) : (
          <Row grow>
            {offersMedia && <AttachButton composer={composer} onRecord={recorder.start} />}
            <IconButton
              icon={ZapIcon}
              label="Quick replies"
              disabled={length > 0}
              onPress={() => changeDraft({ text: '/' })}
            />
            <IconButton
              icon={StickyNoteIcon}
              label="Private note"
              role="switch"
              aria-checked={isNote}
              ink={isNote ? 'warning' : 'secondary'}
              ground={isNote ? 'surface' : undefined}
              onPress={() => changeDraft({ isNote: !isNote })}
            />
            {length >= COUNTER_FROM && (
              <Text grow variant="label" ink={length > MAX_TEXT_LENGTH ? 'danger' : 'secondary'} centred>
                {length} / {MAX_TEXT_LENGTH}
              </Text>
            )}
          </Row>
        )}
        {showsMicrophone ? (
          <HoldToRecord recorder={recorder} onHold={setHolding} />
        ) : (
          <IconButton
            icon={SendHorizontalIcon}
            label={isNote ? 'Save note' : 'Send'}
            ink="onFill"
            ground="accentFill"
            disabled={!isRecording && length === 0}
            onPress={isRecording ? recorder.send : sendDraft}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 140, paddingHorizontal: space.lg, paddingTop: space.md, textAlignVertical: 'top' },
  tools: { padding: 6 },
});
