import { Image } from 'expo-image';
import MissingIcon from 'lucide-static/icons/image-off.svg';
import ReplaceIcon from 'lucide-static/icons/refresh-cw.svg';
import ShareIcon from 'lucide-static/icons/share.svg';
import TrashIcon from 'lucide-static/icons/trash-2.svg';
import CloseIcon from 'lucide-static/icons/x.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/flex';
import { IconButton } from '@/core/components/icon-button';
import { StatusMessage } from '@/core/components/status-message';
import { formatDateTime } from '@/core/format/dates';
import { useLanguage } from '@/core/i18n/use-language';
import { TextScaleLimit } from '@/core/theme/text-scale';
import { spacing } from '@/core/theme/tokens';
import { FIXED_AREA_TEXT_SCALE } from '@/core/theme/typography';
import { useBottomPadding } from '@/core/theme/use-bottom-padding';
import { useTheme } from '@/core/theme/use-theme';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import { getLine } from '@/features/rail/domain/line';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import { usePhotoFile } from '../use-photo-file';
import { useSharePhoto } from '../use-share-photo';
import { ViewerAction } from './_viewer-action';

interface ViewerPageProps {
  readonly record: SegmentRecord;
  readonly photoId: string;
  readonly onReplace: () => void;
  readonly onRemove: () => void;
  readonly onClose: () => void;
}

export function ViewerPage({
  record,
  photoId,
  onReplace,
  onRemove,
  onClose,
}: ViewerPageProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { colors } = useTheme();
  const { getStationName, getLineName } = useRailNames();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const paddingBottom = useBottomPadding();
  const sharePhoto = useSharePhoto();
  const { uri, isMissing, markMissing } = usePhotoFile(photoId);
  const station = getStationName(record.toStationId);

  return (
    <Column
      flex={1}
      gap="md"
      style={{ paddingTop, paddingBottom, backgroundColor: colors.background }}
    >
      <TextScaleLimit max={FIXED_AREA_TEXT_SCALE}>
        <Row gap="sm" style={styles.bar}>
          <Column flex={1}>
            <AppText role="heading" variant="heading">
              {station}
            </AppText>
            <AppText variant="footnote" color="textSecondary">
              {t('photos.caption', {
                line: getLineName(getLine(record.lineId)),
                time: formatDateTime(record.arrivedAt, language),
              })}
            </AppText>
          </Column>
          <IconButton
            icon={CloseIcon}
            label={t('photos.close')}
            onPress={onClose}
          />
        </Row>
        <Column flex={1}>
          {isMissing && (
            <StatusMessage
              icon={MissingIcon}
              title={t('photos.missingTitle')}
              message={t('photos.missingMessage')}
            />
          )}
          {uri !== null && (
            <Image
              source={{ uri }}
              accessible
              accessibilityLabel={t('photos.description', { station })}
              contentFit="contain"
              cachePolicy="memory"
              onError={markMissing}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Column>
        <Row gap="sm" align="stretch" style={styles.bar}>
          <ViewerAction
            icon={ReplaceIcon}
            label={t('photos.replace')}
            onPress={onReplace}
          />
          {!isMissing && (
            <ViewerAction
              icon={ShareIcon}
              label={t('photos.share')}
              onPress={() => sharePhoto(photoId, record.toStationId)}
            />
          )}
          <ViewerAction
            icon={TrashIcon}
            label={t('photos.remove')}
            isDestructive
            onPress={onRemove}
          />
        </Row>
      </TextScaleLimit>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg },
});
