import {
  deleteDoc,
  doc,
  getDocFromCache,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase/firestore';
import { agentSchema, preferencesSchema, type Agent, type Preferences } from '../domain/agent';
import { instant } from '../domain/fields';
import type { Remote } from './backend';
import { documentFeed, pagedFeed, parse, parseOrNull } from './feed';
import { inWorkspace } from './scope';
import { readNow } from './workspaces';

const LARGEST_TEAM = 500;

const own = ({ db, agentId }: Remote, ...path: string[]) => doc(db, 'agents', agentId, ...path);
const agentOrNull = (snapshot: DocumentSnapshot) => parseOrNull(agentSchema, snapshot);

export const findAgent = async (db: Firestore, uid: string) => agentOrNull(await readNow(db, `agents/${uid}`));

export const ownAgentFeed = (remote: Remote) => documentFeed(own(remote), agentOrNull);

/** Every heartbeat of every colleague is a billed read, so listen only while a screen shows statuses. */
export const colleaguesFeed = (remote: Remote) =>
  pagedFeed(inWorkspace(remote, 'agents', where('active', '==', true)), agentSchema, LARGEST_TEAM);

/** Resolves to the server's time, unless a newer heartbeat is already on its way. */
export async function sendHeartbeat(remote: Remote, status: Pick<Agent, 'status' | 'chosenStatus'>) {
  await updateDoc(own(remote), { ...status, statusUpdatedAt: serverTimestamp() });
  // The session listens to this document, so it is in memory unless this beat overtook the first snapshot.
  const snapshot = await getDocFromCache(own(remote)).catch(() => readNow(remote.db, own(remote).path));
  return instant.safeParse(snapshot.get('statusUpdatedAt')).data;
}

export const preferencesFeed = (remote: Remote) =>
  documentFeed(own(remote, 'preferences/current'), (snapshot) => parse(preferencesSchema, snapshot));

export const savePreferences = (remote: Remote, changes: Partial<Preferences>) =>
  setDoc(own(remote, 'preferences/current'), changes, { merge: true });

export const saveReadMarker = (remote: Remote, conversationId: string, seenCount: number) =>
  setDoc(own(remote, 'readMarkers', conversationId), { seenCount });

export const savePushToken = (remote: Remote, token: string, deviceModel: string | null) =>
  setDoc(own(remote, 'pushTokens/current'), { token, deviceModel, updatedAt: serverTimestamp() });

export const removePushToken = (remote: Remote) => deleteDoc(own(remote, 'pushTokens/current'));
