import { router } from 'expo-router';
import ForwardIcon from 'lucide-static/icons/fast-forward.svg';
import AbandonIcon from 'lucide-static/icons/flag-off.svg';
import ListIcon from 'lucide-static/icons/list.svg';
import NoteIcon from 'lucide-static/icons/square-pen.svg';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuButton } from '@/core/overlays/menu-button';
import { NoteEditor } from '@/features/attachments/presentation/note-editor';
import type { Walk } from '@/features/challenges/domain/walk';
import { getStopAfter } from '@/features/rail/domain/route';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import { AbandonDialog } from './_abandon-dialog';
import {
  FurtherAlongSheet,
  MIN_FURTHER_LEG_COUNT,
} from './_further-along-sheet';

type OverlayName = 'note' | 'furtherAlong' | 'abandon';

interface WalkMenuProps {
  readonly walk: Walk;
}

export function WalkMenu({ walk }: WalkMenuProps): ReactNode {
  const { t } = useTranslation();
  const { getLineName, getStationName } = useRailNames();
  const [overlay, setOverlay] = useState<OverlayName | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  const { challenge } = walk;
  const lastRecord = walk.records.at(-1);
  const lastStop = getStopAfter(challenge, challenge.legsDone);
  const hasNote = Boolean(lastRecord?.note);
  const remainingLegCount = challenge.legsTotal - challenge.legsDone;
  const items = [
    {
      icon: NoteIcon,
      label: t(hasNote ? 'notes.editFor' : 'notes.addFor', {
        station: getStationName(lastStop.station.id),
      }),
      isHidden: !lastRecord,
      onSelect: () => setOverlay('note'),
    },
    {
      icon: ForwardIcon,
      label: t('activeWalk.furtherAlong'),
      isHidden:
        challenge.status !== 'walking' ||
        remainingLegCount < MIN_FURTHER_LEG_COUNT,
      onSelect: () => setOverlay('furtherAlong'),
    },
    {
      icon: ListIcon,
      label: t('activeWalk.viewLegs'),
      onSelect: () => router.navigate(`/challenges/${challenge.id}`),
    },
    {
      icon: AbandonIcon,
      label: t('activeWalk.abandon'),
      isDestructive: true,
      onSelect: () => setOverlay('abandon'),
    },
  ];

  return (
    <>
      <MenuButton title={getLineName(lastStop.line)} items={items} />
      {overlay === 'note' && lastRecord && (
        <NoteEditor record={lastRecord} onClose={closeOverlay} />
      )}
      {overlay === 'furtherAlong' && (
        <FurtherAlongSheet challenge={challenge} onClose={closeOverlay} />
      )}
      {overlay === 'abandon' && (
        <AbandonDialog challengeId={challenge.id} onClose={closeOverlay} />
      )}
    </>
  );
}
