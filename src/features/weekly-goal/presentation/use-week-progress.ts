import { useMemo } from 'react';

import { useToday } from '@/core/time/use-today';
import type { Walk } from '@/features/challenges/domain/walk';
import { useSettingsStore } from '@/features/stored-settings/presentation/settings-store';

import {
  calculateWeekProgress,
  type WeekProgress,
} from '../domain/week-progress';

/** Returns this week's walked days against the goal, and updates at midnight. */
export function useWeekProgress(walks: readonly Walk[]): WeekProgress {
  const today = useToday();
  const goalDays = useSettingsStore((state) => state.settings.weeklyGoalDays);

  return useMemo(
    () => calculateWeekProgress(walks, today, goalDays),
    [walks, today, goalDays]
  );
}
