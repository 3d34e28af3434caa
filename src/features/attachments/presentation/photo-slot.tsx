import CameraIcon from 'lucide-static/icons/camera.svg';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppPressable } from '@/core/components/app-pressable';
import { AppText } from '@/core/components/app-text';
import { Icon } from '@/core/components/icon';
import { radii, spacing } from '@/core/theme/tokens';
import { FIXED_AREA_TEXT_SCALE } from '@/core/theme/typography';
import { useTheme } from '@/core/theme/use-theme';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import { PhotoEditor } from './photo-editor';
import { PhotoThumbnail } from './photo-thumbnail';

export const PHOTO_SLOT_SIZE = 88;

const BORDER_WIDTH = 1;

interface PhotoSlotProps {
  readonly record: SegmentRecord;
}

/** The thumbnail of `record`, or a tile of the same size that adds a photo. */
export function PhotoSlot({ record }: PhotoSlotProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getStationName } = useRailNames();
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  const station = getStationName(record.toStationId);

  return (
    <>
      <PhotoThumbnail record={record} size={PHOTO_SLOT_SIZE} />
      {record.photoId === null && (
        <AppPressable
          label={t('photos.addFor', { station })}
          onPress={() => setIsEditorOpen(true)}
          style={[styles.tile, { borderColor: colors.outline }]}
        >
          <Icon source={CameraIcon} color="accent" />
          <AppText
            variant="caption"
            color="accent"
            align="center"
            maxScale={FIXED_AREA_TEXT_SCALE}
          >
            {t('photos.add')}
          </AppText>
        </AppPressable>
      )}
      {isEditorOpen && (
        <PhotoEditor record={record} onClose={() => setIsEditorOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: PHOTO_SLOT_SIZE,
    height: PHOTO_SLOT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: BORDER_WIDTH,
    borderStyle: 'dashed',
    borderRadius: radii.control,
  },
});
