import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import LockIcon from 'lucide-static/icons/lock.svg';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/core/components/button';
import { useIsLineLocked } from '@/features/billing/presentation/use-entitlement';
import type { Challenge } from '@/features/challenges/domain/challenge';
import type { LineTotals } from '@/features/challenges/domain/line-totals';
import { ChallengeActivator } from '@/features/challenges/presentation/challenge-activator';
import { ResumeButton } from '@/features/challenges/presentation/resume-button';
import { getLine } from '@/features/rail/domain/line';

import { findRouteFrom } from '../../domain/change-route';
import { NewChallengeFlow } from './_new-challenge-flow';

interface LineActionsProps {
  readonly totals: LineTotals;
  /** The open challenge that Resume continues, if the line has one. */
  readonly openChallenge: Challenge | undefined;
}

/** Resume and Start challenge. The route parameter `startIndex` also opens the picker. */
export function LineActions({
  totals,
  openChallenge,
}: LineActionsProps): ReactNode {
  const { t } = useTranslation();
  const line = getLine(totals.lineId);
  const isLocked = useIsLineLocked(line);
  const isFocused = useIsFocused();
  const { startIndex } = useLocalSearchParams<{ startIndex?: string }>();
  const linkedRoute = findRouteFrom(line, Number(startIndex));
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function closePicker(): void {
    if (linkedRoute) router.setParams({ startIndex: undefined });
    setIsPickerOpen(false);
  }

  if (isLocked) {
    return (
      <Button
        label={t(openChallenge ? 'challenge.unlock' : 'lineDetail.unlock')}
        icon={LockIcon}
        onPress={() => router.navigate('/unlock')}
      />
    );
  }

  return (
    <>
      {openChallenge && <ResumeButton challenge={openChallenge} />}
      <Button
        label={t('lineDetail.start')}
        variant={openChallenge ? 'secondary' : 'primary'}
        size={openChallenge ? 'regular' : 'large'}
        onPress={() => setIsPickerOpen(true)}
      />
      <ChallengeActivator line={line}>
        {({ requestStart }) => (
          <NewChallengeFlow
            key={startIndex}
            isOpen={isFocused && (isPickerOpen || linkedRoute !== undefined)}
            totals={totals}
            linkedRoute={linkedRoute}
            requestStart={requestStart}
            onClose={closePicker}
          />
        )}
      </ChallengeActivator>
    </>
  );
}
