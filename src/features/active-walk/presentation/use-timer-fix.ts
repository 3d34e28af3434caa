import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { navigateHome } from '@/core/navigation/navigate';
import type { Challenge } from '@/features/challenges/domain/challenge';
import { pauseChallenge } from '@/features/challenges/domain/commands/timer-commands';
import {
  isLegOverdue,
  isLongLegUnconfirmed,
} from '@/features/challenges/domain/leg-timer';
import { useRunCommand } from '@/features/challenges/presentation/use-run-command';
import type { TimerFix } from '@/features/corrections/presentation/fix-timer-sheet';
import type { Settings } from '@/features/stored-settings/domain/settings';
import { useSettingsStore } from '@/features/stored-settings/presentation/settings-store';
import { useUpdateSettings } from '@/features/stored-settings/presentation/use-update-settings';

import { useArrivalActions } from './use-arrival-actions';
import { useWalkClock } from './use-walk-clock';

type Offer = 'oneStationOffer' | 'reminderOffer' | 'combinedOffer';

export interface TimerFixFlow {
  /** The overlay to show, if any. */
  readonly step: 'sheet' | Offer | null;
  readonly isOverdue: boolean;
  readonly openSheet: () => void;
  /** Pauses and returns Home, by way of the sheet if the leg is overdue. */
  readonly stopForToday: () => Promise<void>;
  readonly handleAnswer: (fix: TimerFix) => void;
  readonly endFlow: () => void;
}

/** What each offer saves when it opens, so that it is made only once. */
const SETTINGS_BY_OFFER: Record<Offer, Partial<Settings>> = {
  oneStationOffer: { hasOfferedOneStation: true },
  reminderOffer: { hasOfferedTimerReminder: true },
  combinedOffer: { hasOfferedOneStation: true, hasOfferedTimerReminder: true },
};

/** Selects the one dialog, if any, that follows the fix of a forgotten timer. */
function selectOffer(challenge: Challenge, settings: Settings): Offer | null {
  const isReminderDue =
    !settings.hasOfferedTimerReminder && !settings.isTimerReminderEnabled;
  const isOneStationDue =
    !settings.hasOfferedOneStation && !challenge.isOneStationAtATime;

  if (isOneStationDue)
    return isReminderDue ? 'combinedOffer' : 'oneStationOffer';
  return isReminderDue ? 'reminderOffer' : null;
}

/**
 * Decides when Fix the timer is open, and what follows it. Besides `openSheet`,
 * the route parameter `sheet=fixTimer` and an unconfirmed long leg open it.
 */
export function useTimerFix(challenge: Challenge): TimerFixFlow {
  const runCommand = useRunCommand();
  const updateSettings = useUpdateSettings();
  const { acknowledgeArrival } = useArrivalActions(challenge);
  const settings = useSettingsStore((state) => state.settings);
  const isFocused = useIsFocused();
  const isLinked =
    useLocalSearchParams<{ sheet?: string }>().sheet === 'fixTimer';
  const isRequired = useWalkClock(challenge, (now) =>
    isLongLegUnconfirmed(challenge, now)
  );
  const isOverdue = useWalkClock(challenge, (now) =>
    isLegOverdue(challenge, now)
  );
  const [openedStep, setOpenedStep] = useState<TimerFixFlow['step']>(null);
  const [returnsHome, setReturnsHome] = useState(false);
  const step = isLinked || isRequired ? 'sheet' : openedStep;

  function showStep(nextStep: TimerFixFlow['step']): void {
    if (isLinked) router.setParams({ sheet: undefined });
    setOpenedStep(nextStep);
  }

  function endFlow(): void {
    showStep(null);
    if (returnsHome) navigateHome();
  }

  function handleAnswer({
    challenge: savedChallenge,
    wasForgotten,
  }: TimerFix): void {
    if (savedChallenge.legsDone > challenge.legsDone)
      acknowledgeArrival(savedChallenge.legsDone);

    const offer = wasForgotten ? selectOffer(savedChallenge, settings) : null;
    if (savedChallenge.status === 'completed') {
      // The Complete state follows, and its Done returns Home.
      showStep(null);
    } else if (offer) {
      showStep(offer);
      void updateSettings(SETTINGS_BY_OFFER[offer]);
    } else {
      endFlow();
    }
  }

  async function stopForToday(): Promise<void> {
    const isPaused = challenge.status === 'paused';
    if (!isPaused && !(await runCommand(pauseChallenge(challenge.id)))) return;
    if (!isOverdue) return navigateHome();

    setReturnsHome(true);
    showStep('sheet');
  }

  return {
    step: isFocused ? step : null,
    isOverdue,
    openSheet: () => showStep('sheet'),
    stopForToday,
    handleAnswer,
    endFlow,
  };
}
