import { pbxEventSchema } from '../../../src/domain/pbxContract';
import { webhook } from '../http/webhook';
import { hashToken, readPbx } from '../secrets';
import { endRinging, startRinging } from './ringing';

export const pbxWebhook = webhook({
  schema: pbxEventSchema,
  async isAuthentic(workspaceId, request) {
    // Hashes are compared, so the time this takes says nothing about the token.
    const token = /^Bearer +(\S+)$/i.exec(request.get('authorization') ?? '')?.[1];
    return token !== undefined && hashToken(token) === (await readPbx(workspaceId)).tokenHash;
  },
  async handle(workspaceId, event) {
    if (event.type === 'call.ringing') return { extensions: await startRinging(workspaceId, event.data) };
    await endRinging(workspaceId, event.data);
    return { extensions: [] };
  },
});
