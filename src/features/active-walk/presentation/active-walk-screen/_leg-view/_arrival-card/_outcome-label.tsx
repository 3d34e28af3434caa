import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/core/components/flex';
import { PillLabel } from '@/core/components/pill-label';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import type { Walk } from '@/features/challenges/domain/walk';
import { useChallengeStore } from '@/features/challenges/presentation/challenge-store';
import { getLine } from '@/features/rail/domain/line';

import { classifyArrival } from '../../../../domain/arrival';

interface OutcomeLabelProps {
  readonly walk: Walk;
  readonly record: SegmentRecord;
}

/** The stamp count after a new stamp, or the visit count after a repeat visit. */
export function OutcomeLabel({ walk, record }: OutcomeLabelProps): ReactNode {
  const { t } = useTranslation();
  const walks = useChallengeStore((state) => state.history.walks);
  const outcome = classifyArrival(walks, walk, record);
  const isRepeat = outcome.kind === 'repeatVisit';
  const text = isRepeat
    ? t('activeWalk.repeatVisit', { visit: outcome.visitCount })
    : t(`activeWalk.${outcome.kind}`, {
        earned: outcome.stampCount,
        total: getLine(record.lineId).stationIds.length,
      });

  return (
    <Column align="flex-start">
      <PillLabel text={text} tone={isRepeat ? 'neutral' : 'success'} />
    </Column>
  );
}
