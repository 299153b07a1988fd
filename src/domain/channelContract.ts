import { z } from 'zod';
import { channelSchema } from './channel';
import { documentId } from './fields';

const media = z.object({
  mimeType: z.string().min(1).max(200),
  base64: z
    .string()
    .refine((text) => !/[^\w+/=\s-]/.test(text), 'is not base64')
    .describe('The bytes. Over 5 MB decoded, an inbound item is shown as a placeholder.'),
  durationSec: z.number().nonnegative().nullish(),
  fileName: z.string().nullish(),
});

const messageReceived = z.object({
  type: z.literal('message.received'),
  data: z.object({
    id: z.string().min(1).max(1000).describe("The provider's id. A message that repeats it is stored once."),
    channel: channelSchema,
    from: z.object({ address: z.string().trim().min(1).max(320), name: z.string().nullish() }),
    sentAt: z.iso.datetime({ offset: true }),
    subject: z.string().nullish(),
    text: z.string().nullish(),
    media: media.nullish(),
  }),
});
export type InboundMessage = z.infer<typeof messageReceived>['data'];

const messageStatus = z.object({
  type: z.literal('message.status'),
  data: z.object({
    conversationId: documentId,
    messageId: documentId,
    status: z.string().describe('sent, delivered, read, played or failed. Any other is accepted and ignored.'),
    reason: z.string().nullish().describe('Shown to the agent beside a failed message.'),
  }),
});
export type Receipt = z.infer<typeof messageStatus>['data'];

export const channelEventSchema = z.discriminatedUnion('type', [messageReceived, messageStatus]);

export const messageSendSchema = z.object({
  type: z.literal('message.send'),
  data: z.object({
    conversationId: documentId,
    messageId: documentId,
    channel: channelSchema,
    to: z.object({ address: z.string() }),
    text: z.string().optional(),
    media: media.optional(),
    template: z.object({ name: z.string(), language: z.string(), parameters: z.array(z.string()) }).optional(),
  }),
});
export type MessageSend = z.infer<typeof messageSendSchema>;
