import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { browserOptions } from '../../dev/launcher/browser';
import { startEmulators } from '../../dev/launcher/emulators';
import { exportApp, serveExport } from '../../dev/launcher/expo';
import { SIP_PROGRAMS, startPbx } from '../../dev/launcher/pbx';
import { findProgram, requirePrograms, runCommand } from '../../dev/launcher/programs';
import { startPanelServer } from '../../dev/server/panelServer';

const OWN_NETWORK = 'HAILWELL_OWN_NETWORK';

type Servers = { pbx: Awaited<ReturnType<typeof startPbx>>; emulators: Awaited<ReturnType<typeof startEmulators>> };

export function requireOwnNetwork() {
  if (!process.env[OWN_NETWORK]) throw new Error('Run this through "npm test", which gives it a network of its own');
}

function ip(...commands: string[]) {
  requireOwnNetwork();
  execFileSync(findProgram('ip'), ['-batch', '-'], { input: commands.join('\n') });
}

export const leaveNetwork = () => ip('link set wifi down', 'address flush dev wifi');
export const joinNetwork = (subnet: number) => ip(`address add 10.77.${subnet}.2/24 dev wifi`, 'link set wifi up');

async function rerunInOwnNetwork(): Promise<number> {
  const options = process.getuid() === 0 ? ['--net'] : ['--map-current-user', '--keep-caps', '--net'];
  const trial = spawnSync('unshare', [...options, 'true'], { encoding: 'utf8' });
  if (trial.status !== 0) throw new Error(`This needs a network namespace, which the system refused: ${trial.stderr}`);

  const child = spawn('unshare', [...options, process.execPath, ...process.execArgv, ...process.argv.slice(1)], {
    stdio: 'inherit',
    env: { ...process.env, [OWN_NETWORK]: '1' },
  });
  process.once('exit', () => child.kill());
  return (await once(child, 'exit'))[0] ?? 1;
}

/**
 * Runs `main` against the emulators, the PBX and an exported build of the app, all in a network namespace of their
 * own. Nothing can leave the machine from there, and `npm run dev` can keep its ports meanwhile.
 */
export function withStack(main: (servers: Servers) => Promise<number | void>, config?: () => string) {
  runCommand(async () => {
    requirePrograms('firebase', 'java', ...SIP_PROGRAMS, 'sipp', 'unshare', 'ip', 'nft', 'tcpdump');
    browserOptions();
    if (!process.env[OWN_NETWORK]) return rerunInOwnNetwork();

    // A browser counts itself offline with loopback alone. Both ends of this link are in the namespace.
    ip(
      'link set lo up',
      'link add wifi type veth peer name router',
      'link set wifi addrgenmode none',
      'link set router addrgenmode none up',
    );
    joinNetwork(0);
    const [pbx, emulators] = await Promise.all([startPbx(), startEmulators(config?.()), exportApp()]);
    await Promise.all([serveExport(), startPanelServer()]);
    return main({ pbx, emulators });
  });
}
