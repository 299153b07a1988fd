import { MEDIA_CHUNK_BYTES } from './limits';

export function mediaKind(mimeType: string): 'audio' | 'image' | 'file' {
  if (/^audio\//i.test(mimeType)) return 'audio';
  return /^image\/(jpeg|png|gif|webp|heic)\b/i.test(mimeType) ? 'image' : 'file';
}

/** The collection of a message's chunks, whose ids count from 0. It is also a voice message's `audioUrl`. */
export const mediaPath = (conversationId: string, messageId: string) =>
  `conversations/${conversationId}/messages/${messageId}/media`;

export function splitMedia(bytes: Uint8Array = new Uint8Array()): Uint8Array[] {
  return Array.from({ length: Math.ceil(bytes.length / MEDIA_CHUNK_BYTES) }, (_, index) =>
    bytes.subarray(index * MEDIA_CHUNK_BYTES, (index + 1) * MEDIA_CHUNK_BYTES),
  );
}

export function joinMedia(chunks: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(chunks.reduce((size, chunk) => size + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
