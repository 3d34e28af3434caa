import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeferredItems } from '@/core/state/use-deferred-items';
import type { Challenge } from '@/features/challenges/domain/challenge';
import { listRouteStops } from '@/features/rail/domain/route';
import { StopOption } from '@/features/rail/presentation/stop-option';

const FIRST_FRAME_STOP_COUNT = 3;

interface ArrivalOptionsProps {
  readonly challenge: Challenge;
  /** The number of legs to the selected station. */
  readonly legCount: number;
  readonly onSelect: (legCount: number) => void;
}

/** The last station reached, followed by an option for each station ahead. */
export function ArrivalOptions({
  challenge,
  legCount,
  onSelect,
}: ArrivalOptionsProps): ReactNode {
  const { t } = useTranslation();
  const stops = useDeferredItems(
    listRouteStops(challenge).slice(challenge.legsDone),
    FIRST_FRAME_STOP_COUNT
  );
  const tagsByIndex = { 0: t('rail.fromTag'), [legCount]: t('rail.toTag') };

  // The key is the index, because a full loop lists its start twice.
  return stops.map((stop, index) => (
    <StopOption
      key={index}
      stop={stop}
      section={{ index, lastIndex: legCount }}
      tag={tagsByIndex[index]}
      isSelected={index === legCount}
      isDisabled={index === 0}
      onSelect={() => onSelect(index)}
    />
  ));
}
