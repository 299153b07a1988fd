import { spawn, spawnSync } from 'node:child_process';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { closeSync, existsSync, mkdirSync, openSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { delimiter, join, relative } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { orAfter } from '../../src/lib/async';
import { HOST } from '../addresses';

export const ROOT = join(__dirname, '../..');

/** A folder for one kind of generated file, under `build/`. */
export function buildFolder(name: string): string {
  const folder = join(ROOT, 'build', name);
  mkdirSync(folder, { recursive: true });
  return folder;
}

/** Debian keeps servers in /usr/sbin, which is not on an ordinary user's PATH. */
export function findProgram(name: string): string | undefined {
  const folders = [...(process.env.PATH ?? '').split(delimiter), '/usr/sbin', join(ROOT, 'node_modules/.bin')];
  return folders.map((folder) => join(folder, name)).find((path) => existsSync(path));
}

export function requirePrograms(...names: string[]): void {
  const missing = names.filter((name) => !findProgram(name));
  if (missing.length > 0)
    throw new Error(`Not installed: ${missing.join(', ')}. See "What to have first" in the README.`);
}

export async function requireFreePorts(tcp: number[], udp: number[] = []): Promise<void> {
  const probes = [
    ...tcp.map((port) => ({ port, open: () => createServer().listen(port, HOST) })),
    ...udp.map((port) => ({ port, open: () => createSocket('udp4').bind(port, HOST) })),
  ];
  for (const { port, open } of probes) {
    const probe = open();
    await once(probe, 'listening').catch(() =>
      Promise.reject(new Error(`Port ${port} is in use. Stop whatever holds it.`)),
    );
    await once(probe.close(), 'close');
  }
}

async function accepts(port: number): Promise<boolean> {
  const socket = connect(port, 'localhost');
  const opened = await once(socket, 'connect').then(
    () => true,
    () => false,
  );
  socket.destroy();
  return opened;
}

function familyOf(pid: number | string): string[] {
  const children = spawnSync('pgrep', ['-P', String(pid)], { encoding: 'utf8' }).stdout.match(/\d+/g) ?? [];
  return [String(pid), ...children.flatMap(familyOf)];
}

const GRACE = 4000;
const running = new Set<{ stop(): Promise<void> }>();
let isStopping = false;

/** Starts a program in a process group of its own, with its output in build/logs. */
export function startProgram(name: string, args: string[], env: Record<string, string> = {}) {
  if (isStopping) throw new Error('Stopped');
  requirePrograms(name);
  const log = join(buildFolder('logs'), `${name}.log`);
  const output = openSync(log, 'w');
  const child = spawn(findProgram(name) ?? name, args, {
    cwd: ROOT,
    env: { ...process.env, ...env },
    stdio: ['ignore', output, output],
    detached: true,
  });
  closeSync(output);

  const exited = once(child, 'exit').then(([code]) => code as number | null);
  const isAlive = () => child.exitCode === null && child.signalCode === null;
  const failure = (what: string) => new Error(`${name} ${what}. See ${relative(ROOT, log)}.`);

  const program = {
    pid: child.pid,
    log,
    /** Rejects if the program ends without having been told to. */
    crashed: () =>
      exited.then(() => (running.has(program) ? Promise.reject(failure('stopped')) : new Promise(() => {}))),

    async finished() {
      if ((await exited) !== 0) throw failure('failed');
    },

    async listening(...ports: number[]) {
      const deadline = Date.now() + 180_000;
      for (const port of ports) {
        while (!(await accepts(port))) {
          if (!isAlive() || Date.now() > deadline) throw failure(`did not open port ${port}`);
          await sleep(25);
        }
      }
    },

    async stop(how: NodeJS.Signals = 'SIGTERM') {
      running.delete(program);
      if (!isAlive() || !child.pid) return;
      // The Firestore emulator leaves the process group, and would outlive a CLI that had to be killed.
      const family = familyOf(child.pid);
      child.kill(how);
      await orAfter(GRACE, null, exited);
      spawnSync('kill', ['-KILL', ...family]);
      await exited;
    },
  };
  running.add(program);
  return program;
}

/** Runs a command's main function. However it ends, everything that it started is stopped. */
export function runCommand(main: () => Promise<number | void>): void {
  async function finish(code: number) {
    if (isStopping) return;
    isStopping = true;
    await Promise.all([...running].map((program) => program.stop()));
    process.exit(code);
  }
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void finish(130));
  const fail = (error: Error) => {
    if (!isStopping) console.error(error.message);
    return finish(1);
  };
  process.on('uncaughtException', fail);
  main().then((code) => finish(code ?? 0), fail);
}
