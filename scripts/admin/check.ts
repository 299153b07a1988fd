import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { WebSocket } from 'ws';
import { credentialsFor } from '../../functions/src/calls/credentials';
import { postToPlatform } from '../../functions/src/channels/platform';
import { readPbx } from '../../functions/src/secrets';
import { readActiveAgents, readWorkspace } from '../../functions/src/workspace';

const PATIENCE = 5000;

async function platformProblems(workspaceId: string): Promise<string[]> {
  const failure = await postToPlatform(workspaceId, `ping_${randomUUID()}`, { type: 'ping', data: {} });
  if (!failure) return [];
  return [failure.status === 401 ? `${failure.reason}: it does not hold this workspace's secret` : failure.reason];
}

async function askForOptions(url: string, domain: string): Promise<void> {
  const socket = new WebSocket(url, 'sip');
  const signal = AbortSignal.timeout(PATIENCE);
  const id = randomUUID();
  const request = [
    `OPTIONS sip:${domain} SIP/2.0`,
    `Via: SIP/2.0/${url.startsWith('wss') ? 'WSS' : 'WS'} check.invalid;branch=z9hG4bK${id}`,
    `From: <sip:check@${domain}>;tag=check`,
    `To: <sip:${domain}>`,
    `Call-ID: ${id}`,
    'CSeq: 1 OPTIONS',
    'Max-Forwards: 70',
    'Content-Length: 0',
  ];
  try {
    await once(socket, 'open', { signal });
    socket.send(`${request.join('\r\n')}\r\n\r\n`);
    const [answer] = await once(socket, 'message', { signal });
    if (!String(answer).startsWith('SIP/2.0 ')) throw new Error('its answer is not SIP');
  } catch (error) {
    throw new Error(
      `The PBX at ${url} cannot be used: ${signal.aborted ? 'it did not answer' : (error as Error).message}`,
    );
  } finally {
    socket.on('error', () => {}).terminate();
  }
}

async function pbxProblems(workspaceId: string): Promise<string[]> {
  const [workspace, pbx, agents] = await Promise.all([
    readWorkspace(workspaceId),
    readPbx(workspaceId),
    readActiveAgents(workspaceId),
  ]);
  if (!pbx.webSocketUrl) return ['No PBX is connected to this workspace'];
  const results = await Promise.allSettled([
    askForOptions(pbx.webSocketUrl, workspace.sipDomain),
    ...agents.map(credentialsFor),
  ]);
  const problems = results.flatMap((result) =>
    result.status === 'rejected' ? [(result.reason as Error).message] : [],
  );
  return pbx.turnUrls.length > 0 && !pbx.turnSecret ? [...problems, 'TURN has an address but no secret'] : problems;
}

export async function findProblems(workspaceId: string) {
  const [platform, pbx] = await Promise.all([platformProblems(workspaceId), pbxProblems(workspaceId)]);
  return { Platform: platform, PBX: pbx };
}
