import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CountList } from '@/core/components/count-list';
import { listPhotoIds } from '@/features/attachments/domain/photo-references';
import { listRecords, type Walk } from '@/features/challenges/domain/walk';

interface WalkCountsProps {
  readonly walks: readonly Walk[];
  /** By default, the photos that `walks` names. */
  readonly photoCount?: number;
}

/** Counts the challenges, legs and notes of `walks`, and their photos if any. */
export function WalkCounts({
  walks,
  photoCount = listPhotoIds(walks).length,
}: WalkCountsProps): ReactNode {
  const { t } = useTranslation();
  const records = listRecords(walks);
  const noteCount = records.filter(({ note }) => note !== null).length;
  const items = [
    { label: t('backup.challenges'), count: walks.length },
    { label: t('backup.legs'), count: records.length },
    { label: t('backup.notes'), count: noteCount },
  ];
  if (photoCount > 0)
    items.push({ label: t('backup.photos'), count: photoCount });

  return <CountList items={items} />;
}
