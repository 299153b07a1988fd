import type { InboundMessage } from '../../../src/domain/channelContract';
import { clip } from '../../../src/domain/fields';
import { MAX_MEDIA_BYTES, MAX_NAME_LENGTH } from '../../../src/domain/limits';
import { mediaKind } from '../../../src/domain/media';
import type { MessageContent } from '../../../src/domain/message';

/** At three bytes a character, this still fits in a document. */
const MAX_INBOUND_TEXT = 300_000;

export const tidy = (text: string | null | undefined, length: number) =>
  clip(text?.trim() ?? '', length).toWellFormed() || undefined;

/** What to store of a customer's message. Whatever cannot be kept leaves a placeholder, so that it is still seen. */
export function inboundContent(message: InboundMessage): { content: MessageContent; bytes?: Buffer } {
  const text = tidy(message.text, MAX_INBOUND_TEXT);
  const subject = tidy(message.subject, 1000);
  const content: MessageContent = { kind: 'text', text, subject };
  if ((message.text?.trim().length ?? 0) > MAX_INBOUND_TEXT) content.placeholder = 'The rest is too long to show';

  if (!message.media) {
    if (!text && !subject) content.placeholder = 'Sent something that Hailwell cannot show';
    return { content };
  }

  const { mimeType, base64, durationSec } = message.media;
  const fileName = tidy(message.media.fileName, MAX_NAME_LENGTH);
  const bytes = Buffer.from(base64, 'base64');
  if (bytes.length === 0 || bytes.length > MAX_MEDIA_BYTES) {
    const problem = bytes.length ? 'is over the 5 MB limit' : 'arrived empty';
    return { content: { ...content, placeholder: `${fileName ?? 'An attachment'} ${problem}` } };
  }
  return {
    bytes,
    content: {
      ...content,
      kind: mediaKind(mimeType),
      durationSec: durationSec ? Math.max(1, Math.round(durationSec)) : undefined,
      media: { mimeType, size: bytes.length, fileName },
    },
  };
}
