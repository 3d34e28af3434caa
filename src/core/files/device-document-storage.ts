import { File, Paths } from 'expo-file-system';

import type { DocumentStorage } from './document-storage';

export const deviceDocumentStorage: DocumentStorage = {
  async readText(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.text() : null;
  },

  async writeText(path, text) {
    const file = new File(Paths.document, path);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
  },

  async deleteFile(path) {
    const file = new File(Paths.document, path);
    if (file.exists) file.delete();
  },
};
