import { doc, runTransaction, type Firestore } from 'firebase/firestore';
import { teamSchema, workspaceCode, workspaceSchema } from '../domain/workspace';
import type { Remote } from './backend';
import { documentFeed, parse, parseOrNull } from './feed';

/** One request that fails at once when the server cannot be reached, where `getDoc` would wait for its stream. */
export function readNow(db: Firestore, path: string) {
  return runTransaction(db, (transaction) => transaction.get(doc(db, path)), { maxAttempts: 2 });
}

export async function findWorkspace(db: Firestore, code: string) {
  if (!workspaceCode.safeParse(code).success) return null;
  return parseOrNull(workspaceSchema, await readNow(db, `workspaces/${code}`));
}

export const workspaceFeed = ({ db, workspaceId }: Remote) =>
  documentFeed(doc(db, 'workspaces', workspaceId), (snapshot) => parse(workspaceSchema, snapshot));

export const teamFeed = ({ db, workspaceId }: Remote) =>
  documentFeed(doc(db, 'workspaces', workspaceId, 'settings/team'), (snapshot) => parse(teamSchema, snapshot));
