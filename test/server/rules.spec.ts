import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { expect, test } from '@playwright/test';
import * as firestore from 'firebase/firestore';
import { readFileSync } from 'node:fs';
import { HOST, PORTS } from '../../dev/addresses';
import {
  CALL,
  callRecord,
  chunk,
  contact,
  DOCUMENTS,
  internal,
  MEMBERS,
  PEOPLE,
  quickReply,
  reply,
} from './rulesWorld';

const { collection, doc, getDoc, getDocs, query, serverTimestamp, where, writeBatch } = firestore;

const get = (path: string) => (db) => getDoc(doc(db, path));
const list =
  (path: string, equal = {}) =>
  (db) =>
    getDocs(query(collection(db, path), ...Object.entries(equal).map(([field, value]) => where(field, '==', value))));

/** Each step is [method, path, data]. The path and the data may depend on who is acting. */
const together =
  (...steps) =>
  (db, me: string) => {
    const batch = writeBatch(db);
    const as = (value) => (typeof value === 'function' ? value(me) : value);
    for (const [method, path, data] of steps) batch[method](doc(db, as(path)), as(data));
    return batch.commit();
  };
const set = (path, data) => together(['set', path, data]);
const update = (path, data) => together(['update', path, data]);
const remove = (path) => together(['delete', path]);

const NOBODY = [];
const OWNER = ['owner'];
const READERS = ['owner', 'supervisor'];
const OURS = { workspaceId: 'acme' };
const NUMBER = 'workspaces/acme/numbers/+15550101';
const NEW_NUMBER = ['set', 'workspaces/acme/numbers/+15550102', { contactId: 'new' }];

const beat = (fields = {}) => ({ status: 'busy', chosenStatus: 'busy', statusUpdatedAt: serverTimestamp(), ...fields });
const self =
  (path = '') =>
  (me: string) =>
    `agents/${me}${path}`;
const token = (fields = {}) => ({ token: 'u', deviceModel: null, updatedAt: serverTimestamp(), ...fields });
const claim = (id: string) => ['update', `conversations/${id}`, (me) => ({ state: 'open', assigneeId: me })];
const adds = (id: string, make, content?) => [
  'set',
  `conversations/${id}/messages/new`,
  (me) => make(me, id, content?.(me)),
];
const says = (fields: object, id = 'open') =>
  together(adds(id, reply, () => ({ kind: 'text', text: 'Hi', ...fields })));
const file = (size: number, id = 'open') =>
  adds(id, reply, () => ({ kind: 'file', media: { mimeType: 'text/plain', size } }));
const voice = (durationSec: number) =>
  together(
    adds('open', reply, () => ({
      kind: 'audio',
      durationSec,
      audioUrl: 'conversations/open/messages/new/media',
      media: { mimeType: 'audio/mp4', size: 9 },
    })),
  );
const took = adds('unassigned', internal, (me) => ({ kind: 'assignment', assigneeId: me }));

/** For each kind of document: what is tried, and exactly who succeeds. */
const TABLE = {
  workspaces: [
    ['get', get('workspaces/acme'), PEOPLE],
    ['list', list('workspaces'), NOBODY],
    ['create', set('workspaces/mine', { name: 'Mine' }), NOBODY],
    ['grant a paid plan', update('workspaces/acme', { plan: 'pro' }), NOBODY],
    ['read settings', get('workspaces/acme/settings/team'), MEMBERS],
    ['write settings', update('workspaces/acme/settings/team', { replyTargetMinutes: 1 }), NOBODY],
    ['read secrets', get('workspaces/acme/secrets/pbx'), NOBODY],
    ['write secrets', update('workspaces/acme/secrets/pbx', { sharedSecret: 'y' }), NOBODY],
  ],
  agents: [
    ['get', get('agents/owner'), MEMBERS],
    ['list', list('agents', OURS), MEMBERS],
    ['list across workspaces', list('agents'), NOBODY],
    ['get their own', (db, me) => get(`agents/${me}`)(db), [...MEMBERS, 'removed', 'outsider']],
    ['heartbeat', update('agents/owner', beat()), OWNER],
    ['heartbeat after removal', update('agents/removed', beat()), NOBODY],
    ['heartbeat by the phone’s clock', update(self(), beat({ statusUpdatedAt: new Date(0) })), NOBODY],
    ['an unknown status', update(self(), beat({ status: 'lunch' })), NOBODY],
    ...Object.entries({ isSupervisor: true, active: false, extension: '1', workspaceId: 'other', authUserId: 'x' }).map(
      ([field, value]) => [`write ${field}`, update('agents/owner', beat({ [field]: value })), NOBODY],
    ),
    ['create', set('agents/new', beat()), NOBODY],
    ['delete', remove('agents/owner'), NOBODY],
  ],
  'an agent’s own documents': [
    ...Object.entries({
      'pushTokens/current': token(),
      'preferences/current': { showPreviews: true },
      'readMarkers/open': { seenCount: 2 },
    }).flatMap(([path, data]) => [
      [`read ${path}`, get(`agents/owner/${path}`), OWNER],
      [`write ${path}`, set(`agents/owner/${path}`, data), OWNER],
      [`write ${path} after removal`, set(`agents/removed/${path}`, data), NOBODY],
      [`an extra field in ${path}`, set(self(`/${path}`), { ...data, extra: 1 }), NOBODY],
    ]),
    ['delete the token', remove('agents/owner/pushTokens/current'), OWNER],
    ['a huge token', set(self('/pushTokens/current'), token({ token: 'x'.repeat(1401) })), NOBODY],
    ['a mistyped preference', set(self('/preferences/current'), { showPreviews: 'yes' }), NOBODY],
  ],
  contacts: [
    ['list', list('contacts', OURS), MEMBERS],
    ['create', together(['set', 'contacts/new', (me) => contact(me, { phones: ['+15550102'] })], NEW_NUMBER), MEMBERS],
    ['create in the owner’s name', set('contacts/new', contact('owner')), OWNER],
    [
      'create without reserving the number',
      set('contacts/new', (me) => contact(me, { phones: ['+15550102'] })),
      NOBODY,
    ],
    ['create with a taken number', set('contacts/new', (me) => contact(me, { phones: ['+15550101'] })), NOBODY],
    ['create without a name', set('contacts/new', (me) => contact(me, { name: '' })), NOBODY],
    ['edit', set('contacts/owned', (me) => contact(me, { phones: ['+15550101'], name: 'L' })), OWNER],
    ['edit after removal', set('contacts/left', (me) => contact(me)), NOBODY],
    ['adopt', set('contacts/orphan', (me) => contact(me)), MEMBERS],
    ['adopt into another workspace', set('contacts/orphan', (me) => contact(me, { workspaceId: 'other' })), NOBODY],
    ['delete', together(['delete', 'contacts/owned'], ['delete', NUMBER]), OWNER],
    ['delete and keep the number', remove('contacts/owned'), NOBODY],
    ['delete one without an owner', remove('contacts/orphan'), NOBODY],
  ],
  'number reservations': [
    ['get', get(NUMBER), MEMBERS],
    ['create alone', together(NEW_NUMBER), NOBODY],
    [
      'take over',
      together(
        ['set', 'contacts/new', (me) => contact(me, { phones: ['+15550101'] })],
        ['set', NUMBER, { contactId: 'new' }],
      ),
      NOBODY,
    ],
    ['delete alone', remove(NUMBER), NOBODY],
    ['drop with an edit', together(['set', 'contacts/owned', (me) => contact(me)], ['delete', NUMBER]), OWNER],
  ],
  conversations: [
    ['get an open one', get('conversations/open'), READERS],
    ['get a removed agent’s', get('conversations/left'), ['supervisor']],
    ['list the unassigned', list('conversations', { ...OURS, state: 'unassigned' }), MEMBERS],
    ['list the closed', list('conversations', { ...OURS, state: 'closed' }), MEMBERS],
    ['list all', list('conversations', OURS), ['supervisor']],
    ['claim', together(claim('unassigned'), took), MEMBERS],
    ['claim for the owner', update('conversations/unassigned', { state: 'open', assigneeId: 'owner' }), OWNER],
    ['take an open one', together(claim('open')), OWNER],
    ['reopen', together(claim('closed')), OWNER],
    ['reassign', update('conversations/open', { assigneeId: 'colleague' }), NOBODY],
    ['release', update('conversations/open', { state: 'unassigned', assigneeId: null }), OWNER],
    ['close', update('conversations/open', { state: 'closed' }), OWNER],
    ['close on a waiting customer', update('conversations/waiting', { state: 'closed' }), NOBODY],
    ...['lastMessageAt', 'lastPreview', 'unreadBy', 'waitingSince'].map((field) => [
      `write ${field}`,
      update('conversations/waiting', { [field]: null }),
      NOBODY,
    ]),
    ['create', set('conversations/new', (me) => ({ ...OURS, state: 'open', assigneeId: me })), NOBODY],
    ['delete', remove('conversations/open'), NOBODY],
  ],
  'messages and notes': [
    ['read an open thread', list('conversations/open/messages'), READERS],
    ['read a closed thread', list('conversations/closed/messages'), MEMBERS],
    ['reply', says({ text: 'é'.repeat(4000) }), OWNER],
    ['reply while unassigned', says({}, 'unassigned'), NOBODY],
    ['reply while closed', says({}, 'closed'), NOBODY],
    ['reply with 4,001 characters', says({ text: 'x'.repeat(4001) }), NOBODY],
    ['reply with spaces', says({ text: '  ' }), NOBODY],
    ['pose as the customer', says({ direction: 'in' }), NOBODY],
    ['pose as a colleague', says({ authorId: 'colleague' }), NOBODY],
    ['claim delivery', says({ delivery: 'read' }), NOBODY],
    ['a note', together(adds('open', internal)), READERS],
    ['a note while unassigned', together(adds('unassigned', internal)), MEMBERS],
    ['an assignment that did not happen', together(took), NOBODY],
    ['retry a failed one', update('conversations/open/messages/failed', { attempt: 2 }), OWNER],
    ['retry a sent one', update('conversations/open/messages/sent', { attempt: 2 }), NOBODY],
    ['write delivery', update('conversations/open/messages/failed', { attempt: 2, delivery: 'read' }), NOBODY],
    ['delete', remove('conversations/open/messages/sent'), NOBODY],
  ],
  media: [
    ['read', list('conversations/open/messages/sent/media'), READERS],
    ['send', together(file(9), ['set', 'conversations/open/messages/new/media/0', chunk(9)]), OWNER],
    ['upload past 5 MB', set('conversations/open/messages/new/media/5', chunk(742_881)), NOBODY],
    ['declare over 5 MB', together(file(5 * 1024 * 1024 + 1)), NOBODY],
    ['send by SMS', together(file(9, 'sms')), NOBODY],
    ['add to a sent message', set('conversations/open/messages/sent/media/0', chunk(9)), NOBODY],
    ['300 s of voice', voice(300), OWNER],
    ['301 s of voice', voice(301), NOBODY],
  ],
  'quick replies': [
    ['list', list('quickReplies', OURS), MEMBERS],
    ['create', set('quickReplies/new', (me) => quickReply(me)), MEMBERS],
    ['edit', set('quickReplies/owned', (me) => quickReply(me, { text: 'Hey' })), OWNER],
    ['an empty one', set('quickReplies/new', (me) => quickReply(me, { text: '' })), NOBODY],
    ['delete', remove('quickReplies/owned'), OWNER],
  ],
  'call-backs': [
    ['list', list('callBacks', OURS), MEMBERS],
    ['take', update('callBacks/free', (me) => ({ takenBy: me })), MEMBERS],
    ['take a taken one', update('callBacks/taken', (me) => ({ takenBy: me })), OWNER],
    ['release', update('callBacks/taken', { takenBy: null }), OWNER],
    ['dismiss', update('callBacks/free', (me) => ({ state: 'dismissed', takenBy: me })), MEMBERS],
    ['complete', update('callBacks/taken', { state: 'reached' }), NOBODY],
    ['create', set('callBacks/new', DOCUMENTS['callBacks/free']), NOBODY],
    ['delete', remove('callBacks/free'), NOBODY],
  ],
  'call records': [
    ['list', list('callRecords', OURS), MEMBERS],
    [
      'write their own',
      set(
        (me) => `callRecords/${me}_${CALL}`,
        (me) => callRecord(me),
      ),
      MEMBERS,
    ],
    [
      'write over the PBX’s version',
      set(`callRecords/owner_${CALL}`, (me) => callRecord(me, { result: 'declined' })),
      OWNER,
    ],
    ['an unknown result', set(`callRecords/owner_${CALL}`, callRecord('owner', { result: 'great' })), NOBODY],
    ['delete', remove(`callRecords/owner_${CALL}`), NOBODY],
  ],
  'the server’s own documents': [
    ['read an alert', get('notifications/one'), OWNER],
    ['write an alert', set('notifications/new', (me) => ({ recipientId: me })), NOBODY],
    ['delete an alert', remove('notifications/one'), NOBODY],
    ['read a PBX call', get('pbxCalls/one'), NOBODY],
    ['write a lease', update('deliveryLeases/open', { until: 1 }), NOBODY],
  ],
};

let environment;
const clients = {};

async function reset() {
  await environment.clearFirestore();
  await environment.withSecurityRulesDisabled((admin) =>
    together(...Object.entries(DOCUMENTS).map((entry) => ['set', ...entry]))(admin.firestore(), ''),
  );
}

test.beforeAll(async () => {
  firestore.setLogLevel('silent');
  // A project of its own, where no trigger runs.
  const rules = readFileSync('firestore.rules', 'utf8');
  environment = await initializeTestEnvironment({
    projectId: 'demo-rules',
    firestore: { host: HOST, port: PORTS.firestore, rules },
  });
  for (const person of PEOPLE) {
    clients[person] = (
      person === 'signedOut' ? environment.unauthenticatedContext() : environment.authenticatedContext(person)
    ).firestore();
  }
  await reset();
});
test.afterAll(() => environment.cleanup());

for (const [subject, rows] of Object.entries(TABLE)) {
  test(`rules for ${subject}`, async () => {
    for (const [action, attempt, expected] of rows) {
      const allowed = [];
      for (const person of PEOPLE) {
        try {
          const snapshot = await attempt(clients[person], person);
          allowed.push(person);
          if (!snapshot) await reset();
        } catch (error) {
          if (error.code !== 'permission-denied') throw error;
        }
      }
      expect.soft(allowed, action).toEqual(expected);
    }
  });
}
