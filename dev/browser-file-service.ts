import { getDocumentAsync } from 'expo-document-picker';
import { toBlob } from 'html-to-image';

import type { FileService, PickedFile } from '@/core/files/file-service';

function downloadBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

function createPickedFile(blob: Blob): PickedFile {
  return {
    sizeBytes: blob.size,
    readText: () => blob.text(),
    readBytes: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  };
}

/** A browser has no share sheet, so each shared file or message is downloaded. */
export const browserFileService: FileService = {
  async shareMessage(message) {
    downloadBlob(new Blob([message], { type: 'text/plain' }), 'message.txt');
  },

  async shareText({ name, mimeType, text }) {
    downloadBlob(new Blob([text], { type: mimeType }), name);
  },

  async shareStream({ name, mimeType, writeContent }) {
    // A Blob per chunk keeps the content out of the JavaScript heap.
    const parts: Blob[] = [];
    await writeContent((bytes) => {
      parts.push(new Blob([bytes.slice()]));
    });
    downloadBlob(new Blob(parts, { type: mimeType }), name);
  },

  async shareViewImage(view, fileName) {
    const blob =
      view instanceof HTMLElement && (await toBlob(view, { pixelRatio: 3 }));
    if (!blob) throw new Error(`could not render "${fileName}"`);
    downloadBlob(blob, fileName);
  },

  // Downloads and picked files leave no copy in the page.
  async deleteCachedFiles() {},

  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    return file ? createPickedFile(file) : null;
  },
};
