import TableIcon from 'lucide-static/icons/table.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/core/components/list-row';
import { useShare } from '@/core/files/use-share';
import { useToastStore } from '@/core/toast/toast-store';
import { countRecords } from '@/features/challenges/domain/walk-history';
import { useChallengeStore } from '@/features/challenges/presentation/challenge-store';

import { buildFileName } from '../domain/file-name';
import { serializeCsv } from '../domain/serialize-csv';

export function ExportCsvRow(): ReactNode {
  const { t } = useTranslation();
  const shareFile = useShare();
  const showToast = useToastStore((state) => state.showToast);
  const history = useChallengeStore((state) => state.history);

  async function handlePress(): Promise<void> {
    if (countRecords(history) === 0)
      return showToast('info', 'backup.nothingToExport');

    const file = {
      name: buildFileName('legs', 'csv', Date.now()),
      mimeType: 'text/csv',
      text: serializeCsv(history),
    };
    await shareFile((files) => files.shareText(file));
  }

  return (
    <ListRow
      icon={TableIcon}
      label={t('backup.exportCsv')}
      onPress={handlePress}
    />
  );
}
