import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import type { CallBack, CallBackAction } from '../domain/callBack';
import { wasMissedByAgent, type CallRecord } from '../domain/callRecord';
import { useSession } from '../providers/services';
import { withPendingCalls } from '../sync/overlays';
import { usePreferences } from './useAccount';
import { useCallActions } from './useCalls';
import { useForeground } from './useDevice';
import { useLiveRows, type Listing } from './useLive';
import { usePendingWrites, useSubmit } from './useWrites';

export function useRecentCalls(): Listing<CallRecord> {
  const { sources } = useSession();
  const stored = useLiveRows(useMemo(() => sources.recentCalls(), [sources]));
  const queue = usePendingWrites('callRecord');
  return { ...stored, rows: useMemo(() => withPendingCalls(stored.rows, queue), [stored.rows, queue]) };
}

/** Newest first. */
export function useUnseenMissedCalls(): CallRecord[] {
  const [{ callsSeenAt }] = usePreferences();
  return useRecentCalls().rows.filter((record) => wasMissedByAgent(record) && record.startedAt > callsSeenAt);
}

/** Clears the Phone badge while the list is on screen. */
export function useSeeingMissedCalls(): void {
  const [, change] = usePreferences();
  const isForeground = useForeground();
  const callsSeenAt = useUnseenMissedCalls()[0]?.startedAt;
  useFocusEffect(
    useCallback(() => {
      if (isForeground && callsSeenAt) change({ callsSeenAt });
    }, [isForeground, callsSeenAt, change]),
  );
}

export function useCallBacks(): CallBack[] {
  const { sources } = useSession();
  return useLiveRows(useMemo(() => sources.callBacks(), [sources])).rows;
}

export function useCallBackActions({ id, number }: CallBack) {
  const { calls, writes, network } = useSession();
  const { dial } = useCallActions();
  const submit = useSubmit();
  const write = (action: CallBackAction) => ({ kind: 'callBack', callBackId: id, action }) as const;
  const release = () => writes.add(write('release'));

  return {
    release,
    dismiss: () => void submit(write('dismiss')),

    /** Taken first, so that two agents never ring one customer. It goes back on the list if they are not reached. */
    async call() {
      if (!network.online.get()) return void dial(number);
      if (!(await submit(write('take')))) return;
      if (!(await dial(number))) return release();
      const stop = calls.phone.onEnded((call) => {
        if (call.number !== number) return;
        stop();
        if (call.answeredAt === null) release();
      });
    },
  };
}
