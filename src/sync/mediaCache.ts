import { readMediaBytes, type MessageKey } from '../api/messages';
import type { MessageContent } from '../domain/message';
import { Refusal } from '../domain/refusal';
import type { SessionContext } from './context';

type Attachment = MessageKey & Pick<MessageContent, 'media'>;

/** iOS picks its decoder by the file's extension. */
const EXTENSIONS: Record<string, string> = { 'audio/mp4': 'm4a', 'audio/x-m4a': 'm4a', 'audio/mpeg': 'mp3' };

/** Nothing of a sender's file name but a plain extension reaches the file system. */
function nameOf({ id, media }: Attachment): string {
  const type = media?.mimeType.split(';')[0]?.trim().toLowerCase() ?? '';
  const extension = EXTENSIONS[type] ?? media?.fileName?.match(/\.(\w{1,8})$/)?.[1] ?? type.match(/\w{1,8}$/)?.[0];
  return `${id}.${extension ?? 'bin'}`;
}

/** Media is fetched when it is first wanted, and stays until its conversation leaves the phone. */
export function createMediaCache({ remote, device: { files } }: SessionContext) {
  const find = (item: Attachment) => files.find(item.conversationId, nameOf(item));
  const keep = (item: Attachment, bytes: Uint8Array<ArrayBuffer>) =>
    files.save(item.conversationId, nameOf(item), bytes, item.media?.mimeType ?? '');

  return {
    keep,
    uriOf: async (item: Attachment) => (await find(item)) ?? keep(item, await readMediaBytes(remote, item)),

    async bytesOf(item: Attachment) {
      if (!item.media) return undefined;
      const uri = await find(item);
      if (!uri) throw new Refusal('The attachment is no longer on this phone');
      return files.read(uri);
    },
  };
}
export type MediaCache = ReturnType<typeof createMediaCache>;
