import { changeConversation } from '../api/conversations';
import { isDenied } from '../api/errors';
import { createMessage, uploadChunk, type NewMessage } from '../api/messages';
import { splitMedia } from '../domain/media';
import type { SessionContext } from './context';
import type { MediaCache } from './mediaCache';
import type { Sending } from './replies';

/** Sends a reply, first claiming its conversation when the agent does not hold it. */
export function createUploader({ remote, local, agent, team }: SessionContext, media: MediaCache) {
  /** So that Retry carries on where a slow upload stopped. */
  const chunksDone = new Map<string, number>();

  async function write(reply: NewMessage, sending: Sending) {
    for (const [index, chunk] of splitMedia(await media.bytesOf({ ...reply, ...reply.content })).entries()) {
      if (index < (chunksDone.get(reply.id) ?? 0)) continue;
      await uploadChunk(remote, reply, index, chunk);
      chunksDone.set(reply.id, index + 1);
      sending.madeProgress();
    }
    await createMessage(remote, reply, sending.isAbandoned);
    chunksDone.delete(reply.id);
  }

  return async (reply: NewMessage, sending: Sending) => {
    const claim = () => changeConversation(remote, reply.conversationId, { type: 'claim' }, agent.get(), team.get());
    if ((await local.conversations.get(reply.conversationId))?.state === 'unassigned') await claim();
    try {
      await write(reply, sending);
    } catch (error) {
      if (!isDenied(error) || sending.isAbandoned()) throw error;
      // The copy can be behind. A claim then either succeeds or names who has the conversation.
      await claim();
      await write(reply, sending);
    }
  };
}
