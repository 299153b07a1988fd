import { getApps } from 'firebase-admin/app';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { randomBytes, randomUUID } from 'node:crypto';
import { functionUrl, PROJECT } from '../../dev/addresses';
import { postChannelEvent, writtenNow } from '../../dev/customer/platform';
import demo from '../../dev/demo.json';
import { provision } from '../../dev/seed/provision';
import { changeAsAgent } from '../../functions/src/conversations/change';
import { messagesOf, within } from '../../functions/src/database';
import { newChannelSecret } from '../../scripts/admin/connections';
import { storeContacts } from '../../scripts/admin/contacts/transfer';
import { connectProject } from '../../scripts/admin/project';
import { authoredMessage } from '../../src/domain/message';
import { startPlatform } from './platform';

export const LENA = { name: 'Lena Ortiz', address: '+15550101' };

const STAFF = [
  { name: 'Maya Chen', extension: '101', isSupervisor: false },
  { name: 'Tomás Rivera', extension: '102', isSupervisor: false },
  { name: 'Priya Nair', extension: '100', isSupervisor: true },
];

export function db() {
  if (getApps().length === 0) connectProject(PROJECT);
  return getFirestore();
}

export const read = async (path: string) => (await db().doc(path).get()).data();
export const rowsOf = async (query) => (await query.get()).docs.map((doc) => ({ ...doc.data(), id: doc.id }));

/** A new workspace with two agents and a supervisor, connected to the PBX and to a platform of its own. */
export async function createCompany(staff = STAFF) {
  db();
  const id = `w${randomBytes(5).toString('hex')}`;
  const plan = {
    id,
    name: 'Larkspur Cycles',
    channelSecret: newChannelSecret(),
    pbxToken: demo.pbxTokenPrefix + id,
    agents: staff.map((agent) => ({ ...agent, email: `${agent.extension}@${id}.test`, password: randomUUID() })),
  };
  const platform = await startPlatform(plan.channelSecret);
  const agents = (await provision(plan, platform.url)).map((agent) => ({ ...agent, displayName: agent.name }));
  const [maya, tomas, priya] = agents;

  const company = {
    ...plan,
    agents,
    maya,
    tomas,
    priya,
    platform,

    all: (collection: string) => rowsOf(within(id, db().collection(collection))),
    messages: (conversationId: string) => rowsOf(messagesOf(conversationId).orderBy('sentAt')),
    post: (type: string, data: object) => postChannelEvent(plan, type, data),
    change: (agent, conversationId: string, change) => changeAsAgent(agent, { conversationId, change }),

    /** Through the signed webhook. Resolves to the conversation's id. */
    async customerWrites(text: string | undefined, fields = {}): Promise<string> {
      const response = await company.post(
        'message.received',
        writtenNow({ channel: 'whatsapp', from: LENA, text, ...fields }),
      );
      if (!response.ok) throw new Error(`The webhook answered ${response.status}: ${await response.text()}`);
      return (await response.json()).conversationId;
    },

    async conversationOf(agent, text = 'Hello', fields = {}): Promise<string> {
      const conversationId = await company.customerWrites(text, fields);
      await company.change(agent, conversationId, { type: 'claim' });
      return conversationId;
    },

    /** As the phone would store it. Resolves to the message's id. */
    async agentReplies(agent, conversationId: string, text: string): Promise<string> {
      const messageId = randomUUID();
      const message = authoredMessage(conversationId, messageId, agent.id, { kind: 'text', text });
      await messagesOf(conversationId)
        .doc(messageId)
        .create({ ...message, sentAt: FieldValue.serverTimestamp() });
      return messageId;
    },

    addContacts: (...contacts) =>
      storeContacts(
        { id, defaultCountry: 'US' },
        contacts.map((contact) => ({ phones: [], email: null, notes: null, handles: [], ...contact })),
      ),

    /** As a heartbeat from the agent's phone at that time. */
    setStatus: (agent, status: string, at = Date.now()) =>
      db()
        .doc(`agents/${agent.id}`)
        .update({ status, chosenStatus: status, statusUpdatedAt: new Date(at) }),

    pbxReports: (type: string, data: object, token = plan.pbxToken) =>
      fetch(functionUrl(`pbxWebhook/${id}`), {
        method: 'POST',
        headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
        body: JSON.stringify({ type, data }),
      }),
  };
  return company;
}
export type Company = Awaited<ReturnType<typeof createCompany>>;

export const minutesAgo = (minutes: number) => ({ sentAt: new Date(Date.now() - minutes * 60_000).toISOString() });
