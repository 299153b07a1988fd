import { didConnect, type CallRecord } from '../../../src/domain/callRecord';
import { linkForNumber } from '../contacts/lookUp';
import { callRecords } from '../database';
import { noteOutcome } from './outcome';
import { pbxCallRef } from './ringing';

export async function followCallRecord(record: CallRecord): Promise<void> {
  const { workspaceId, number, callId } = record;
  // The phone may have hung up before it had found the contact.
  const link = record.contactId ? null : await linkForNumber(workspaceId, number);
  if (link?.contactId) await callRecords().doc(record.id).update(link);

  // One phone cannot know whether a colleague answered. A PBX that reports its calls does, so it decides.
  const reached = didConnect(record);
  if (!reached && (record.direction === 'out' || (await pbxCallRef(workspaceId, callId).get()).exists)) return;
  await noteOutcome(workspaceId, number, { callId, at: Math.min(record.startedAt, Date.now()), reached });
}
