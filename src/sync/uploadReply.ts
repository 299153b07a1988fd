import { changeConversation } from '../api/conversations';
import { isDenied } from '../api/errors';
import { createMessage, type NewMessage } from '../api/messages';
import type { SessionContext } from './context';
import type { MediaCache } from './mediaCache';

/** Sends a reply, first claiming its conversation when the agent does not hold it. */
export async function uploadReply(context: SessionContext, media: MediaCache, reply: NewMessage, deadline: number) {
  const { remote, local, agent, team } = context;
  const bytes = await media.bytesOf({ ...reply, ...reply.content });
  const claim = () => changeConversation(remote, reply.conversationId, { type: 'claim' }, agent.get(), team.get());
  const create = () => createMessage(remote, reply, { bytes, deadline });

  if ((await local.conversations.get(reply.conversationId))?.state === 'unassigned') await claim();
  // The copy can be behind. A claim then either succeeds or names who has the conversation.
  await create().catch((error) => (isDenied(error) ? claim().then(create) : Promise.reject(error)));
}
