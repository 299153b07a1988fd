import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { connectAdmin } from '../../functions/src/connect';

/** Keeps Google's libraries from looking for a cloud metadata server. */
export const NO_CLOUD = { METADATA_SERVER_DETECTION: 'none', GCE_METADATA_HOST: '127.0.0.1:1' };

export function defaultProject(): string {
  const firebaserc = () => JSON.parse(readFileSync(join(__dirname, '../../.firebaserc'), 'utf8')).projects.default;
  return process.env.GOOGLE_CLOUD_PROJECT ?? process.env.GCLOUD_PROJECT ?? firebaserc();
}

/** Uses the operator's own credentials. By Firebase's convention, a `demo-` project exists only in the emulators. */
export function connectProject(projectId: string): void {
  if (projectId.startsWith('demo-')) {
    Object.assign(process.env, NO_CLOUD);
    process.env.FIRESTORE_EMULATOR_HOST ??= '127.0.0.1:8080';
    process.env.FIREBASE_AUTH_EMULATOR_HOST ??= '127.0.0.1:9099';
  }
  connectAdmin({ projectId });
}

/** The Admin SDK would retry for a minute before saying that nothing is there. */
export async function checkEmulatorIsUp(): Promise<void> {
  const host = process.env.FIRESTORE_EMULATOR_HOST;
  if (!host) return;
  await fetch(`http://${host}`).catch(() => {
    throw new Error(`No Firestore emulator at ${host}. Run "npm run dev", or name a real project with --project.`);
  });
}
