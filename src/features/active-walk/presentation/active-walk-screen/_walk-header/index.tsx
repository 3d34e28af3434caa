import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/core/components/screen-header';
import { isBeforeFirstLeg } from '@/features/challenges/domain/challenge';
import type { Walk } from '@/features/challenges/domain/walk';
import { getLine } from '@/features/rail/domain/line';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import { WalkMenu } from './_walk-menu';

interface WalkHeaderProps {
  readonly walk: Walk;
  /** Absent before the first leg, which has no timer. */
  readonly onFixTimer?: () => void;
}

export function WalkHeader({ walk, onFixTimer }: WalkHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { getLineName, getDirectionName } = useRailNames();
  const { challenge } = walk;
  const direction = getDirectionName(challenge);
  const legPosition = t('activeWalk.legPosition', {
    direction,
    leg: challenge.legsDone + 1,
    total: challenge.legsTotal,
  });

  return (
    <ScreenHeader
      title={getLineName(getLine(challenge.lineId))}
      subtitle={isBeforeFirstLeg(challenge) ? direction : legPosition}
      action={<WalkMenu walk={walk} onFixTimer={onFixTimer} />}
    />
  );
}
