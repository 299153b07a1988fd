import { doc, orderBy, runTransaction, where } from 'firebase/firestore';
import { callBackSchema, type CallBackAction } from '../domain/callBack';
import { Refusal } from '../domain/refusal';
import { memberName, type Team } from '../domain/workspace';
import type { Remote } from './backend';
import { pagedFeed, parse } from './feed';
import { inWorkspace } from './scope';

const LONGEST_LIST = 200;

export function callBacksFeed(remote: Remote) {
  const longestFirst = inWorkspace(remote, 'callBacks', where('state', '==', 'waiting'), orderBy('waitingSince'));
  return pagedFeed(longestFirst, callBackSchema, LONGEST_LIST);
}

export function changeCallBack({ db, agentId }: Remote, id: string, action: CallBackAction, team: Team) {
  const ref = doc(db, 'callBacks', id);
  return runTransaction(db, async (transaction) => {
    const { state, takenBy } = parse(callBackSchema, await transaction.get(ref));
    if (state !== 'waiting') return;
    if (takenBy && takenBy !== agentId) throw new Refusal(`${memberName(team, takenBy)} is already calling back`);
    transaction.update(ref, {
      state: action === 'dismiss' ? 'dismissed' : 'waiting',
      takenBy: action === 'release' ? null : agentId,
    });
  });
}
