import { afterCall, callBackSchema, type CallOutcome } from '../../../src/domain/callBack';
import { conversationSchema } from '../../../src/domain/conversation';
import { phoneKey } from '../../../src/domain/handle';
import { isOutsideNumber } from '../../../src/domain/phoneNumber';
import { historyIn } from '../contacts/linkHistory';
import { linkForNumber } from '../contacts/lookUp';
import { reconcile } from '../conversations/reconcile';
import { callBacks, conversations, idFor, parse, untilUncontested, within } from '../database';

function updateCallBack(customer: { workspaceId: string; number: string }, outcome: CallOutcome) {
  return untilUncontested(async () => {
    const snapshot = await callBacks().doc(idFor(customer.workspaceId, customer.number)).get();
    const after = afterCall(outcome, snapshot.exists ? parse(callBackSchema, snapshot) : undefined);
    const fields = { ...customer, ...after, waitingSince: new Date(after.waitingSince) };
    const { ref, exists, updateTime } = snapshot;
    await (exists ? ref.update(fields, { lastUpdateTime: updateTime }) : ref.create(fields));
  });
}

async function settleByCall(conversationId: string, at: number) {
  await untilUncontested(async () => {
    const snapshot = await conversations().doc(conversationId).get();
    if ((parse(conversationSchema, snapshot).settledAt ?? 0) >= at) return;
    await snapshot.ref.update({ settledAt: new Date(at) }, { lastUpdateTime: snapshot.updateTime });
  });
  await reconcile(conversationId);
}

/** A customer nobody spoke to is owed a call back. Speaking to them answers their earlier calls and messages. */
export async function noteOutcome(workspaceId: string, number: string, outcome: CallOutcome): Promise<void> {
  if (!isOutsideNumber(number)) return;
  const customer = { workspaceId, number, ...(await linkForNumber(workspaceId, number)) };
  await updateCallBack(customer, outcome);
  if (!outcome.reached) return;
  const threads = await historyIn(within(workspaceId, conversations()), customer.contactId, 'handleKey', [
    phoneKey(number),
  ]);
  await Promise.all(threads.map(({ id }) => settleByCall(id, outcome.at)));
}
