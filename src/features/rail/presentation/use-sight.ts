import AmphoraIcon from 'lucide-static/icons/amphora.svg';
import BridgeIcon from 'lucide-static/icons/bridge.svg';
import FlowerIcon from 'lucide-static/icons/flower.svg';
import HandsFoldedIcon from 'lucide-static/icons/hands-folded.svg';
import LandmarkIcon from 'lucide-static/icons/landmark.svg';
import MilestoneIcon from 'lucide-static/icons/milestone.svg';
import RoadIcon from 'lucide-static/icons/road.svg';
import TreesIcon from 'lucide-static/icons/trees.svg';
import TriangleRightIcon from 'lucide-static/icons/triangle-right.svg';
import WavesHorizontalIcon from 'lucide-static/icons/waves-horizontal.svg';

import type { IconSource } from '@/core/components/icon';
import { useLanguage } from '@/core/i18n/use-language';

import { getSight, type SightKind } from '../domain/sight';
import type { StationId } from '../domain/station';

const ICONS_BY_KIND: Record<SightKind, IconSource> = {
  bridge: BridgeIcon,
  building: LandmarkIcon,
  garden: FlowerIcon,
  monument: MilestoneIcon,
  museum: AmphoraIcon,
  park: TreesIcon,
  shrine: HandsFoldedIcon,
  slope: TriangleRightIcon,
  street: RoadIcon,
  temple: HandsFoldedIcon,
  water: WavesHorizontalIcon,
};

interface LocalizedSight {
  readonly name: string;
  readonly story: string;
  readonly icon: IconSource;
}

/** Returns the sight near `stationId` in the current language. */
export function useSight(stationId: StationId): LocalizedSight {
  const isJapanese = useLanguage() === 'ja';
  const sight = getSight(stationId);

  return {
    name: isJapanese ? sight.nameJa : sight.nameEn,
    story: isJapanese ? sight.storyJa : sight.storyEn,
    icon: ICONS_BY_KIND[sight.kind],
  };
}
