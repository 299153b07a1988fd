import { nextRouting, startRouting, wantedRoute, type AudioRoute, type RoutingEvent } from '../domain/audioRoute';
import { createStore, stopAll, type Observable, type Stop } from '../lib/store';
import type { CallAudio } from '../native/device';
import { frontCall, type Call } from './call';

/** The one owner of the call's audio route. */
export function startAudioRouting(
  calls: Observable<Call[]>,
  systemOwned: Observable<string[]>,
  callAudio: CallAudio,
  defaultOutput: () => AudioRoute,
) {
  const routing = createStore(startRouting(defaultOutput()));
  let running: { systemCallId: string | null; stop?: Stop } | undefined;

  function apply(event: RoutingEvent) {
    if (!running) return;
    const next = nextRouting(routing.get(), event);
    routing.set(next);
    const wanted = wantedRoute(next);
    if (wanted !== next.current && next.available.includes(wanted)) callAudio.select(wanted);
  }

  function follow() {
    const call = frontCall(calls.get());
    const systemCallId = call && (systemOwned.get().includes(call.id) ? call.id : null);
    if (systemCallId === running?.systemCallId) return;

    // The agent's choice lasts through a swap or a second call, and ends with the last one.
    if (!running) routing.set(startRouting(defaultOutput()));
    running?.stop?.();
    running = systemCallId === undefined ? undefined : { systemCallId };
    if (running) running.stop = callAudio.start(running.systemCallId);
  }

  return {
    get: routing.get,
    listen: routing.listen,
    choose: (route: AudioRoute) => apply({ type: 'choice', route }),
    stop: stopAll(callAudio.listen(apply), calls.listen(follow), systemOwned.listen(follow)),
  };
}
