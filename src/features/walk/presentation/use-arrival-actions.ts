import { useTranslation } from 'react-i18next';

import { announceText } from '@/core/device/announce-text';
import { playImpactHaptic, playSuccessHaptic } from '@/core/device/haptics';
import type { Challenge } from '@/features/challenges/domain/challenge';
import {
  recordArrival,
  undoArrival,
} from '@/features/challenges/domain/commands/arrival-commands';
import { useRunCommand } from '@/features/challenges/presentation/use-run-command';
import { getStopAfter } from '@/features/rail/domain/route';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

interface ArrivalActions {
  readonly handleArrival: (legCount: number) => Promise<void>;
  readonly handleUndo: () => Promise<void>;
}

/** Each action gives its haptic and announcement only after it is saved. */
export function useArrivalActions(challenge: Challenge): ArrivalActions {
  const { t } = useTranslation();
  const { getStationName } = useRailNames();
  const runCommand = useRunCommand();

  function buildAnnouncement(legsDone: number): string {
    const getName = (legCount: number): string =>
      getStationName(getStopAfter(challenge, legCount).station.id);
    const arrival = t('walk.arrivalAnnouncement', {
      station: getName(legsDone),
    });
    const next =
      legsDone < challenge.legsTotal
        ? t('walk.nextAnnouncement', { station: getName(legsDone + 1) })
        : t('walk.challengeCompleteTitle');
    return `${arrival} ${next}`;
  }

  return {
    async handleArrival(legCount) {
      if (!(await runCommand(recordArrival(challenge, legCount)))) return;
      playSuccessHaptic();
      announceText(buildAnnouncement(challenge.legsDone + legCount));
    },

    async handleUndo() {
      if (!(await runCommand(undoArrival(challenge.id)))) return;
      playImpactHaptic();
      announceText(t('walk.undoAnnouncement'));
    },
  };
}
