import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/core/components/screen-header';
import { isBeforeFirstLeg } from '@/features/challenges/domain/challenge';
import { getLine } from '@/features/rail/domain/line';
import { countLegsToEnd, getStopAfter } from '@/features/rail/domain/route';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import { WalkMenu, type WalkMenuProps } from './_walk-menu';

export function WalkHeader({
  walk,
  onOpen,
  onFixTimer,
}: WalkMenuProps): ReactNode {
  const { t } = useTranslation();
  const { getLegName, getLineName, getDirectionName } = useRailNames();
  const { challenge } = walk;
  const direction = getDirectionName(challenge);
  const isSection = challenge.legsTotal < countLegsToEnd(challenge);
  const routeName = isSection
    ? getLegName({
        fromStationId: getStopAfter(challenge, 0).station.id,
        toStationId: getStopAfter(challenge, challenge.legsTotal).station.id,
      })
    : direction;
  const legPosition = t('activeWalk.legPosition', {
    direction,
    leg: challenge.legsDone + 1,
    total: challenge.legsTotal,
  });

  return (
    <ScreenHeader
      title={getLineName(getLine(challenge.lineId))}
      subtitle={isBeforeFirstLeg(challenge) ? routeName : legPosition}
      action={<WalkMenu walk={walk} onOpen={onOpen} onFixTimer={onFixTimer} />}
    />
  );
}
