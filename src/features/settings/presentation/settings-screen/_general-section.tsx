import { router } from 'expo-router';
import TutorialIcon from 'lucide-static/icons/circle-play.svg';
import LanguageIcon from 'lucide-static/icons/languages.svg';
import SunIcon from 'lucide-static/icons/sun.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';

import { ListRow } from '@/core/components/list-row';
import { ListSection } from '@/core/components/list-section';
import { useTheme } from '@/core/theme/use-theme';
import { useSettingsStore } from '@/features/preferences/presentation/settings-store';
import { useUpdateSettings } from '@/features/preferences/presentation/use-update-settings';

import { LanguageSwitch } from './_language-switch';

export function GeneralSection(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const keepAwake = useSettingsStore((state) => state.settings.keepAwake);
  const updateSettings = useUpdateSettings();

  return (
    <ListSection title={t('settings.general')}>
      <ListRow
        icon={LanguageIcon}
        label={t('settings.language')}
        accessory={<LanguageSwitch />}
      />
      <ListRow
        icon={SunIcon}
        label={t('settings.keepAwake')}
        hint={t('settings.keepAwakeHint')}
        accessory={
          <Switch
            accessibilityLabel={t('settings.keepAwake')}
            value={keepAwake}
            onValueChange={(value) => void updateSettings({ keepAwake: value })}
            trackColor={{ true: colors.primary, false: colors.outline }}
            thumbColor={colors.badge}
            style={{ alignSelf: 'center' }}
          />
        }
      />
      <ListRow
        icon={TutorialIcon}
        label={t('settings.replayTutorial')}
        onPress={() => router.navigate('/tutorial')}
      />
    </ListSection>
  );
}
