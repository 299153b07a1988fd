import type { SystemCall, SystemCallEvent, SystemCalls } from '../../src/native/device';
import { handset, type ShownCall } from './handset';

const change = (id: string, changes: Partial<ShownCall>) =>
  handset.set({ calls: handset.get().calls.map((call) => (call.id === id ? { ...call, ...changes } : call)) });

function show(call: SystemCall, state: ShownCall['state']) {
  const { calls, refused } = handset.get();
  if (refused.includes('callingAccount'))
    queueMicrotask(() => handset.callEvents.emit({ type: 'refused', id: call.id }));
  else handset.set({ calls: [...calls, { ...call, state, muted: false, held: false }] });
}

export const systemCalls: SystemCalls = {
  listen: handset.callEvents.listen,
  ring: (call) => show(call, 'ringing'),
  start: (call) => show(call, 'connecting'),
  rename: (call) => change(call.id, call),
  answer: (id) => change(id, { state: 'connecting' }),
  connected: (id) => change(id, { state: 'connected' }),
  setMuted: (id, muted) => change(id, { muted }),
  setHeld: (id, held) => change(id, { held }),
  end: (id) => handset.set({ calls: handset.get().calls.filter((call) => call.id !== id) }),
};

/** The agent presses something on the system call screen. */
export function pressOnCallScreen(event: SystemCallEvent): void {
  if (event.type === 'answer') systemCalls.answer(event.id);
  if (event.type === 'end') systemCalls.end(event.id, 'local');
  if (event.type === 'mute') systemCalls.setMuted(event.id, event.on);
  if (event.type === 'hold') systemCalls.setHeld(event.id, event.on);
  handset.callEvents.emit(event);
}
