import { type ReactNode, useState } from 'react';

import { playSuccessHaptic } from '@/core/device/haptics';
import type { LineTotals } from '@/features/challenges/domain/line-totals';
import type { ActivationRequests } from '@/features/challenges/presentation/challenge-activator';
import { useNavigateToWalk } from '@/features/challenges/presentation/use-navigate-to-walk';
import { PastWalkSheet } from '@/features/corrections/presentation/past-walk-sheet';
import { getLine } from '@/features/rail/domain/line';
import { getFullRoute, type Route } from '@/features/rail/domain/route';

import { type RouteDraft, RoutePicker } from './_route-picker';

interface NewChallengeFlowProps {
  /** The draft is kept while closed, so that a cancelled or failed start loses nothing. */
  readonly isOpen: boolean;
  readonly totals: LineTotals;
  /** A route whose start is already chosen, so that the picker opens on To. */
  readonly linkedRoute: Route | undefined;
  readonly requestStart: ActivationRequests['requestStart'];
  readonly onClose: () => void;
}

/** The route picker, and the past-walk form that takes its route. */
export function NewChallengeFlow({
  isOpen,
  totals,
  linkedRoute,
  requestStart,
  onClose,
}: NewChallengeFlowProps): ReactNode {
  const navigateToWalk = useNavigateToWalk();
  const [isPastWalk, setIsPastWalk] = useState(false);
  const [draft, setDraft] = useState<RouteDraft>({
    route: linkedRoute ?? getFullRoute(getLine(totals.lineId), 'forward'),
    endpoint: linkedRoute ? 'to' : 'from',
    isOneStationAtATime: false,
  });
  const { route, isOneStationAtATime } = draft;

  async function handleStart(): Promise<void> {
    onClose();
    await requestStart(route, { isOneStationAtATime });
  }

  function handleAdded(challengeId: string): void {
    setIsPastWalk(false);
    onClose();
    playSuccessHaptic();
    navigateToWalk(challengeId);
  }

  if (!isOpen) return null;
  if (isPastWalk) {
    return (
      <PastWalkSheet
        route={route}
        onAdded={handleAdded}
        onClose={() => setIsPastWalk(false)}
      />
    );
  }
  return (
    <RoutePicker
      totals={totals}
      draft={draft}
      onChange={(changes) =>
        setDraft((current) => ({ ...current, ...changes }))
      }
      onStart={handleStart}
      onAddPastWalk={() => setIsPastWalk(true)}
      onClose={onClose}
    />
  );
}
