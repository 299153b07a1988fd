import { agentSchema, hasFreshHeartbeat } from '../../../src/domain/agent';
import { conversationsWithQueuedReplies, drain } from '../channels/drain';
import { agents, parse, within, workspaces } from '../database';
import { eachOnItsOwn } from './eachOnItsOwn';
import { escalate } from './escalate';

export async function sweepWorkspace(workspaceId: string, now: number): Promise<void> {
  const { docs } = await within(workspaceId, agents()).get();
  const team = docs.map((snapshot) => ({ snapshot, agent: parse(agentSchema, snapshot) }));
  const stale = team.filter(({ agent }) => agent.status !== 'offline' && !hasFreshHeartbeat(agent, now));
  // The precondition lets a heartbeat that has just arrived win.
  await eachOnItsOwn(stale, ({ snapshot: { ref, updateTime } }) =>
    ref.update({ status: 'offline' }, { lastUpdateTime: updateTime }),
  );
  await escalate(
    workspaceId,
    team.map(({ agent }) => agent),
    now,
  );
}

export async function sweepEverything(): Promise<void> {
  const [all, queued] = await Promise.all([workspaces().select().get(), conversationsWithQueuedReplies()]);
  await Promise.all([
    eachOnItsOwn(all.docs, ({ id }) => sweepWorkspace(id, Date.now())),
    eachOnItsOwn(queued, (conversationId) => drain(conversationId)),
  ]);
}
