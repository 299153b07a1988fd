import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { frontCall, isEngaged } from '../../calls/call';
import { useCallEndings, useCalls } from '../../hooks/useCalls';
import { useForeground } from '../../hooks/useDevice';
import { Column } from '../../ui';
import { ActiveCall } from './ActiveCall';
import { CallBar } from './CallBar';
import { IncomingCall } from './IncomingCall';

/** Lays the call screens over the app, so that ending a call returns to exactly where the agent was. */
export function CallShell({ children }: { children: ReactNode }) {
  const calls = useCalls();
  const isForeground = useForeground();
  const [minimisedId, setMinimisedId] = useState<string>();
  useCallEndings();

  // In the background the system call screen rings instead.
  const ringing = calls.find((call) => isForeground && !isEngaged(call));
  const front = frontCall(calls);
  const frontId = front?.id;
  const isMinimised = frontId !== undefined && frontId === minimisedId;
  const isCovered = Boolean(ringing) || (Boolean(front) && !isMinimised);

  // The bar takes the place under the status bar.
  const insets = useSafeAreaInsets();
  const innerInsets = useMemo(() => (isMinimised ? { ...insets, top: 0 } : insets), [insets, isMinimised]);

  useEffect(() => {
    if (!isCovered) return;
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      setMinimisedId(frontId);
      return true;
    });
    return () => back.remove();
  }, [isCovered, frontId]);

  return (
    <>
      <Column grow aria-hidden={isCovered}>
        {front && isMinimised && <CallBar call={front} onExpand={() => setMinimisedId(undefined)} />}
        <SafeAreaInsetsContext value={innerInsets}>
          <Column grow>{children}</Column>
        </SafeAreaInsetsContext>
      </Column>
      {front && !isMinimised && !ringing && (
        <ActiveCall
          call={front}
          other={calls.find((call) => call !== front && isEngaged(call))}
          onMinimise={() => setMinimisedId(frontId)}
        />
      )}
      {ringing && <IncomingCall call={ringing} current={front} />}
    </>
  );
}
