import fc from 'fast-check';
import { afterCall } from '../../src/domain/callBack';
import { planChange } from '../../src/domain/conversationChange';
import { answeredUntil, GONE_OUT, placeWhileWaiting, planEscalation } from '../../src/domain/waiting';
import { days, playDay } from '../support/day';

/** The real rules over plain objects, in place of Firestore. */
function createWorld() {
  const agentIds = ['maya', 'tomas'];
  const team = { replyTargetMinutes: 15, members: { maya: { active: true }, tomas: { active: true } } };
  const [conversations, callBacks, alerts] = [{}, {}, []];
  let now = 1e12;

  function reconcile(conversation) {
    const lastReply = conversation.replies.findLast(({ delivery }) => GONE_OUT.includes(delivery));
    conversation.waitingSince =
      conversation.inbound.find((at) => at > answeredUntil(conversation, lastReply?.at ?? null)) ?? null;
    if (conversation.waitingSince) Object.assign(conversation, placeWhileWaiting(conversation, team));
  }

  function edit(customer: string, change: (conversation) => unknown) {
    now++;
    if (!conversations[customer]) return now;
    change(conversations[customer]);
    reconcile(conversations[customer]);
    return now;
  }

  return {
    agentIds,
    now: () => now,
    wait: (duration: number) => (now += duration),
    conversation: (customer) => conversations[customer] && { ...conversations[customer] },
    callBack: (customer) => callBacks[customer],
    supervisorWasAlerted: ({ id, waitingSince }) => alerts.includes(`priya ${id} ${waitingSince}`),
    reply: (customer) => edit(customer, ({ replies }) => replies.push({ at: now, delivery: 'sent' })),
    fail: (customer, id) => edit(customer, ({ replies }) => (replies.find(({ at }) => at === id).delivery = 'failed')),

    write(id: string) {
      conversations[id] ??= { id, state: 'unassigned', assigneeId: null, settledAt: null, inbound: [], replies: [] };
      return edit(id, (conversation) => (conversation.inboundCount = conversation.inbound.push(now)));
    },

    change: (customer, agent, change) =>
      edit(customer, (conversation) => {
        const plan = planChange(conversation, change, { id: agentIds[agent] }, team);
        Object.assign(conversation, plan, plan.endsWait && { settledAt: now });
      }),

    call(customer: string, reached: boolean) {
      const at = edit(customer, (conversation) => reached && (conversation.settledAt = now));
      callBacks[customer] = {
        id: `call ${customer}`,
        ...afterCall({ callId: String(at), at, reached }, callBacks[customer]),
      };
      return at;
    },

    sweep(_now: number, heartbeats) {
      const agents = [...heartbeats, { isSupervisor: true }].map((agent, index) => ({
        ...agent,
        id: agentIds[index] ?? 'priya',
        active: true,
      }));
      for (const wait of [
        ...Object.values(conversations),
        ...Object.values(callBacks).filter(({ state }) => state === 'waiting'),
      ]) {
        const { alertIds, release } = planEscalation(wait, wait.assigneeId ?? null, agents, team, now);
        alerts.push(...alertIds.map((id) => `${id} ${wait.id} ${wait.waitingSince}`));
        if (alertIds.length > 0) wait.escalatedFor = wait.waitingSince;
        if (release) Object.assign(wait, { state: 'unassigned', assigneeId: null });
      }
    },
  };
}

test('on any day, every customer who is owed an answer waits with someone, and past the target with a supervisor', async () => {
  let overdueSeen = 0;
  await fc.assert(
    fc.asyncProperty(days, async (day) => void (overdueSeen += await playDay(day, createWorld(), expect))),
    { numRuns: 60 },
  );
  expect(overdueSeen).toBeGreaterThan(500);
});

test('reports of calls give the same call-back in any order, however often they repeat', () => {
  // A queue call that one agent declined and another answered, and then perhaps one that nobody did.
  const answered = [
    { callId: 'a', at: 1, reached: false },
    { callId: 'b', at: 21, reached: false },
    { callId: 'b', at: 20, reached: true },
  ];
  for (const [reports, state] of [
    [answered, 'reached'],
    [[...answered, { callId: 'c', at: 30, reached: false }], 'waiting'],
  ]) {
    const orders = fc.shuffledSubarray([...reports, ...reports], { minLength: 2 * reports.length });
    fc.assert(
      fc.property(
        orders,
        (order) => order.reduce((before, report) => afterCall(report, before), undefined).state === state,
      ),
    );
  }
});
