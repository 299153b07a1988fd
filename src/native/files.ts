import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from './device';

// Not the cache folder, which the system may empty while a recording is still waiting to be sent.
const mediaFolder = (...path: string[]) => new Directory(Paths.document, 'media', ...path);

function remove(item: File | Directory) {
  if (item.exists) item.delete();
}

export const files: Files = {
  async save(folder, name, bytes) {
    const directory = mediaFolder(folder);
    directory.create({ intermediates: true, idempotent: true });
    const file = new File(directory, name);
    file.write(bytes);
    return file.uri;
  },

  async find(folder, name) {
    const file = new File(mediaFolder(folder), name);
    return file.exists ? file.uri : null;
  },

  read: (uri) => new File(uri).bytes(),
  discard: (uri) => remove(new File(uri)),
  removeFolders: async (folders) => folders.forEach((folder) => remove(mediaFolder(folder))),
  clear: async () => remove(mediaFolder()),
  share: (uri, mimeType, fileName) => shareAsync(uri, { mimeType, dialogTitle: fileName }),
};
