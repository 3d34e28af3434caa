import PinIcon from 'lucide-static/icons/map-pin.svg';
import NavigationIcon from 'lucide-static/icons/navigation.svg';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/core/components/button';
import { MenuSheet } from '@/core/overlays/menu-sheet';
import { spacing } from '@/core/theme/tokens';
import type { Challenge } from '@/features/challenges/domain/challenge';
import { getLeg } from '@/features/rail/domain/route';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';
import { useOpenDirections } from '@/features/stations/presentation/use-open-directions';

interface DirectionsButtonProps {
  readonly challenge: Challenge;
}

/** While paused, it also offers the station at which the leg starts. */
export function DirectionsButton({
  challenge,
}: DirectionsButtonProps): ReactNode {
  const { t } = useTranslation();
  const { getStationName } = useRailNames();
  const openDirections = useOpenDirections();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { from, to } = getLeg(challenge, challenge.legsDone);
  const destinations = [
    { station: from.station, icon: PinIcon, hint: t('activeWalk.legStart') },
    { station: to.station, icon: NavigationIcon, hint: t('rail.nextStation') },
  ];

  async function handlePress(): Promise<void> {
    if (challenge.status === 'paused') setIsMenuOpen(true);
    else await openDirections(to.station);
  }

  return (
    <>
      <Button
        label={t('activeWalk.directions')}
        icon={NavigationIcon}
        variant="plain"
        size="small"
        onPress={handlePress}
        style={styles.button}
      />
      {isMenuOpen && (
        <MenuSheet
          title={t('activeWalk.directions')}
          onClose={() => setIsMenuOpen(false)}
          items={destinations.map(({ station, icon, hint }) => ({
            icon,
            hint,
            label: t('activeWalk.directionsTo', {
              station: getStationName(station.id),
            }),
            onSelect: () => openDirections(station),
          }))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.xs },
});
