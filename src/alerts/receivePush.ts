import type { Calls } from '../calls/startCalls';
import { alertSchema, type Alert } from '../domain/alert';
import type { SystemCalls } from '../native/device';
import type { SessionContext } from '../sync/context';
import type { AlertCentre } from './alertCentre';

export type PushTarget = Pick<SessionContext, 'remote' | 'clock'> & { alerts: AlertCentre; calls: Calls };

function dispatch(alert: Alert, { alerts, calls: { phone, line } }: PushTarget) {
  switch (alert.kind) {
    case 'message':
      return alerts.ofMessage(alert);
    case 'notice':
      return alerts.ofNotice(alert);
    case 'missedCall':
      return alerts.ofMissedCall(alert);
    case 'ringEnded':
      return phone.withdraw(alert.callId, alert.answered);
    case 'ring':
      if (phone.announce({ id: alert.callId, number: alert.number, name: alert.name, queue: alert.queue })) line.wake();
  }
}

/** Acts on a payload from the push gateway. One that is malformed, late or meant for another agent is dropped. */
export function receivePush(payload: unknown, target: PushTarget | null, systemCalls: Pick<SystemCalls, 'end'>): void {
  const alert = alertSchema.safeParse(payload).data;
  if (!alert) return;
  const isOurs = alert.recipientId === target?.remote.agentId && alert.workspaceId === target.remote.workspaceId;
  if (isOurs && alert.expiresAt > target.clock.now()) dispatch(alert, target);

  // iOS makes native code ring for every VoIP push before the app can judge it.
  if (alert.kind === 'ring' && !target?.calls.phone.calls.get().some(({ id }) => id === alert.callId)) {
    systemCalls.end(alert.callId, 'remote');
  }
}
