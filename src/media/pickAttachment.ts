import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { clip } from '../domain/fields';
import { MAX_MEDIA_BYTES, MAX_NAME_LENGTH } from '../domain/limits';
import { mediaKind } from '../domain/media';
import type { MessageContent } from '../domain/message';
import { Refusal } from '../domain/refusal';
import type { Files } from '../native/device';

export type Attachment = { content: MessageContent; bytes: Uint8Array<ArrayBuffer>; uri: string; discard(): void };

async function pickPhoto() {
  const asset = (await launchImageLibraryAsync({ mediaTypes: 'images', quality: 0.8 })).assets?.[0];
  return asset && { ...asset, name: asset.fileName ?? 'photo.jpg', size: asset.fileSize };
}

const pickFile = async () => (await getDocumentAsync({ base64: false })).assets?.[0];

function checkSize(size: number | undefined) {
  if (size === 0) throw new Refusal('This file is empty');
  if (size && size > MAX_MEDIA_BYTES) throw new Refusal('This file is over the 5 MB limit');
}

/** Resolves to null when the agent backs out of the picker. */
export async function pickAttachment(source: 'photo' | 'file', files: Files): Promise<Attachment | null> {
  const picked = await (source === 'photo' ? pickPhoto() : pickFile());
  if (!picked) return null;
  const discard = () => files.discard(picked.uri);
  try {
    // Once before reading, so that a huge file is never loaded, and once after, since a picker may not know.
    checkSize(picked.size);
    const bytes = await files.read(picked.uri);
    checkSize(bytes.length);
    const mimeType = picked.mimeType || 'application/octet-stream';
    const media = { mimeType, size: bytes.length, fileName: clip(picked.name, MAX_NAME_LENGTH) };
    return {
      bytes,
      uri: picked.uri,
      discard,
      content: { kind: mediaKind(mimeType) === 'image' ? 'image' : 'file', media },
    };
  } catch (error) {
    discard();
    throw error;
  }
}
