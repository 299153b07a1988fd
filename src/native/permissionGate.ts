import { bestEffort } from '../lib/async';
import { createStore } from '../lib/store';
import type { Device, PermissionKind, PermissionState } from './device';

/** The true state of each permission. It is read again whenever the agent comes back, perhaps from Settings. */
export function createPermissionGate({ permissions, foreground }: Pick<Device, 'permissions' | 'foreground'>) {
  const { get, listen, set } = createStore<Partial<Record<PermissionKind, PermissionState>>>({});

  async function check(kind: PermissionKind) {
    const state = await permissions.check(kind);
    if (state !== get()[kind]) set({ ...get(), [kind]: state });
    return state;
  }

  async function ask(kind: PermissionKind) {
    await permissions.ask(kind);
    return check(kind);
  }

  const checkAll = () =>
    bestEffort(Promise.all((['microphone', 'notifications', 'callingAccount'] as const).map(check)));
  checkAll();
  foreground.listen((isForeground) => isForeground && checkAll());

  return {
    get,
    listen,

    /** Asks if the system still allows asking, and resolves to whether the app has the permission. */
    async obtain(kind: PermissionKind): Promise<boolean> {
      const state = get()[kind] ?? (await check(kind));
      return (state === 'askable' ? await ask(kind) : state) === 'granted';
    },

    fix: (kind: PermissionKind): Promise<unknown> =>
      get()[kind] === 'blocked' ? permissions.openSettings() : ask(kind),
  };
}
export type PermissionGate = ReturnType<typeof createPermissionGate>;
