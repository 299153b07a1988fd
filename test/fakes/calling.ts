import { createEmitter } from '../../src/lib/store';

export const CALL_ID = '0a1b2c3d-0000-4000-8000-00000000000a';
export const offer = (fields = {}) => ({ id: CALL_ID, number: '+15550101', name: null, queue: false, ...fields });

export function fakeLeg() {
  const { listen, emit } = createEmitter();
  const commands = ['answer', 'end', 'setMuted', 'setHeld', 'sendDigits', 'transfer'].map((name) => [name, jest.fn()]);
  return { listen, emit, ...Object.fromEntries(commands) };
}

export function fakeMicrophones() {
  const microphones = {
    open: 0,
    async openMicrophone() {
      microphones.open++;
      return { stream: {}, close: () => microphones.open-- };
    },
  };
  return microphones;
}

/** Lets every pending promise finish, under fake timers. */
export const settle = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);
