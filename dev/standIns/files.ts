import type { Files } from '../../src/native/device';

// One Cache API cache per folder.
const pathOf = (name: string) => `/${encodeURIComponent(name)}`;

async function removeFolders(folders: string[]) {
  await Promise.all(folders.map((folder) => caches.delete(folder)));
}

export const files: Files = {
  async save(folder, name, bytes, type) {
    const blob = new Blob([bytes], { type });
    await (await caches.open(folder)).put(pathOf(name), new Response(blob));
    return URL.createObjectURL(blob);
  },

  async find(folder, name) {
    const stored = await caches.match(pathOf(name), { cacheName: folder });
    return stored ? URL.createObjectURL(await stored.blob()) : null;
  },

  read: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  discard: (uri) => URL.revokeObjectURL(uri),
  removeFolders,
  clear: async () => removeFolders(await caches.keys()),
  share: async (href, _, download) => Object.assign(document.createElement('a'), { href, download }).click(),
};
