import { z } from 'zod';
import { instant } from './fields';
import { HEARTBEAT_TIMEOUT } from './limits';

export const CHOSEN_STATUSES = ['available', 'busy', 'away', 'offline'] as const;
export type ChosenStatus = (typeof CHOSEN_STATUSES)[number];
export type AgentStatus = ChosenStatus | 'onCall';

export const agentSchema = z.object({
  id: z.string(),
  workspaceId: z.string(),
  authUserId: z.string(),
  displayName: z.string(),
  extension: z.string(),
  isSupervisor: z.boolean(),
  active: z.boolean(),
  status: z.enum([...CHOSEN_STATUSES, 'onCall']),
  /** Kept apart from `status`, which a call or a stale heartbeat overwrites. */
  chosenStatus: z.enum(CHOSEN_STATUSES),
  statusUpdatedAt: instant,
});
export type Agent = z.infer<typeof agentSchema>;

export const preferencesSchema = z.object({
  messageAlerts: z.boolean().default(true),
  missedCallAlerts: z.boolean().default(true),
  showPreviews: z.boolean().default(false),
  audioOutput: z.enum(['earpiece', 'speaker']).default('earpiece'),
  /** Missed calls up to this time are off the Phone badge. */
  callsSeenAt: z.number().default(0),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export function hasFreshHeartbeat(agent: Agent, now: number): boolean {
  return now - agent.statusUpdatedAt < HEARTBEAT_TIMEOUT;
}

export function statusSeenByOthers(agent: Agent, now: number): AgentStatus {
  return hasFreshHeartbeat(agent, now) ? agent.status : 'offline';
}

export function isPresent(agent: Agent, now: number): boolean {
  return agent.active && hasFreshHeartbeat(agent, now) && ['available', 'busy'].includes(agent.chosenStatus);
}

/** The heartbeat plays no part: a phone asleep in a pocket has none, and must still ring. */
export function takesQueueCalls(status: ChosenStatus): boolean {
  return status === 'available' || status === 'away';
}
