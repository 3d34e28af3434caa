import { type Href, router } from 'expo-router';
import FootprintsIcon from 'lucide-static/icons/footprints.svg';
import LockIcon from 'lucide-static/icons/lock.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/core/components/button';
import { useIsLineLocked } from '@/features/billing/presentation/use-entitlement';
import type { Stop } from '@/features/rail/domain/line';

interface WalkFromHereButtonProps {
  readonly stop: Stop;
  /** Called before the navigation. */
  readonly onNavigate: () => void;
}

export function WalkFromHereButton({
  stop: { line, index },
  onNavigate,
}: WalkFromHereButtonProps): ReactNode {
  const { t } = useTranslation();
  const isLocked = useIsLineLocked(line);
  const href: Href = isLocked
    ? `/unlock?lineId=${line.id}`
    : `/lines/${line.id}?startIndex=${index}`;

  return (
    <Button
      label={t('stations.walkFromHere')}
      icon={isLocked ? LockIcon : FootprintsIcon}
      onPress={() => {
        onNavigate();
        router.navigate(href);
      }}
    />
  );
}
