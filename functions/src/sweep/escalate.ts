import type { DocumentReference } from 'firebase-admin/firestore';
import type { Agent } from '../../../src/domain/agent';
import type { AlertContent } from '../../../src/domain/alert';
import { callBackSchema } from '../../../src/domain/callBack';
import { conversationSchema } from '../../../src/domain/conversation';
import { RELEASE } from '../../../src/domain/conversationChange';
import { MINUTE } from '../../../src/domain/limits';
import { showNumber } from '../../../src/domain/phoneNumber';
import { planEscalation } from '../../../src/domain/waiting';
import { noticeAbout, postAlert } from '../alerts/outbox';
import { applyPlan } from '../conversations/change';
import { callBacks, conversations, parse, within } from '../database';
import { readTeam } from '../workspace';
import { eachOnItsOwn } from './eachOnItsOwn';

/** Raises every customer who has waited past the reply target, for a message or for a call back. */
export async function escalate(workspaceId: string, agents: Agent[], now: number): Promise<void> {
  const team = await readTeam(workspaceId);
  const cutOff = new Date(now - team.replyTargetMinutes * MINUTE);
  const [threads, calls] = await Promise.all([
    within(workspaceId, conversations())
      .where('state', 'in', ['open', 'unassigned'])
      .where('waitingSince', '<=', cutOff)
      .get(),
    within(workspaceId, callBacks()).where('state', '==', 'waiting').where('waitingSince', '<=', cutOff).get(),
  ]);

  async function alertOnce(ref: DocumentReference, since: number | null, agentIds: string[], notice: AlertContent) {
    if (agentIds.length === 0 || since === null) return;
    await Promise.all(agentIds.map((id) => postAlert(workspaceId, id, `overdue ${ref.id} ${since}`, notice)));
    await ref.update({ escalatedFor: new Date(since) });
  }
  const waited = `Waiting over ${team.replyTargetMinutes} min`;

  await eachOnItsOwn(threads.docs, async (snapshot) => {
    const conversation = parse(conversationSchema, snapshot);
    const { alertIds, release } = planEscalation(conversation, conversation.assigneeId, agents, team, now);
    if (release) await applyPlan(snapshot, RELEASE, null);
    const notice = noticeAbout(conversation, `${waited} for a reply`);
    await alertOnce(snapshot.ref, conversation.waitingSince, alertIds, notice);
  });

  await eachOnItsOwn(calls.docs, async (snapshot) => {
    const callBack = parse(callBackSchema, snapshot);
    const { alertIds, release } = planEscalation(callBack, callBack.takenBy, agents, team, now);
    if (release) await snapshot.ref.update({ takenBy: null }, { lastUpdateTime: snapshot.updateTime });
    await alertOnce(snapshot.ref, callBack.waitingSince, alertIds, {
      kind: 'notice',
      conversationId: null,
      title: callBack.contactName ?? showNumber(callBack.number),
      body: `${waited} for a call back`,
    });
  });
}
