import { getAuth } from 'firebase-admin/auth';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import { applyPlan } from '../../functions/src/conversations/change';
import { agents, callBacks, conversations, parse, untilUncontested, within } from '../../functions/src/database';
import { pushTokenRef, readActiveAgents, teamRef } from '../../functions/src/workspace';
import { agentSchema } from '../../src/domain/agent';
import { emailAddress } from '../../src/domain/contact';
import { RELEASE } from '../../src/domain/conversationChange';
import { EXTENSION } from '../../src/domain/phoneNumber';
import { memberAt, teamSchema, type Member } from '../../src/domain/workspace';

export const extensionSchema = z.string().trim().regex(EXTENSION, 'An extension is 3 to 6 digits');

const newAgent = z.object({
  email: emailAddress,
  name: z.string().trim().min(1, 'An agent needs a name').max(200),
  extension: extensionSchema,
  supervisor: z.boolean().optional(),
});

const NEVER_SIGNED_IN = {
  status: 'offline',
  chosenStatus: 'offline',
  statusUpdatedAt: Timestamp.fromMillis(0),
  isSupervisor: false,
};

function findUser(email: string) {
  return getAuth()
    .getUserByEmail(emailAddress.parse(email))
    .catch((error) => (error.code === 'auth/user-not-found' ? null : Promise.reject(error)));
}

async function agentIdOf(workspaceId: string, email: string): Promise<string> {
  const user = await findUser(email);
  const agent = user && (await agents().doc(user.uid).get());
  if (agent?.get('workspaceId') !== workspaceId) throw new Error(`${email} is not an agent of ${workspaceId}`);
  return agent.id;
}

/** Changes the Agent and the roster together. Reading the roster here is what keeps extensions unique. */
function saveMember(workspaceId: string, id: string, changes: Partial<Member>) {
  return getFirestore().runTransaction(async (transaction) => {
    const stored = await transaction.get(agents().doc(id));
    const team = parse(teamSchema, await transaction.get(teamRef(workspaceId)));
    const isOurs = stored.get('workspaceId') === workspaceId;
    if (!isOurs && stored.get('active')) throw new Error(`This account is an agent of ${stored.get('workspaceId')}`);

    const agent = { ...NEVER_SIGNED_IN, ...(isOurs && stored.data()), ...changes, workspaceId, authUserId: id };
    const { displayName, extension, isSupervisor, active } = agentSchema.parse({ ...agent, id });
    const holder = memberAt(team, extension);
    if (active && holder && holder.id !== id)
      throw new Error(`Extension ${extension} belongs to ${holder.displayName}`);

    transaction.set(stored.ref, agent);
    transaction.update(teamRef(workspaceId), { [`members.${id}`]: { displayName, extension, isSupervisor, active } });
  });
}

/** Resolves to the agent's id. Adding an agent again updates them, and brings back one who was removed. */
export async function addAgent(workspaceId: string, input: z.input<typeof newAgent>): Promise<string> {
  const { email, name: displayName, extension, supervisor } = newAgent.parse(input);
  const known = await findUser(email);
  const { uid } = known ?? (await getAuth().createUser({ email, displayName }));
  try {
    await saveMember(workspaceId, uid, {
      displayName,
      extension,
      active: true,
      ...(supervisor && { isSupervisor: true }),
    });
  } catch (error) {
    if (!known) await getAuth().deleteUser(uid);
    throw error;
  }
  return uid;
}

export const passwordLink = (email: string) => getAuth().generatePasswordResetLink(emailAddress.parse(email));

export async function setSupervisor(workspaceId: string, email: string, isSupervisor: boolean): Promise<void> {
  await saveMember(workspaceId, await agentIdOf(workspaceId, email), { isSupervisor });
}

/**
 * The sign-in itself stays valid, and opens nothing but the agent's own record. That record is what tells their
 * phone to clear itself, however long it has been off.
 */
export async function removeAgent(workspaceId: string, email: string): Promise<number> {
  const id = await agentIdOf(workspaceId, email);
  await saveMember(workspaceId, id, { active: false, isSupervisor: false });
  await pushTokenRef(id).delete();

  const taken = await within(workspaceId, callBacks()).where('takenBy', '==', id).get();
  await Promise.all(taken.docs.map(({ ref }) => ref.update({ takenBy: null })));

  const open = await within(workspaceId, conversations())
    .where('assigneeId', '==', id)
    .where('state', '==', 'open')
    .get();
  await Promise.all(
    open.docs.map(({ ref }) => untilUncontested(async () => applyPlan(await ref.get(), RELEASE, null))),
  );
  return open.size;
}

export async function listAgents(workspaceId: string): Promise<string> {
  const team = (await readActiveAgents(workspaceId)).sort((a, b) => a.extension.localeCompare(b.extension));
  const lines = team.map(async ({ id, extension, displayName, isSupervisor }) => {
    const { email } = await getAuth().getUser(id);
    return [extension, displayName, email, isSupervisor ? 'supervisor' : 'agent'].join('\t');
  });
  return (await Promise.all(lines)).join('\n') || 'No agents yet';
}
