import { getFirestore } from 'firebase-admin/firestore';
import { setTimeout as sleep } from 'node:timers/promises';
import { conversationSchema } from '../../../src/domain/conversation';
import { MINUTE, SECOND } from '../../../src/domain/limits';
import { messageSchema } from '../../../src/domain/message';
import { conversations, deliveryLeases, messagesOf, parse, untilUncontested } from '../database';
import { advanceDelivery } from './deliveryState';
import { POST_TIMEOUT, postReply } from './platform';

const LEASE = 3 * POST_TIMEOUT;
const GIVE_UP_AFTER = 30 * MINUTE;
const LONGEST_PAUSE = 2 * MINUTE;
/** Shorter pauses are waited out here. Longer ones are left to the minute sweep. */
const LONGEST_WAIT = 5 * SECOND;

export type Clock = { now(): number; sleep(duration: number): Promise<unknown> };
const realClock: Clock = { now: Date.now, sleep };

async function nextReply(conversationId: string) {
  const { docs } = await messagesOf(conversationId).where('delivery', '==', 'pending').orderBy('sentAt').limit(1).get();
  return docs[0];
}

/** Resolves to the number of failures so far, or to null while another drain is sending or pausing. */
function takeLease(conversationId: string, clock: Clock): Promise<number | null> {
  return untilUncontested(async () => {
    const lease = await deliveryLeases().doc(conversationId).get();
    if (lease.get('until') > clock.now()) return null;
    const until = clock.now() + LEASE;
    await (lease.exists
      ? lease.ref.update({ until }, { lastUpdateTime: lease.updateTime })
      : lease.ref.create({ until }));
    return (lease.get('failures') as number | undefined) ?? 0;
  });
}

/** Tries the oldest waiting reply once. Resolves to how long to pause before the next try, or 0 to move on. */
async function sendNext(conversationId: string, failures: number, clock: Clock): Promise<number> {
  const [reply, snapshot] = await Promise.all([nextReply(conversationId), conversations().doc(conversationId).get()]);
  if (!reply) return 0;
  const conversation = parse(conversationSchema, snapshot);
  const failure = await postReply(conversation, parse(messageSchema, reply));

  if (failure && !failure.final && clock.now() - reply.updateTime.toMillis() < GIVE_UP_AFTER) {
    const backoff = Math.min(SECOND * 4 ** failures, LONGEST_PAUSE) * (1 - Math.random() / 4);
    return Math.ceil(Math.min(Math.max(backoff, failure.retryAfter ?? 0), GIVE_UP_AFTER));
  }
  await advanceDelivery(conversation, reply.id, failure ? 'failed' : 'sent', failure?.reason);
  return 0;
}

/**
 * Hands a conversation's waiting replies to the platform, in order. The queue is checked again after each release
 * of the lease, so a reply whose own trigger found the lease taken is not left behind.
 */
export async function drain(conversationId: string, clock = realClock): Promise<void> {
  const lease = deliveryLeases().doc(conversationId);
  while (await nextReply(conversationId)) {
    const failures = await takeLease(conversationId, clock);
    if (failures === null) return;

    const pause = await sendNext(conversationId, failures, clock);
    if (pause === 0) {
      await lease.delete();
      continue;
    }
    const isLong = pause > LONGEST_WAIT;
    if (!isLong) await clock.sleep(pause);
    await lease.set({ until: isLong ? clock.now() + pause : 0, failures: failures + 1 });
    if (isLong) return;
  }
}

export async function conversationsWithQueuedReplies(): Promise<string[]> {
  const queued = getFirestore().collectionGroup('messages').where('delivery', '==', 'pending');
  const { docs } = await queued.select('conversationId').get();
  return [...new Set(docs.map((reply) => reply.get('conversationId') as string))];
}
