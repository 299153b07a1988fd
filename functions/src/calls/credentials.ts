import { createHmac } from 'node:crypto';
import type { Agent } from '../../../src/domain/agent';
import type { SipCredentials } from '../../../src/domain/callables';
import { Refusal } from '../../../src/domain/refusal';
import { readPbx, webSocketUrlSchema } from '../secrets';
import { readWorkspace } from '../workspace';

export async function credentialsFor(agent: Pick<Agent, 'workspaceId' | 'extension'>): Promise<SipCredentials> {
  const [workspace, pbx] = await Promise.all([readWorkspace(agent.workspaceId), readPbx(agent.workspaceId)]);
  const webSocketUrl = webSocketUrlSchema.safeParse(pbx.webSocketUrl).data;
  if (!webSocketUrl) throw new Refusal('No phone system is connected to this workspace');

  // Kamailio's auth_ephemeral and coturn's REST scheme share this form.
  const address = `${agent.extension}@${workspace.sipDomain}`;
  const timedUser = `${Math.floor(Date.now() / 1000) + pbx.ttlSec}:${address}`;
  const sign = (secret: string) => createHmac('sha1', secret).update(timedUser).digest('base64');

  const isTimed = pbx.credentials === 'hmac';
  const password = isTimed ? pbx.sharedSecret && sign(pbx.sharedSecret) : pbx.passwords[agent.extension];
  if (!password) throw new Refusal(`The phone system has no credentials for extension ${agent.extension}`);

  const iceServers: SipCredentials['iceServers'] = pbx.stunUrls.length ? [{ urls: pbx.stunUrls }] : [];
  if (pbx.turnUrls.length && pbx.turnSecret) {
    iceServers.push({ urls: pbx.turnUrls, username: timedUser, credential: sign(pbx.turnSecret) });
  }
  return {
    webSocketUrl,
    uri: `sip:${address}`,
    authorizationUser: isTimed ? timedUser : agent.extension,
    password,
    iceServers,
    ttlSec: pbx.ttlSec,
  };
}
