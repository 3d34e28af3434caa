import RestoreIcon from 'lucide-static/icons/download.svg';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/core/components/app-text';
import { CountList } from '@/core/components/count-list';
import { ListRow } from '@/core/components/list-row';
import { formatDate } from '@/core/format/dates';
import { useLanguage } from '@/core/i18n/use-language';
import { ConfirmDialog } from '@/core/overlays/confirm-dialog';
import { useToastStore } from '@/core/toast/toast-store';
import { useReportResult } from '@/core/toast/use-report-result';
import { useChallengeStore } from '@/features/challenges/presentation/challenge-store';
import { useRunCommand } from '@/features/challenges/presentation/use-run-command';

import {
  type Additions,
  countAdditions,
  mergeBackup,
} from '../domain/merge-backup';
import type { Backup } from '../domain/parse-backup';
import { usePickBackup } from './use-pick-backup';

interface RestorePreview {
  readonly backup: Backup;
  readonly additions: Additions;
}

interface RestoreDialogProps extends RestorePreview {
  readonly onClose: () => void;
}

function RestoreDialog({
  backup,
  additions,
  onClose,
}: RestoreDialogProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const runCommand = useRunCommand();
  const showToast = useToastStore((state) => state.showToast);
  const areNotesUnreadable = useChallengeStore(
    (state) => state.history.areNotesUnreadable
  );

  async function handleConfirm(): Promise<void> {
    const saved = await runCommand((history) => mergeBackup(history, backup));
    onClose();
    if (saved) showToast('success', 'backup.restored');
  }

  return (
    <ConfirmDialog
      title={t('backup.confirmTitle')}
      message={t('backup.confirmMessage', {
        date: formatDate(backup.exportedAt, language),
      })}
      details={
        <>
          <CountList
            items={[
              {
                label: t('backup.challenges'),
                count: additions.challengeCount,
              },
              { label: t('stats.legs'), count: additions.legCount },
              { label: t('backup.notes'), count: additions.noteCount },
            ]}
          />
          {areNotesUnreadable && additions.noteCount > 0 && (
            <AppText variant="subhead" color="danger">
              {t('backup.replacesUnreadableNotes')}
            </AppText>
          )}
        </>
      }
      confirmLabel={t('backup.confirm')}
      onConfirm={handleConfirm}
      onDismiss={onClose}
    />
  );
}

export function RestoreRow(): ReactNode {
  const { t } = useTranslation();
  const pickBackup = usePickBackup();
  const reportResult = useReportResult();
  const showToast = useToastStore((state) => state.showToast);
  const history = useChallengeStore((state) => state.history);
  const [preview, setPreview] = useState<RestorePreview | null>(null);

  async function handlePress(): Promise<void> {
    const backup = await pickBackup();
    if (!backup) return;
    const merged = reportResult(mergeBackup(history, backup));
    if (merged.isErr()) return;

    const additions = countAdditions(history, merged.value);
    if (Object.values(additions).some((count) => count > 0))
      setPreview({ backup, additions });
    else showToast('info', 'backup.nothingNew');
  }

  return (
    <>
      <ListRow
        icon={RestoreIcon}
        label={t('backup.restore')}
        onPress={handlePress}
      />
      {preview && (
        <RestoreDialog {...preview} onClose={() => setPreview(null)} />
      )}
    </>
  );
}
