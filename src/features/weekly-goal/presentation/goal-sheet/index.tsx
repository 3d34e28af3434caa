import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { Column } from '@/core/components/flex';
import { Sheet } from '@/core/overlays/sheet';
import { useSettingsStore } from '@/features/stored-settings/presentation/settings-store';
import { useUpdateSettings } from '@/features/stored-settings/presentation/use-update-settings';

import { DayCountOptions } from './_day-count-options';

const DEFAULT_GOAL_DAYS = 3;

interface GoalSheetProps {
  readonly onClose: () => void;
}

/** Sets, changes or removes the weekly goal. */
export function GoalSheet({ onClose }: GoalSheetProps): ReactNode {
  const { t } = useTranslation();
  const goalDays = useSettingsStore((state) => state.settings.weeklyGoalDays);
  const updateSettings = useUpdateSettings();
  const [dayCount, setDayCount] = useState(goalDays ?? DEFAULT_GOAL_DAYS);

  async function saveGoal(weeklyGoalDays: number | null): Promise<void> {
    if (await updateSettings({ weeklyGoalDays })) onClose();
  }

  return (
    <Sheet title={t('weeklyGoal.title')} onClose={onClose}>
      <AppText variant="subhead" color="textSecondary">
        {t('weeklyGoal.explanation')}
      </AppText>
      <AppText variant="title" align="center">
        {t('weeklyGoal.daysPerWeek', { count: dayCount })}
      </AppText>
      <DayCountOptions value={dayCount} onChange={setDayCount} />
      <Column gap="xs">
        <Button
          label={t('weeklyGoal.save')}
          onPress={() => saveGoal(dayCount)}
        />
        {goalDays !== null && (
          <Button
            label={t('weeklyGoal.remove')}
            variant="plain"
            size="small"
            onPress={() => saveGoal(null)}
          />
        )}
      </Column>
    </Sheet>
  );
}
