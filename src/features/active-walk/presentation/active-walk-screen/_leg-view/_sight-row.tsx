import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/core/components/app-text';
import { ChevronRow } from '@/core/components/chevron-row';
import { Icon } from '@/core/components/icon';
import { joinPhrases } from '@/core/format/join-phrases';
import { useScreenSize } from '@/core/theme/use-screen-size';
import type { Stop } from '@/features/rail/domain/line';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';
import { useSight } from '@/features/rail/presentation/use-sight';

import type { OverlayHandler } from '../_walk-overlay';

interface SightRowProps {
  readonly stop: Stop;
  readonly onOpen: OverlayHandler;
}

/** The name of the sight near `stop`. It opens the station sheet. */
export function SightRow({ stop, onOpen }: SightRowProps): ReactNode {
  const { t } = useTranslation();
  const { isShort } = useScreenSize();
  const { name, icon } = useSight(stop.station.id);
  const station = useRailNames().getStationName(stop.station.id);
  const caption = t('activeWalk.nearStation', { station });

  return (
    <ChevronRow
      label={joinPhrases([caption, name])}
      onPress={() => onOpen({ name: 'station', stop })}
      leading={<Icon source={icon} />}
    >
      {!isShort && (
        <AppText variant="footnote" color="textSecondary">
          {caption}
        </AppText>
      )}
      <AppText variant={isShort ? 'footnote' : 'subhead'} weight="semibold">
        {name}
      </AppText>
    </ChevronRow>
  );
}
