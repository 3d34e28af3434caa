import LockIcon from 'lucide-static/icons/lock.svg';
import ArrivalIcon from 'lucide-static/icons/map-pin-check.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/core/components/button';
import { useIsLineLocked } from '@/features/billing/presentation/use-entitlement';
import type { Challenge } from '@/features/challenges/domain/challenge';
import { calculateGuardRemainingSec } from '@/features/challenges/domain/leg-timer';
import { useChallengeStore } from '@/features/challenges/presentation/challenge-store';
import { getLine } from '@/features/rail/domain/line';

import { useArrivalActions } from '../../use-arrival-actions';
import { useWalkClock } from '../../use-walk-clock';

interface ArrivedButtonProps {
  readonly challenge: Challenge;
}

export function ArrivedButton({ challenge }: ArrivedButtonProps): ReactNode {
  const { t } = useTranslation();
  const { handleArrival } = useArrivalActions(challenge);
  const isLocked = useIsLineLocked(getLine(challenge.lineId));
  const isSaving = useChallengeStore((state) => state.pendingCommandCount > 0);
  const isWalking = challenge.status === 'walking';
  const guardSec = useWalkClock(challenge, (now) =>
    isWalking ? calculateGuardRemainingSec(challenge, now) : 0
  );

  return (
    <Button
      label={t('activeWalk.arrived')}
      size="huge"
      icon={isLocked ? LockIcon : ArrivalIcon}
      suffix={
        guardSec > 0
          ? t('activeWalk.guardCountdown', { seconds: guardSec })
          : undefined
      }
      isDisabled={!isWalking || isSaving || guardSec > 0}
      onPress={handleArrival}
    />
  );
}
