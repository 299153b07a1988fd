import { savePushToken } from '../api/agents';
import { bestEffort, createLane } from '../lib/async';
import { createStore, stopAll, type Observable } from '../lib/store';
import type { SessionContext } from '../sync/context';

/** How calls and messages reach the agent while the app is not on screen. */
export type BackgroundDelivery = 'push' | 'keepAlive' | 'none';

export function startBackgroundDelivery({ remote, device, network }: SessionContext, hasCalls: Observable<boolean>) {
  const { pushGateway, keepAlive } = device;
  const { get, listen, set } = createStore<BackgroundDelivery>('none');
  const inOrder = createLane();
  let isRegistered = false;
  let isAwake = false;
  let isStopped = false;

  // A call needs the service even with a gateway, because Android freezes timers without it.
  async function adjustKeepAlive() {
    const wanted = !isStopped && (!isRegistered || hasCalls.get());
    try {
      if (keepAlive && wanted !== isAwake) {
        await (wanted ? keepAlive.start() : keepAlive.stop());
        isAwake = wanted;
      }
    } finally {
      set(isRegistered ? 'push' : isAwake ? 'keepAlive' : 'none');
    }
  }
  const adjust = () => bestEffort(inOrder(adjustKeepAlive));

  async function register() {
    if (!pushGateway || isRegistered) return;
    const token = await pushGateway.register();
    if (isStopped) return;
    await savePushToken(remote, token, device.model);
    isRegistered = true;
    adjust();
  }

  function connect() {
    adjust();
    bestEffort(register());
  }

  connect();
  return {
    get,
    listen,
    retry: connect,
    stop: stopAll(
      network.onRenewed(connect),
      hasCalls.listen(adjust),
      // Android lets the service start only while the app is on screen.
      device.foreground.listen(adjust),
      () => (isStopped = true),
      adjust,
    ),
  };
}
