import { router } from 'expo-router';
import FootprintsIcon from 'lucide-static/icons/footprints.svg';
import LockIcon from 'lucide-static/icons/lock.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/core/components/button';
import { buildLineHref } from '@/features/billing/presentation/line-href';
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

  return (
    <Button
      label={t('stations.walkFromHere')}
      icon={isLocked ? LockIcon : FootprintsIcon}
      onPress={() => {
        onNavigate();
        router.navigate(buildLineHref(line, { isLocked, startIndex: index }));
      }}
    />
  );
}
