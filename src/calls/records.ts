import { callRecordId, type CallRecord } from '../domain/callRecord';
import { SECOND } from '../domain/limits';
import { stopAll } from '../lib/store';
import type { SessionContext } from '../sync/context';
import type { EndedCall, EndReason } from './call';
import type { Phone } from './phone';

const IN_PROGRESS = 'callsInProgress';
const NOBODY_PICKED_UP: EndReason[] = ['unanswered', 'peerHungUp', 'hungUp'];

/** Null for a call that a colleague answered: it is in their history. */
export function resultOf({ answeredAt, reason, direction }: EndedCall): CallRecord['result'] | null {
  if (answeredAt !== null) return reason === 'dropped' ? 'failed' : 'answered';
  if (reason === 'answeredElsewhere') return null;
  if (reason === 'declined' || reason === 'busy' || (reason === 'hungUp' && direction === 'in')) return 'declined';
  return NOBODY_PICKED_UP.includes(reason) ? 'missed' : 'failed';
}

/** Writes one record per call, also for a call that the app died in. */
export function keepCallRecords(
  { remote: { agentId, workspaceId }, local, clock }: SessionContext,
  phone: Pick<Phone, 'calls' | 'onEnded'>,
  save: (record: CallRecord) => void,
) {
  function toRecords(call: EndedCall): CallRecord[] {
    const { id: callId, number, direction, contactId, answeredAt, endedAt } = call;
    const result = resultOf(call);
    if (!result) return [];
    return [
      {
        id: callRecordId(agentId, callId),
        workspaceId,
        agentId,
        callId,
        contactId,
        contactName: contactId && call.name,
        number,
        direction,
        result,
        startedAt: clock.fromPhoneTime(call.startedAt),
        durationSec: answeredAt === null ? 0 : Math.max(1, Math.round((endedAt - answeredAt) / SECOND)),
      },
    ];
  }

  const noteInProgress = () => {
    const ifKilledNow = phone.calls.get().map((call): EndedCall => {
      return { ...call, endedAt: Date.now(), reason: call.phase === 'ringing' ? 'unanswered' : 'dropped' };
    });
    local.documents.set(IN_PROGRESS, ifKilledNow.flatMap(toRecords));
  };

  const cutShort = local.documents.get<CallRecord[]>(IN_PROGRESS);
  cutShort?.forEach((record) => save(record));
  if (cutShort?.length) noteInProgress();

  return stopAll(
    phone.onEnded((call) => toRecords(call).forEach((record) => save(record))),
    phone.calls.listen(noteInProgress),
  );
}
