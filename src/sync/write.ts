import { savePreferences, saveReadMarker } from '../api/agents';
import { changeCallBack } from '../api/callBacks';
import { saveCallRecord } from '../api/callRecords';
import { writeContact, type ContactChange } from '../api/contacts';
import { changeConversation } from '../api/conversations';
import { createMessage, raiseAttempt, type MessageKey } from '../api/messages';
import { writeQuickReply, type QuickReplyChange } from '../api/quickReplies';
import type { Preferences } from '../domain/agent';
import type { CallBackAction } from '../domain/callBack';
import type { CallRecord } from '../domain/callRecord';
import type { ConversationChange } from '../domain/conversationChange';
import type { SessionContext } from './context';

/** Stored in SQLite as it stands here, so a change of shape needs a migration. Each is safe to run twice. */
export type Write =
  | { kind: 'conversation'; conversationId: string; customer: string; change: ConversationChange }
  | { kind: 'readMarker'; conversationId: string; seenCount: number }
  | ({ kind: 'note'; text: string; writtenAt: number } & MessageKey)
  | ({ kind: 'resend' } & MessageKey)
  | ({ kind: 'contact' } & ContactChange)
  | ({ kind: 'quickReply' } & QuickReplyChange)
  | { kind: 'callBack'; callBackId: string; action: CallBackAction }
  | { kind: 'callRecord'; record: CallRecord }
  | { kind: 'preferences'; changes: Partial<Preferences> };

export function performWrite({ remote, agent, team, workspace }: SessionContext, write: Write): Promise<void> {
  switch (write.kind) {
    case 'conversation':
      return changeConversation(remote, write.conversationId, write.change, agent.get(), team.get());
    case 'readMarker':
      return saveReadMarker(remote, write.conversationId, write.seenCount);
    case 'note':
      return createMessage(remote, { ...write, content: { kind: 'note', text: write.text } });
    case 'resend':
      return raiseAttempt(remote, write);
    case 'contact':
      return writeContact(remote, write, workspace.get().defaultCountry);
    case 'quickReply':
      return writeQuickReply(remote, write);
    case 'callBack':
      return changeCallBack(remote, write.callBackId, write.action, team.get());
    case 'callRecord':
      return saveCallRecord(remote, write.record);
    case 'preferences':
      return savePreferences(remote, write.changes);
  }
}
