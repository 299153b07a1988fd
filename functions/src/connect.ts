import { initializeApp, type AppOptions } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

/** Call once per process, before any other server code. Cloud Functions supplies the options itself. */
export function connectAdmin(options?: AppOptions): void {
  getFirestore(initializeApp(options)).settings({ ignoreUndefinedProperties: true });
}
