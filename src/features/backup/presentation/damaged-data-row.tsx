import DamagedIcon from 'lucide-static/icons/file-warning.svg';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/core/components/list-row';
import { useChallengeStore } from '@/features/challenges/presentation/challenge-store';

import { useShareDamagedText } from './use-share-damaged-text';

/** Shares the text that a recovery replaced. Without any, it renders nothing. */
export function DamagedDataRow(): ReactNode {
  const { t } = useTranslation();
  const shareDamagedText = useShareDamagedText();
  const readDamagedText = useChallengeStore((state) => state.readDamagedText);
  const history = useChallengeStore((state) => state.history);
  const [damagedText, setDamagedText] = useState<string | null>(null);

  // Erasing `history` also deletes the text.
  useEffect(() => {
    void readDamagedText().then(setDamagedText);
  }, [readDamagedText, history]);

  if (damagedText === null) return null;
  return (
    <ListRow
      icon={DamagedIcon}
      label={t('backup.shareDamagedData')}
      onPress={() => shareDamagedText(damagedText)}
    />
  );
}
