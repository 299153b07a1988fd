import { randomUUID } from 'expo-crypto';
import { asRefusal } from '../api/errors';
import type { NewMessage } from '../api/messages';
import { SEND_TIMEOUT } from '../domain/limits';
import type { Message, MessageContent } from '../domain/message';
import { bestEffort, createLanes, orAfter } from '../lib/async';
import { createStore, type Observable } from '../lib/store';
import type { WorkTable } from '../storage/jsonTables';

/** A reply that the thread's listener has not reported yet. */
export type UnsentReply = NewMessage & {
  writtenAt: number;
  delivery: 'pending' | 'failed' | 'sent';
  failureReason?: string;
};

export type Sending = {
  /** Once true, the agent has been told that it failed, and it must not be written. */
  isAbandoned(): boolean;
  /** Starts the 15 seconds again, so that a large file can finish on a slow link. */
  madeProgress(): void;
};

type Dependencies = {
  table: WorkTable<UnsentReply>;
  online: Observable<boolean>;
  keepMedia(reply: NewMessage, bytes: Uint8Array<ArrayBuffer>): Promise<unknown>;
  upload(reply: NewMessage, sending: Sending): Promise<void>;
};

/** Unlike other writes, a failed reply never leaves by itself: the agent may have answered some other way since. */
export async function openReplies({ table, online, keepMedia, upload }: Dependencies) {
  const unsent = createStore(
    (await table.all()).map<UnsentReply>((reply) => ({
      ...reply,
      delivery: 'failed',
      failureReason: reply.failureReason ?? 'The app closed while sending',
    })),
  );
  const inOrder = createLanes();
  let progressAt = 0;
  const find = (id: string) => unsent.get().find((reply) => reply.id === id);

  function mark(id: string, delivery: UnsentReply['delivery'], failureReason?: string) {
    const reply = find(id);
    if (!reply || reply.delivery === 'sent') return;
    const marked = { ...reply, delivery, failureReason };
    unsent.set(unsent.get().map((other) => (other === reply ? marked : other)));
    bestEffort(delivery === 'sent' ? table.remove(id) : table.put(marked));
  }

  /** Resolves to the reason if it fails. Progress on an earlier reply counts too, since this one waits behind it. */
  async function uploadInTime(reply: UnsentReply, startedAt: number) {
    const timeLeft = () => Math.max(startedAt, progressAt) + SEND_TIMEOUT - Date.now();
    let isAbandoned = false;
    const uploaded = upload(reply, {
      isAbandoned: () => isAbandoned,
      madeProgress: () => (progressAt = Date.now()),
    }).then(
      () => mark(reply.id, 'sent'),
      (error) => asRefusal(error)?.message ?? 'No connection',
    );
    while (timeLeft() > 0) {
      const outcome = await orAfter(timeLeft(), null, uploaded);
      if (outcome !== null) return outcome;
    }
    isAbandoned = true;
    return 'The server did not answer';
  }

  async function attempt(reply: UnsentReply) {
    const startedAt = Date.now();
    const failure = online.get()
      ? await inOrder(reply.conversationId, () => uploadInTime(reply, startedAt))
      : 'No connection';
    if (failure) mark(reply.id, 'failed', failure);
  }

  function discard(id: string) {
    unsent.set(unsent.get().filter((reply) => reply.id !== id));
    bestEffort(table.remove(id));
  }

  return {
    unsent: unsent as Observable<UnsentReply[]>,
    discard,

    /** Resolves once the reply is safe on the phone. */
    async send(conversationId: string, content: MessageContent, bytes?: Uint8Array<ArrayBuffer>) {
      const reply: UnsentReply = {
        id: randomUUID(),
        conversationId,
        content,
        writtenAt: Date.now(),
        delivery: 'pending',
      };
      if (bytes) await keepMedia(reply, bytes);
      await table.put(reply);
      unsent.set([...unsent.get(), reply]);
      void attempt(reply);
    },

    retry(id: string) {
      const reply = find(id);
      if (reply?.delivery !== 'failed') return;
      mark(id, 'pending');
      void attempt(reply);
    },

    /** The server has these, whatever the phone believed. */
    confirm(messages: Message[]) {
      for (const { id } of unsent.get()) if (messages.some((message) => message.id === id)) discard(id);
    },
  };
}
