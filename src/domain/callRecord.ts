import { z } from 'zod';
import { instant, orNull } from './fields';

export const callRecordSchema = z.object({
  id: z.string(),
  workspaceId: z.string(),
  agentId: z.string(),
  /** Shared by the records of everyone who was rung for one call. */
  callId: z.string(),
  contactId: orNull(z.string()),
  contactName: orNull(z.string()),
  number: z.string(),
  direction: z.enum(['in', 'out']),
  result: z.enum(['answered', 'missed', 'declined', 'failed']),
  startedAt: instant,
  durationSec: z.number(),
});
export type CallRecord = z.infer<typeof callRecordSchema>;

/**
 * The PBX's id for a call, as the UUID that system call screens need. The server and the phone derive it alike, so
 * a push, an INVITE and a record of one call agree. It is computed here because the phone's digests are all
 * asynchronous, and a CANCEL could overtake one.
 */
export function callUuid(pbxCallId: string): string {
  // 128-bit FNV-1a.
  let hash = 0x6c62272e07bb014262b821756295c58dn;
  for (let index = 0; index < pbxCallId.length; index++) {
    hash = BigInt.asUintN(128, (hash ^ BigInt(pbxCallId.charCodeAt(index))) * 0x1000000000000000000013bn);
  }
  return hash
    .toString(16)
    .padStart(32, '0')
    .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

export const callRecordId = (agentId: string, callId: string) => `${agentId}_${callId}`;

/** An outgoing call that nobody picked up is also stored as missed, but the agent did not miss it. */
export const wasMissedByAgent = (record: CallRecord) => record.direction === 'in' && record.result === 'missed';

/** A call that dropped after the two sides had spoken counts too. */
export const didConnect = (record: CallRecord) => record.result === 'answered' || record.durationSec > 0;

/** A queue call leaves a record per agent rung. A customer's history shows the one that tells what happened. */
export function onePerCall(records: CallRecord[]): CallRecord[] {
  const calls = new Map<string, CallRecord>();
  for (const record of records) {
    if (!calls.has(record.callId) || didConnect(record)) calls.set(record.callId, record);
  }
  return [...calls.values()];
}
