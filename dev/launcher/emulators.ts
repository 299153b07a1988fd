import { getApps } from 'firebase-admin/app';
import { setTimeout as sleep } from 'node:timers/promises';
import { connectProject, NO_CLOUD } from '../../scripts/admin/project';
import { functionUrl, PORTS, PROJECT } from '../addresses';
import { requirePrograms, startProgram } from './programs';

export const EMULATOR_PORTS = [PORTS.auth, PORTS.firestore, PORTS.functions, PORTS.hub];

/** The emulator does not fire schedules, but runs one when it is posted to. */
export const runSweep = () => fetch(functionUrl('sweep-0'), { method: 'POST' });

async function functionsLoaded() {
  for (let tries = 0; tries < 600; tries++) {
    if ((await runSweep().catch(() => null))?.ok) return;
    await sleep(200);
  }
  throw new Error('The functions did not load. See build/logs/firebase.log.');
}

/** Starts Auth, Firestore and Functions, and connects this process's Admin SDK to them. */
export async function startEmulators(config = 'firebase.json') {
  requirePrograms('firebase', 'java');
  await startProgram('npm', ['run', 'build:functions']).finished();
  const args = ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT, '--config', config];
  const firebase = startProgram('firebase', args, {
    ...NO_CLOUD,
    NO_UPDATE_NOTIFIER: '1',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    // Each request in flight gets a process of its own.
    FUNCTIONS_EMULATOR_PARALLEL: process.env.FUNCTIONS_EMULATOR_PARALLEL ?? '8',
  });
  await firebase.listening(...EMULATOR_PORTS);
  await Promise.race([functionsLoaded(), firebase.crashed()]);
  if (getApps().length === 0) connectProject(PROJECT);
  return firebase;
}
