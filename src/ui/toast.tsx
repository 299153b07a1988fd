import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Refusal } from '../domain/refusal';
import { corner, usePalette } from '../theme';
import { Banner, type Action } from './Banner';
import { CircleAlertIcon, CircleCheckIcon, InfoIcon } from './icons';

const ICONS = { success: CircleCheckIcon, danger: CircleAlertIcon, accent: InfoIcon };
/** Clear of the header, whose buttons must stay in reach. */
const TOP_OFFSET = 64;

type Message = { text: string; tone: keyof typeof ICONS; action?: Action };

function Bubble({ text, tone, action }: Message) {
  const borderColor = usePalette()[tone];
  const onPress = () => {
    Toast.hide();
    action?.onPress();
  };
  return (
    <View style={[styles.bubble, { borderColor }]}>
      <Banner icon={ICONS[tone]} tone={tone} text={text} actions={action && [{ ...action, onPress }]} />
    </View>
  );
}

const CONFIG: ToastConfig = { message: ({ props, isVisible }) => isVisible && <Bubble {...props} /> };

export function Toasts() {
  return <Toast config={CONFIG} type="message" topOffset={useSafeAreaInsets().top + TOP_OFFSET} />;
}

export function toast(text: string, tone: Message['tone'] = 'accent', action?: Action): void {
  AccessibilityInfo.announceForAccessibility(text);
  Toast.show({ props: { text, tone, action }, visibilityTime: action ? 10_000 : tone === 'success' ? 2000 : 4500 });
}

export function toastError(error: unknown): void {
  toast(error instanceof Refusal ? error.message : 'That did not work. Check your connection and try again.', 'danger');
}

const styles = StyleSheet.create({
  bubble: { borderRadius: corner.field, borderWidth: 1, overflow: 'hidden', width: '92%' },
});
