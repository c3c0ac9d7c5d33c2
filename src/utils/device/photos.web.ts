import type { Photos } from './types';

// Cache Storage is the browser's simplest store for files, and it is kept like IndexedDB.
const albumOf = (owner: string) => caches.open(`uruceno.photos.${owner}`);

async function read(owner: string, id: string) {
  const response = await (await albumOf(owner)).match(`/${id}`);
  return response?.blob();
}

export const photos: Photos = {
  async keep(owner, id, capturedUri) {
    const capture = await (await fetch(capturedUri)).blob();
    await (await albumOf(owner)).put(`/${id}`, new Response(capture));
    URL.revokeObjectURL(capturedUri);
  },

  async locate(owner, id) {
    const photo = await read(owner, id);
    return photo ? URL.createObjectURL(photo) : null;
  },

  async asForm(owner, id) {
    const photo = await read(owner, id);
    if (!photo) return null;
    const form = new FormData();
    form.append('file', photo, `${id}.jpg`);
    return form;
  },

  async list(owner) {
    const requests = await (await albumOf(owner)).keys();
    return requests.map(({ url }) => new URL(url).pathname.slice(1));
  },

  async remove(owner, id) {
    await (await albumOf(owner)).delete(`/${id}`);
  },
};
