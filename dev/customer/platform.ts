import { randomUUID } from 'node:crypto';
import { signedHeaders } from '../../functions/src/channels/signature';
import type { InboundMessage } from '../../src/domain/channelContract';
import { functionUrl } from '../addresses';

type Connection = { id: string; channelSecret: string };

/** Posts to the channel webhook as the company's platform would. */
export function postChannelEvent({ id, channelSecret }: Connection, type: string, data: object): Promise<Response> {
  const body = JSON.stringify({ type, data });
  const headers = signedHeaders([channelSecret], randomUUID(), body);
  return fetch(functionUrl(`channelWebhook/${id}`), { method: 'POST', headers, body });
}

export const writtenNow = (
  message: Omit<InboundMessage, 'id' | 'sentAt'> & Partial<InboundMessage>,
): InboundMessage => ({
  id: randomUUID(),
  sentAt: new Date().toISOString(),
  ...message,
});
