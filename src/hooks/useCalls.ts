import { useEffect } from 'react';
import type { EndedCall, EndReason } from '../calls/call';
import { LINE_PROBLEMS } from '../calls/dialler';
import { wantedRoute } from '../domain/audioRoute';
import { useSession } from '../providers/services';
import { toast, toastError } from '../ui';
import { useObservable } from './useObservable';

export const useCalls = () => useObservable(useSession().calls.phone.calls);

export function useCallActions() {
  const { phone, dialler } = useSession().calls;
  const { answer, hangUp, setHeld, setMuted, sendDigits } = phone;
  return {
    answer,
    hangUp,
    setHeld,
    setMuted,
    sendDigits,
    /** Resolves to true once the call is on its way. */
    dial: (input: string, consultsFor?: string) => dialler.dial(input, consultsFor).then(() => true, toastError),
    transfer: (callId: string, input: string) => void dialler.transfer(callId, input).catch(toastError),
    completeTransfer: (consultationId: string) => void phone.completeTransfer(consultationId).catch(toastError),
  };
}

export function useLine() {
  const { line } = useSession().calls;
  const state = useObservable(line.state);
  return { state, problem: state === 'ready' ? null : LINE_PROBLEMS[state], retry: line.retry };
}

export function useAudioRoute() {
  const { routing } = useSession().calls;
  const state = useObservable(routing);
  return { available: state.available, route: state.current ?? wantedRoute(state), choose: routing.choose };
}

const FAILURES: Partial<Record<EndReason, string>> = {
  busy: 'The line is busy',
  unknownNumber: 'That number does not exist',
  refused: 'The phone system refused the call',
  unreachable: 'The call could not be connected',
  dropped: 'The call dropped because the connection was lost',
  noMicrophone: 'Calls need the microphone',
};

function explain({ reason, direction }: EndedCall) {
  if (FAILURES[reason]) toast(FAILURES[reason], 'danger');
  else if (reason === 'transferred') toast('Call transferred', 'success');
  else if (reason === 'unanswered' && direction === 'out') toast('No answer');
}

/** Says why a call ended, when neither side simply hung up. */
export function useCallEndings(): void {
  const { phone } = useSession().calls;
  useEffect(() => phone.onEnded(explain), [phone]);
}
