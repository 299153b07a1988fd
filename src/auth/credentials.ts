import { sendPasswordResetEmail, signInWithEmailAndPassword, signOut } from 'firebase/auth';
import { findAgent } from '../api/agents';
import type { Backend } from '../api/backend';
import { errorCode } from '../api/errors';
import { findWorkspace } from '../api/workspaces';
import { Refusal } from '../domain/refusal';
import type { SignInDetails } from '../domain/signInForm';
import type { Identity } from './session';

/** Trying again may work, so the sign-in screen offers it. */
export class NoConnection extends Error {
  constructor() {
    super('No connection');
  }
}

const WRONG_PASSWORD = 'Wrong e-mail or password';
const MESSAGES: Record<string, string> = {
  'invalid-credential': WRONG_PASSWORD,
  'wrong-password': WRONG_PASSWORD,
  'user-not-found': WRONG_PASSWORD,
  'invalid-email': WRONG_PASSWORD,
  'user-disabled': 'This account has been disabled',
  'too-many-requests': 'Too many attempts. Wait a few minutes, or reset your password.',
};

function explain(error: unknown): Error {
  if (error instanceof Refusal) return error;
  const code = errorCode(error);
  if (['unavailable', 'deadline-exceeded', 'network-request-failed'].includes(code)) return new NoConnection();
  return new Refusal(MESSAGES[code] ?? `Signing in failed (${code})`);
}

export async function checkCredentials({ auth, db }: Backend, details: SignInDetails): Promise<Identity> {
  try {
    const workspace = await findWorkspace(db, details.workspace);
    if (!workspace) throw new Refusal('Workspace not found');
    const { user } = await signInWithEmailAndPassword(auth, details.email, details.password);
    const agent = await findAgent(db, user.uid);
    if (agent?.workspaceId !== workspace.id) throw new Refusal(`This account does not belong to ${workspace.name}`);
    if (!agent.active) throw new Refusal(`This account was removed from ${workspace.name}`);
    return { agent, workspace };
  } catch (error) {
    await signOut(auth);
    throw explain(error);
  }
}

export async function requestPasswordReset({ auth }: Backend, email: string): Promise<void> {
  // An unknown address gets the same answer, so that the form does not reveal who has an account.
  await sendPasswordResetEmail(auth, email).catch((error) => {
    if (errorCode(error) !== 'user-not-found') throw explain(error);
  });
}
