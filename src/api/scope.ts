import { collection, query, where, type QueryConstraint } from 'firebase/firestore';
import type { Remote } from './backend';

/** The rules refuse any query that is not limited to the agent's own workspace. */
export function inWorkspace({ db, workspaceId }: Remote, name: string, ...constraints: QueryConstraint[]) {
  return query(collection(db, name), where('workspaceId', '==', workspaceId), ...constraints);
}
