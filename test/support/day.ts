import fc from 'fast-check';
import { filterScope, isInScope } from '../../src/domain/conversation';
import { MINUTE } from '../../src/domain/limits';
import { Refusal } from '../../src/domain/refusal';

export const CUSTOMERS = ['+14155550101', '+14155550102', '+14155550103'];
const TARGET = 15 * MINUTE;

const KINDS =
  'writes writes writes claim reply reply replyFails close noReplyNeeded release missedCall answeredCall silent away back wait wait';

export const days = fc.array(
  fc.record({
    kind: fc.constantFrom(...KINDS.split(' ')),
    customer: fc.constantFrom(...CUSTOMERS),
    agent: fc.constantFrom(0, 1),
    minutes: fc.constantFrom(2, 7, 20),
  }),
  { minLength: 70, maxLength: 70 },
);

/**
 * Plays a day in a world, and checks the promise after every step. What each customer is owed is kept here, as a
 * plain list of what happened to them, and owes nothing to the rules under test.
 */
export async function playDay(day, world, expect) {
  const ledger = Object.fromEntries(CUSTOMERS.map((customer) => [customer, { thread: [], missedAt: null }]));
  const presence = ['back', 'back'];
  let overdueSeen = 0;

  async function play({ kind, customer, agent, minutes }) {
    const { thread } = ledger[customer];
    const conversation = await world.conversation(customer);
    const change = (fields) => world.change(customer, agent, { seenCount: conversation.inboundCount, ...fields });
    const lastReply = thread.findLast((entry) => entry.replyId && entry.answers);

    if (kind === 'wait') await world.wait(minutes * MINUTE);
    else if (['silent', 'away', 'back'].includes(kind)) presence[agent] = kind;
    else if (kind === 'writes') thread.push({ wroteAt: await world.write(customer) });
    else if (kind === 'missedCall') {
      const at = await world.call(customer, false);
      ledger[customer].missedAt ??= at;
    } else if (kind === 'answeredCall') {
      await world.call(customer, true);
      thread.push({ answers: true });
      ledger[customer].missedAt = null;
    } else if (!conversation) return;
    else if (kind === 'reply') {
      await change({ type: 'claim' });
      thread.push({ answers: true, replyId: await world.reply(customer, agent) });
    } else if (kind === 'replyFails') {
      if (lastReply) await world.fail(customer, Object.assign(lastReply, { answers: false }).replyId);
    } else {
      const withoutReply = conversation.waitingSince !== null;
      await change({ type: kind, withoutReply });
      if (withoutReply && (kind === 'close' || kind === 'noReplyNeeded')) thread.push({ answers: true });
    }
  }

  async function check(customer: string, now: number) {
    const { thread, missedAt } = ledger[customer];
    const owedSince = thread
      .slice(thread.findLastIndex(({ answers }) => answers) + 1)
      .find(({ wroteAt }) => wroteAt)?.wroteAt;
    const [conversation, callBack] = await Promise.all([world.conversation(customer), world.callBack(customer)]);

    expect(conversation?.waitingSince ?? undefined).toBe(owedSince);
    if (owedSince) {
      const lists = world.agentIds.flatMap((id) => [filterScope('mine', id), filterScope('unassigned', id)]);
      expect(lists.some((scope) => isInScope(conversation, scope))).toBe(true);
    }
    if (owedSince && now - owedSince >= TARGET) {
      overdueSeen++;
      expect(isInScope(conversation, filterScope('all', ''))).toBe(true);
      expect(await world.supervisorWasAlerted(conversation)).toBe(true);
      if (conversation.assigneeId) expect(presence[world.agentIds.indexOf(conversation.assigneeId)]).toBe('back');
    }

    expect(callBack?.state === 'waiting' ? callBack.waitingSince : null).toBe(missedAt);
    if (missedAt && now - missedAt >= TARGET) expect(await world.supervisorWasAlerted(callBack)).toBe(true);
  }

  for (const step of day) {
    await play(step).catch((error) => (error instanceof Refusal ? undefined : Promise.reject(error)));
    const now = world.now();
    await world.sweep(
      now,
      presence.map((kind) => ({
        chosenStatus: kind === 'away' ? 'away' : 'available',
        statusUpdatedAt: kind === 'silent' ? 0 : now,
      })),
    );
    await Promise.all(CUSTOMERS.map((customer) => check(customer, now)));
  }
  return overdueSeen;
}
