import { z } from 'zod';
import { oneLine } from './fields';
import { DAY } from './limits';

export const channelSchema = z.enum(['whatsapp', 'webchat', 'email', 'sms', 'social']);
export type Channel = z.infer<typeof channelSchema>;

export const CHANNEL_NAMES: Record<Channel, string> = {
  whatsapp: 'WhatsApp',
  webchat: 'Web chat',
  email: 'E-mail',
  sms: 'SMS',
  social: 'Social',
};

export function carriesMedia(channel: Channel): boolean {
  return channel !== 'sms';
}

/** WhatsApp takes free text only within 24 hours of the customer's last message. */
export function needsTemplate(conversation: { channel: Channel; lastInboundAt: number | null }, now: number): boolean {
  return conversation.channel === 'whatsapp' && now - (conversation.lastInboundAt ?? -Infinity) >= DAY;
}

/** WhatsApp refuses a parameter that is empty, or that holds a line break or a run of spaces. */
export const templateForm = z.object({
  parameters: z.array(z.string().overwrite(oneLine).min(1, 'Fill this in').max(140, 'At most 140 characters')),
});

const BLANK = /\{\{(\d+)\}\}/g;

export function countBlanks(templateText: string): number {
  return Math.max(0, ...Array.from(templateText.matchAll(BLANK), (match) => Number(match[1])));
}

export function fillBlanks(templateText: string, parameters: string[]): string {
  return templateText.replace(
    BLANK,
    (_, position: string) => parameters[Number(position) - 1] || `[Blank ${position}]`,
  );
}
