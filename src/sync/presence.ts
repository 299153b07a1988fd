import { sendHeartbeat } from '../api/agents';
import type { ChosenStatus } from '../domain/agent';
import { HEARTBEAT_INTERVAL, SECOND } from '../domain/limits';
import { bestEffort } from '../lib/async';
import { createStore, stopAll, type Observable } from '../lib/store';
import type { SessionContext } from './context';

/** An answer slower than this says little about what time it is now. */
const PROMPT_ANSWER = 5 * SECOND;

/** The agent's chosen status and its heartbeat. Every beat writes the whole status, so a crash leaves none stuck. */
export function startPresence(context: SessionContext, onCall: Observable<boolean>) {
  const { remote, local, network, clock, agent } = context;
  // Signing out chooses Offline, and whoever signs in again means to work.
  const { chosenStatus } = agent.get();
  const atSignIn = chosenStatus === 'offline' ? 'available' : chosenStatus;
  const chosen = createStore(local.documents.get<ChosenStatus>('chosenStatus') ?? atSignIn);
  let unanswered = 0;

  async function send() {
    if (!network.online.get()) return;
    const sentAt = Date.now();
    unanswered++;
    const status = { status: onCall.get() ? ('onCall' as const) : chosen.get(), chosenStatus: chosen.get() };
    const serverNow = await sendHeartbeat(remote, status).finally(() => unanswered--);
    if (serverNow && Date.now() - sentAt < PROMPT_ANSWER) clock.set(serverNow);
  }
  const beat = () => bestEffort(send());

  beat();
  // On a dead link the SDK would pile beats up, and send them all when it returns.
  const timer = setInterval(() => unanswered === 0 && beat(), HEARTBEAT_INTERVAL);

  return {
    chosen: chosen as Observable<ChosenStatus>,
    choose(status: ChosenStatus) {
      chosen.set(status);
      local.documents.set('chosenStatus', status);
    },
    stop: stopAll(() => clearInterval(timer), chosen.listen(beat), onCall.listen(beat), network.onRenewed(beat)),
  };
}
