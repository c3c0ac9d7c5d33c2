import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type { Photos } from './types';

declare global {
  /** React Native streams a part from a file's address, which the DOM's types do not know. */
  interface FormData {
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

const EXTENSION = '.jpg';

const folderOf = (owner: string) => `${DocumentDirectoryPath}/photos/${owner}`;
const pathOf = (owner: string, id: string) => `${folderOf(owner)}/${id}${EXTENSION}`;

async function locate(owner: string, id: string) {
  const path = pathOf(owner, id);
  // Both platforms decode a file address, so a "%" in an owner's name has to be escaped.
  return (await exists(path)) ? `file://${encodeURI(path)}` : null;
}

export const photos: Photos = {
  locate,

  async keep(owner, id, capturedUri) {
    await mkdir(folderOf(owner));
    await moveFile(capturedUri, pathOf(owner, id));
  },

  async asForm(owner, id) {
    const uri = await locate(owner, id);
    if (uri === null) return null;
    const form = new FormData();
    // Android refuses a part without a type.
    form.append('file', { uri, name: `${id}${EXTENSION}`, type: 'image/jpeg' });
    return form;
  },

  async list(owner) {
    const folder = folderOf(owner);
    const names = (await exists(folder)) ? await readdir(folder) : [];
    return names.map((name) => name.slice(0, -EXTENSION.length));
  },

  async remove(owner, id) {
    const path = pathOf(owner, id);
    if (await exists(path)) await unlink(path);
  },
};
