import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PressHandler } from '@/core/components/app-pressable';
import { ConfirmDialog } from '@/core/overlays/confirm-dialog';
import { getLine } from '@/features/rail/domain/line';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import type { Challenge } from '../domain/challenge';

interface SwitchChallengeDialogProps {
  readonly activeChallenge: Challenge;
  readonly onConfirm: PressHandler;
  readonly onDismiss: () => void;
}

/** Asks before `activeChallenge` is paused for another. */
export function SwitchChallengeDialog({
  activeChallenge,
  onConfirm,
  onDismiss,
}: SwitchChallengeDialogProps): ReactNode {
  const { t } = useTranslation();
  const { getLineName } = useRailNames();

  return (
    <ConfirmDialog
      title={t('challenge.switchTitle')}
      message={t('challenge.switchMessage', {
        line: getLineName(getLine(activeChallenge.lineId)),
      })}
      confirmLabel={t('challenge.switchConfirm')}
      onConfirm={onConfirm}
      onDismiss={onDismiss}
    />
  );
}
