import TrashIcon from 'lucide-static/icons/trash-2.svg';
import UndoIcon from 'lucide-static/icons/undo-2.svg';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuButton } from '@/core/overlays/menu-button';
import type { Walk } from '@/features/challenges/domain/walk';
import { RemoveArrivalDialog } from '@/features/corrections/presentation/remove-arrival-dialog';
import { getLine } from '@/features/rail/domain/line';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import { DeleteChallengeDialog } from '../delete-challenge-dialog';

type OverlayName = 'removeArrival' | 'delete';

interface ChallengeMenuProps {
  readonly walk: Walk;
  readonly onDeleted: () => void;
}

export function ChallengeMenu({
  walk,
  onDeleted,
}: ChallengeMenuProps): ReactNode {
  const { t } = useTranslation();
  const { getLineName } = useRailNames();
  const [overlay, setOverlay] = useState<OverlayName | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const items = [
    {
      icon: UndoIcon,
      label: t('corrections.removeArrival'),
      isHidden: walk.records.length === 0,
      onSelect: () => setOverlay('removeArrival'),
    },
    {
      icon: TrashIcon,
      label: t('history.deleteChallenge'),
      isDestructive: true,
      onSelect: () => setOverlay('delete'),
    },
  ];

  return (
    <>
      <MenuButton
        title={getLineName(getLine(walk.challenge.lineId))}
        items={items}
      />
      {overlay === 'removeArrival' && (
        <RemoveArrivalDialog walk={walk} onClose={closeOverlay} />
      )}
      {overlay === 'delete' && (
        <DeleteChallengeDialog
          walk={walk}
          onClose={closeOverlay}
          onDeleted={onDeleted}
        />
      )}
    </>
  );
}
