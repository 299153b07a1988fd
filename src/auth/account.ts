import { onAuthStateChanged, signOut } from 'firebase/auth';
import { removePushToken, sendHeartbeat } from '../api/agents';
import { SECOND } from '../domain/limits';
import type { SignInDetails } from '../domain/signInForm';
import { createLane, orAfter } from '../lib/async';
import { createStore, when } from '../lib/store';
import { deleteAgentDatabase, dropCachedData } from '../storage/database';
import { checkCredentials, NoConnection, requestPasswordReset } from './credentials';
import { startSession, type Foundation, type Identity, type Session } from './session';

export type AccountState =
  | { phase: 'changing' }
  | { phase: 'signedOut'; notice?: string }
  | { phase: 'signedIn'; session: Session }
  | { phase: 'broken' };

/**
 * Whose data is on this phone. Firebase checks its user over the network before it reports one, so the app starts
 * from this instead. `lapsed` keeps unsent work for the same agent, and `leaving` finishes a sign-out after a crash.
 */
type Holder = Identity & { standing: 'signedIn' | 'lapsed' | 'leaving' };

const HOLDER = 'holder';
const FAREWELL_TIMEOUT = 3 * SECOND;

export function createAccount(foundation: Foundation) {
  const { backend, device, network, queries } = foundation;
  const { get, listen, set } = createStore<AccountState>({ phase: 'changing' });
  const inTurn = createLane();
  const orBreak = (step: () => Promise<void>) => inTurn(step).catch(() => set({ phase: 'broken' }));

  const readHolder = async () => JSON.parse((await device.keychain.getItem(HOLDER)) ?? 'null') as Holder | null;
  const saveHolder = (holder: Holder) => device.keychain.setItem(HOLDER, JSON.stringify(holder));

  async function erase(agentId: string) {
    device.notifications.dismissAll();
    await Promise.all([deleteAgentDatabase(agentId), device.files.clear()]);
    await device.keychain.removeItem(HOLDER);
  }

  async function begin(identity: Identity) {
    const onRemoved = () => void end('leaving', `This account was removed from ${identity.workspace.name}`);
    set({ phase: 'signedIn', session: await startSession(foundation, identity, onRemoved) });
  }

  /** Tells the server and the gateway that this phone is leaving, if they can be reached in time. */
  function sayFarewell({ remote }: Session) {
    const offline = { status: 'offline', chosenStatus: 'offline' } as const;
    const messages = network.online.get() ? [sendHeartbeat(remote, offline), removePushToken(remote)] : [];
    return orAfter(FAREWELL_TIMEOUT, null, Promise.allSettled([...messages, device.pushGateway?.unregister()]));
  }

  function end(standing: 'lapsed' | 'leaving', notice?: string) {
    const state = get();
    return orBreak(async () => {
      if (state.phase !== 'signedIn' || get() !== state) return;
      const { session } = state;
      set({ phase: 'changing' });
      await saveHolder({ agent: session.agent.get(), workspace: session.workspace.get(), standing });

      session.calls.phone.hangUpAll();
      if (network.online.get() && standing === 'leaving') await session.writes.flush(FAREWELL_TIMEOUT);
      session.stop();
      await sayFarewell(session);
      await Promise.all([backend.forget(), session.local.db.close()]);
      await signOut(backend.auth);
      queries.clear();
      await (standing === 'leaving' ? erase : dropCachedData)(session.remote.agentId);
      set({ phase: 'signedOut', notice });
    });
  }

  async function resume() {
    const holder = await readHolder();
    if (holder?.standing === 'signedIn') return begin(holder);
    if (holder?.standing === 'leaving') await Promise.all([signOut(backend.auth), erase(holder.agent.id)]);
    set({ phase: 'signedOut' });
  }

  void orBreak(resume).then(() =>
    onAuthStateChanged(backend.auth, (user) => user ?? end('lapsed', 'Your sign-in has expired. Sign in again.')),
  );

  return {
    get,
    listen,
    signOut: () => end('leaving'),
    retry: () => orBreak(resume),

    /** The session, once the phone knows whether it has one. */
    async session(): Promise<Session | null> {
      await when({ get, listen }, ({ phase }) => phase !== 'changing', 20 * SECOND);
      const state = get();
      return state.phase === 'signedIn' ? state.session : null;
    },

    signIn: (details: SignInDetails) =>
      inTurn(async () => {
        if (get().phase === 'signedIn') return;
        if (!network.online.get()) throw new NoConnection();
        const identity = await checkCredentials(backend, details);
        const previous = await readHolder();
        if (previous && previous.agent.id !== identity.agent.id) await erase(previous.agent.id);
        await saveHolder({ ...identity, standing: 'signedIn' });
        await begin(identity);
      }),

    resetPassword: (email: string) => requestPasswordReset(backend, email),
  };
}
