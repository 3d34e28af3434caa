import { useEffect, useEffectEvent } from 'react';

import { useRequiredContext } from '@/core/state/use-required-context';
import { useToastStore } from '@/core/toast/toast-store';
import { listRecords } from '@/features/challenges/domain/walk';
import { ChallengeStoreContext } from '@/features/challenges/presentation/challenge-store';
import { SettingsStoreContext } from '@/features/stored-settings/presentation/settings-store';

import { useAttachPhoto } from './use-attach-photo';

/** At launch, saves a photo taken while Android had destroyed the activity. */
export function usePendingPhoto(): void {
  const challengeStore = useRequiredContext(ChallengeStoreContext);
  const settingsStore = useRequiredContext(SettingsStoreContext);
  const showToast = useToastStore((state) => state.showToast);
  const attachPhoto = useAttachPhoto();

  const handleLaunch = useEffectEvent(async () => {
    const { pendingPhotoRecordId } = settingsStore.getState().settings;
    if (pendingPhotoRecordId === null) return;

    const record = listRecords(challengeStore.getState().history.walks).find(
      ({ id }) => id === pendingPhotoRecordId
    );
    if (!record) return;

    if (await attachPhoto(record, (photos) => photos.getPendingImage()))
      showToast('success', 'photos.saved');
  });

  useEffect(() => void handleLaunch(), []);
}
