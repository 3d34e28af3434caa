import MissingIcon from 'lucide-static/icons/image-off.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppPressable } from '@/core/components/app-pressable';
import { Icon } from '@/core/components/icon';
import { radii } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';
import { PhotoImage } from '@/features/attachments/presentation/photo-image';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import type { OverlayHandler } from './_walk-overlay';

interface ArrivalPhotoProps {
  readonly record: SegmentRecord;
  readonly size: number;
  readonly onOpen: OverlayHandler;
}

/** The photo of `record`, if any. The caller owns the viewer, which can stay open after this unmounts. */
export function ArrivalPhoto({
  record,
  size,
  onOpen,
}: ArrivalPhotoProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const station = useRailNames().getStationName(record.toStationId);
  if (record.photoId === null) return null;

  return (
    <AppPressable
      label={t('photos.viewFor', { station })}
      onPress={() => onOpen({ name: 'photo' })}
      style={[styles.frame, { backgroundColor: colors.fill }]}
    >
      <PhotoImage
        photoId={record.photoId}
        fallback={<Icon source={MissingIcon} color="textSecondary" />}
        style={{ width: size, height: size }}
      />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.control, overflow: 'hidden' },
});
