import { logError } from '@/core/errors/log-error';
import { toAppResult } from '@/core/errors/to-app-result';
import { useRequiredContext } from '@/core/state/use-required-context';
import { useReportResult } from '@/core/toast/use-report-result';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import { ChallengeStoreContext } from '@/features/challenges/presentation/challenge-store';
import { useSettingsStore } from '@/features/stored-settings/presentation/settings-store';

import { attachPhoto } from '../domain/attach-photo';
import type { PhotoService } from '../domain/photo-service';
import { PhotoServiceContext } from './photo-service-context';

type RequestImage = (photos: PhotoService) => Promise<string | null>;

/** The returned function shows a failure and resolves to whether it saved. */
export function useAttachPhoto(): (
  record: SegmentRecord,
  requestImage: RequestImage
) => Promise<boolean> {
  const photos = useRequiredContext(PhotoServiceContext);
  const challengeStore = useRequiredContext(ChallengeStoreContext);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const reportResult = useReportResult();

  async function setPendingRecordId(recordId: string | null): Promise<void> {
    (await updateSettings({ pendingPhotoRecordId: recordId })).orTee(logError);
  }

  return async (record, requestImage) => {
    // Android can destroy the activity behind the camera: see `usePendingPhoto`.
    await setPendingRecordId(record.id);
    const pickResult = await toAppResult(
      requestImage(photos),
      'photo_pick_failed',
      'requestImage'
    );
    await setPendingRecordId(null);

    const imageUri = reportResult(pickResult).unwrapOr(null);
    if (imageUri === null) return false;

    const { executeCommand, createCommandContext } = challengeStore.getState();
    const { createId } = createCommandContext();
    return reportResult(
      await attachPhoto(record, imageUri, { photos, createId, executeCommand })
    ).isOk();
  };
}
