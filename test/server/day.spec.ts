import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { followCallRecord } from '../../functions/src/calls/recordWritten';
import { conversationRefFor } from '../../functions/src/conversations/create';
import { callBacks, idFor, parse } from '../../functions/src/database';
import { sweepWorkspace } from '../../functions/src/sweep/sweep';
import { callBackSchema } from '../../src/domain/callBack';
import { conversationSchema } from '../../src/domain/conversation';
import { read } from '../support/company';
import { days, playDay } from '../support/day';
import { expect, test } from '../support/fixtures';

test('a random day against the emulators leaves no customer unanswered', async ({ company }) => {
  test.slow();
  const threadOf = (address: string) =>
    conversationRefFor({ id: company.id, defaultCountry: 'US' }, { channel: 'whatsapp', address });
  const load = (schema, ref) => ref.get().then((snapshot) => (snapshot.exists ? parse(schema, snapshot) : undefined));
  const receipt = (customer: string, messageId: string, status: string) =>
    company.post('message.status', { conversationId: threadOf(customer).id, messageId, status });
  // The emulator's clock cannot move, so a wait is one sweep run that far ahead.
  let ahead = 0;

  const world = {
    agentIds: [company.maya.id, company.tomas.id],
    now: () => Date.now() + ahead,
    wait: (duration: number) => (ahead = duration),
    conversation: (customer) => load(conversationSchema, threadOf(customer)),
    callBack: (customer) => load(callBackSchema, callBacks().doc(idFor(company.id, customer))),
    change: (customer, agent, change) => company.change(company.agents[agent], threadOf(customer).id, change),
    fail: (customer, messageId) => receipt(customer, messageId, 'failed'),
    supervisorWasAlerted: async ({ id, waitingSince }) =>
      Boolean(await read(`notifications/${idFor(company.priya.id, `overdue ${id} ${waitingSince}`)}`)),

    async write(address: string) {
      const sentAt = new Date();
      await company.customerWrites('Hello', { from: { address }, sentAt: sentAt.toISOString() });
      return sentAt.getTime();
    },

    async reply(customer: string, agent: number) {
      const messageId = await company.agentReplies(company.agents[agent], threadOf(customer).id, 'Hi');
      await receipt(customer, messageId, 'sent');
      return messageId;
    },

    async call(number: string, answered: boolean) {
      const startedAt = Date.now();
      const record = {
        workspaceId: company.id,
        callId: randomUUID(),
        contactId: 'known',
        number,
        direction: 'in',
        startedAt,
        durationSec: 0,
      };
      await followCallRecord({ ...record, result: answered ? 'answered' : 'missed' });
      return startedAt;
    },

    async sweep(now: number, heartbeats) {
      await Promise.all(
        heartbeats.map((beat, index) =>
          company.setStatus(company.agents[index], beat.chosenStatus, beat.statusUpdatedAt),
        ),
      );
      await sweepWorkspace(company.id, now);
      ahead = 0;
    },
  };
  const [day] = fc.sample(days, { seed: 11, numRuns: 1, unbiased: true });
  expect(await playDay(day, world, expect)).toBeGreaterThan(0);
});
