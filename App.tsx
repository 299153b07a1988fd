import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CallShell } from './src/components/call/CallShell';
import { Crashed, CrashGuard } from './src/components/CrashGuard';
import { Launching } from './src/components/Wordmark';
import { useAccount } from './src/hooks/useAccount';
import { Navigator } from './src/navigation/Navigator';
import { ServicesContext, SignedInContext } from './src/providers/services';
import { SignInScreen } from './src/screens/SignInScreen';
import type { Services } from './src/services';
import { PaletteContext, useSystemPalette } from './src/theme';
import { OverlayHost, Toasts } from './src/ui';

function Screens() {
  const { state, retry } = useAccount();
  if (state.phase === 'changing') return <Launching />;
  if (state.phase === 'broken') return <Crashed onRetry={retry} />;
  if (state.phase === 'signedOut') return <SignInScreen notice={state.notice} />;
  return (
    <SignedInContext value={state.session}>
      <CallShell>
        {/* Inside the call screens, so that a crash in the inbox leaves a call in hand. */}
        <CrashGuard>
          <OverlayHost>
            <Navigator />
          </OverlayHost>
        </CrashGuard>
      </CallShell>
      <Toasts />
    </SignedInContext>
  );
}

export function App({ services }: { services: Services }) {
  const palette = useSystemPalette();
  return (
    <QueryClientProvider client={services.queries}>
      <ServicesContext value={services}>
        <PaletteContext value={palette}>
          <GestureHandlerRootView style={{ backgroundColor: palette.page, flex: 1 }}>
            <KeyboardProvider>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <StatusBar style="auto" />
                <CrashGuard>
                  <Screens />
                </CrashGuard>
              </SafeAreaProvider>
            </KeyboardProvider>
          </GestureHandlerRootView>
        </PaletteContext>
      </ServicesContext>
    </QueryClientProvider>
  );
}
