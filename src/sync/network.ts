import NetInfo from '@react-native-community/netinfo';
import { SECOND } from '../domain/limits';
import { createEmitter, createStore, type Listen, type Observable } from '../lib/store';

/** After this long in the background, a socket may be dead while it still reports itself open. */
const LONG_ABSENCE = 8 * SECOND;

export type Network = {
  online: Observable<boolean>;
  /** Open connections can no longer be trusted, and new ones should work. */
  onRenewed: Listen<'newNetwork' | 'resumed'>;
};

export function watchNetwork(foreground: Observable<boolean>): Network {
  const online = createStore(true);
  const renewed = createEmitter<'newNetwork' | 'resumed'>();
  let attachment: string | undefined;
  let leftAt = Date.now();

  // The default reachability probe calls a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected, type, details }) => {
    const previous = attachment;
    attachment = `${isConnected} ${type} ${details && 'ipAddress' in details ? details.ipAddress : ''}`;
    // Unknown counts as online.
    online.set(isConnected !== false);
    if (online.get() && previous !== undefined && previous !== attachment) renewed.emit('newNetwork');
  });

  foreground.listen((isForeground) => {
    if (!isForeground) leftAt = Date.now();
    else if (Date.now() - leftAt >= LONG_ABSENCE) renewed.emit('resumed');
  });
  return { online, onRenewed: renewed.listen };
}
