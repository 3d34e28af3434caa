import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CountList } from '@/core/components/count-list';
import { listRecords, type Walk } from '@/features/challenges/domain/walk';

interface WalkCountsProps {
  readonly walks: readonly Walk[];
}

/** Counts the challenges, legs and notes of `walks`, and their photos if any. */
export function WalkCounts({ walks }: WalkCountsProps): ReactNode {
  const { t } = useTranslation();
  const records = listRecords(walks);
  const noteCount = records.filter(({ note }) => note !== null).length;
  const photoCount = records.filter(({ photoId }) => photoId !== null).length;
  const items = [
    { label: t('backup.challenges'), count: walks.length },
    { label: t('backup.legs'), count: records.length },
    { label: t('backup.notes'), count: noteCount },
  ];
  if (photoCount > 0)
    items.push({ label: t('backup.photos'), count: photoCount });

  return <CountList items={items} />;
}
