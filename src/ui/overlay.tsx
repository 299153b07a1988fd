import { createContext, Fragment, use, useId, useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { usePalette } from '../theme';

type Host = { show(id: string, overlay: ReactNode): void; hide(id: string): void };
const HostContext = createContext<Host | null>(null);

export function useOverlayHost(): Host {
  const host = use(HostContext);
  if (!host) throw new Error('An overlay needs an OverlayHost above it');
  return host;
}

/** Draws sheets and dialogs over its children. A native modal would also cover toasts and an incoming call. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [overlays, setOverlays] = useState<Record<string, ReactNode>>({});
  const host = useMemo<Host>(
    () => ({
      show: (id, overlay) => setOverlays((all) => ({ ...all, [id]: overlay })),
      hide: (id) => setOverlays(({ [id]: _hidden, ...rest }) => rest),
    }),
    [],
  );
  const shown = Object.entries(overlays);
  return (
    <HostContext value={host}>
      <View aria-hidden={shown.length > 0} style={styles.fill}>
        {children}
      </View>
      {shown.map(([id, overlay]) => (
        <Fragment key={id}>{overlay}</Fragment>
      ))}
    </HostContext>
  );
}

export function Overlay({ children }: { children: ReactNode }) {
  const host = useOverlayHost();
  const id = useId();
  useLayoutEffect(() => host.show(id, children), [host, id, children]);
  useLayoutEffect(() => () => host.hide(id), [host, id]);
  return null;
}

type ScrimProps = { label: string; place: 'bottom' | 'centre'; onClose(): void; children: ReactNode };

export function Scrim({ label, place, onClose, children }: ScrimProps) {
  return (
    <View role="dialog" aria-modal aria-label={label} onAccessibilityEscape={onClose} style={styles.layer}>
      <Modal
        isVisible
        coverScreen={false}
        animationIn={place === 'bottom' ? 'fadeInUp' : 'fadeIn'}
        animationInTiming={200}
        backdropColor={usePalette().scrim}
        backdropOpacity={0.5}
        backdropTransitionInTiming={200}
        onBackdropPress={onClose}
        onBackButtonPress={onClose}
        style={styles.modal}
      >
        <KeyboardAvoidingView
          automaticOffset
          behavior="padding"
          pointerEvents="box-none"
          style={[styles.fill, styles[place]]}
        >
          {children}
        </KeyboardAvoidingView>
      </Modal>
    </View>
  );
}

const styles = StyleSheet.create({
  bottom: { justifyContent: 'flex-end' },
  centre: { justifyContent: 'center' },
  fill: { flex: 1 },
  layer: { inset: 0, overflow: 'hidden', position: 'absolute' },
  modal: { margin: 0 },
});
