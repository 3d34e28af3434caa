import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import type { FileService } from './file-service';

function createCacheFile(name: string): File {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  return file;
}

export const deviceFileService: FileService = {
  async shareText({ name, mimeType, text }) {
    const file = createCacheFile(name);
    file.write(new TextEncoder().encode(text));
    await shareAsync(file.uri, { mimeType });
  },

  async shareViewImage(view, fileName) {
    const base64 = await captureRef(view, { format: 'png', result: 'base64' });
    const file = createCacheFile(fileName);
    file.write(base64, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: 'image/png' });
  },

  async pickFile() {
    // Any type is offered, because cloud drives label JSON files inconsistently.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;

    const file = new File(asset.uri);
    return { sizeBytes: file.size, readText: () => file.text() };
  },
};
