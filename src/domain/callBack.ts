import { z } from 'zod';
import { instant, orNull } from './fields';

const progressSchema = z.object({
  state: z.enum(['waiting', 'reached', 'dismissed']),
  waitingSince: instant,
  lastMissedAt: instant,
  missedCount: z.number(),
  reachedAt: instant,
  /** Recent calls already counted, since several phones and the PBX may each report one. */
  callIds: z.array(z.string()),
  takenBy: orNull(z.string()),
});
export type CallBackProgress = z.infer<typeof progressSchema>;

export const callBackSchema = progressSchema.extend({
  id: z.string(),
  workspaceId: z.string(),
  number: z.string(),
  contactId: orNull(z.string()),
  contactName: orNull(z.string()),
  escalatedFor: orNull(instant),
});
export type CallBack = z.infer<typeof callBackSchema>;
export type CallBackAction = 'take' | 'release' | 'dismiss';

export type CallOutcome = { callId: string; at: number; reached: boolean };

const NEVER_CALLED: CallBackProgress = {
  state: 'reached',
  waitingSince: 0,
  lastMissedAt: 0,
  missedCount: 0,
  reachedAt: 0,
  callIds: [],
  takenBy: null,
};

/** Folds one call into a number's call-back. Reports may repeat and arrive in any order. */
export function afterCall({ callId, at, reached }: CallOutcome, before = NEVER_CALLED): CallBackProgress {
  const isKnown = before.callIds.includes(callId);
  const noted = { ...before, callIds: isKnown ? before.callIds : [...before.callIds, callId].slice(-20) };

  if (reached) {
    const missedSince = before.lastMissedAt > at && before.callIds.at(-1) !== callId;
    const reachedAt = Math.max(before.reachedAt, at);
    return missedSince ? { ...before, reachedAt } : { ...noted, reachedAt, state: 'reached', takenBy: null };
  }
  if (isKnown || at <= before.reachedAt) return before;

  const lastMissedAt = Math.max(before.lastMissedAt, at);
  return before.state === 'waiting'
    ? { ...noted, lastMissedAt, waitingSince: Math.min(before.waitingSince, at), missedCount: before.missedCount + 1 }
    : { ...noted, lastMissedAt, state: 'waiting', waitingSince: at, missedCount: 1, takenBy: null };
}
