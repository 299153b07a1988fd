import { useOnline } from '../hooks/useDevice';
import { Banner, WifiOffIcon } from '../ui';

export function OfflineBanner({ text = 'Offline. Showing what is saved on this phone.' }: { text?: string }) {
  return useOnline() ? null : <Banner icon={WifiOffIcon} text={text} />;
}
