import { useServices, useSession } from '../providers/services';
import { useObservable } from './useObservable';

export { NoConnection } from '../auth/credentials';

export function useAccount() {
  const { account } = useServices();
  return { ...account, state: useObservable(account) };
}

export const useAgent = () => useObservable(useSession().agent);
export const useWorkspace = () => useObservable(useSession().workspace);
export const useTeam = () => useObservable(useSession().team);

export function usePreferences() {
  const { preferences } = useSession();
  return [useObservable(preferences), preferences.change] as const;
}

export function useChosenStatus() {
  const { presence } = useSession();
  return [useObservable(presence.chosen), presence.choose] as const;
}
