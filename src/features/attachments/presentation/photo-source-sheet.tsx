import CameraIcon from 'lucide-static/icons/camera.svg';
import CameraOffIcon from 'lucide-static/icons/camera-off.svg';
import LibraryIcon from 'lucide-static/icons/images.svg';
import SettingsIcon from 'lucide-static/icons/settings.svg';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { Column } from '@/core/components/flex';
import { StatusMessage } from '@/core/components/status-message';
import { logError } from '@/core/errors/log-error';
import { Sheet } from '@/core/overlays/sheet';
import { useRequiredContext } from '@/core/state/use-required-context';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import type { ImageSource } from '../domain/photo-service';
import { PhotoServiceContext } from './photo-service-context';
import { useAttachPhoto } from './use-attach-photo';

interface PhotoSourceSheetProps {
  readonly record: SegmentRecord;
  readonly onClose: () => void;
}

/** Stays open after a failure. Closing it does not stop a save in progress. */
export function PhotoSourceSheet({
  record,
  onClose,
}: PhotoSourceSheetProps): ReactNode {
  const { t } = useTranslation();
  const { getStationName } = useRailNames();
  const photos = useRequiredContext(PhotoServiceContext);
  const attachPhoto = useAttachPhoto();
  const [busySource, setBusySource] = useState<ImageSource | null>(null);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const station = getStationName(record.toStationId);

  // As an effect, a save that ends after unmounting cannot close a later overlay.
  const handleSaved = useEffectEvent(onClose);
  useEffect(() => {
    if (isSaved) handleSaved();
  }, [isSaved]);

  async function requestImage(source: ImageSource): Promise<string | null> {
    if (source === 'camera' && !(await photos.requestCameraPermission())) {
      setIsCameraDenied(true);
      return null;
    }
    return photos.pickImage(source);
  }

  async function handleSelect(source: ImageSource): Promise<void> {
    setBusySource(source);
    setIsSaved(await attachPhoto(record, () => requestImage(source)));
    setBusySource(null);
  }

  async function handleOpenSettings(): Promise<void> {
    await photos.openSystemSettings().catch(logError);
    setIsCameraDenied(false);
  }

  return (
    <Sheet title={t('photos.title', { station })} onClose={onClose}>
      <Column gap="sm">
        {isCameraDenied && (
          <>
            <StatusMessage
              icon={CameraOffIcon}
              message={t('photos.cameraDenied')}
              isError
            />
            <Button
              icon={SettingsIcon}
              label={t('photos.openSettings')}
              onPress={handleOpenSettings}
            />
          </>
        )}
        {photos.isCameraSupported && !isCameraDenied && (
          <Button
            icon={CameraIcon}
            label={t('photos.camera')}
            isBusy={busySource === 'camera'}
            isDisabled={busySource === 'library'}
            onPress={() => handleSelect('camera')}
          />
        )}
        <Button
          icon={LibraryIcon}
          label={t('photos.library')}
          variant={photos.isCameraSupported ? 'secondary' : 'primary'}
          isBusy={busySource === 'library'}
          isDisabled={busySource === 'camera'}
          onPress={() => handleSelect('library')}
        />
      </Column>
      <AppText variant="footnote" color="textSecondary" align="center">
        {t('photos.privacyHint')}
      </AppText>
    </Sheet>
  );
}
