import { router } from 'expo-router';
import TutorialIcon from 'lucide-static/icons/circle-play.svg';
import LanguageIcon from 'lucide-static/icons/languages.svg';
import SunIcon from 'lucide-static/icons/sun.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppSwitch } from '@/core/components/app-switch';
import { ListRow } from '@/core/components/list-row';
import { ListSection } from '@/core/components/list-section';
import { SegmentedControl } from '@/core/components/segmented-control';
import { LANGUAGES } from '@/core/i18n/language';
import { useSettingsStore } from '@/features/stored-settings/presentation/settings-store';
import { useUpdateSettings } from '@/features/stored-settings/presentation/use-update-settings';
import { GoalRow } from '@/features/weekly-goal/presentation/goal-row';

export function GeneralSection(): ReactNode {
  const { t } = useTranslation();
  const language = useSettingsStore((state) => state.settings.language);
  const keepAwake = useSettingsStore((state) => state.settings.keepAwake);
  const updateSettings = useUpdateSettings();

  return (
    <ListSection title={t('settings.general')}>
      <ListRow
        icon={LanguageIcon}
        label={t('settings.language')}
        accessory={
          <SegmentedControl
            label={t('settings.language')}
            options={LANGUAGES.map((value) => ({
              value,
              label: t(`settings.languageName.${value}`),
            }))}
            value={language}
            onChange={(value) => updateSettings({ language: value })}
          />
        }
      />
      <ListRow
        icon={SunIcon}
        label={t('settings.keepAwake')}
        hint={t('settings.keepAwakeHint')}
        accessory={
          <AppSwitch
            label={t('settings.keepAwake')}
            value={keepAwake}
            onChange={(value) => updateSettings({ keepAwake: value })}
          />
        }
      />
      <GoalRow />
      <ListRow
        icon={TutorialIcon}
        label={t('settings.replayTutorial')}
        onPress={() => router.navigate('/tutorial')}
      />
    </ListSection>
  );
}
