import MissingIcon from 'lucide-static/icons/image-off.svg';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppPressable } from '@/core/components/app-pressable';
import { Icon } from '@/core/components/icon';
import { radii } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import { PhotoImage } from './photo-image';
import { PhotoViewer } from './photo-viewer';

interface PhotoThumbnailProps {
  readonly record: SegmentRecord;
  /** The side of the square, at least `sizes.touchTarget`. */
  readonly size: number;
  /** Replaces the thumbnail's own viewer, which closes when the thumbnail unmounts. */
  readonly onPress?: () => void;
}

/** Opens the viewer. Renders nothing if `record` has no photo. */
export function PhotoThumbnail({
  record,
  size,
  onPress,
}: PhotoThumbnailProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getStationName } = useRailNames();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const station = getStationName(record.toStationId);

  if (record.photoId === null) return null;
  return (
    <>
      <AppPressable
        label={t('photos.viewFor', { station })}
        onPress={onPress ?? (() => setIsViewerOpen(true))}
      >
        <PhotoImage
          photoId={record.photoId}
          fallback={<Icon source={MissingIcon} color="textSecondary" />}
          style={{
            width: size,
            height: size,
            borderRadius: radii.control,
            backgroundColor: colors.fill,
          }}
        />
      </AppPressable>
      {isViewerOpen && (
        <PhotoViewer record={record} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}
