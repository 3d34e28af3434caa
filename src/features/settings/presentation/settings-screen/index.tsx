/** Settings: general options, reminders, purchases, the records and About. */
import { router } from 'expo-router';
import CalculatorIcon from 'lucide-static/icons/calculator.svg';
import ShieldIcon from 'lucide-static/icons/shield-check.svg';
import TrashIcon from 'lucide-static/icons/trash-2.svg';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/core/components/list-row';
import { ListSection } from '@/core/components/list-section';
import { Screen, ScreenBody } from '@/core/components/screen';
import { ScreenHeader } from '@/core/components/screen-header';
import { TextSection } from '@/core/components/text-section';
import { Sheet } from '@/core/overlays/sheet';
import { DamagedDataRow } from '@/features/backup/presentation/damaged-data-row';
import { ExportCsvRow } from '@/features/backup/presentation/export-csv-row';
import { RestoreRow } from '@/features/backup/presentation/restore-row';
import { SaveBackupRow } from '@/features/backup/presentation/save-backup-row';
import { RemindersSection } from '@/features/reminders/presentation/reminders-section';

import { EraseDialog } from './_erase-dialog';
import { GeneralSection } from './_general-section';
import { PurchasesSection } from './_purchases-section';

const ESTIMATE_TOPICS = ['distance', 'time', 'calories'] as const;

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const [overlay, setOverlay] = useState<'erase' | 'estimates' | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} />
      <ScreenBody>
        <GeneralSection />
        <RemindersSection />
        <PurchasesSection />
        <ListSection
          title={t('settings.records')}
          footer={t('backup.photoHint')}
        >
          <SaveBackupRow />
          <RestoreRow />
          <ExportCsvRow />
          <DamagedDataRow />
          <ListRow
            icon={TrashIcon}
            label={t('settings.erase')}
            isDestructive
            accessory={null}
            onPress={() => setOverlay('erase')}
          />
        </ListSection>
        <ListSection title={t('settings.about')}>
          <ListRow
            icon={CalculatorIcon}
            label={t('settings.estimates')}
            onPress={() => setOverlay('estimates')}
          />
          <ListRow
            icon={ShieldIcon}
            label={t('settings.credits')}
            onPress={() => router.navigate('/about')}
          />
        </ListSection>
      </ScreenBody>
      {overlay === 'erase' && <EraseDialog onClose={closeOverlay} />}
      {overlay === 'estimates' && (
        <Sheet title={t('settings.estimates')} onClose={closeOverlay}>
          {ESTIMATE_TOPICS.map((topic) => (
            <TextSection
              key={topic}
              title={t(`estimates.${topic}.title`)}
              body={t(`estimates.${topic}.body`)}
            />
          ))}
        </Sheet>
      )}
    </Screen>
  );
}
