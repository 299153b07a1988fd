import { StyleSheet, View } from 'react-native';
import type { Channel } from '../domain/channel';
import { CHANNEL_COLOURS, corner, usePalette } from '../theme';
import { AtSignIcon, GlobeIcon, MailIcon, MessageCircleIcon, MessageSquareTextIcon } from '../ui';

const ICONS = {
  whatsapp: MessageCircleIcon,
  webchat: GlobeIcon,
  email: MailIcon,
  sms: MessageSquareTextIcon,
  social: AtSignIcon,
};

export function ChannelMark({ channel, size = 20 }: { channel: Channel; size?: number }) {
  const Icon = ICONS[channel];
  return (
    <View style={[styles.disc, { backgroundColor: CHANNEL_COLOURS[channel], height: size, width: size }]}>
      <Icon color={usePalette().onFill} size={size * 0.56} strokeWidth={2.4} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', borderRadius: corner.pill, justifyContent: 'center' },
});
