import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/core/components/screen-header';
import { isBeforeFirstLeg } from '@/features/challenges/domain/challenge';
import { getLine } from '@/features/rail/domain/line';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import { WalkMenu, type WalkMenuProps } from './_walk-menu';

export function WalkHeader({
  walk,
  onOpen,
  onFixTimer,
}: WalkMenuProps): ReactNode {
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
      action={<WalkMenu walk={walk} onOpen={onOpen} onFixTimer={onFixTimer} />}
    />
  );
}
