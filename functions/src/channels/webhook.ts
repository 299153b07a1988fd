import { channelEventSchema } from '../../../src/domain/channelContract';
import { webhook } from '../http/webhook';
import { remembered } from '../remembered';
import { readPlatform, validSecrets, type PlatformSettings } from '../secrets';
import { applyReceipt } from './deliveryState';
import { receiveMessage } from './receive';
import { isSigned } from './signature';

const recentPlatform = remembered(readPlatform);

export const channelWebhook = webhook({
  // Room for several 25 MB bodies at once.
  options: { memory: '1GiB', concurrency: 20 },
  schema: channelEventSchema,
  async isAuthentic(workspaceId, request) {
    const verifies = (platform: PlatformSettings) =>
      isSigned(validSecrets(platform, Date.now()), request.headers, request.rawBody);
    // A new secret must work at once, so only a fresh read can refuse.
    return verifies(await recentPlatform(workspaceId)) || verifies(await readPlatform(workspaceId));
  },
  async handle(workspaceId, event) {
    if (event.type === 'message.received') return receiveMessage(workspaceId, event.data);
    await applyReceipt(workspaceId, event.data);
    return {};
  },
});
