import { getFirestore } from 'firebase-admin/firestore';
import type { MessageSend } from '../../../src/domain/channelContract';
import type { Conversation } from '../../../src/domain/conversation';
import { SECOND } from '../../../src/domain/limits';
import { mediaPath } from '../../../src/domain/media';
import type { Message } from '../../../src/domain/message';
import { deliveryUrlSchema, readPlatform, validSecrets } from '../secrets';
import { signedHeaders } from './signature';

export const POST_TIMEOUT = 15 * SECOND;

/** Answers that say the message itself is unacceptable. Any other failure may pass. */
const FINAL_STATUSES = [400, 410, 413, 415, 422];

export type PostFailure = { reason: string; final: boolean; status?: number; retryAfter?: number };

/** Posts one signed event to the workspace's platform. Resolves to null when it was accepted. */
export async function postToPlatform(workspaceId: string, id: string, event: object): Promise<PostFailure | null> {
  const platform = await readPlatform(workspaceId);
  const url = deliveryUrlSchema.safeParse(platform.deliveryUrl).data;
  if (!url || !platform.secret) return { reason: 'No platform is connected to this workspace', final: true };

  const body = JSON.stringify(event);
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: signedHeaders(validSecrets(platform, Date.now()), id, body),
      body,
      redirect: 'manual',
      signal: AbortSignal.timeout(POST_TIMEOUT),
    });
    await response.body?.cancel();
    if (response.ok) return null;
    const { status, headers } = response;
    return {
      reason: `The platform answered ${status}`,
      final: FINAL_STATUSES.includes(status),
      status,
      retryAfter: Number(headers.get('retry-after')) * SECOND || undefined,
    };
  } catch {
    return { reason: 'The platform could not be reached', final: false };
  }
}

async function readMedia({ conversationId, id, media, durationSec }: Message) {
  if (!media) return undefined;
  const { docs } = await getFirestore().collection(mediaPath(conversationId, id)).get();
  const base64 = Buffer.concat(docs.map((chunk) => chunk.get('bytes') as Buffer)).toString('base64');
  return { mimeType: media.mimeType, fileName: media.fileName, durationSec, base64 };
}

export async function postReply(conversation: Conversation, message: Message): Promise<PostFailure | null> {
  const { template, text } = message;
  const event: MessageSend = {
    type: 'message.send',
    data: {
      conversationId: conversation.id,
      messageId: message.id,
      channel: conversation.channel,
      to: { address: conversation.address },
      ...(template ? { template } : { text, media: await readMedia(message) }),
    },
  };
  return postToPlatform(conversation.workspaceId, `${message.id}_${message.attempt}`, event);
}
