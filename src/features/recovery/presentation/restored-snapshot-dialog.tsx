import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/core/components/button';
import { formatDateTime } from '@/core/format/dates';
import { useLanguage } from '@/core/i18n/use-language';
import { Dialog } from '@/core/overlays/dialog';
import { DamagedDataRow } from '@/features/backup/presentation/damaged-data-row';
import { WalkCounts } from '@/features/backup/presentation/walk-counts';
import { useChallengeStore } from '@/features/challenges/presentation/challenge-store';

interface RestoredSnapshotDialogProps {
  readonly savedAt: string;
}

/** Reports a snapshot restore at launch, with the restored counts. */
export function RestoredSnapshotDialog({
  savedAt,
}: RestoredSnapshotDialogProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const walks = useChallengeStore((state) => state.history.walks);
  const dismissDialog = useChallengeStore(
    (state) => state.dismissRestoredSnapshot
  );

  return (
    <Dialog
      title={t('recovery.restoredTitle')}
      message={t('recovery.restoredMessage', {
        time: formatDateTime(savedAt, language),
      })}
      details={
        <>
          <WalkCounts walks={walks} />
          <DamagedDataRow />
        </>
      }
      onDismiss={dismissDialog}
    >
      <Button
        label={t('recovery.continue')}
        size="regular"
        onPress={dismissDialog}
      />
    </Dialog>
  );
}
