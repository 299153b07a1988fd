import { Bytes, serverTimestamp } from 'firebase/firestore';

/** `owner` owns every document that has an owner. `removed` owned some before being removed. */
export const PEOPLE = ['owner', 'colleague', 'supervisor', 'removed', 'outsider', 'signedOut'];
export const MEMBERS = ['owner', 'colleague', 'supervisor'];
export const CALL = '00000000-0000-0000-0000-000000000001';

const workspaceId = 'acme';
const agent = (fields = {}) => ({
  workspaceId,
  active: true,
  isSupervisor: false,
  status: 'away',
  chosenStatus: 'away',
  ...fields,
});
const conversation = (state: string, assigneeId: string | null, fields = {}) => ({
  workspaceId,
  channel: 'whatsapp',
  state,
  assigneeId,
  waitingSince: null,
  ...fields,
});

export const contact = (createdBy: string | null, fields = {}) => ({
  workspaceId,
  createdBy,
  name: 'Lena',
  sortName: 'lena',
  phones: [],
  email: null,
  notes: null,
  handles: [],
  handleKeys: [],
  searchKeys: [],
  updatedAt: serverTimestamp(),
  ...fields,
});

const authored = (authorId: string, conversationId: string) => ({
  authorId,
  conversationId,
  clientId: 'new',
  sentAt: serverTimestamp(),
});

export const reply = (me: string, conversationId: string, content: object = { kind: 'text', text: 'Hi' }) => ({
  ...authored(me, conversationId),
  direction: 'out',
  delivery: 'pending',
  attempt: 1,
  ...content,
});

export const internal = (me: string, conversationId: string, content: object = { kind: 'note', text: 'Psst' }) => ({
  ...authored(me, conversationId),
  direction: 'internal',
  ...content,
});

export const callRecord = (agentId: string, fields = {}) => ({
  workspaceId,
  agentId,
  callId: CALL,
  contactId: null,
  contactName: null,
  number: '+15550101',
  direction: 'in',
  result: 'missed',
  startedAt: new Date(),
  durationSec: 0,
  ...fields,
});

export const quickReply = (authorId: string, fields = {}) => ({
  workspaceId,
  authorId,
  shortcut: 'hi',
  text: 'Hello',
  ...fields,
});
export const chunk = (size: number) => ({ bytes: Bytes.fromUint8Array(new Uint8Array(size)) });

export const DOCUMENTS = {
  'workspaces/acme': { name: 'Acme' },
  'workspaces/acme/settings/team': { replyTargetMinutes: 15 },
  'workspaces/acme/secrets/pbx': { sharedSecret: 'x' },
  'workspaces/acme/numbers/+15550101': { contactId: 'owned' },
  'agents/owner': agent(),
  'agents/colleague': agent(),
  'agents/supervisor': agent({ isSupervisor: true }),
  'agents/removed': agent({ active: false, isSupervisor: true }),
  'agents/outsider': agent({ workspaceId: 'other', isSupervisor: true }),
  'agents/owner/pushTokens/current': { token: 't' },
  'contacts/owned': contact('owner', { phones: ['+15550101'] }),
  'contacts/orphan': contact(null),
  'contacts/left': contact('removed'),
  'conversations/open': conversation('open', 'owner'),
  'conversations/sms': conversation('open', 'owner', { channel: 'sms' }),
  'conversations/waiting': conversation('open', 'owner', { waitingSince: new Date() }),
  'conversations/unassigned': conversation('unassigned', null),
  'conversations/closed': conversation('closed', 'owner'),
  'conversations/left': conversation('open', 'removed'),
  'conversations/open/messages/sent': { ...reply('owner', 'open'), delivery: 'sent', media: { size: 9 } },
  'conversations/open/messages/failed': { ...reply('owner', 'open'), delivery: 'failed' },
  'quickReplies/owned': quickReply('owner'),
  'callBacks/free': { workspaceId, state: 'waiting', takenBy: null },
  'callBacks/taken': { workspaceId, state: 'waiting', takenBy: 'owner' },
  [`callRecords/owner_${CALL}`]: callRecord('owner'),
  'notifications/one': { recipientId: 'owner' },
  'pbxCalls/one': { workspaceId },
  'deliveryLeases/open': { until: 0 },
};
