import {
  Bytes,
  collection,
  doc,
  getDocsFromServer,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
} from 'firebase/firestore';
import { joinMedia, mediaPath } from '../domain/media';
import { authoredMessage, awaitsResend, messageSchema, type Message, type MessageContent } from '../domain/message';
import type { Remote } from './backend';
import { pagedFeed, parse, readRows } from './feed';

const threadOf = ({ db }: Remote, conversationId: string) =>
  collection(db, 'conversations', conversationId, 'messages');
const newestOf = (remote: Remote, conversationId: string) =>
  query(threadOf(remote, conversationId), orderBy('sentAt', 'desc'));

export const threadFeed = (remote: Remote, conversationId: string) =>
  pagedFeed(newestOf(remote, conversationId), messageSchema);

export const readLatestMessages = (remote: Remote, conversationId: string, count: number) =>
  readRows(newestOf(remote, conversationId), messageSchema, count);

export type MessageKey = Pick<Message, 'conversationId' | 'id'>;
export type NewMessage = MessageKey & { content: MessageContent };

/**
 * Creates the message unless its clientId is there already. It is a transaction because a plain write made offline
 * would go out by itself later, after the agent had been told that it failed.
 */
export function createMessage(
  remote: Remote,
  { conversationId, id, content }: NewMessage,
  isAbandoned = () => false,
): Promise<void> {
  const ref = doc(threadOf(remote, conversationId), id);

  return runTransaction(
    remote.db,
    async (transaction) => {
      if ((await transaction.get(ref)).exists()) return;
      if (isAbandoned()) throw new Error('The message is already shown as failed');
      transaction.set(ref, {
        ...authoredMessage(conversationId, id, remote.agentId, content),
        audioUrl: content.kind === 'audio' ? mediaPath(conversationId, id) : undefined,
        sentAt: serverTimestamp(),
      });
    },
    { maxAttempts: 1 },
  );
}

/** Nobody sees a chunk until its message exists. */
export function uploadChunk({ db }: Remote, { conversationId, id }: MessageKey, index: number, chunk: Uint8Array) {
  const ref = doc(db, mediaPath(conversationId, id), String(index));
  const fields = { bytes: Bytes.fromUint8Array(chunk) };
  return runTransaction(db, async (transaction) => void transaction.set(ref, fields), { maxAttempts: 1 });
}

/** Asks the server to send again a reply that the platform failed. */
export function raiseAttempt(remote: Remote, { conversationId, id }: MessageKey): Promise<void> {
  const ref = doc(threadOf(remote, conversationId), id);
  return runTransaction(remote.db, async (transaction) => {
    const message = parse(messageSchema, await transaction.get(ref));
    if (message.delivery === 'failed' && !awaitsResend(message))
      transaction.update(ref, { attempt: message.attempt + 1 });
  });
}

export async function readMediaBytes({ db }: Remote, { conversationId, id }: MessageKey) {
  const { docs } = await getDocsFromServer(collection(db, mediaPath(conversationId, id)));
  return joinMedia(docs.map((chunk) => (chunk.get('bytes') as Bytes).toUint8Array()));
}
