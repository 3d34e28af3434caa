import AwardIcon from 'lucide-static/icons/award.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Icon } from '@/core/components/icon';
import { formatStampDate } from '@/core/format/dates';
import type { Visit } from '@/features/challenges/domain/visits';
import type { Line } from '@/features/rail/domain/line';
import {
  EmptyStamp,
  FinalSeal,
  LineSeal,
} from '@/features/rail/presentation/stamp';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';
import { useEarnedLabel } from '@/features/stations/presentation/use-earned-label';

interface SealSlotProps {
  /** `null` for the final seal of all 12 lines. */
  readonly line: Line | null;
  readonly sealVisit: Visit | undefined;
  readonly size: number;
}

export function SealSlot({ line, sealVisit, size }: SealSlotProps): ReactNode {
  const { t } = useTranslation();
  const { getLineName } = useRailNames();
  const name = line
    ? t('stamps.sealName', { line: getLineName(line) })
    : t('stamps.finalSeal');

  function renderSeal(): ReactNode {
    if (!sealVisit) {
      return (
        <EmptyStamp size={size}>
          <Icon source={AwardIcon} color="textSecondary" />
          <AppText variant="caption" color="textSecondary" maxScale={1}>
            {t(line ? 'stamps.lineSeal' : 'stamps.finalSeal')}
          </AppText>
        </EmptyStamp>
      );
    }
    const dateLabel = formatStampDate(sealVisit.visitedAt);
    return line ? (
      <LineSeal line={line} dateLabel={dateLabel} size={size} />
    ) : (
      <FinalSeal dateLabel={dateLabel} size={size} />
    );
  }

  return (
    <View accessible role="img" aria-label={useEarnedLabel(name, sealVisit)}>
      {renderSeal()}
    </View>
  );
}
