import { join } from 'node:path';
import { HOST, MEDIA_PORTS, SIP_PORTS } from '../addresses';
import demo from '../demo.json';
import { buildFolder, requireFreePorts, ROOT, startProgram } from './programs';

export const SIP_PROGRAMS = ['kamailio', 'rtpengine', 'baresip'];

export function requireSipPorts() {
  const { webSocket, customerControl, trunk, rtpengine, customer } = SIP_PORTS;
  return requireFreePorts([webSocket, customerControl], [trunk, rtpengine, customer]);
}

export async function startKamailio() {
  const folder = buildFolder('kamailio');
  const kamailio = startProgram('kamailio', [
    ...['-f', join(ROOT, 'dev/pbx/kamailio.cfg'), '-DD', '-E', '-m', '64', '-Y', folder, '-w', folder],
    ...['-A', `SIP_SECRET="${demo.sipSecret}"`, '-A', `TOKEN_PREFIX="${demo.pbxTokenPrefix}"`],
  ]);
  await kamailio.listening(SIP_PORTS.webSocket);
  return kamailio;
}

export async function startPbx() {
  const rtpengine = startProgram('rtpengine', [
    ...['--config-file=none', '--foreground', '--log-stderr', '--table=-1', '--delete-delay=0', `--interface=${HOST}`],
    ...[`--port-min=${MEDIA_PORTS[0]}`, `--port-max=${MEDIA_PORTS[1]}`],
    // The TCP port is only for telling that it has started.
    ...[`--listen-ng=${HOST}:${SIP_PORTS.rtpengine}`, `--listen-tcp-ng=${HOST}:${SIP_PORTS.rtpengine}`],
  ]);
  await rtpengine.listening(SIP_PORTS.rtpengine);
  return { rtpengine, kamailio: await startKamailio() };
}
