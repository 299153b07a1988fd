import { z } from 'zod';
import { instant, orNull } from './fields';

const CALLS_KEPT = 100;

const outcomeSchema = z.object({
  callId: z.string(),
  at: z.number(),
  reached: z.boolean(),
  dismissed: z.boolean().optional(),
});
export type CallOutcome = z.infer<typeof outcomeSchema>;

export const callBackSchema = z.object({
  id: z.string(),
  workspaceId: z.string(),
  number: z.string(),
  contactId: orNull(z.string()),
  contactName: orNull(z.string()),
  state: z.enum(['waiting', 'reached', 'dismissed']),
  takenBy: orNull(z.string()),
  waitingSince: instant,
  missedCount: z.number(),
  escalatedFor: orNull(instant),
  /** The number's recent calls, since several phones and the PBX may each report the same one. */
  calls: z.array(outcomeSchema),
});
export type CallBack = z.infer<typeof callBackSchema>;
export type CallBackAction = 'take' | 'release' | 'dismiss';

/** Folds one call into a number's call-back. Reports may repeat and arrive in any order. */
export function afterCall(report: CallOutcome, before?: Pick<CallBack, 'state' | 'takenBy' | 'calls'>) {
  const wasDismissed = before?.state === 'dismissed';
  const byId = new Map(before?.calls.map((call) => [call.callId, wasDismissed ? { ...call, dismissed: true } : call]));
  if (report.reached || !byId.has(report.callId)) byId.set(report.callId, report);

  const calls = [...byId.values()].sort((a, b) => a.at - b.at).slice(-CALLS_KEPT);
  const owed = calls.slice(calls.findLastIndex((call) => call.reached || call.dismissed) + 1);
  const settled = calls.at(-1)?.reached ? 'reached' : 'dismissed';
  return {
    calls,
    state: owed.length > 0 ? 'waiting' : settled,
    takenBy: owed.length > 0 && before?.state === 'waiting' ? before.takenBy : null,
    waitingSince: owed[0]?.at ?? 0,
    missedCount: owed.length,
  };
}
