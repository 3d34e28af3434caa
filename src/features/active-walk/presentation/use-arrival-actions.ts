import { useTranslation } from 'react-i18next';

import { announceText } from '@/core/device/announce-text';
import { playImpactHaptic, playSuccessHaptic } from '@/core/device/haptics';
import { useTapGuardStore } from '@/core/tap-guard/tap-guard-store';
import type { Challenge } from '@/features/challenges/domain/challenge';
import {
  recordArrival,
  undoArrival,
} from '@/features/challenges/domain/commands/arrival-commands';
import { useRunCommand } from '@/features/challenges/presentation/use-run-command';
import { getStopAfter } from '@/features/rail/domain/route';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

/** Done replaces Arrived, and a slow second tap would dismiss the summary. */
const COMPLETION_GUARD_MS = 1000;

interface ArrivalActions {
  readonly handleArrival: () => Promise<void>;
  /** Gives the feedback for a saved arrival that brought the count to `legsDone`. */
  readonly acknowledgeArrival: (legsDone: number) => void;
  readonly handleUndo: (requestedAtMs: number) => Promise<void>;
}

/** Each action gives its haptic and announcement only after it is saved. */
export function useArrivalActions(challenge: Challenge): ArrivalActions {
  const { t } = useTranslation();
  const { getStationName } = useRailNames();
  const runCommand = useRunCommand();
  const blockTaps = useTapGuardStore((state) => state.blockTaps);

  function buildAnnouncement(legsDone: number): string {
    const getName = (legCount: number): string =>
      getStationName(getStopAfter(challenge, legCount).station.id);
    const arrival = t('activeWalk.arrivalAnnouncement', {
      station: getName(legsDone),
    });
    const next =
      legsDone < challenge.legsTotal
        ? t('activeWalk.nextAnnouncement', { station: getName(legsDone + 1) })
        : t('activeWalk.challengeCompleteTitle');
    return `${arrival} ${next}`;
  }

  function acknowledgeArrival(legsDone: number): void {
    if (legsDone === challenge.legsTotal) blockTaps(COMPLETION_GUARD_MS);
    playSuccessHaptic();
    announceText(buildAnnouncement(legsDone));
  }

  return {
    acknowledgeArrival,

    async handleArrival() {
      if (await runCommand(recordArrival(challenge))) {
        acknowledgeArrival(challenge.legsDone + 1);
      }
    },

    async handleUndo(requestedAtMs) {
      if (!(await runCommand(undoArrival(challenge.id, requestedAtMs)))) return;
      playImpactHaptic();
      announceText(t('activeWalk.undoAnnouncement'));
    },
  };
}
