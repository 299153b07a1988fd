import { createStore, stopAll, type Observable } from '../lib/store';
import type { Device, SystemCallEvent, SystemEndReason } from '../native/device';
import { partyLabel, type Call, type EndReason } from './call';
import type { Phone } from './phone';

const SYSTEM_REASONS: Partial<Record<EndReason, SystemEndReason>> = {
  hungUp: 'local',
  declined: 'local',
  transferred: 'local',
  peerHungUp: 'remote',
  busy: 'remote',
  unanswered: 'missed',
  answeredElsewhere: 'answeredElsewhere',
};

/** What the system believes of a call. Commands are sent only where it differs, so nothing echoes back and forth. */
type Shown = { label: string; answered: boolean; connected: boolean; muted: boolean; held: boolean };

const RINGING = 'ringing ';

/** Mirrors the calls to the system call screen, and the agent's actions there back to the phone. */
export function linkSystemScreen(
  phone: Phone,
  { systemCalls, notifications, foreground }: Pick<Device, 'systemCalls' | 'notifications' | 'foreground'>,
  dial: (number: string) => void,
) {
  const shown = new Map<string, Shown>();
  const refused = new Set<string>();
  /** On a cold start the agent may answer before the app has heard of the call. */
  const early = new Map<string, SystemCallEvent>();
  const owned = createStore<string[]>([]);

  function present(call: Call): Shown | undefined {
    const { id, number } = call;
    const label = partyLabel(call);
    const isRinging = call.phase === 'ringing';
    const ringsOutsideApp = isRinging && !foreground.get();

    if (refused.has(id)) {
      if (ringsOutsideApp)
        notifications.show({ id: RINGING + id, kind: 'ringing', title: label, body: 'Incoming call' });
      else notifications.dismiss(RINGING + id);
      return undefined;
    }
    if (isRinging && !ringsOutsideApp && !early.has(id)) return undefined;

    const state = { label, answered: !isRinging, connected: false, muted: false, held: false };
    shown.set(id, state);
    if (!early.has(id)) systemCalls[isRinging ? 'ring' : 'start']({ id, number, label });
    return state;
  }

  function mirror(call: Call) {
    const state = shown.get(call.id) ?? present(call);
    if (!state) return;
    const { id, number, muted, held } = call;
    const before = { ...state };
    const connected = call.answeredAt !== null;
    // The system accepts mute and hold only for a call that is up.
    Object.assign(state, { label: partyLabel(call), connected }, connected && { muted, held });
    state.answered ||= call.phase !== 'ringing';

    if (state.label !== before.label) systemCalls.rename({ id, number, label: state.label });
    if (state.answered !== before.answered) systemCalls.answer(id);
    if (state.connected !== before.connected) systemCalls.connected(id);
    if (state.muted !== before.muted) systemCalls.setMuted(id, muted);
    if (state.held !== before.held) systemCalls.setHeld(id, held);
  }

  function sync() {
    phone.calls.get().forEach(mirror);
    owned.set([...shown.keys()]);
    for (const event of [...early.values()]) {
      if (shown.has(event.id) && early.delete(event.id)) follow(event);
    }
  }

  function follow(event: SystemCallEvent) {
    const { id } = event;
    const state = shown.get(id);
    if (event.type === 'dial') {
      systemCalls.end(id, 'remote');
      dial(event.number);
    } else if (!state) {
      if (event.type === 'answer' || event.type === 'end' || (event.type === 'pushed' && !early.has(id)))
        early.set(id, event);
    } else if (event.type === 'digits') {
      phone.sendDigits(id, event.digits);
    } else if (event.type === 'mute') {
      state.muted = event.on;
      phone.setMuted(id, event.on);
    } else if (event.type === 'hold') {
      state.held = event.on;
      phone.setHeld(id, event.on);
    } else if (event.type === 'answer') {
      state.answered = true;
      phone.answer(id);
    } else if (event.type !== 'pushed') {
      shown.delete(id);
      if (event.type === 'end') phone.hangUp(id);
      else refused.add(id);
    }
    sync();
  }

  return {
    /** The calls whose sound belongs to the system. */
    owned: owned as Observable<string[]>,
    stop: stopAll(
      phone.calls.listen(sync),
      foreground.listen(sync),
      systemCalls.listen(follow),
      phone.onEnded(({ id, reason }) => {
        if (shown.delete(id)) systemCalls.end(id, SYSTEM_REASONS[reason] ?? 'failed');
        if (refused.delete(id)) notifications.dismiss(RINGING + id);
      }),
      notifications.listen(({ id, action }) => {
        if (action === 'answer') phone.answer(id.slice(RINGING.length));
        if (action === 'decline') phone.hangUp(id.slice(RINGING.length));
      }),
    ),
  };
}
