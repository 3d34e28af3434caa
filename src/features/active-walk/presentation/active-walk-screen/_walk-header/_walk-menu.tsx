import { router } from 'expo-router';
import CameraIcon from 'lucide-static/icons/camera.svg';
import EditTimesIcon from 'lucide-static/icons/clock.svg';
import FinishIcon from 'lucide-static/icons/flag.svg';
import AbandonIcon from 'lucide-static/icons/flag-off.svg';
import ListIcon from 'lucide-static/icons/list.svg';
import NoteIcon from 'lucide-static/icons/square-pen.svg';
import TimerIcon from 'lucide-static/icons/timer-reset.svg';
import UndoIcon from 'lucide-static/icons/undo-2.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { joinPhrases } from '@/core/format/join-phrases';
import { MenuButton } from '@/core/overlays/menu-button';
import { setOneStationAtATime } from '@/features/challenges/domain/commands/challenge-commands';
import { getTimeMark } from '@/features/challenges/domain/pace';
import type { Walk } from '@/features/challenges/domain/walk';
import { OneStationSwitch } from '@/features/challenges/presentation/one-station-switch';
import { useRunCommand } from '@/features/challenges/presentation/use-run-command';
import { getStopAfter } from '@/features/rail/domain/route';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import type { OverlayHandler } from '../_walk-overlay';

export interface WalkMenuProps {
  readonly walk: Walk;
  readonly onOpen: OverlayHandler;
  /** Absent before the first leg, which has no timer. */
  readonly onFixTimer?: () => void;
}

export function WalkMenu({
  walk,
  onOpen,
  onFixTimer,
}: WalkMenuProps): ReactNode {
  const { t } = useTranslation();
  const { getLegName, getLineName, getStationName } = useRailNames();
  const runCommand = useRunCommand();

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
      onSelect: () => onOpen({ name: 'editTimes' }),
    },
    {
      icon: CameraIcon,
      label: t(hasPhoto ? 'photos.viewFor' : 'photos.addFor', { station }),
      isHidden: !lastRecord,
      onSelect: () => onOpen({ name: 'photo' }),
    },
    {
      icon: NoteIcon,
      label: t(hasNote ? 'notes.editFor' : 'notes.addFor', { station }),
      isHidden: !lastRecord,
      onSelect: () => onOpen({ name: 'note' }),
    },
    {
      icon: UndoIcon,
      label: t('corrections.removeArrival'),
      isHidden: !lastRecord,
      onSelect: () => onOpen({ name: 'removeArrival' }),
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
      onSelect: () => onOpen({ name: 'finishHere' }),
    },
    {
      icon: AbandonIcon,
      label: t('activeWalk.abandon'),
      isDestructive: true,
      onSelect: () => onOpen({ name: 'abandon' }),
    },
  ];

  return (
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
  );
}
