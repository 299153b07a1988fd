import { notifyManager, QueryClient } from '@tanstack/react-query';
import { receivePush } from './alerts/receivePush';
import { connectBackend } from './api/backend';
import type { FirebaseSettings } from './api/settings';
import { createAccount } from './auth/account';
import { bestEffort } from './lib/async';
import type { Device } from './native/device';
import { createPermissionGate } from './native/permissionGate';
import { watchNetwork } from './sync/network';

/** Starts everything that runs without a screen. An entry point calls it once. */
export function startServices(settings: FirebaseSettings, device: Device) {
  const backend = connectBackend(settings, device.authPersistence);
  const network = watchNetwork(device.foreground);
  const permissions = createPermissionGate(device);
  network.onRenewed(() => bestEffort(backend.reconnect()));

  // By default each update waits for a timer. Feeds already keep the identity of unchanged rows.
  notifyManager.setScheduler((notify) => queueMicrotask(notify));
  const queries = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false, structuralSharing: false } },
  });
  const account = createAccount({ backend, device, network, permissions, queries });

  const handlePush = async (payload: unknown) => receivePush(payload, await account.session(), device.systemCalls);
  device.pushGateway?.onMessage((payload) => void handlePush(payload));

  return { device, network, permissions, queries, account, handlePush };
}
export type Services = ReturnType<typeof startServices>;
