import { agentSchema, preferencesSchema } from '../../src/domain/agent';
import { Refusal } from '../../src/domain/refusal';
import { teamSchema, workspaceSchema } from '../../src/domain/workspace';
import { agents, parse, within, workspaces } from './database';

export const teamRef = (workspaceId: string) => workspaces().doc(`${workspaceId}/settings/team`);
export const pushTokenRef = (agentId: string) => agents().doc(`${agentId}/pushTokens/current`);

export async function readWorkspace(workspaceId: string) {
  const snapshot = await workspaces().doc(workspaceId).get();
  if (!snapshot.exists) throw new Refusal(`Workspace not found: ${workspaceId}`);
  return parse(workspaceSchema, snapshot);
}

export async function readTeam(workspaceId: string) {
  return parse(teamSchema, await teamRef(workspaceId).get());
}

export async function readActiveAgents(workspaceId: string) {
  const { docs } = await within(workspaceId, agents()).where('active', '==', true).get();
  return docs.map((snapshot) => parse(agentSchema, snapshot));
}

export async function readPreferences(agentId: string) {
  return parse(preferencesSchema, await agents().doc(`${agentId}/preferences/current`).get());
}
