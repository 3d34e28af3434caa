import { router } from 'expo-router';
import CameraIcon from 'lucide-static/icons/camera.svg';
import EditTimesIcon from 'lucide-static/icons/clock.svg';
import FinishIcon from 'lucide-static/icons/flag.svg';
import AbandonIcon from 'lucide-static/icons/flag-off.svg';
import ListIcon from 'lucide-static/icons/list.svg';
import NoteIcon from 'lucide-static/icons/square-pen.svg';
import TimerIcon from 'lucide-static/icons/timer-reset.svg';
import UndoIcon from 'lucide-static/icons/undo-2.svg';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { joinPhrases } from '@/core/format/join-phrases';
import { MenuButton } from '@/core/overlays/menu-button';
import { setOneStationAtATime } from '@/features/challenges/domain/commands/challenge-commands';
import { getTimeMark } from '@/features/challenges/domain/pace';
import type { Walk } from '@/features/challenges/domain/walk';
import { OneStationSwitch } from '@/features/challenges/presentation/one-station-switch';
import { useRunCommand } from '@/features/challenges/presentation/use-run-command';
import { RemoveArrivalDialog } from '@/features/corrections/presentation/remove-arrival-dialog';
import { getStopAfter } from '@/features/rail/domain/route';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import { WalkOverlay } from '../_walk-overlay';
import { AbandonDialog } from './_abandon-dialog';
import { FinishHereDialog } from './_finish-here-dialog';

type OverlayName =
  'note' | 'photo' | 'editTimes' | 'removeArrival' | 'finish' | 'abandon';

interface WalkMenuProps {
  readonly walk: Walk;
  readonly onFixTimer?: () => void;
}

export function WalkMenu({ walk, onFixTimer }: WalkMenuProps): ReactNode {
  const { t } = useTranslation();
  const { getLegName, getLineName, getStationName } = useRailNames();
  const runCommand = useRunCommand();
  const [overlay, setOverlay] = useState<OverlayName | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  const { challenge } = walk;
  const lastRecord = walk.records.at(-1);
  const lastStop = getStopAfter(challenge, challenge.legsDone);
  const hasNote = Boolean(lastRecord?.note);
  const hasPhoto = Boolean(lastRecord?.photoId);
  const station = getStationName(lastStop.station.id);
  const mark = lastRecord && getTimeMark(lastRecord);
  const items = [
    {
      icon: TimerIcon,
      label: t('corrections.fixTimer'),
      isHidden: !onFixTimer,
      onSelect: () => onFixTimer?.(),
    },
    {
      icon: EditTimesIcon,
      label: t('corrections.editTimes'),
      hint:
        lastRecord &&
        joinPhrases([
          getLegName(lastRecord),
          mark ? t(`corrections.marks.${mark}`) : null,
        ]),
      isHidden: !lastRecord,
      onSelect: () => setOverlay('editTimes'),
    },
    {
      icon: CameraIcon,
      label: t(hasPhoto ? 'photos.viewFor' : 'photos.addFor', { station }),
      isHidden: !lastRecord,
      onSelect: () => setOverlay('photo'),
    },
    {
      icon: NoteIcon,
      label: t(hasNote ? 'notes.editFor' : 'notes.addFor', { station }),
      isHidden: !lastRecord,
      onSelect: () => setOverlay('note'),
    },
    {
      icon: UndoIcon,
      label: t('corrections.removeArrival'),
      isHidden: !lastRecord,
      onSelect: () => setOverlay('removeArrival'),
    },
    {
      icon: ListIcon,
      label: t('activeWalk.viewLegs'),
      onSelect: () => router.navigate(`/challenges/${challenge.id}`),
    },
    {
      icon: FinishIcon,
      label: t('activeWalk.finishHere'),
      isHidden: !lastRecord,
      onSelect: () => setOverlay('finish'),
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
      <MenuButton
        title={getLineName(lastStop.line)}
        items={items}
        header={
          <OneStationSwitch
            value={challenge.isOneStationAtATime}
            onChange={(value) =>
              runCommand(setOneStationAtATime(challenge.id, value))
            }
          />
        }
      />
      {(overlay === 'note' ||
        overlay === 'photo' ||
        overlay === 'editTimes') && (
        <WalkOverlay
          walk={walk}
          request={{ name: overlay }}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'removeArrival' && (
        <RemoveArrivalDialog walk={walk} onClose={closeOverlay} />
      )}
      {overlay === 'finish' && (
        <FinishHereDialog challenge={challenge} onClose={closeOverlay} />
      )}
      {overlay === 'abandon' && (
        <AbandonDialog challengeId={challenge.id} onClose={closeOverlay} />
      )}
    </>
  );
}
