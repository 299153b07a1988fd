import { z } from 'zod';
import { takesQueueCalls } from '../../../src/domain/agent';
import { callRecordId, callUuid } from '../../../src/domain/callRecord';
import { instant } from '../../../src/domain/fields';
import { DAY } from '../../../src/domain/limits';
import type { CallEnded, CallRinging } from '../../../src/domain/pbxContract';
import { callerNumber } from '../../../src/domain/phoneNumber';
import { Refusal } from '../../../src/domain/refusal';
import { postAlert } from '../alerts/outbox';
import { linkForNumber } from '../contacts/lookUp';
import { idFor, parse, pbxCalls, callRecords, unlessExists } from '../database';
import { readActiveAgents, readPreferences, readWorkspace } from '../workspace';
import { noteOutcome } from './outcome';

const pbxCallSchema = z.object({
  number: z.string(),
  contactId: z.string().nullable(),
  contactName: z.string().nullable(),
  startedAt: instant,
  rung: z.array(z.object({ id: z.string(), extension: z.string() })),
});

export const pbxCallRef = (workspaceId: string, callId: string) => pbxCalls().doc(idFor(workspaceId, callId));

/** Wakes the phones that should ring, and resolves to their extensions. */
export async function startRinging(workspaceId: string, event: CallRinging): Promise<string[]> {
  const [workspace, agents] = await Promise.all([readWorkspace(workspaceId), readActiveAgents(workspaceId)]);
  const callId = callUuid(event.callId);
  const number = callerNumber(event.from, workspace.defaultCountry);
  const queue = !event.extension;
  const rung = agents
    .filter(({ extension, chosenStatus }) =>
      queue ? takesQueueCalls(chosenStatus) && extension !== number : extension === event.extension,
    )
    .map(({ id, extension }) => ({ id, extension }));

  const link = await linkForNumber(workspaceId, number);
  const ring = { kind: 'ring', callId, number, name: link.contactName, queue } as const;
  await Promise.all([
    pbxCallRef(workspaceId, callId)
      .create({ workspaceId, number, ...link, rung, startedAt: new Date(), expiresAt: new Date(Date.now() + DAY) })
      .catch(unlessExists),
    ...rung.map(({ id }) => postAlert(workspaceId, id, `ring ${callId}`, ring)),
  ]);
  return rung.map(({ extension }) => extension).sort();
}

/** Stops the ringing, and records the call for agents whose phones have not. */
export async function endRinging(workspaceId: string, event: CallEnded): Promise<void> {
  const callId = callUuid(event.callId);
  const snapshot = await pbxCallRef(workspaceId, callId).get();
  if (!snapshot.exists) throw new Refusal('data.callId: no call.ringing was received for this call');
  const { rung, startedAt, ...caller } = parse(pbxCallSchema, snapshot);
  const answered = Boolean(event.answeredBy);

  const record = (agentId: string, result: string, durationSec: number) =>
    callRecords()
      .doc(callRecordId(agentId, callId))
      .create({
        ...caller,
        workspaceId,
        agentId,
        callId,
        direction: 'in',
        result,
        startedAt: new Date(startedAt),
        durationSec,
      })
      .catch(unlessExists);

  async function finishFor({ id, extension }: (typeof rung)[number]) {
    await postAlert(workspaceId, id, `ringEnded ${callId}`, { kind: 'ringEnded', callId, answered });
    if (extension === event.answeredBy && typeof event.durationSec === 'number') {
      await record(id, 'answered', event.durationSec);
    }
    if (answered || !(await record(id, 'missed', 0))) return;
    if ((await readPreferences(id)).missedCallAlerts) {
      const missed = { kind: 'missedCall', callId, number: caller.number, name: caller.contactName } as const;
      await postAlert(workspaceId, id, `missed ${callId}`, missed);
    }
  }

  await Promise.all([
    noteOutcome(workspaceId, caller.number, { callId, at: startedAt, reached: answered }),
    ...rung.map(finishFor),
  ]);
}
