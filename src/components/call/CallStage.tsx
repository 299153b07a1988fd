import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { partyLabel, type Call } from '../../calls/call';
import { showNumber } from '../../domain/phoneNumber';
import { corner, IN_CALL, PaletteContext, space } from '../../theme';
import { Avatar, Column, OverlayHost, Text } from '../../ui';

export const useIsShortScreen = () => useWindowDimensions().height < 700;

/** The dark full screen that both call screens stand on. */
export function CallStage({ label, children }: { label: string; children: ReactNode }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <PaletteContext value={IN_CALL}>
      <View role="dialog" aria-modal aria-label={label} style={styles.stage}>
        <StatusBar style="light" />
        <OverlayHost>
          <ScrollView
            bounces={false}
            contentContainerStyle={[styles.content, { paddingBottom: bottom + space.xl, paddingTop: top + space.sm }]}
          >
            {children}
          </ScrollView>
        </OverlayHost>
      </View>
    </PaletteContext>
  );
}

export function CallParty({ call, compact, children }: { call: Call; compact?: boolean; children: ReactNode }) {
  const name = partyLabel(call);
  const isShort = useIsShortScreen();
  return (
    <Column gap="sm" style={styles.party}>
      {!compact && (
        <View style={styles.ring}>
          <Avatar name={call.name ?? ''} size={isShort ? 56 : 112} />
        </View>
      )}
      <Text role="heading" variant={compact || isShort ? 'title' : 'display'} centred numberOfLines={2}>
        {name}
      </Text>
      {call.name && !compact ? <Text ink="secondary">{showNumber(call.number)}</Text> : null}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.lg },
  party: { alignItems: 'center', flexGrow: 1, justifyContent: 'center' },
  ring: {
    borderColor: IN_CALL.accentTint,
    borderRadius: corner.pill,
    borderWidth: 2,
    marginBottom: space.xs,
    padding: space.sm,
  },
  stage: { backgroundColor: IN_CALL.page, inset: 0, position: 'absolute' },
});
