import { SECOND } from '../../src/domain/limits';

const MEMORY = 10 * SECOND;

/** Keeps a workspace's setting for a few seconds, which takes a round trip off each message of a busy workspace. */
export function remembered<T>(read: (workspaceId: string) => Promise<T>) {
  const values = new Map<string, T>();
  let forgetAt = 0;
  return async (workspaceId: string): Promise<T> => {
    if (Date.now() >= forgetAt) {
      values.clear();
      forgetAt = Date.now() + MEMORY;
    }
    const value = values.get(workspaceId) ?? (await read(workspaceId));
    values.set(workspaceId, value);
    return value;
  };
}
