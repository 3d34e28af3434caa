import LockIcon from 'lucide-static/icons/lock.svg';
import PlayIcon from 'lucide-static/icons/play.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonSize } from '@/core/components/button';
import { useIsLineLocked } from '@/features/billing/presentation/use-entitlement';
import { getLine } from '@/features/rail/domain/line';

import type { Challenge } from '../domain/challenge';
import { ChallengeActivator } from './challenge-activator';

interface ResumeButtonProps {
  readonly challenge: Challenge;
  readonly size?: ButtonSize;
}

/** Resumes the challenge and opens Active Walk, or opens Unlock if it is locked. */
export function ResumeButton({
  challenge,
  size,
}: ResumeButtonProps): ReactNode {
  const { t } = useTranslation();
  const line = getLine(challenge.lineId);
  const isLocked = useIsLineLocked(line);

  return (
    <ChallengeActivator line={line}>
      {({ requestResume }) => (
        <Button
          label={t(isLocked ? 'challenge.unlock' : 'challenge.resume')}
          icon={isLocked ? LockIcon : PlayIcon}
          size={size}
          onPress={() => requestResume(challenge.id)}
        />
      )}
    </ChallengeActivator>
  );
}
