import { del, get, set } from 'idb-keyval';

import type { DocumentStorage } from '@/core/files/document-storage';

/** A browser has no documents directory, so the files are kept in IndexedDB. */
export const browserDocumentStorage: DocumentStorage = {
  readText: async (path) => (await get<string>(path)) ?? null,
  writeText: (path, text) => set(path, text),
  deleteFile: (path) => del(path),
};
