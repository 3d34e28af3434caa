// Active Walk: one view for each state of a challenge (pre-start, on a leg,
// complete or abandoned).
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/core/components/not-found-screen';
import { Screen } from '@/core/components/screen';
import { isBeforeFirstLeg } from '@/features/challenges/domain/challenge';
import type { Walk } from '@/features/challenges/domain/walk';
import { useWalkFromParams } from '@/features/challenges/presentation/use-walk-from-params';
import { getLine } from '@/features/rail/domain/line';

import { AbandonedView } from './_abandoned-view';
import { CompleteView } from './_complete-view';
import { LegView } from './_leg-view';
import { PreStartView } from './_pre-start-view';
import { useWalkKeepAwake } from './_use-walk-keep-awake';

function renderState(walk: Walk): ReactNode {
  const { id, status } = walk.challenge;
  if (status === 'completed') return <CompleteView walk={walk} />;
  if (status === 'abandoned') return <AbandonedView challengeId={id} />;
  if (isBeforeFirstLeg(walk.challenge)) return <PreStartView walk={walk} />;
  return <LegView walk={walk} />;
}

export function ActiveWalkScreen(): ReactNode {
  const walk = useWalkFromParams();
  useWalkKeepAwake(walk?.challenge.status === 'walking');
  if (!walk) return <NotFoundScreen />;

  return (
    <Screen tintColor={getLine(walk.challenge.lineId).colorHex}>
      {renderState(walk)}
    </Screen>
  );
}
