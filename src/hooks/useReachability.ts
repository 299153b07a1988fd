import { useState } from 'react';
import { bestEffort } from '../lib/async';
import type { PermissionKind } from '../native/device';
import { useSession } from '../providers/services';
import type { Action } from '../ui';
import { useLine } from './useCalls';
import { useOnline, usePermissions } from './useDevice';
import { useObservable } from './useObservable';

export type Check = { title: string; isOk: boolean; detail: string; fix?: Action };

const PERMISSIONS: [PermissionKind, title: string, whenOff: string][] = [
  ['microphone', 'Microphone', 'Calls and voice messages are blocked'],
  ['notifications', 'Notifications', 'You may miss calls'],
  ['callingAccount', 'Calling account', 'Calls cannot ring on the lock screen'],
];

const DELIVERY = {
  push: 'Your company’s push gateway wakes this phone',
  keepAlive: 'Hailwell stays connected while you are signed in',
  none: 'You can be reached only while Hailwell is open',
};

/** Everything that must be true for a call or a message to reach the agent. */
export function useReachability(): Check[] {
  const { backgroundDelivery, device } = useSession();
  const delivery = useObservable(backgroundDelivery);
  const permissions = usePermissions();
  const line = useLine();
  const lineProblem = useOnline() ? line.problem : 'Calls need a connection';
  const canDeliver = Boolean(device.keepAlive ?? device.pushGateway);

  return [
    ...PERMISSIONS.flatMap(([kind, title, whenOff]): Check[] => {
      const state = permissions[kind];
      if (!state || state === 'notNeeded') return [];
      const fix = {
        label: state === 'blocked' ? 'Open Settings' : 'Allow',
        onPress: () => bestEffort(permissions.fix(kind)),
      };
      return [{ title, fix, isOk: state === 'granted', detail: state === 'granted' ? 'Allowed' : whenOff }];
    }),
    {
      title: 'Phone line',
      isOk: !lineProblem,
      detail: lineProblem ?? 'Connected to the phone system',
      fix: { label: 'Reconnect', onPress: line.retry },
    },
    {
      title: 'Background delivery',
      isOk: delivery !== 'none',
      detail: canDeliver ? DELIVERY[delivery] : `${DELIVERY.none}. Ask your administrator for a push gateway.`,
      fix: canDeliver ? { label: 'Try again', onPress: backgroundDelivery.retry } : undefined,
    },
  ];
}

/** The check is offered after each first sign-in, until the agent has opened or dismissed it. */
export function useReachabilityOffer() {
  const { documents } = useSession().local;
  const [isDue, setDue] = useState(!documents.get('reachabilitySeen'));
  function dismiss() {
    documents.set('reachabilitySeen', true);
    setDue(false);
  }
  return { isDue, dismiss };
}
