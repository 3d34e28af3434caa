import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { Column } from '@/core/components/flex';
import { ListSheet } from '@/core/overlays/list-sheet';

import type { RestoreChoices, RestorePlan } from '../../domain/restore-backup';
import { ConflictOptions } from './_conflict-options';

interface ConflictSheetProps {
  readonly plan: RestorePlan;
  readonly onRestore: (choices: RestoreChoices) => Promise<void>;
  readonly onClose: () => void;
}

export function ConflictSheet({
  plan,
  onRestore,
  onClose,
}: ConflictSheetProps): ReactNode {
  const { t } = useTranslation();
  const [choices, setChoices] = useState<RestoreChoices>(new Map());
  const { additions, conflicts } = plan;

  return (
    <ListSheet
      title={t('backup.conflictTitle')}
      onClose={onClose}
      ListHeaderComponent={
        <Column gap="xs">
          <AppText variant="subhead" color="textSecondary">
            {t('backup.conflictMessage', { count: conflicts.length })}
          </AppText>
          {additions.length > 0 && (
            <AppText variant="subhead" color="textSecondary">
              {t('backup.alsoAdds', { count: additions.length })}
            </AppText>
          )}
        </Column>
      }
      data={conflicts}
      renderItem={({ item: conflict }) => (
        <ConflictOptions
          conflict={conflict}
          selectedSource={choices.get(conflict.id) ?? conflict.defaultSource}
          onSelect={(source) =>
            setChoices(new Map(choices).set(conflict.id, source))
          }
        />
      )}
      footer={
        <Button
          label={t('backup.confirm')}
          onPress={() => onRestore(choices)}
        />
      }
    />
  );
}
