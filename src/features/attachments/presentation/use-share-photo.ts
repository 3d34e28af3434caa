import { useShare } from '@/core/files/use-share';
import { useRequiredContext } from '@/core/state/use-required-context';
import type { StationId } from '@/features/rail/domain/station';

import { PhotoServiceContext } from './photo-service-context';

/** The returned function shares a copy of the file, named after `stationId`. */
export function useSharePhoto(): (
  photoId: string,
  stationId: StationId
) => Promise<boolean> {
  const photos = useRequiredContext(PhotoServiceContext);
  const shareFile = useShare();

  return (photoId, stationId) =>
    shareFile((files) =>
      files.shareStream({
        name: `hitoeki-${stationId}.jpg`,
        mimeType: 'image/jpeg',
        writeContent: async (writeChunk) =>
          writeChunk(await photos.readPhoto(photoId)),
      })
    );
}
