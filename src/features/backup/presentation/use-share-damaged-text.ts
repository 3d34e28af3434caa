import { useShare } from '@/core/files/use-share';

import { buildFileName } from '../domain/file-name';

/** The returned function shares stored text for a repair by hand. */
export function useShareDamagedText(): (text: string) => Promise<boolean> {
  const shareFile = useShare();

  return (text) =>
    shareFile((files) =>
      files.shareText({
        name: buildFileName('unreadable-data', 'txt', Date.now()),
        mimeType: 'text/plain',
        text,
      })
    );
}
