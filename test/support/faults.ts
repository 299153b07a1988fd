import { execFileSync } from 'node:child_process';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { HOST, MEDIA_PORTS, PBX_URL, SIP_PORTS, sipDomainOf } from '../../dev/addresses';
import { findProgram } from '../../dev/launcher/programs';
import { connectPbx } from '../../scripts/admin/connections';
import { joinNetwork, leaveNetwork, requireOwnNetwork } from './stack';

export const reconfigurePbx = (workspaceId: string, changes: object) =>
  connectPbx(workspaceId, { url: PBX_URL, domain: sipDomainOf(workspaceId), credentials: 'hmac', ...changes });

/** Puts a cable that can be cut between a workspace's phones and the PBX. */
export async function cuttableSocket(workspaceId: string) {
  const sockets = new Set<Socket>();
  let isCut = false;
  const server = createServer((phone) => {
    if (isCut) return phone.destroy();
    const pbx = connect(SIP_PORTS.webSocket, HOST);
    for (const [from, to] of [
      [phone, pbx],
      [pbx, phone],
    ]) {
      sockets.add(from.setNoDelay());
      from
        .on('error', () => {})
        .on('close', () => sockets.delete(from) && to.destroy())
        .pipe(to);
    }
  });
  await once(server.listen(0, HOST).unref(), 'listening');
  await reconfigurePbx(workspaceId, { url: `ws://${HOST}:${server.address().port}` });

  return {
    mend: () => void (isCut = false),
    cut() {
      isCut = true;
      sockets.forEach((socket) => socket.destroy());
    },
  };
}

/** Drops packets to and from rtpengine's media ports while `during` runs. */
export async function withoutMedia(during: () => Promise<unknown>, percent = 100) {
  requireOwnNetwork();
  const nft = (input: string) => execFileSync(findProgram('nft'), ['-f', '-'], { input });
  const drop = (end: string) => `udp ${end} ${MEDIA_PORTS.join('-')} numgen inc mod 20 <= ${percent / 5 - 1} drop;`;
  nft(`table inet cut { chain media { type filter hook input priority 0; ${drop('sport')} ${drop('dport')} }; }`);
  try {
    await during();
  } finally {
    nft('delete table inet cut');
  }
}

/** Loses the network and, once the browser has noticed, joins another. Resolves to when the new address came. */
export async function changeNetwork(page, subnet: number): Promise<number> {
  leaveNetwork();
  await page.waitForFunction(() => !navigator.onLine);
  joinNetwork(subnet);
  return Date.now();
}

/** A STUN server that never answers, and Kamailio's, which does. */
export async function oneDeadStunServer(): Promise<string[]> {
  const dead = createSocket('udp4').bind(0, HOST).unref();
  await once(dead, 'listening');
  return [`stun:${HOST}:${dead.address().port}`, `stun:${HOST}:${SIP_PORTS.trunk}`];
}
