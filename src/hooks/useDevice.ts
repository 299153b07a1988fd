import { useServices } from '../providers/services';
import { useObservable } from './useObservable';

export const useOnline = () => useObservable(useServices().network.online);
export const useForeground = () => useObservable(useServices().device.foreground);

export function usePermissions() {
  const { permissions } = useServices();
  return { ...useObservable(permissions), obtain: permissions.obtain, fix: permissions.fix };
}
