import { useLine } from '../../hooks/useCalls';
import { useOnline, usePermissions } from '../../hooks/useDevice';
import { Banner, MicOffIcon, PhoneOffIcon } from '../../ui';
import { OfflineBanner } from '../OfflineBanner';

/** The first thing that stands in the way of a call. */
export function LineBanner() {
  const isOnline = useOnline();
  const { microphone, fix } = usePermissions();
  const { state, problem, retry } = useLine();

  if (!isOnline) return <OfflineBanner text="Calls need a connection" />;
  if (microphone === 'blocked') {
    const actions = [{ label: 'Open Settings', onPress: () => fix('microphone') }];
    return <Banner icon={MicOffIcon} tone="danger" text="The microphone is off for Hailwell" actions={actions} />;
  }
  if (!problem || state === 'connecting') return null;
  return <Banner icon={PhoneOffIcon} tone="danger" text={problem} actions={[{ label: 'Reconnect', onPress: retry }]} />;
}
