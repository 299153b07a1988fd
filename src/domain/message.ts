import { z } from 'zod';
import { clip, instant, oneLine, orNull } from './fields';
import { MAX_TEXT_LENGTH } from './limits';

/** In the order a message moves through them. A late "delivered" outranks a "failed": the customer has it. */
export const deliverySchema = z.enum(['pending', 'sent', 'failed', 'delivered', 'read']);
export type Delivery = z.infer<typeof deliverySchema>;

const contentSchema = z.object({
  kind: z.enum(['text', 'audio', 'image', 'file', 'template', 'note', 'assignment']),
  text: z.string().optional(),
  durationSec: z.number().optional(),
  media: z
    .object({
      mimeType: z.string(),
      size: z.number(),
      fileName: z.string().optional(),
      /** Loudness from 0 to 1, for the waveform. */
      levels: z.array(z.number().catch(0)).optional(),
    })
    .optional(),
  template: z.object({ name: z.string(), language: z.string(), parameters: z.array(z.coerce.string()) }).optional(),
  /** On an assignment: who has the conversation from here on. */
  assigneeId: z.string().nullish(),
  subject: z.string().optional(),
  /** Stands for content from a customer that we cannot show or hold. */
  placeholder: z.string().optional(),
});
export type MessageContent = z.infer<typeof contentSchema>;

export const messageSchema = contentSchema.extend({
  id: z.string(),
  conversationId: z.string(),
  /** Notes and assignments are internal. Only `out` is ever handed to the platform. */
  direction: z.enum(['in', 'out', 'internal']),
  authorId: orNull(z.string()),
  sentAt: instant,
  receivedAt: instant.optional(),
  delivery: deliverySchema.optional(),
  attempt: z.number().default(1),
  failedAttempt: z.number().optional(),
  failureReason: z.string().optional(),
});
export type Message = z.infer<typeof messageSchema>;

export const messageText = z
  .string()
  .trim()
  .min(1, 'Write something first')
  .max(MAX_TEXT_LENGTH, 'A message has at most 4,000 characters');

/** The stored form of anything an agent, or the server on their behalf, adds to a thread. */
export function authoredMessage(conversationId: string, id: string, authorId: string | null, content: MessageContent) {
  const isInternal = content.kind === 'note' || content.kind === 'assignment';
  return {
    ...content,
    conversationId,
    clientId: id,
    authorId,
    ...(isInternal
      ? ({ direction: 'internal' } as const)
      : ({ direction: 'out', delivery: 'pending', attempt: 1 } as const)),
  };
}

export function advances(from: Delivery, to: Delivery): boolean {
  return deliverySchema.options.indexOf(to) > deliverySchema.options.indexOf(from);
}

/** The author has tapped Retry, and the server has yet to queue the message again. */
export function awaitsResend(message: Message): boolean {
  return message.delivery === 'failed' && message.attempt > (message.failedAttempt ?? 1);
}

export function previewOf({ kind, text, subject, media, placeholder }: MessageContent): string {
  const label = kind === 'audio' ? 'Voice message' : kind === 'image' ? 'Photo' : (media?.fileName ?? 'File');
  return clip(oneLine(clip(text || subject || placeholder || label, 1000)), 120);
}
