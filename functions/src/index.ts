import './options';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { callRecordSchema } from '../../src/domain/callRecord';
import { messageSchema } from '../../src/domain/message';
import { keepNewestHolder } from './alerts/pushToken';
import { credentialsFor } from './calls/credentials';
import { followCallRecord } from './calls/recordWritten';
import { followMessage } from './channels/messageWritten';
import { connectAdmin } from './connect';
import { changeContactAs } from './contacts/change';
import { changeAsAgent } from './conversations/change';
import { openWithContact } from './conversations/open';
import { foldReadMarker } from './conversations/readMarker';
import { parse } from './database';
import { agentCallable } from './http/callable';
import { sweepEverything } from './sweep/sweep';

connectAdmin();

export { pbxWebhook } from './calls/webhook';
export { channelWebhook } from './channels/webhook';

export const sipCredentials = agentCallable('sipCredentials', credentialsFor);
export const changeConversation = agentCallable('changeConversation', changeAsAgent);
export const openConversation = agentCallable('openConversation', openWithContact);
export const changeContact = agentCallable('changeContact', changeContactAs);

// Every trigger is safe to repeat, so failed ones are redelivered.

export const messageWritten = onDocumentWritten(
  { document: 'conversations/{conversationId}/messages/{messageId}', retry: true, timeoutSeconds: 300 },
  async ({ data }) => {
    if (data?.after.exists) await followMessage(parse(messageSchema, data.after), !data.before.exists);
  },
);

export const readMarkerWritten = onDocumentWritten(
  { document: 'agents/{agentId}/readMarkers/{conversationId}', retry: true },
  async ({ data, params }) => {
    if (data?.after.exists) await foldReadMarker(params.agentId, params.conversationId, data.after.get('seenCount'));
  },
);

export const pushTokenWritten = onDocumentWritten(
  { document: 'agents/{agentId}/pushTokens/{tokenId}', retry: true },
  async ({ data }) => {
    if (data?.after.exists) await keepNewestHolder(data.after.get('token'));
  },
);

export const callRecordWritten = onDocumentWritten(
  { document: 'callRecords/{recordId}', retry: true },
  async ({ data }) => {
    // Renaming a contact rewrites old records too, and those calls were dealt with long ago.
    if (data?.after.exists && data.after.get('result') !== data.before.get('result')) {
      await followCallRecord(parse(callRecordSchema, data.after));
    }
  },
);

export const sweep = onSchedule({ schedule: 'every 1 minutes', timeoutSeconds: 300 }, sweepEverything);
