import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { dirname, join } from 'node:path';
import { createLane } from '../../src/lib/async';
import { createEmitter } from '../../src/lib/store';
import { CUSTOMER_MEDIA_PORTS, HOST, SIP_PORTS, sipDomainOf } from '../addresses';
import { buildFolder, findProgram, startProgram } from '../launcher/programs';

export const CUSTOMER_PITCH = 660;

export type PhoneEvent = { type: string; id?: string; param?: string; peeruri?: string };

const account = (user: string) =>
  `<sip:${user}@${HOST}>;regint=0;audio_codecs=PCMU;outbound="sip:${HOST}:${SIP_PORTS.trunk}"`;

function configure(folder: string) {
  const lines = [
    `module_path ${join(dirname(findProgram('baresip') ?? ''), '../lib/baresip/modules')}`,
    `net_interface ${HOST}`,
    `dns_server ${HOST}:1`,
    `sip_listen ${HOST}:${SIP_PORTS.customer}`,
    `ctrl_tcp_listen ${HOST}:${SIP_PORTS.customerControl}`,
    `audio_source ausine,${CUSTOMER_PITCH}`,
    'ausrc_srate 48000',
    'ausrc_channels 2',
    'audio_player aubridge,ear',
    'audio_alert aubridge,bell',
    'call_max_calls 16',
    `rtp_ports ${CUSTOMER_MEDIA_PORTS}`,
    ...['g711', 'ausine', 'aubridge'].map((name) => `module ${name}.so`),
    ...['account', 'menu', 'ctrl_tcp'].map((name) => `module_app ${name}.so`),
  ];
  writeFileSync(join(folder, 'config'), `${lines.join('\n')}\n`);
  writeFileSync(join(folder, 'accounts'), `${account('customer')}\n`);
}

/** baresip as the customer's phone. It hums a steady tone. */
export async function startCustomerPhone() {
  const folder = buildFolder('baresip');
  configure(folder);
  const baresip = startProgram('baresip', ['-4', '-s', '-f', folder]);
  await baresip.listening(SIP_PORTS.customerControl);

  const events = createEmitter<PhoneEvent>();
  const socket = connect(SIP_PORTS.customerControl, HOST).setEncoding('latin1');
  socket.on('error', () => {});
  // The control port speaks JSON in netstrings.
  let unread = '';
  socket.on('data', (chunk: string) => {
    unread += chunk;
    for (let head; (head = /^(\d+):/.exec(unread)) && unread.length > head[0].length + Number(head[1]);) {
      const end = head[0].length + Number(head[1]);
      const message = JSON.parse(unread.slice(head[0].length, end));
      unread = unread.slice(end + 1);
      if (message.response) socket.emit('response', message);
      else events.emit(message);
    }
  });

  const inTurn = createLane();
  const command = (name: string, params = '') =>
    inTurn(() => {
      const json = JSON.stringify({ command: name, params });
      socket.write(`${json.length}:${json},`);
      return once(socket, 'response');
    });

  const identities = new Set(['customer']);
  async function become(user: string) {
    if (!identities.has(user)) await command('uanew', account(user));
    identities.add(user);
    await command('uafind', `sip:${user}@${HOST}`);
  }

  return {
    log: baresip.log,
    onEvent: events.listen,
    command,

    /** `to` is an extension or "queue". */
    async call(workspaceId: string, from: string, to: string) {
      await become(from);
      await command('dial', `sip:${to}@${sipDomainOf(workspaceId)}`);
    },

    answer: () => command('accept'),
    hangUp: () => command('hangup'),

    async stop() {
      socket.destroy();
      await baresip.stop('SIGKILL');
    },
  };
}
export type CustomerPhone = Awaited<ReturnType<typeof startCustomerPhone>>;
