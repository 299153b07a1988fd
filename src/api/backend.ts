import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import {
  connectFirestoreEmulator,
  disableNetwork,
  enableNetwork,
  initializeFirestore,
  terminate,
} from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import type { CallableInput, CallableName, CallableOutputs } from '../domain/callables';
import { SECOND } from '../domain/limits';
import { FUNCTIONS_REGION } from '../domain/workspace';
import type { FirebaseSettings } from './settings';

export function connectBackend({ emulatorHost, ...options }: FirebaseSettings, persistence: Persistence) {
  const app = initializeApp(options);
  const auth = initializeAuth(app, { persistence });
  const functions = getFunctions(app, FUNCTIONS_REGION);
  if (emulatorHost) {
    connectAuthEmulator(auth, `http://${emulatorHost}:9099`, { disableWarnings: true });
    connectFunctionsEmulator(functions, emulatorHost, 5001);
  }

  function openFirestore() {
    const db = initializeFirestore(app, { ignoreUndefinedProperties: true });
    if (emulatorHost) connectFirestoreEmulator(db, emulatorHost, 8080);
    return db;
  }

  const backend = {
    auth,
    db: openFirestore(),

    async call<Name extends CallableName>(name: Name, input: CallableInput<Name>) {
      const { data } = await httpsCallable(functions, name, { timeout: 20 * SECOND })(input);
      return data as CallableOutputs[Name];
    },

    /** Left alone, the SDK backs off for up to a minute after an outage, and trusts a socket that has gone silent. */
    async reconnect() {
      await disableNetwork(backend.db);
      await enableNetwork(backend.db);
    },

    /** Drops the SDK's cached documents and unsent writes, so that the next agent inherits neither. */
    async forget() {
      await terminate(backend.db);
      backend.db = openFirestore();
    },
  };
  return backend;
}
export type Backend = ReturnType<typeof connectBackend>;

/** The backend as one signed-in agent uses it. */
export type Remote = Pick<Backend, 'db' | 'call'> & { agentId: string; workspaceId: string };
