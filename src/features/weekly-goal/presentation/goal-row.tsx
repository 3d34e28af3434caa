import TargetIcon from 'lucide-static/icons/target.svg';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/core/components/list-row';
import { useSettingsStore } from '@/features/stored-settings/presentation/settings-store';

import { GoalSheet } from './goal-sheet';

/** The row in Settings that shows the goal and opens its sheet. */
export function GoalRow(): ReactNode {
  const { t } = useTranslation();
  const goalDays = useSettingsStore((state) => state.settings.weeklyGoalDays);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={TargetIcon}
        label={t('weeklyGoal.title')}
        hint={
          goalDays === null
            ? t('weeklyGoal.notSet')
            : t('weeklyGoal.daysPerWeek', { count: goalDays })
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <GoalSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
