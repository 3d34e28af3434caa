import type { ReactNode } from 'react';

import { formatStampDate } from '@/core/format/dates';
import { StampAnimation } from '@/features/challenges/presentation/stamp-animation';
import { FinalSeal, LineSeal } from '@/features/rail/presentation/stamp';

import type { WalkSeal } from '../../domain/walk-seal';

interface AnimatedSealProps {
  readonly seal: WalkSeal;
  readonly size: number;
}

export function AnimatedSeal({ seal, size }: AnimatedSealProps): ReactNode {
  const dateLabel = formatStampDate(seal.earnedAt);

  return (
    <StampAnimation isEnabled>
      {seal.kind === 'allLines' ? (
        <FinalSeal dateLabel={dateLabel} size={size} />
      ) : (
        <LineSeal line={seal.line} dateLabel={dateLabel} size={size} />
      )}
    </StampAnimation>
  );
}
