import { channelEventSchema } from '../../../src/domain/channelContract';
import { webhook } from '../http/webhook';
import { readPlatform, validSecrets } from '../secrets';
import { applyReceipt } from './deliveryState';
import { receiveMessage } from './receive';
import { isSigned } from './signature';

export const channelWebhook = webhook({
  // Room for several 25 MB bodies at once.
  options: { memory: '1GiB', concurrency: 20 },
  schema: channelEventSchema,
  async isAuthentic(workspaceId, request) {
    return isSigned(validSecrets(await readPlatform(workspaceId), Date.now()), request.headers, request.rawBody);
  },
  async handle(workspaceId, event) {
    if (event.type === 'message.received') return receiveMessage(workspaceId, event.data);
    await applyReceipt(workspaceId, event.data);
    return {};
  },
});
