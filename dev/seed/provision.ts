import { getAuth } from 'firebase-admin/auth';
import { addAgent } from '../../scripts/admin/agents';
import { connectPbx, connectPlatform, setPbxSecret } from '../../scripts/admin/connections';
import { createWorkspace } from '../../scripts/admin/workspaces';
import { PBX_URL, sipDomainOf } from '../addresses';
import demo from '../demo.json';

export type WorkspacePlan = (typeof demo.workspaces)[number];

/** Sets a workspace up against the development PBX, with the administrator's own code. */
export async function provision(plan: WorkspacePlan, deliveryUrl: string) {
  const { id } = plan;
  await createWorkspace(id, { name: plan.name, country: 'US' });
  await Promise.all([
    connectPlatform(id, deliveryUrl, plan.channelSecret),
    connectPbx(id, { url: PBX_URL, domain: sipDomainOf(id), credentials: 'hmac' }),
    setPbxSecret(id, 'shared', demo.sipSecret),
    setPbxSecret(id, 'token', plan.pbxToken),
  ]);

  const agents = [];
  for (const agent of plan.agents) {
    const agentId = await addAgent(id, { ...agent, supervisor: agent.isSupervisor });
    await getAuth().updateUser(agentId, { password: agent.password });
    agents.push({ ...agent, id: agentId, workspaceId: id });
  }
  return agents;
}
